import { Graph, openSession, tensor } from './graph.js';
import { PARAMETERS } from './layers.js';

const MOMENTUM = 0.9;
const SQUARE_MOMENTUM = 0.99;
const FILTER_RATE = 0.015;
const FILTER_DECAY = 0.04;
const PLAIN_RATE = 0.003;
const NEWTON_SCHULZ = { rounds: 5, coefficients: [3.4445, -4.775, 2.0315] };

const HIDDEN = PARAMETERS.filter(({ hidden }) => hidden);
const PLAIN = PARAMETERS.filter(({ hidden }) => !hidden);
const matrixDims = ({ dims, size }) => [dims[0], size / dims[0]];
const zeros = () => Object.fromEntries(PARAMETERS.map(({ name, size }) => [name, new Float32Array(size)]));

/** Brings each matrix's singular values near 1, so that rare directions learn as fast as common ones. */
function orthogonalisingGraph() {
  const graph = new Graph();
  const [linear, cubic, quintic] = NEWTON_SCHULZ.coefficients.map((value) => graph.floats([value]));
  const sum = (left, leftWeight, right) => graph.op('Add', [graph.op('Mul', [left, leftWeight]), right]);
  for (const parameter of HIDDEN) {
    const input = graph.input(parameter.name, matrixDims(parameter));
    const norm = graph.op('Add', [graph.op('ReduceL2', [input]), graph.floats([1e-9])]);
    let matrix = graph.op('Div', [input, norm]);
    for (let round = 0; round < NEWTON_SCHULZ.rounds; round++) {
      const gram = graph.op('Gemm', [matrix, matrix], { transB: 1 });
      const polynomial = sum(gram, cubic, graph.op('Mul', [graph.op('MatMul', [gram, gram]), quintic]));
      matrix = sum(matrix, linear, graph.op('MatMul', [polynomial, matrix]));
    }
    graph.output(`${parameter.name}.direction`, matrix);
  }
  return graph.toBytes();
}

/** All that the optimiser remembers from step to step. */
export const initialMomentum = () => ({ velocities: zeros(), squares: zeros() });

/** Muon for the hidden filters and Adam for the rest. The function changes the weights and momentum in place. */
export async function createOptimiser(weights, { velocities, squares }) {
  const orthogonaliser = await openSession(orthogonalisingGraph());
  const lookaheads = zeros();

  function accelerate(name, gradient) {
    const [velocity, lookahead] = [velocities[name], lookaheads[name]];
    for (let index = 0; index < gradient.length; index++) {
      velocity[index] = MOMENTUM * velocity[index] + (1 - MOMENTUM) * gradient[index];
      lookahead[index] = MOMENTUM * velocity[index] + (1 - MOMENTUM) * gradient[index];
    }
  }

  function adam(name, gradient, rate, step) {
    const square = squares[name];
    const warmth = 1 - SQUARE_MOMENTUM ** step;
    for (let index = 0; index < gradient.length; index++) {
      square[index] = SQUARE_MOMENTUM * square[index] + (1 - SQUARE_MOMENTUM) * gradient[index] ** 2;
      weights[name][index] -= (rate * velocities[name][index]) / (Math.sqrt(square[index] / warmth) + 1e-8);
    }
  }

  function muon(filter, direction, rate) {
    for (let index = 0; index < filter.length; index++) {
      filter[index] -= rate * (direction[index] + FILTER_DECAY * filter[index]);
    }
  }

  return async (arrays, step, pace) => {
    for (const { name } of PARAMETERS) accelerate(name, arrays[`${name}.gradient`]);
    for (const { name } of PLAIN) adam(name, arrays[`${name}.gradient`], PLAIN_RATE * pace, step);
    const directions = await orthogonaliser.run(
      Object.fromEntries(HIDDEN.map((each) => [each.name, tensor(lookaheads[each.name], matrixDims(each))])),
    );
    for (const { name } of HIDDEN)
      muon(weights[name], directions[`${name}.direction`].data, FILTER_RATE * pace);
  };
}
