/** Pen paths. A point is [x, y], in digit heights; a stroke is a list of points close enough to draw as dots. */
const DOT_SPACING = 0.025;

/** Reads the notation of digitShapes.js into strokes of { x, y, corner } knots. */
export const parseShape = (notation) =>
  notation.split('|').map((stroke) =>
    stroke
      .trim()
      .split(' ')
      .map((knot) => {
        const [x, y] = knot.split(',').map((number) => parseFloat(number) / 100);
        return { x, y, corner: knot.endsWith('!') };
      }),
  );

const spline = (before, start, end, after, t) =>
  start +
  0.5 *
    t *
    (end -
      before +
      t * (2 * before - 5 * start + 4 * end - after + t * (3 * (start - end) + after - before)));

/** A Catmull-Rom curve through the knots. */
export function traceKnots(knots) {
  const points = [];
  for (let index = 0; index + 1 < knots.length; index++) {
    const [start, end] = [knots[index], knots[index + 1]];
    const before = (!start.corner && knots[index - 1]) || start;
    const after = (!end.corner && knots[index + 2]) || end;
    const steps = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / DOT_SPACING);
    for (let step = 0; step < steps; step++) {
      const t = step / steps;
      points.push([
        spline(before.x, start.x, end.x, after.x, t),
        spline(before.y, start.y, end.y, after.y, t),
      ]);
    }
  }
  points.push([knots.at(-1).x, knots.at(-1).y]);
  return points;
}

export const tracePoints = (points) => traceKnots(points.map(([x, y]) => ({ x, y })));

export function traceEllipse([centreX, centreY], [radiusX, radiusY], startAngle = 0, turns = 1) {
  const angles = Array.from(
    { length: Math.ceil(turns * 10) + 1 },
    (_, step) => startAngle + (step * Math.PI) / 5,
  );
  return tracePoints(
    angles.map((angle) => [centreX + radiusX * Math.cos(angle), centreY + radiusY * Math.sin(angle)]),
  );
}

export const moveStrokes = (strokes, move) => strokes.map((stroke) => stroke.map(move));

export function boundsOf(strokes) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const stroke of strokes) {
    for (const point of stroke) {
      bounds.left = Math.min(bounds.left, point[0]);
      bounds.right = Math.max(bounds.right, point[0]);
      bounds.top = Math.min(bounds.top, point[1]);
      bounds.bottom = Math.max(bounds.bottom, point[1]);
    }
  }
  return bounds;
}

/** A smooth random bending of a glyph, which changes its proportions but not what it is. */
export function randomBend(random, amount) {
  const [sway, sag, squeeze, lift] = Array.from({ length: 4 }, () => {
    const [height, pace, phase] = [random.normal(amount), random.between(2, 5.5), random.between(0, 7)];
    return (position) => height * Math.sin(pace * position + phase);
  });
  return ([x, y]) => [x + sway(y) + 0.6 * squeeze(x), y + sag(x) + lift(y)];
}
