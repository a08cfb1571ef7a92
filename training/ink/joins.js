/** The pen's way from one stroke to the next, which a running hand leaves on the paper whole or in part. */
const SPACING = 0.025;

function heading(from, to) {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

const furthest = (points, [alongX, alongY]) =>
  points.reduce((best, point) =>
    (point[0] - best[0]) * alongX + (point[1] - best[1]) * alongY > 0 ? point : best,
  );

/** Where the pen leaves a stroke, and which way it is going. */
export const strokeEnd = (points) => ({
  at: points.at(-1),
  going: heading(points.at(-3) ?? points[0], points.at(-1)),
});

export const strokeStart = (points) => ({
  at: points[0],
  going: heading(points[0], points[2] ?? points.at(-1)),
});

// A retraced picture has no order of strokes, so only the digits whose ends are plain can be joined.
const ENTRIES = { 0: [-0.2, -1] };
const EXITS = { 0: [0.5, -1], 2: [1, 0.6], 5: [1, -1] };

const looseEnd = ({ picture, strokes }, corner) =>
  corner && !picture ? { at: furthest(strokes[0], corner), going: [0, 0] } : null;

export const entryOf = (mark) =>
  mark.isOrdered ? strokeStart(mark.strokes[0]) : looseEnd(mark, ENTRIES[mark.piece.written]);

export const exitOf = (mark) =>
  mark.isOrdered ? strokeEnd(mark.strokes.at(-1)) : looseEnd(mark, EXITS[mark.piece.written]);

/** A curve that carries on from one end and arrives along the other, as far as the hand's `swing` takes it. */
function flight(from, to, swing) {
  const distance = Math.hypot(to.at[0] - from.at[0], to.at[1] - from.at[1]);
  const speed = swing * Math.min(distance, 0.8);
  const steps = Math.ceil((1.5 * distance) / SPACING) + 1;
  const along = (axis, t) =>
    from.at[axis] +
    (to.at[axis] - from.at[axis]) * t * t * (3 - 2 * t) +
    speed * t * (1 - t) * ((1 - t) * from.going[axis] - t * to.going[axis]);
  return Array.from({ length: steps + 1 }, (_, step) => [along(0, step / steps), along(1, step / steps)]);
}

/** The marks between two strokes: a joining line, or hooks where the pen lifts late and lands early. */
export function trail(random, hand, from, to, joinChance) {
  const isJoined = random.chance(joinChance);
  if (!isJoined && !hand.hooks) return [];
  const points = flight(from, to, hand.swing);
  if (isJoined) return [{ strokes: [points], weight: random.between(0.55, 1) }];
  const length = () => Math.ceil(Math.min(points.length, 60) * hand.hooks * random.between(0.05, 1));
  return [
    { strokes: [points.slice(0, length()), points.slice(-length())], weight: random.between(0.6, 0.95) },
  ];
}
