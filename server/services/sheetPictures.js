import sharp from 'sharp';
import { CROP_SHAPE } from '#core/dsr.js';

const LONGEST_SIDE = 2000;
const CROP = { width: 160 * CROP_SHAPE, height: 160 };
const ROOM = 1.12;

const upright = (path, rotation) => sharp(path, { autoOrient: true, failOn: 'none' }).rotate(rotation);

/** The whole photo, turned so that its writing is upright. */
export const sheetPicture = (path, rotation) =>
  upright(path, rotation)
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 78 })
    .toBuffer();

/** A stretch of `length` about `middle`, moved or cut to lie within `0..size`. */
function span(middle, length, size) {
  const kept = Math.max(1, Math.min(size, Math.round(length)));
  return [Math.max(0, Math.min(size - kept, Math.round(middle - kept / 2))), kept];
}

/** Pales what lies above `from` and below `to`, so that a neighbouring row is not taken for the value. */
function veil(from, to) {
  const band = (start, end) =>
    `<rect y="${100 * start}%" width="100%" height="${100 * Math.max(0, end - start)}%"/>`;
  return Buffer.from(
    `<svg width="${CROP.width}" height="${CROP.height}" fill="white" fill-opacity="0.6">${band(0, from)}${band(to, 1)}</svg>`,
  );
}

/** The paper around `box` (fractions of the upright photo), in one shape for every field. */
export async function fieldPicture(path, rotation, [x0, y0, x1, y1]) {
  const { autoOrient: shot } = await sharp(path).metadata();
  const [across, down] = rotation % 180 ? [shot.height, shot.width] : [shot.width, shot.height];
  const [middle, rowHeight] = [((y0 + y1) / 2) * down, ROOM * (y1 - y0) * down];
  const wanted = Math.max(ROOM * (x1 - x0) * across, rowHeight * CROP_SHAPE);
  const [left, width] = span(((x0 + x1) / 2) * across, wanted, across);
  const [top, height] = span(middle, width / CROP_SHAPE, down);
  const [from, to] = [-rowHeight / 2, rowHeight / 2].map((offset) => (middle + offset - top) / height);
  return upright(path, rotation)
    .extract({ left, top, width, height })
    .resize(CROP)
    .composite([{ input: veil(from, to) }])
    .jpeg({ quality: 80 })
    .toBuffer();
}
