// PP-OCR's published graphs spend more time in single additions and multiplications than in convolutions.
// These rewrites give the same numbers, up to rounding, in fewer passes over memory.
import proto from 'onnx-proto';

const { onnx } = proto;
const { FLOAT, INT, INTS } = onnx.AttributeProto.AttributeType;

/** A graph's nodes and constants, for editing. */
function editorOf(graph) {
  const isConstant = ({ opType }) => opType === 'Constant';
  const tensors = new Map(graph.node.filter(isConstant).map((node) => [node.output[0], node.attribute[0].t]));
  let nodes = graph.node.filter((node) => !isConstant(node));
  const usersOf = ({ output }) => nodes.filter(({ input }) => input.includes(output[0]));
  const floats = (name) => new Float32Array(Uint8Array.from(tensors.get(name).rawData).buffer);
  return {
    usersOf,
    floats,
    all: (opType) => nodes.filter((node) => node.opType === opType),
    dims: (name) => tensors.get(name).dims.map(Number),
    scalarOf({ input }) {
      const name = input.find((operand) => tensors.get(operand)?.rawData.length === 4);
      return name && floats(name)[0];
    },
    constant(values, dims = [values.length]) {
      const name = `constant ${tensors.size}`;
      tensors.set(name, {
        dims,
        dataType: onnx.TensorProto.DataType.FLOAT,
        rawData: new Uint8Array(values.buffer),
      });
      return name;
    },
    /** Removes the steps that follow `node`, which takes over the last one's output. */
    absorb(node, ...steps) {
      node.output = steps.at(-1).output;
      nodes = nodes.filter((other) => !steps.includes(other));
    },
    insertBefore(node, step) {
      nodes.splice(nodes.indexOf(node), 0, { ...step, input: node.input });
      node.input = step.output;
    },
    save() {
      const used = new Set(nodes.flatMap(({ input }) => input));
      graph.node = nodes;
      graph.initializer = [...tensors].flatMap(([name, tensor]) =>
        used.has(name) ? [{ ...tensor, name }] : [],
      );
    },
  };
}

/** The learnt `x * scale + shift` that alone follows a node, if there is one. */
function affineAfter(editor, node) {
  const [multiply, ...others] = editor.usersOf(node);
  if (multiply?.opType !== 'Mul' || others.length > 0) return null;
  const [add] = editor.usersOf(multiply);
  const [scale, shift] = [multiply, add].map(editor.scalarOf);
  return add.opType === 'Add' && scale && shift ? { scale, shift, steps: [multiply, add] } : null;
}

function foldAffineBack(editor, conv) {
  const affine = affineAfter(editor, conv);
  if (!affine) return;
  const [source, weights, biases] = conv.input;
  conv.input = [
    source,
    editor.constant(
      editor.floats(weights).map((weight) => weight * affine.scale),
      editor.dims(weights),
    ),
    editor.constant(editor.floats(biases).map((bias) => bias * affine.scale + affine.shift)),
  ];
  editor.absorb(conv, ...affine.steps);
}

function foldAffineForward(editor, conv, { scale, shift }) {
  const [weights, biases] = conv.input.slice(1).map(editor.floats);
  const inputs = weights.length / biases.length;
  for (let i = 0; i < weights.length; i++) {
    biases[Math.floor(i / inputs)] += weights[i] * shift;
    weights[i] *= scale;
  }
  conv.input = [conv.input[0], editor.constant(weights, editor.dims(conv.input[1])), editor.constant(biases)];
}

