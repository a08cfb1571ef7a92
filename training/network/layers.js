import { ALPHABET, NUMBER_LINE } from '../../server/recognition/models/numbers.js';

/** Pixels of width that one column of the last layers stands for. */
export const COLUMN_WIDTH = NUMBER_LINE.step;
export const NORM_EPSILON = 1e-5;

// Each is a convolution, batch normalisation and ReLU. The last four look along the line of writing.
const PLAN = [
  { channels: 16, kernel: [4, 4], strides: [2, 2], padding: [1, 1] },
  { channels: 48, kernel: [3, 3], strides: [2, 2], padding: [1, 1] },
  { channels: 48, kernel: [3, 3], padding: [1, 1], residual: true },
  { channels: 80, kernel: [3, 3], strides: [2, 1], padding: [1, 1] },
  { channels: 80, kernel: [3, 3], padding: [1, 1], residual: true },
  { channels: 128, kernel: [4, 1], padding: [0, 0] },
  ...[1, 2, 3, 3].map((reach) => ({
    channels: 128,
    kernel: [1, 3],
    dilations: [1, reach],
    padding: [0, reach],
    residual: true,
  })),
];

/** Blank paper between samples on a training strip: as wide as the longest reach, so none sees another. */
export const SAMPLE_GAP = COLUMN_WIDTH * 3;

export const LAYERS = PLAN.map((plan, index) => {
  const inputs = PLAN[index - 1]?.channels ?? 1;
  const { strides = [1, 1], dilations = [1, 1], padding } = plan;
  return {
    ...plan,
    name: `layer${index}`,
    inputs,
    filterDims: [plan.channels, inputs, ...plan.kernel],
    convolution: { strides, dilations, pads: [...padding, ...padding] },
  };
});

export const HEAD = {
  inputs: LAYERS.at(-1).channels,
  channels: ALPHABET.length,
};

/** Every trained array. Those marked `hidden` are the filters that the optimiser treats as matrices. */
export const PARAMETERS = [
  ...LAYERS.flatMap(({ name, channels, filterDims, residual }) => [
    { name: `${name}.filter`, dims: filterDims, hidden: true },
    { name: `${name}.gain`, dims: [channels], start: residual ? 0.5 : 1 },
    { name: `${name}.shift`, dims: [channels], start: 0 },
  ]),
  { name: 'head.filter', dims: [HEAD.channels, HEAD.inputs, 1, 1], start: 0 },
  { name: 'head.shift', dims: [HEAD.channels], start: 0 },
].map((parameter) => ({ ...parameter, size: parameter.dims.reduce((product, size) => product * size) }));

export function initialWeights(random) {
  const fill = ({ dims, size, start }) =>
    Float32Array.from({ length: size }, () => start ?? random.normal(Math.sqrt(dims[0] / size)));
  return Object.fromEntries(PARAMETERS.map((parameter) => [parameter.name, fill(parameter)]));
}

/** The layers, each with the [height, width] that it takes and gives for an input of this width. */
export function sizedLayers(width) {
  let size = [NUMBER_LINE.height, width];
  return LAYERS.map((layer) => {
    const { strides, dilations } = layer.convolution;
    const inputSize = size;
    size = inputSize.map((length, axis) => {
      const span = dilations[axis] * (layer.kernel[axis] - 1) + 1;
      return Math.floor((length + 2 * layer.padding[axis] - span) / strides[axis]) + 1;
    });
    return { ...layer, inputSize, size };
  });
}

/** Turns the head's [batch, channels, 1, columns] into [batch, frames, tokens]. */
export const toFrames = (graph, scores) =>
  graph.reshape(graph.op('Transpose', [scores], { perm: [0, 3, 2, 1] }), [0, -1, ALPHABET.length]);
