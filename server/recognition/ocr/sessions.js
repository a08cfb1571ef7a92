import ort from 'onnxruntime-node';

const sessions = new Map();

// One thread each, because photos are read in parallel. Input sizes vary, so memory patterns only waste memory.
const OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1, enableMemPattern: false, logSeverityLevel: 3 };

/** Runs the one-input, one-output ONNX model at `path`, loading it on first use. */
export async function runModel(path, input, shape) {
  if (!sessions.has(path)) sessions.set(path, ort.InferenceSession.create(path, OPTIONS));
  const session = await sessions.get(path);
  const outputs = await session.run({ [session.inputNames[0]]: new ort.Tensor('float32', input, shape) });
  return outputs[session.outputNames[0]];
}

/** Runs a PP-OCR model on a grey plane: three equal channels, from -1 to 1. */
export function runPaddle(path, { data, width, height }) {
  const input = new Float32Array(3 * data.length);
  for (let i = 0; i < data.length; i++) input[i] = data[i] / 127.5 - 1;
  input.copyWithin(data.length, 0, data.length);
  input.copyWithin(2 * data.length, 0, data.length);
  return runModel(path, input, [1, 3, height, width]);
}