/** Six steps, `x * clip(x + 3) / 6 * scale + shift`, become two or three. */
function fuseHardSwish(editor, conv) {
  const offset = editor.usersOf(conv).find((node) => node.opType === 'Add' && editor.scalarOf(node) === 3);
  if (!offset) return;
  const [clip] = editor.usersOf(offset);
  const [gate] = editor.usersOf(clip);
  const [divide] = editor.usersOf(gate);
  const { scale, shift, steps } = affineAfter(editor, divide);
  Object.assign(offset, {
    opType: 'HardSigmoid',
    input: conv.output,
    attribute: [{ name: 'alpha', type: FLOAT, f: 1 / 6 }],
  });
  editor.absorb(offset, clip);

  const next = editor.usersOf(steps.at(-1));
  if (next.every(({ opType, input }) => opType === 'Conv' && editor.dims(input[1])[3] === 1)) {
    for (const pointwise of next) foldAffineForward(editor, pointwise, { scale, shift });
    editor.absorb(gate, divide, ...steps);
    return;
  }
  // A padded convolution cannot take in the shift. As a convolution of its own it keeps the runtime's channel layout.
  const [channels] = editor.dims(conv.input[1]);
  const each = (value) => new Float32Array(channels).fill(value);
  Object.assign(divide, {
    opType: 'Conv',
    input: [gate.output[0], editor.constant(each(scale), [channels, 1, 1, 1]), editor.constant(each(shift))],
    attribute: [
      { name: 'group', type: INT, i: channels },
      { name: 'kernel_shape', type: INTS, ints: [1, 1] },
    ],
  });
  editor.absorb(divide, ...steps);
}

/** One grey channel in place of three equal ones. */
function takeGrey(editor, graph) {
  const [first] = editor.all('Conv');
  const [filters, channels, ...kernel] = editor.dims(first.input[1]);
  const taps = kernel[0] * kernel[1];
  const summed = new Float32Array(filters * taps);
  editor.floats(first.input[1]).forEach((weight, i) => {
    summed[Math.floor(i / (channels * taps)) * taps + (i % taps)] += weight;
  });
  first.input[1] = editor.constant(summed, [filters, 1, ...kernel]);
  graph.input[0].type.tensorType.shape.dim.splice(0, 2, { dimValue: 1 }, { dimValue: 1 });
}

function keepClasses(editor, graph, classes) {
  const [product, add] = ['MatMul', 'Add'].map((opType) => editor.all(opType).at(-1));
  const [features, all] = editor.dims(product.input[1]);
  const [weights, biases] = [product, add].map(({ input }) => editor.floats(input[1]));
  const kept = Float32Array.from(
    { length: features * classes.length },
    (_, i) => weights[Math.floor(i / classes.length) * all + classes[i % classes.length]],
  );
  product.input[1] = editor.constant(kept, [features, classes.length]);
  add.input[1] = editor.constant(Float32Array.from(classes, (index) => biases[index]));
  graph.output[0].type.tensorType.shape.dim[2] = { dimValue: classes.length };
}

/** The recogniser was trained on lines of several heights, but published for one. */
function takeAnyHeight(editor, graph) {
  const [pool] = editor.all('AveragePool');
  const rows = { name: 'axes', type: INTS, ints: [2] };
  editor.insertBefore(pool, { opType: 'ReduceMean', output: ['row mean'], attribute: [rows] });
  for (const { name, ints } of pool.attribute) if (name === 'kernel_shape' || name === 'strides') ints[0] = 1;
  graph.input[0].type.tensorType.shape.dim[2] = { dimParam: 'height' };
}

/** A faster twin of a PP-OCR model that takes a grey image. A recogniser answers only the `classes` listed. */
export function streamline(bytes, { classes } = {}) {
  const model = onnx.ModelProto.decode(bytes);
  const editor = editorOf(model.graph);
  const convolutions = editor.all('Conv');
  for (const conv of convolutions) foldAffineBack(editor, conv);
  for (const conv of convolutions) fuseHardSwish(editor, conv);
  takeGrey(editor, model.graph);
  if (classes) {
    keepClasses(editor, model.graph, classes);
    takeAnyHeight(editor, model.graph);
  }
  editor.save();
  return onnx.ModelProto.encode(model).finish();
}
