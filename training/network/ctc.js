const BLANK = { token: 0, from: 0, to: Infinity };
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
      if (state + 2 < states.length && states[state + 2].token !== states[state].token)
        next[state + 2] += leaving;
    }
  }
  return table;
}

/**
 * Connectionist temporal classification. Takes [frames x tokens] probabilities and a label, as `{ token, from, to }`
 * for each token and the frames that it may take. Gives the loss and its gradient by the scores under the softmax.
 * A label that cannot fit teaches nothing.
 */
export function ctc(probabilities, tokens, label) {
  const frames = probabilities.length / tokens;
  const states = [BLANK, ...label.flatMap((target) => [target, BLANK])];
  const chance = (frame, { token, from, to }) =>
    frame >= from && frame <= to ? probabilities[frame * tokens + token] + FLOOR : 0;
  const before = arrivals(states, frames, chance);
  const after = arrivals(states.toReversed(), frames, (frame, state) => chance(frames - 1 - frame, state));
  const through = (frame, state) =>
    before[frame][state] *
    chance(frame, states[state]) *
    after[frames - 1 - frame][states.length - 1 - state];

  const total = states.reduce((sum, _, state) => sum + through(0, state), 0);
  if (total === 0) return { loss: 0, gradient: new Float32Array(probabilities.length) };
  const gradient = Float32Array.from(probabilities);
  for (let frame = 0; frame < frames; frame++) {
    for (let state = 0; state < states.length; state++) {
      gradient[frame * tokens + states[state].token] -= through(frame, state) / total;
    }
  }
  return { loss: -Math.log(total), gradient };
}
