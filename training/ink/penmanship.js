/** How a moving hand turns the shapes that it means into the strokes that it makes. */
import { DIGIT_SHAPES, RUNNING_ZEROS } from './digitShapes.js';
import { parseShape, traceKnots } from './paths.js';
import { SIGN_SHAPES } from './signShapes.js';

export const SHAPES = Object.fromEntries(
  Object.entries({ ...DIGIT_SHAPES, ...SIGN_SHAPES, running0: RUNNING_ZEROS }).map(([name, notations]) => [
    name,
    notations.map(parseShape),
  ]),
);

/** A zero that starts anywhere near the top, and stops short, closes or spirals on. */
function swirl(random) {
  const [start, turns] = [random.between(-2.5, -0.7), random.between(0.9, 1.35)];
  const [width, tightening, egg] = [random.between(0.26, 0.5), random.between(-0.1, 0.3), random.normal(0.2)];
  const knots = Array.from({ length: 9 }, (_, step) => {
    const angle = start - (step / 8) * turns * 2 * Math.PI;
    const radius = 1 - tightening * (step / 8) ** 3;
    return {
      x: width * (1 + radius * Math.cos(angle) * (1 + egg * Math.sin(angle))),
      y: 0.5 + 0.5 * radius * Math.sin(angle),
    };
  });
  return [knots];
}

/** Each stroke lands a little off its place, and each knot too. */
const misplace = (random, shape, amount) =>
  shape.map((knots) => {
    const [shiftX, shiftY] = [random.normal(amount), random.normal(amount * 0.8)];
    return knots.map((knot) => ({
      ...knot,
      x: knot.x + shiftX + random.normal(amount * 0.8),
      y: knot.y + shiftY + random.normal(amount * 0.8),
    }));
  });

/** Each movement is a little too long, too short or off its direction, and the errors add up along a stroke. */
function misjudge(random, shape, amount) {
  const moved = shape.map((knots) => {
    let { x, y } = knots[0];
    return knots.map((knot, index) => {
      const from = knots[Math.max(0, index - 1)];
      const [length, turn] = [Math.exp(random.normal(1.5 * amount)), random.normal(amount)];
      x += length * (knot.x - from.x - turn * (knot.y - from.y));
      y += length * (knot.y - from.y + turn * (knot.x - from.x));
      return { ...knot, x, y };
    });
  });
  const [[top, bottom], [newTop, newBottom]] = [shape, moved].map((strokes) => {
    const levels = strokes.flat().map(({ y }) => y);
    return [Math.min(...levels), Math.max(...levels)];
  });
  const refit = (y) => top + ((y - newTop) * (bottom - top)) / (newBottom - newTop);
  return moved.map((knots) => knots.map((knot) => ({ ...knot, y: refit(knot.y) })));
}

/** A quick hand cuts its corners and flattens its loops. */
const hurry = (points, reach) =>
  points.map((point, index) => {
    const span = Math.min(reach, index, points.length - 1 - index);
    const [before, after] = [points[index - span], points[index + span]];
    return [(before[0] + point[0] + after[0]) / 3, (before[1] + point[1] + after[1]) / 3];
  });

/** A writer keeps to a shape for each character, with their own quirks, and never repeats it exactly. */
export function createStrokeWriter(random) {
  const habits = new Map();
  const haste = random.chance(0.4) ? random.integer(2, 5) : 0;
  const vary = (name, shape, amount) =>
    '.,:-='.includes(name)
      ? misplace(random, shape, 0.5 * amount)
      : misplace(random, misjudge(random, shape, 2.2 * amount), amount);

  return (name) => {
    if (!habits.has(name) || random.chance(0.12)) {
      const shape = name.endsWith('0') && random.chance(0.45) ? swirl(random) : random.pick(SHAPES[name]);
      habits.set(name, vary(name, shape, random.between(0.012, 0.04)));
    }
    const strokes = vary(name, habits.get(name), 0.016).map(traceKnots);
    return { strokes: strokes.map((points) => hurry(hurry(points, haste), haste >> 1)), isOrdered: true };
  };
}
