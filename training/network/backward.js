import { addNetwork } from './forward.js';
import { Graph } from './graph.js';
import { COLUMN_WIDTH, HEAD, NORM_EPSILON } from './layers.js';

const BEFORE_START = -1000;

function throughNormalisation(graph, { layer, sums }, gradient) {
  const times = (left, right) => graph.op('Mul', [left, right]);
  const average = (value) => graph.op('ReduceMean', [value], { axes: [2, 3] });
  const count = graph.floats([layer.size[0] * layer.size[1]]);

  const mean = average(sums);
  const centred = graph.op('Sub', [sums, mean]);
  const variance = average(times(centred, centred));
  const deviation = graph.op('Sqrt', [graph.op('Add', [variance, graph.floats([NORM_EPSILON])])]);
  const perDeviation = (value) => graph.op('Div', [value, deviation]);
  const byShift = average(gradient);
  const byGain = perDeviation(average(times(gradient, centred)));

  graph.output(`${layer.name}.mean`, mean);
  graph.output(`${layer.name}.variance`, variance);
  graph.output(`${layer.name}.shift.gradient`, times(byShift, count));
  graph.output(`${layer.name}.gain.gradient`, times(byGain, count));

  const free = graph.op('Sub', [graph.op('Sub', [gradient, byShift]), times(centred, perDeviation(byGain))]);
  return times(free, perDeviation(graph.reshape(`${layer.name}.gain`, [1, -1, 1, 1])));
}

/** One matrix product for each position in the kernel, against the input shifted by that position. */
function filterGradient(graph, { layer, input }, gradient) {
  const { kernel, padding, size, convolution } = layer;
  const { strides, dilations } = convolution;
  const padded = graph.op('Pad', [input, graph.integers([0, 0, ...padding, 0, 0, ...padding])]);
  const rows = graph.reshape(gradient, [layer.channels, -1]);
  const taps = Array.from({ length: kernel[0] * kernel[1] }, (_, tap) => {
    const starts = [Math.floor(tap / kernel[1]) * dilations[0], (tap % kernel[1]) * dilations[1]];
    const ends = starts.map((start, axis) => start + (size[axis] - 1) * strides[axis] + 1);
    const shifted = graph.reshape(graph.slice(padded, starts, ends, strides), [layer.inputs, -1]);
    return graph.reshape(graph.op('Gemm', [rows, shifted], { transB: 1 }), [0, 0, 1]);
  });
  return graph.op('Concat', taps, { axis: 2 });
}

function inputGradient(graph, { name, convolution, inputSize, size }, gradient) {
  const filter = `${name}.filter`;
  if (inputSize[0] !== size[0]) {
    const leftOver = convolution.strides.map((stride) => stride - 1);
    return graph.op('ConvTranspose', [gradient, filter], { ...convolution, output_padding: leftOver });
  }
  // Where the size is kept, a convolution with the mirrored filter does the same job faster.
  const mirrored = graph.slice(filter, [-1, -1], [BEFORE_START, BEFORE_START], [-1, -1]);
  return graph.op('Conv', [gradient, graph.op('Transpose', [mirrored], { perm: [1, 0, 2, 3] })], convolution);
}

function throughHead(graph, features, columns) {
  const byScore = graph.input('scores.gradient', [columns, HEAD.channels]);
  const product = (left, right) => graph.op('Gemm', [left, right], { transA: 1, transB: 1 });
  graph.output('head.filter.gradient', product(byScore, graph.reshape(features, [HEAD.inputs, columns])));
  graph.output('head.shift.gradient', graph.op('ReduceSum', [byScore, graph.integers([0])]));
  const filter = graph.reshape('head.filter', [HEAD.channels, HEAD.inputs]);
  return graph.reshape(product(filter, byScore), [1, HEAD.inputs, 1, columns]);
}

/** Back-propagation as an ordinary graph, so that it runs on the runtime's native kernels. */
export function backwardGraph(width) {
  const graph = new Graph();
  const { trace, features } = addNetwork(graph, width, ({ name, channels, size }) =>
    graph.input(`${name}.sums`, [1, channels, ...size]),
  );
  let gradient = throughHead(graph, features, width / COLUMN_WIDTH);
  for (const step of trace.toReversed()) {
    const gated = graph.op('Mul', [gradient, graph.op('Sign', [step.active])]);
    const bySums = throughNormalisation(graph, step, gated);
    graph.output(`${step.layer.name}.filter.gradient`, filterGradient(graph, step, bySums));
    if (step === trace[0]) break;
    const byInput = inputGradient(graph, step.layer, bySums);
    gradient = step.layer.residual ? graph.op('Add', [gradient, byInput]) : byInput;
  }
  return graph.toBytes();
}
