import { blur } from './plane.js';

/** Ink takes unevenly to paper, which leaves strokes mottled and their edges ragged. */
function roughen(random, { data }) {
  const [grain, hardness] = [random.between(0.2, 0.7), random.between(1, 3)];
  for (let index = 0; index < data.length; index++) {
    if (data[index] === 0) continue;
    const mottled = data[index] * (1 + random.between(-grain, grain));
    data[index] = Math.max(0, Math.min(1, 0.25 + (mottled - 0.25) * hardness));
  }
}

/**
 * Blur and sensor noise, in place. Leaves the darkest ink near 1, as the reader does, and gives the tone that
 * is left to a firm stroke `strokeWidth` px wide.
 */
export function photograph(random, plane, unit, strokeWidth) {
  const softness =
    unit *
    random.weighted([
      [6, random.between(0.012, 0.03)],
      [3, random.between(0.03, 0.05)],
      [0.4, random.between(0.05, 0.08)],
    ]);
  if (random.chance(0.3)) roughen(random, plane);
  blur(plane, softness);

  const { data } = plane;
  let darkest = 0.1;
  for (let index = 0; index < data.length; index++) if (data[index] > darkest) darkest = data[index];
  const gain = random.between(1, random.chance(0.25) ? 1.9 : 1.35) / darkest;
  const noise = random.between(0, random.chance(0.3) ? 0.14 : 0.05);
  for (let index = 0; index < data.length; index++) {
    if (data[index] < 0.004) continue;
    data[index] = Math.max(0, Math.min(1, data[index] * gain + random.between(-noise, noise)));
  }
  return Math.min(1, (gain * Math.max(strokeWidth, 0.9)) / (3 * softness));
}
