import { tracePoints } from './paths.js';
import { drawMarks } from './pen.js';
import { drawDot } from './plane.js';
import { randomText } from './texts.js';
import { moveMarks, write } from './writing.js';

/** What else is in a cell. Each takes { random, plane, box, unit, hand }, where the box holds the value's ink. */

function drawLine(plane, [fromX, fromY], [toX, toY], { radius, darkness, isDrawn = () => true }) {
  const length = Math.hypot(toX - fromX, toY - fromY);
  for (let along = 0; along < length; along += 0.8) {
    const [x, y] = [fromX + ((toX - fromX) * along) / length, fromY + ((toY - fromY) * along) / length];
    if (isDrawn(along)) drawDot(plane, x, y, radius, darkness);
  }
}

const rulePen = (random) => ({ radius: random.between(0.45, 1.2), darkness: random.between(0.2, 1) });

function ruleLine({ random, plane, box, unit }) {
  const inset = random.between(-0.2, 0.22) * unit;
  const y = random.chance(0.75) ? box.bottom - inset : box.top + inset - 0.1 * unit;
  const [period, phase] = [random.between(4, 9), random.between(0, 7)];
  const row = plane.data.slice(Math.round(y) * plane.width, Math.round(y + 1) * plane.width);
  const touchesInk = (x) => row.subarray(Math.max(0, x - 4), x + 5).some(Boolean);
  const isDrawn = random.weighted([
    [2, () => true],
    [3, (along) => along % period < 1],
    [4, (along) => along % period < 2 && touchesInk(along)],
    [1, (along) => along % (2 * period) < period * 1.2],
    [3, (along) => Math.sin(along / period + phase) + Math.sin(along / 17 + 3 * phase) > 0.8],
  ]);
  drawLine(plane, [0, y], [plane.width, y + random.normal(0.06 * unit)], { ...rulePen(random), isDrawn });
}

/** Where a rule was erased: either it took a band of the writing with it, or it left stubs beside the strokes. */
function erasedRule({ random, plane, box, unit }) {
  const { width, data } = plane;
  const top = Math.round(
    random.chance(0.6) ? box.bottom - random.between(0, 0.35) * unit : random.between(box.top, box.bottom),
  );
  const rows = random.integer(1, Math.ceil(unit / 12));
  const [leavesStubs, left] = [random.chance(0.4), random.between(0, 0.35)];
  const band = data.subarray(top * width, (top + rows) * width);
  const reach = random.integer(1, 3);
  band.set(
    band.map((value, at) =>
      leavesStubs ? Math.max(value, band[at - reach] ?? 0, band[at + reach] ?? 0) : value * left,
    ),
  );
}

/** A cell's side, which unlike a 1 is straight, upright and runs past the writing. */
function cellSide({ random, plane, box, unit }) {
  const gap = random.between(0, 0.4) * unit;
  const x = random.chance(0.5) ? box.left - gap : box.right + gap;
  drawLine(plane, [x, 0], [x + random.normal(0.6), plane.height], rulePen(random));
  return { left: x - 1, right: x + 1, top: box.top - 0.25 * unit, bottom: box.bottom + 0.25 * unit };
}

/** What is left of the printed boxes that some forms give each digit: faint, thin and broken. */
function boxRemains({ random, plane, box, unit }) {
  const pen = { radius: 0.5, darkness: random.between(0.12, 0.4) };
  const phase = random.between(0, 7);
  const isDrawn = (along) => Math.sin(along / 3 + phase) + Math.sin(along / 8 + 3 * phase) > -0.3;
  const [top, bottom] = [box.top - random.between(0, 0.3) * unit, box.bottom + random.between(0, 0.3) * unit];
  const [left, right] = [box.left - random.between(0, 0.3) * unit, box.right + random.between(0, 0.3) * unit];
  for (const x of [left, right])
    if (random.chance(0.5)) drawLine(plane, [x, top], [x, bottom], { ...pen, isDrawn });
  for (const y of [top, bottom])
    if (random.chance(0.5)) drawLine(plane, [left, y], [right, y], { ...pen, isDrawn });
  return { left, top, right, bottom };
}

/** A printed tint or the paper's grain, of which only scraps are dark enough to be lifted with the ink. */
function texture({ random, plane, unit }) {
  const [angle, darkest] = [random.between(0, 3), random.between(0.2, 0.45)];
  for (let left = (random.between(2, 12) * plane.width) / unit; left > 0; left--) {
    const [x, y] = [random.between(0, plane.width), random.between(0, plane.height)];
    const [length, turned] = [random.between(0.03, 0.35) * unit, angle + random.normal(0.4)];
    drawLine(plane, [x, y], [x + length * Math.cos(turned), y + length * Math.sin(turned)], {
      radius: 0.55,
      darkness: random.between(0.1, darkest),
    });
  }
}

