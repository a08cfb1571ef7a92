import sharp from 'sharp';

const LONGEST_SIDE = 2000;
const CROP = { width: 480, height: 200 };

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

/** The paper around `box` (fractions of the upright photo), in one shape for every field. */
export async function fieldPicture(path, rotation, [x0, y0, x1, y1]) {
  const { autoOrient: shot } = await sharp(path).metadata();
  const [across, down] = rotation % 180 ? [shot.height, shot.width] : [shot.width, shot.height];
  const shape = CROP.width / CROP.height;
  const wanted = 1.15 * Math.max((x1 - x0) * across, (y1 - y0) * down * shape);
  const [left, width] = span(((x0 + x1) / 2) * across, wanted, across);
  const [top, height] = span(((y0 + y1) / 2) * down, wanted / shape, down);
  return upright(path, rotation)
    .extract({ left, top, width, height })
    .resize({ ...CROP, fit: 'inside' })
    .jpeg({ quality: 80 })
    .toBuffer();
}
