import { readFileSync } from 'node:fs';
import ort from 'onnxruntime-node';
import { streamline } from './streamline.js';

// One thread each, because photos are read in parallel. Input sizes vary, so memory patterns only waste memory.
const OPTIONS = { intraOpNumThreads: 1, interOpNumThreads: 1, enableMemPattern: false, logSeverityLevel: 3 };

const sessions = new Map();

/** Runs a one-input, one-output ONNX model, loading it on first use. `model` is its path, or a function that makes it. */
export async function runModel(model, input, shape) {
  if (!sessions.has(model)) {
    sessions.set(model, ort.InferenceSession.create(typeof model === 'string' ? model : model(), OPTIONS));
  }
  const session = await sessions.get(model);
  const outputs = await session.run({ [session.inputNames[0]]: new ort.Tensor('float32', input, shape) });
  return outputs[session.outputNames[0]];
}

export const streamlined = (path, options) => () => streamline(readFileSync(path), options);

/** Runs a PP-OCR model on a grey plane, with tones from -1 to 1 in each of its `channels`. */
export function runPaddle(model, { data, width, height }, channels = 1) {
  const input = new Float32Array(channels * data.length);
  for (let i = 0; i < data.length; i++) input[i] = data[i] / 127.5 - 1;
  for (let channel = 1; channel < channels; channel++)
    input.copyWithin(channel * data.length, 0, data.length);
  return runModel(model, input, [1, channels, height, width]);
}
