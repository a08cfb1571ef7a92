import { fitLine } from '../../server/recognition/values/crop.js';
import { CONTRACT } from '../contract.js';
import { cutOut } from './plane.js';

// The reader leaves 3 px around an entry's ink: the strokes' soft edge, then clean paper.
const SOFT_EDGE = 1;
const CLEAN_PAPER = 2;

function scaled(source, target, factor) {
  for (let index = 0; index < source.length; index++) target[index] = source[index] * factor;
  return target;
}

/** Scales a box of a plane into the model's input with the reader's own function, over its range of views. */
export function toModelInput(random, plane, box, unit) {
  const inside = (value, limit) => Math.max(0, Math.min(limit, Math.round(value)));
  const [left, right] = [box.left - SOFT_EDGE, box.right + SOFT_EDGE].map((x) => inside(x, plane.width));
  const [top, bottom] = [box.top - SOFT_EDGE, box.bottom + SOFT_EDGE].map((y) => inside(y, plane.height));
  const crop = cutOut(plane, { left, top, right, bottom }, CLEAN_PAPER);
  const line = fitLine(
    { ...crop, data: scaled(crop.data, new Uint8Array(crop.data.length), 255) },
    {
      height: CONTRACT.height,
      inkHeight: random.chance(0.65) ? CONTRACT.inkHeight + random.normal(0.9) : random.between(22, 30),
      stretch: random.chance(0.35) ? random.between(0.82, 1.3) : 1,
      minHeight: unit * random.between(0.45, 0.9),
      padding: CONTRACT.margin + random.between(-1, 1),
      step: CONTRACT.widthMultiple,
    },
  );
  return { ink: scaled(line.data, new Float32Array(line.data.length), 1 / 255), width: line.width };
}
