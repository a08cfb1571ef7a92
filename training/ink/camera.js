import sharp from 'sharp';
import { blur } from './plane.js';

async function compress({ width, height, data }, quality, contrast) {
  const grey = new Uint8ClampedArray(data.map((value) => 200 - value * contrast));
  const jpeg = await sharp(grey, { raw: { width, height, channels: 1 } })
    .jpeg({ quality })
    .toBuffer();
  const decoded = await sharp(jpeg).extractChannel(0).raw().toBuffer();
  data.set(data.map((_, index) => (200 - decoded[index]) / contrast));
}

/** Ink takes unevenly to paper, which leaves strokes mottled and their edges ragged. */
function roughen(random, { data }) {
  const [grain, hardness] = [random.between(0.2, 0.6), random.between(1, 3)];
  for (let index = 0; index < data.length; index++) {
    if (data[index] === 0) continue;
    const mottled = data[index] * (1 + random.between(-grain, grain));
    data[index] = Math.max(0, Math.min(1, 0.25 + (mottled - 0.25) * hardness));
  }
}

/** Blur, JPEG and sensor noise, in place. Leaves the darkest ink near 1, as the reader does. */
export async function photograph(random, plane, unit) {
  const softness = random.weighted([
    [6, random.between(0.01, 0.028)],
    [3, random.between(0.028, 0.05)],
    [0.5, random.between(0.05, 0.085)],
  ]);
  if (random.chance(0.2)) roughen(random, plane);
  blur(plane, softness * unit);
  if (random.chance(0.08)) await compress(plane, random.integer(25, 75), random.between(70, 170));

  const { data } = plane;
  let darkest = 0.1;
  for (let index = 0; index < data.length; index++) darkest = Math.max(darkest, data[index]);
  const gain = random.between(0.85, random.chance(0.2) ? 1.9 : 1.25) / darkest;
  const noise = random.chance(0.5) ? random.between(0, 0.11) : 0;
  const paper = random.weighted([
    [3, random.between(-0.2, 0)],
    [3, 0],
    [1, random.between(0, 0.1)],
  ]);
  for (let index = 0; index < data.length; index++) {
    const grain = noise && random.between(-noise, noise);
    data[index] = Math.max(0, Math.min(1, data[index] * gain * (1 - paper) + paper + grain));
  }
}
