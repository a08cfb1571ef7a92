/** Draws training samples into a picture, to judge by eye: node contactSheet.js OUT.png [kind of hand] [seed] */
import sharp from 'sharp';
import { CONTRACT } from './contract.js';
import { createRandom } from './ink/random.js';
import { createSample } from './ink/samples.js';
import { loadSource, SOURCES } from './ink/sources.js';
import { strips } from './network/strips.js';

const [WIDTH, ROWS, ROW_HEIGHT] = [1000, 20, CONTRACT.height + 6];
const [file, kind, seed = 1] = process.argv.slice(2);
const [random, source] = [createRandom(Number(seed)), loadSource(SOURCES.training)];
const rows = strips(() => createSample(random, source, { kind: kind || undefined }), WIDTH);

const pixels = new Uint8ClampedArray(WIDTH * ROWS * ROW_HEIGHT).fill(225);
for (let row = 0; row < ROWS; row++) {
  const { ink, samples } = (await rows.next()).value;
  pixels.set(
    ink.map((value) => 255 * (1 - value)),
    row * ROW_HEIGHT * WIDTH,
  );
  console.log(samples.map(({ label }) => label).join('  '));
}
await sharp(pixels, { raw: { width: WIDTH, height: ROWS * ROW_HEIGHT, channels: 1 } })
  .resize(WIDTH * 1.5)
  .toFile(file);
