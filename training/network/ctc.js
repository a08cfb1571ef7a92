const BLANK = 0;
const FLOOR = 1e-12;

/** For each frame and state, the chance of arriving there, before that frame's own token is counted. */
function arrivals(states, frames, chance) {
  const table = Array.from({ length: frames }, () => new Float64Array(states.length));
  table[0].fill(1, 0, 2);
  for (let frame = 1; frame < frames; frame++) {
    const next = table[frame];
    for (let state = 0; state < states.length; state++) {
      const leaving = table[frame - 1][state] * chance(frame - 1, states[state]);
      next[state] += leaving;
      if (state + 1 < states.length) next[state + 1] += leaving;
      if (state + 2 < states.length && states[state + 2] !== states[state]) next[state + 2] += leaving;
    }
  }
  return table;
}

/**
 * Connectionist temporal classification. Takes [frames x tokens] probabilities and a label's token numbers;
 * gives the loss and its gradient by the scores under the softmax. A label that cannot fit teaches nothing.
 */
export function ctc(probabilities, tokens, label) {
  const frames = probabilities.length / tokens;
  const states = [BLANK, ...label.flatMap((token) => [token, BLANK])];
  const chance = (frame, token) => probabilities[frame * tokens + token] + FLOOR;
  const before = arrivals(states, frames, chance);
  const after = arrivals(states.toReversed(), frames, (frame, token) => chance(frames - 1 - frame, token));
  const through = (frame, state) =>
    before[frame][state] *
    chance(frame, states[state]) *
    after[frames - 1 - frame][states.length - 1 - state];

  const total = states.reduce((sum, _, state) => sum + through(0, state), 0);
  if (total === 0) return { loss: 0, gradient: new Float32Array(probabilities.length) };
  const gradient = Float32Array.from(probabilities);
  for (let frame = 0; frame < frames; frame++) {
    for (let state = 0; state < states.length; state++) {
      gradient[frame * tokens + states[state]] -= through(frame, state) / total;
    }
  }
  return { loss: -Math.log(total), gradient };
}

/** The likeliest token of each frame, with repeats merged and blanks dropped. */
export function bestPath(probabilities, tokens) {
  const best = Array.from({ length: probabilities.length / tokens }, (_, frame) => {
    const row = probabilities.subarray(frame * tokens, (frame + 1) * tokens);
    return row.indexOf(Math.max(...row));
  });
  return best.filter((token, frame) => token !== BLANK && token !== best[frame - 1]);
}
