import { detectText } from '../ocr/detect.js';
import { recogniseText } from '../ocr/recognise.js';
import { frameOf } from '../image/plane.js';
import { grow, heightOf, holdsCentreOf, midY, union, widthOf } from '../image/boxes.js';
import { median } from '../statistics.js';

// The detector needs print about this many pixels high, and the recogniser reads it at this share of its width.
const DETECT_UNIT = 8;
const SQUEEZE = 0.75;
const MAX_DETECT_PIXELS = 1_000_000;
const MAX_PHRASES = 260;
const WORD_GAP = 1.7;

/** Cuts a detected line wherever a rule or a wide gap parts it, since the detector joins neighbouring cells. */
function runsOf(bar, { marks, vertical, unit }) {
  const reach = grow(bar.core, 0.8 * unit, 0.45 * unit);
  const own = marks
    .filter(({ box }) => holdsCentreOf(reach, box) && heightOf(box) < 4 * unit)
    .sort((a, b) => a.box[0] - b.box[0]);
  const walls = vertical.filter((rule) => rule.from < bar.y && rule.to > bar.y).map((rule) => rule.at(bar.y));
  const runs = [];
  let end = -Infinity;
  for (const mark of own) {
    const start = mark.box[0];
    if (start - end > WORD_GAP * unit || walls.some((x) => x > end - 2 && x < start + 2)) runs.push([]);
    runs.at(-1).push(mark);
    end = Math.max(end, mark.box[2]);
  }
  return runs;
}

/** The run's box, with the height of its usual letters, so that a stray stroke does not shrink them. */
function lineBox(run, unit) {
  const [x0, y0, x1, y1] = union(run.map(({ box }) => box));
  const letters = run.map(({ box }) => box).filter((box) => heightOf(box) > 0.45 * unit);
  if (letters.length < 3) return [x0, y0, x1, y1];
  const [middle, height] = [median(letters.map(midY)), Math.max(median(letters.map(heightOf)), 0.7 * unit)];
  return [x0, Math.max(y0, middle - height), x1, Math.min(y1, middle + 0.9 * height)];
}

/** The page's runs of text, each `{ text, confidence, xs, box, marks }`, with `xs` giving each character's place. */
export async function readPhrases(page) {
  const { grey, unit } = page;
  const scale = Math.min(DETECT_UNIT / unit, Math.sqrt(MAX_DETECT_PIXELS / grey.data.length));
  const runs = (await detectText(grey, scale)).flatMap((bar) => runsOf(bar, page));
  const phrases = [];
  for (const marks of runs.slice(0, MAX_PHRASES)) {
    const box = lineBox(marks, unit);
    if (widthOf(box) < 1.3 * unit || heightOf(box) < 0.5 * unit) continue;
    const padded = grow(box, 0.35 * unit, 0.22 * heightOf(box) + 1);
    const { text, confidence, places } = await recogniseText(grey, frameOf(padded), SQUEEZE);
    phrases.push({
      text,
      confidence,
      xs: places.map((place) => padded[0] + place * widthOf(padded)),
      box,
      marks,
    });
  }
  return phrases;
}
