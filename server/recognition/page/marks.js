import { heightOf, midX } from '../image/boxes.js';
import { boxOfPixels, findComponents } from '../image/components.js';

const FAINTEST_INK = 34;
const MIN_PEAK = 52;

function toMark(pixels, { data, width }) {
  return {
    pixels,
    box: boxOfPixels(pixels, width),
    peak: pixels.reduce((peak, i) => Math.max(peak, data[i]), 0),
  };
}

/** Figures in neighbouring rows often touch across the rule between them; one figure that straddles it stays whole. */
function splitAtRules(mark, { writing, horizontal, unit }) {
  const { box } = mark;
  if (heightOf(box) < 2.9 * unit) return [mark];
  const x = midX(box);
  const rule = horizontal.find(
    (line) =>
      line.from < x && line.to > x && line.at(x) > box[1] + 1.2 * unit && line.at(x) < box[3] - 1.2 * unit,
  );
  if (!rule) return [mark];
  const isAbove = (i) => i / writing.width < rule.at(x);
  return [mark.pixels.filter(isAbove), mark.pixels.filter((i) => !isAbove(i))].flatMap((pixels) =>
    splitAtRules(toMark(pixels, writing), { writing, horizontal, unit }),
  );
}

/** Each connected piece of writing, as `{ pixels, box, peak }`. */
export function findMarks(page) {
  const { data } = page.writing;
  return findComponents(page.writing, FAINTEST_INK, 4)
    .map((mark) => ({ ...mark, peak: mark.pixels.reduce((peak, i) => Math.max(peak, data[i]), 0) }))
    .filter(({ peak }) => peak >= MIN_PEAK)
    .flatMap((mark) => splitAtRules(mark, page));
}
