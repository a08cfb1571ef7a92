import { ALPHABET, NUMBER_LINE } from '../../server/recognition/models/numbers.js';
import { Graph } from './graph.js';
import { HEAD, LAYERS, NORM_EPSILON, toFrames } from './layers.js';

function addFoldedLayer(graph, input, { name, channels, filterDims, convolution }, values) {
  const [filter, gain, shift, mean, variance] = ['filter', 'gain', 'shift', 'mean', 'variance'].map(
    (part) => values[`${name}.${part}`],
  );
  const scale = gain.map((value, channel) => value / Math.sqrt(variance[channel] + NORM_EPSILON));
  const scaled = filter.map((value, index) => value * scale[Math.floor((index * channels) / filter.length)]);
  const bias = shift.map((value, channel) => value - mean[channel] * scale[channel]);
  const operands = [input, graph.floats(scaled, filterDims), graph.floats(bias, [channels])];
  return graph.op('Relu', [graph.op('Conv', operands, convolution)]);
}

/** The model that the product runs, with each normalisation folded into its convolution. */
export function exportModel(values) {
  const graph = new Graph();
  let features = graph.input('ink', ['batch', 1, NUMBER_LINE.height, 'width']);
  for (const layer of LAYERS) {
    const active = addFoldedLayer(graph, features, layer, values);
    features = layer.residual ? graph.op('Add', [features, active]) : active;
  }
  const scores = graph.op('Conv', [
    features,
    graph.floats(values['head.filter'], [HEAD.channels, HEAD.inputs, 1, 1]),
    graph.floats(values['head.shift'], [HEAD.channels]),
  ]);
  const probabilities = graph.op('Softmax', [toFrames(graph, scores)]);
  graph.output('probabilities', probabilities, ['batch', 'frames', ALPHABET.length]);
  return graph.toBytes();
}
