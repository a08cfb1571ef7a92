// A box is `[x0, y0, x1, y1]`.

export const widthOf = (box) => box[2] - box[0];
export const heightOf = (box) => box[3] - box[1];
export const midX = (box) => (box[0] + box[2]) / 2;
export const midY = (box) => (box[1] + box[3]) / 2;

/** Negative when the boxes are that far apart. */
export const overlapX = (a, b) => Math.min(a[2], b[2]) - Math.max(a[0], b[0]);
export const overlapY = (a, b) => Math.min(a[3], b[3]) - Math.max(a[1], b[1]);

export const contains = (box, x, y) => x >= box[0] && x < box[2] && y >= box[1] && y < box[3];
export const holdsCentreOf = (box, other) => contains(box, midX(other), midY(other));
export const grow = (box, x, y = x) => [box[0] - x, box[1] - y, box[2] + x, box[3] + y];

export const union = (boxes) =>
  boxes.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);

export const boxAround = (points) => union(points.map(([x, y]) => [x, y, x, y]));

export const cornersOf = ([x0, y0, x1, y1]) => [
  [x0, y0],
  [x1, y0],
  [x1, y1],
  [x0, y1],
];