export function specks({ random, plane, unit }) {
  for (let left = random.integer(1, 6); left > 0; left--) {
    const [x, y] = [random.between(0, plane.width), random.between(0, plane.height)];
    drawLine(
      plane,
      [x, y],
      [x + random.normal(0.06 * unit), y + random.normal(0.03 * unit)],
      rulePen(random),
    );
  }
}

function stamp({ random, plane, unit }, lettering) {
  const [x, y] = [random.between(0, plane.width), random.between(0.2, 0.8) * plane.height];
  const [angle, curve] = [
    random.between(0, 7),
    random.chance(0.6) ? 1 / (random.between(2, 4) * unit) : 1e-4,
  ];
  const ink = { radius: random.between(0.6, 1.3), darkness: random.between(0.12, 0.45) };
  const place = (along, inward) => {
    const [radius, turned] = [1 / curve - inward, angle + along * curve];
    return [
      x + radius * Math.cos(turned) - Math.cos(angle) / curve,
      y + radius * Math.sin(turned) - Math.sin(angle) / curve,
    ];
  };
  for (const inward of [0, unit]) {
    for (let along = -4 * unit; along < 4 * unit; along++)
      drawDot(plane, ...place(along, inward), ink.radius, ink.darkness);
  }
  const letters = write(random, lettering, [{ written: random.pick(['VERIFIED', 'MOTORS', 'PVT.LTD.']) }]);
  const layer = { ...plane, data: new Float32Array(plane.data.length) };
  const placed = moveMarks(letters, ([along, down]) =>
    place((along - 3) * 0.5 * unit, (0.25 + down / 2) * unit),
  );
  drawMarks(random, layer, placed, { hand: lettering, unit });
  plane.data.set(plane.data.map((value, at) => Math.max(value, layer.data[at] * ink.darkness)));
}

/** The tail of a signature or of a letter, which sweeps into the cell from above or below. */
function strayStroke({ random, plane, box, unit, hand }) {
  const [x, isAbove] = [random.between(box.left, box.right), random.chance(0.5)];
  const level = (depth) => (isAbove ? box.top + depth * unit : box.bottom - depth * unit);
  const turn = [x + random.normal(0.2 * unit), level(random.between(-0.1, 0.25))];
  const back = random.chance(0.5) ? [[x + random.normal(0.5 * unit), level(-0.4)]] : [];
  const inUnits = [[x, level(-0.4)], turn, ...back].map((point) => point.map((value) => value / unit));
  const marks = moveMarks([{ strokes: [tracePoints(inUnits)] }], (point) =>
    point.map((value) => value * unit),
  );
  drawMarks(random, plane, marks, { hand, unit });
  return { [isAbove ? 'top' : 'bottom']: level(-0.35) };
}

/** The feet of the row above, or the heads of the row below. */
function neighbourRow({ random, plane, box, unit, hand }) {
  const isAbove = random.chance(0.5);
  const clear = random.between(0.02, 0.2) * unit;
  const [left, top] = [box.left + random.normal(unit), isAbove ? box.top - unit - clear : box.bottom + clear];
  const marks = write(random, hand, randomText(random).slice(0, 4));
  drawMarks(
    random,
    plane,
    moveMarks(marks, ([x, y]) => [left + x * unit, top + y * unit]),
    { hand, unit },
  );
  const shown = clear + random.between(0.05, 0.25) * unit;
  return isAbove ? { top: box.top - shown } : { bottom: box.bottom + shown };
}

const CLUTTER = [
  [0.14, erasedRule],
  [0.2, ruleLine],
  [0.012, cellSide],
  [0.04, boxRemains],
  [0.06, texture],
  [0.12, specks],
  [0.035, stamp],
  [0.02, strayStroke],
  [0.035, neighbourRow],
];

/** Adds some of the clutter, and gives the box that a reader would take for the value's. */
export function addClutter(cell, lettering) {
  const box = { ...cell.box };
  for (const [probability, add] of CLUTTER) {
    if (!cell.random.chance(probability)) continue;
    for (const [side, edge] of Object.entries(add(cell, lettering) ?? {})) {
      box[side] = (side === 'left' || side === 'top' ? Math.min : Math.max)(box[side], edge);
    }
  }
  return box;
}
