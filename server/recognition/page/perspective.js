import { mean } from '../statistics.js';
import { angleFrom } from './direction.js';

const SPAN = 1000;
const MAX_TILT = 0.35;
// Each pass trusts only lines nearer to the last fit (in slope), which sheds desk grain and handwriting.
const TOLERANCES = [0.2, 0.1, 0.05, 0.03, 0.02, 0.012];

/**
 * Lines that are parallel on paper meet at one point in the photo, so a line's slope is
 * `tilt + convergence * (slope * along - across)`. Fits those two, falling back on `priorTilt` without evidence.
 */
function fitPencil(lines, priorTilt) {
  let [tilt, convergence] = [priorTilt, 0];
  for (const tolerance of TOLERANCES) {
    let [total, sumU, sumUU, sumSlope, sumUSlope] = [0.02, 0, 0.02, 0.02 * priorTilt, 0];
    for (const { along, across, slope, weight } of lines) {
      const u = slope * along - across;
      const trust = weight / (1 + ((slope - tilt - convergence * u) / tolerance) ** 2) ** 2;
      total += trust;
      sumU += trust * u;
      sumUU += trust * u * u;
      sumSlope += trust * slope;
      sumUSlope += trust * u * slope;
    }
    convergence = (total * sumUSlope - sumU * sumSlope) / (total * sumUU - sumU * sumU);
    convergence = Math.max(-0.45, Math.min(0.45, convergence));
    tilt = (sumSlope - convergence * sumU) / total;
  }
  return { tilt, convergence };
}

/**
 * The 3x3 matrix (row by row) from the flat sheet to the photo, with the sheet's origin amid its text.
 * `lines` are its text lines, `edges` the photo's straight edges and `angle` the reading direction.
 */
export function fitPerspective({ lines, edges, angle }) {
  const [centreX, centreY] = [mean(lines.map(({ x }) => x)), mean(lines.map(({ y }) => y))];
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const place = ({ x, y }) => [
    ((x - centreX) * cos + (y - centreY) * sin) / SPAN,
    ((y - centreY) * cos - (x - centreX) * sin) / SPAN,
  ];
  const reach = (axis) => Math.max(...lines.map((line) => Math.abs(place(line)[axis])));
  const [reachX, reachY] = [reach(0) + 0.12, reach(1) + 0.05];

  const [rows, columns] = [[], []];
  const add = (bar, trust) => {
    const [x, y] = place(bar);
    const amidText = Math.abs(x) < reachX && Math.abs(y) < reachY;
    if (!amidText && bar.length < 250) return;
    const weight = trust * (amidText ? 1 : 0.15) * (Math.min(bar.length, 400) / 100) ** 2;
    const [rowTilt, columnTilt] = [angleFrom(angle, bar.angle), angleFrom(angle + Math.PI / 2, bar.angle)];
    if (Math.abs(rowTilt) < MAX_TILT) rows.push({ along: x, across: y, slope: Math.tan(rowTilt), weight });
    if (Math.abs(columnTilt) < MAX_TILT)
      columns.push({ along: y, across: x, slope: -Math.tan(columnTilt), weight });
  };
  lines.forEach((line) => add(line, 0.3));
  edges.forEach((edge) => add(edge, 1));

  const row = fitPencil(rows, 0);
  const column = fitPencil(columns, -row.tilt);
  const [g, h] = [row.convergence / SPAN, column.convergence / SPAN];
  return [
    [cos - sin * row.tilt + centreX * g, cos * column.tilt - sin + centreX * h, centreX],
    [sin + cos * row.tilt + centreY * g, sin * column.tilt + cos + centreY * h, centreY],
    [g, h, 1],
  ].flat();
}

export function project([a, b, c, d, e, f, g, h, i], [x, y]) {
  const depth = g * x + h * y + i;
  return [(a * x + b * y + c) / depth, (d * x + e * y + f) / depth];
}

/** The inverse, up to a scale that `project` ignores. */
export function invert([a, b, c, d, e, f, g, h, i]) {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
}
