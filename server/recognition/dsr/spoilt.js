import { heightOf, widthOf } from '../image/boxes.js';

const COMPASS = Array.from({ length: 16 }, (_, point) => (point * Math.PI) / 8);

/** A blot is mostly ink, and has room in it for a disc that no pen is broad enough to fill. */
function isBlot({ writing, unit }, { box, pixels }) {
  const side = Math.min(widthOf(box), heightOf(box));
  if (side < 1.2 * unit || pixels.length < 0.6 * widthOf(box) * heightOf(box)) return false;
  const radius = Math.max(0.5 * unit, 0.28 * side);
  const disc = [radius, radius / 2].flatMap((reach) =>
    COMPASS.map(
      (angle) => Math.round(reach * Math.sin(angle)) * writing.width + Math.round(reach * Math.cos(angle)),
    ),
  );
  const inked = new Set(pixels);
  return pixels.some((centre) => disc.every((offset) => inked.has(centre + offset)));
}

/** A stroke through a figure joins its digits into one long mark. */
const isJoinedUp = ({ marks, box }) =>
  marks.some(
    (mark) =>
      widthOf(mark.box) > Math.max(0.9 * heightOf(box), Math.min(0.6 * widthOf(box), 3 * heightOf(box))),
  );

/**
 * Whether a reading is of a blot, a strike-out or mere specks. Ink that is only hard to read is none of these,
 * and its best guess is worth showing in yellow.
 */
export function isSpoilt(sheet, { entry, choices, spoilt, empty, legible }) {
  if (choices[0]?.share > 0.5) return false;
  if (entry.marks.some((mark) => isBlot(sheet, mark))) return true;
  return spoilt + empty > 0.6 && legible < 0.15 && (empty > 0.2 || isJoinedUp(entry));
}
