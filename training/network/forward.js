import { NUMBER_LINE } from '../../server/recognition/models/numbers.js';
import { Graph } from './graph.js';
import { COLUMN_WIDTH, PARAMETERS, sizedLayers, toFrames } from './layers.js';

/**
 * Adds the training network to a graph. Its input is one long strip of samples side by side, so instance
 * normalisation is batch normalisation. `mask` zeroes the gaps, as padding does for a lone crop.
 * `convolve(layer, input)` supplies each layer's raw sums.
 */
export function addNetwork(graph, width, convolve) {
  for (const { name, dims } of PARAMETERS) graph.input(name, dims);
  const mask = graph.input('mask', [1, 1, 1, width / COLUMN_WIDTH]);
  let output = graph.input('ink', [1, 1, NUMBER_LINE.height, width]);
  const trace = sizedLayers(width).map((layer) => {
    const input = output;
    const sums = convolve(layer, input);
    const normalised = graph.op('InstanceNormalization', [sums, `${layer.name}.gain`, `${layer.name}.shift`]);
    const layerMask = graph.op('Resize', [mask, '', '', graph.integers([1, 1, 1, layer.size[1]])]);
    const active = graph.op('Mul', [graph.op('Relu', [normalised]), layerMask]);
    output = layer.residual ? graph.op('Add', [input, active]) : active;
    return { layer, input, sums, active };
  });
  return { trace, features: output };
}

/** Gives each frame's probabilities, and each layer's sums for the backward pass. */
export function forwardGraph(width) {
  const graph = new Graph();
  const { trace, features } = addNetwork(graph, width, (layer, input) =>
    graph.op('Conv', [input, `${layer.name}.filter`], layer.convolution),
  );
  for (const { layer, sums } of trace) graph.output(`${layer.name}.sums`, sums);
  const scores = graph.op('Conv', [features, 'head.filter', 'head.shift']);
  graph.output('probabilities', graph.op('Softmax', [toFrames(graph, scores)]));
  return graph.toBytes();
}
