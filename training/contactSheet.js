/** Draws training samples into a picture, to judge by eye: node contactSheet.js OUT.png [kind of hand] [seed] */
import sharp from 'sharp';
import { NUMBER_LINE } from '../server/recognition/models/numbers.js';
import { createRandom } from './ink/random.js';
import { loadSource, SOURCES } from './ink/sources.js';
import { writeStrip } from './network/strips.js';

const [WIDTH, ROWS, ROW_HEIGHT] = [1000, 20, NUMBER_LINE.height + 6];
const [file, kind, seed = 1] = process.argv.slice(2);
const random = createRandom(Number(seed));
const source = { ...loadSource(SOURCES.training), ...(kind && { hands: [[1, kind]] }) };

const pixels = new Uint8ClampedArray(WIDTH * ROWS * ROW_HEIGHT).fill(225);
for (let row = 0; row < ROWS; row++) {
  const { ink, samples } = writeStrip(random, source, WIDTH);
  pixels.set(
    ink.map((value) => 255 * (1 - value)),
    row * ROW_HEIGHT * WIDTH,
  );
  console.log(samples.map(({ label }) => label).join('  '));
}
await sharp(pixels, { raw: { width: WIDTH, height: ROWS * ROW_HEIGHT, channels: 1 } })
  .resize(WIDTH * 1.5)
  .toFile(file);
