import sharp from 'sharp';
import { grow, overlapY } from '../image/boxes.js';
import { hasLabels } from './parse.js';
import { restoreSpaces } from './spacing.js';

/** The longer side, in pixels, at which a scan is kept for close looks, and at which it is read whole. */
export const CLOSE_SIDE = 3000;
const PAGE_SIDE = 1900;
const SKEW_SIDE = 700;
const INK_REACH = 7;
const INK_CONTRAST = 40;
const MAX_SLOPE = 0.09;
const TURNS = [0, 90, 270, 180];
const WHITE = '#ffffff';

const toPlane = (image) => image.greyscale().raw().toBuffer({ resolveWithObject: true });
const open = ({ data, info }) => sharp(data, { raw: info });

/** The slope, in degrees, along which the ink falls into the sharpest rows. */
async function skewOf(plane) {
  const { data, info } = await toPlane(open(plane).resize(SKEW_SIDE, SKEW_SIDE, { fit: 'inside' }));
  // Ink is darker than what lies both above and below it, which grey paper and the page's edges are not.
  const reach = INK_REACH * info.width;
  const ink = [];
  data.forEach(
    (grey, at) => Math.min(data[at - reach], data[at + reach]) - grey > INK_CONTRAST && ink.push(at),
  );
  let best = { slope: 0, sharpness: 0 };
  for (let slope = -MAX_SLOPE; slope <= MAX_SLOPE; slope += 0.002) {
    const rows = new Uint32Array(2 * SKEW_SIDE);
    for (const at of ink)
      rows[Math.floor(at / info.width) + Math.round(SKEW_SIDE / 2 - (at % info.width) * slope)]++;
    const sharpness = rows.reduce((total, count) => total + count * count, 0);
    if (sharpness > best.sharpness) best = { slope, sharpness };
  }
  return (Math.atan(best.slope) * 180) / Math.PI;
}

async function readLevelled(turned, readLines) {
  const plane = await toPlane(open(turned).rotate(-(await skewOf(turned)), { background: WHITE }));
  const scale = PAGE_SIDE / CLOSE_SIDE;
  const picture = await open(plane)
    .resize(Math.round(plane.info.width * scale))
    .png({ compressionLevel: 1 })
    .toBuffer();
  const lines = await readLines(picture);
  const fragments = lines.map(({ text, box }) => {
    const [x0, y0, x1, y1] = box.map((edge) => edge / scale);
    // A detected line's box has a margin that its text does not fill.
    const margin = 0.12 * (y1 - y0);
    return {
      text: restoreSpaces(text),
      box: [x0 + margin, y0 + margin, x1 - margin, y1 - margin],
      whole: true,
    };
  });
  return { plane, fragments };
}

// The text reader also reads lines that run down the page, which says nothing of the way up.
const liesLevel = ({ box: [x0, y0, x1, y1] }) => x1 - x0 > y1 - y0;

/** Reads a scanned page, whichever way up it was fed: `{ plane, fragments }`, or null if it is no gate pass. */
export async function readScan(picture, readLines) {
  const page = await toPlane(sharp(picture).flatten({ background: WHITE }));
  for (const turn of TURNS) {
    const scan = await readLevelled(await toPlane(open(page).rotate(turn)), readLines);
    if (hasLabels(scan.fragments.filter(liesLevel))) return scan;
    if (!scan.fragments.length) break;
  }
  return null;
}

/** Reads one line of a scan again with its text `height` pixels high and widened by `stretch`. */
export async function lookCloser({ plane }, { box, size }, { height, stretch }, readLines) {
  // A word's place within a line is only an estimate, hence the wide margin at the sides.
  const [x0, y0, x1, y1] = grow(box, 1.5 * size, 0.3 * size).map(Math.round);
  const [left, top] = [Math.max(0, x0), Math.max(0, y0)];
  const region = {
    left,
    top,
    width: Math.min(plane.info.width, x1) - left,
    height: Math.min(plane.info.height, y1) - top,
  };
  const scale = height / size;
  const line = await toPlane(
    open(plane)
      .extract(region)
      .resize(Math.ceil(region.width * scale * stretch), Math.ceil(region.height * scale), { fit: 'fill' })
      .normalise(),
  );
  const crop = await open(line)
    .extend({ top: height, bottom: height, left: height, right: height, background: WHITE })
    .png()
    .toBuffer();
  const lines = await readLines(crop);
  return lines.sort((a, b) =>
    overlapY(a.box, b.box) > height / 2 ? a.box[0] - b.box[0] : a.box[1] - b.box[1],
  );
}
