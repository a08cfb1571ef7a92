import { boundsOf } from './paths.js';
import { drawDot, sampleAt } from './plane.js';

const THINNEST_RADIUS = 0.45;

/** A pen of this width in pixels. Pressure varies over the page and eases on the way up; a ballpoint skips and blobs. */
function createPen(random, width) {
  const wave = (length) => {
    const [alongX, alongY, phase] = [
      random.normal(1 / length),
      random.normal(1 / length),
      random.between(0, 7),
    ];
    return (x, y) => Math.sin(x * alongX + y * alongY + phase);
  };
  const [slow, quick] = [wave(9), wave(2.5)];
  const fading = random.weighted([
    [5, random.between(0, 0.3)],
    [4, random.between(0.3, 0.6)],
    [1.2, random.between(0.6, 0.9)],
  ]);
  return {
    width,
    taper: random.between(0, 0.7),
    lightening: random.chance(0.5) ? random.between(0, 0.5) : 0,
    blobbing: random.chance(0.2) ? 0.008 : 0,
    pressure: (x, y) => 1 - fading * (0.5 + 0.25 * slow(x, y) + 0.25 * quick(x, y)),
  };
}

/** The share of its pressure that the pen keeps at a point of a stroke whose direction is known. */
function firmness(pen, stroke, index) {
  if (stroke.length <= 12 || index === 0) return 1;
  const [dx, dy] = [stroke[index][0] - stroke[index - 1][0], stroke[index][1] - stroke[index - 1][1]];
  const rising = (1 - dy / (Math.sqrt(dx * dx + dy * dy) || 1)) / 2;
  const lifting = Math.max(0, 1 - (stroke.length - 1 - index) / 8);
  return (1 - pen.taper * lifting) * (1 - pen.lightening * rising);
}

function drawStroke(random, plane, pen, stroke, { width, weight, isOrdered }) {
  stroke.forEach(([x, y], index) => {
    const pressure = pen.pressure(x, y) * weight * (isOrdered ? firmness(pen, stroke, index) : 1);
    const radius = Math.max(THINNEST_RADIUS, (width / 2) * (0.6 + 0.4 * pressure));
    if (pen.blobbing && random.chance(pen.blobbing)) drawDot(plane, x, y, radius + 0.6, 1);
    else drawDot(plane, x, y, radius, pressure);
  });
}

/** Paints a picture into the parallelogram that three of its corners have moved to. */
function drawPicture(plane, pen, { plane: picture }, corners, { gamma, isPrint }) {
  const [[originX, originY], [rightX, rightY], [downX, downY]] = corners;
  const [ax, ay] = [(rightX - originX) / picture.width, (rightY - originY) / picture.width];
  const [bx, by] = [(downX - originX) / picture.height, (downY - originY) / picture.height];
  const area = ax * by - ay * bx;
  const lookUp = (x, y) => sampleAt(picture, (x * by - y * bx) / area, (y * ax - x * ay) / area);
  const { left, top, right, bottom } = boundsOf([corners]);
  for (let y = Math.max(0, Math.floor(top)); y < Math.min(plane.height, bottom); y++) {
    for (let x = Math.max(0, Math.floor(left)); x < Math.min(plane.width, right); x++) {
      const dx = x - originX;
      const dy = y - originY;
      const cover = (lookUp(dx - 0.25, dy - 0.25) + lookUp(dx + 0.25, dy + 0.25)) / 2;
      if (cover === 0) continue;
      const darkness = cover ** gamma * (isPrint ? 1 : Math.sqrt(pen.pressure(x, y)));
      plane.data[y * plane.width + x] = Math.max(plane.data[y * plane.width + x], darkness);
    }
  }
}

/** Draws marks whose points are in pixels; `unit` is the pixels in a digit's height. */
export function drawMarks(random, plane, marks, { hand, unit }) {
  const pen = createPen(random, hand.nib * unit);
  const look = { gamma: Math.exp(random.normal(0.35)), isPrint: hand.isPrint };
  for (const { strokes, picture, weight = 1, nib, isOrdered } of marks) {
    const width = nib ? nib * unit : pen.width;
    if (picture) drawPicture(plane, pen, picture, strokes[0], look);
    else for (const stroke of strokes) drawStroke(random, plane, pen, stroke, { width, weight, isOrdered });
  }
}
