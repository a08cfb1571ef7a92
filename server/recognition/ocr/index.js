import { boxAround } from '../image/boxes.js';
import { decodePhoto } from '../image/decode.js';
import { detectText, frameOfBar } from './detect.js';
import { recogniseText } from './recognise.js';

const READ_SIDE = 2400;
const DETECT_SIDE = 1120;
const MAX_LINES = 400;

/** A blob as wide as it is tall has no direction of its own, so it is read level. */
function levelled(bar) {
  return bar.length > 2 * bar.thickness ? bar : { ...bar, angle: 0, thickness: bar.length };
}

function boxOfFrame({ origin, across, down }) {
  const corner = (u, v) => origin.map((start, axis) => start + u * across[axis] + v * down[axis]);
  return boxAround([corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)]);
}

/** Every line of Latin text in an upright encoded image, top to bottom: `[{ text, confidence, box }]` in its pixels. */
export async function readLines(bytes) {
  const photo = await decodePhoto(bytes, READ_SIDE, { enlarge: false });
  const bars = await detectText(photo, Math.min(1, DETECT_SIDE / Math.max(photo.width, photo.height)));
  const lines = [];
  for (const bar of bars.slice(0, MAX_LINES)) {
    const frame = frameOfBar(levelled(bar));
    const { text, confidence } = await recogniseText(photo, frame, { spaced: true });
    const box = boxOfFrame(frame).map((edge) => Math.round(edge / photo.scale));
    if (text.trim()) lines.push({ text: text.trim(), confidence, box });
  }
  return lines;
}
