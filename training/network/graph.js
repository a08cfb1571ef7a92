import onnxProto from 'onnx-proto';
import ort from 'onnxruntime-node';

const { ModelProto, TensorProto, AttributeProto } = onnxProto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;
const { INT, INTS } = AttributeProto.AttributeType;

const attribute = ([name, value]) =>
  Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value };

function declaration(name, dims) {
  const dim = dims?.map((size) => (typeof size === 'string' ? { dimParam: size } : { dimValue: size }));
  return { name, type: { tensorType: { elemType: FLOAT, shape: dim && { dim } } } };
}

/** Builds an ONNX graph. Each method returns the name of the value that it makes. */
export class Graph {
  #parts = { name: 'numbers', node: [], initializer: [], input: [], output: [] };
  #count = 0;

  input(name, dims) {
    this.#parts.input.push(declaration(name, dims));
    return name;
  }

  output(name, value, dims) {
    this.#parts.node.push({ opType: 'Identity', input: [value], output: [name] });
    this.#parts.output.push(declaration(name, dims));
  }

  op(opType, input, attributes = {}) {
    const name = `v${this.#count++}`;
    this.#parts.node.push({
      opType,
      input,
      output: [name],
      attribute: Object.entries(attributes).map(attribute),
    });
    return name;
  }

  floats(values, dims = []) {
    return this.#constant({
      dataType: FLOAT,
      dims,
      rawData: new Uint8Array(Float32Array.from(values).buffer),
    });
  }

  integers(values) {
    return this.#constant({ dataType: INT64, dims: [values.length], int64Data: values });
  }

  reshape(value, dims) {
    return this.op('Reshape', [value, this.integers(dims)]);
  }

  /** Slices the last two axes of a four-axis value. */
  slice(value, starts, ends, steps) {
    return this.op('Slice', [value, ...[starts, ends, [2, 3], steps].map((list) => this.integers(list))]);
  }

  toBytes() {
    return ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph: this.#parts }).finish();
  }

  #constant(fields) {
    const name = `c${this.#count++}`;
    this.#parts.initializer.push({ name, ...fields });
    return name;
  }
}

/** One thread a session keeps the order of sums, and so the trained weights, the same on every run. */
export const openSession = (bytes) =>
  ort.InferenceSession.create(bytes, { intraOpNumThreads: 1, interOpNumThreads: 1, logSeverityLevel: 3 });

export const tensor = (data, dims) => new ort.Tensor('float32', data, dims);
