import { createPlane, halve, sample } from '../image/plane.js';
import { maxBy, median } from '../statistics.js';

const RADIUS = { min: 3.2, max: 9.5 };
const CELL = 4;
const SPOKES = 90;
const MAX_STAMPS = 5;
const RING_INK = 30;

/** Every slanted edge votes for the centres of the circles it could lie on. Level and upright edges are mostly print. */
function centreVotes(writing, unit) {
  const { data, width, height } = halve(writing);
  const votes = { width: Math.ceil(width / CELL), height: Math.ceil(height / CELL) };
  votes.data = new Uint16Array(votes.width * votes.height);
  for (let i = width + 1; i < data.length - width - 1; i++) {
    if (data[i] < 12) continue;
    const falling = data[i + width + 1] - data[i - width - 1];
    const rising = data[i - width + 1] - data[i + width - 1];
    const dx = 2 * (data[i + 1] - data[i - 1]) + falling + rising;
    const dy = 2 * (data[i + width] - data[i - width]) + falling - rising;
    const strength = Math.sqrt(dx * dx + dy * dy);
    if (strength < 70 || Math.min(Math.abs(dx), Math.abs(dy)) < 0.25 * strength) continue;
    const [x, y] = [(i % width) / CELL, i / width / CELL];
    for (let reach = (RADIUS.min * unit) / 2 / CELL; reach < (RADIUS.max * unit) / 2 / CELL; reach++) {
      for (let sign = -1; sign <= 1; sign += 2) {
        const cx = x + (sign * reach * dx) / strength;
        const cy = y + (sign * reach * dy) / strength;
        if (cx >= 0 && cy >= 0 && cx < votes.width && cy < votes.height)
          votes.data[(cy | 0) * votes.width + (cx | 0)]++;
      }
    }
  }
  return votes;
}

const spokeAngles = Array.from({ length: SPOKES }, (_, spoke) => (2 * Math.PI * spoke) / SPOKES);
const SPOKE_COS = spokeAngles.map(Math.cos);
const SPOKE_SIN = spokeAngles.map(Math.sin);

/** The ink around a centre, unrolled: a row for each radius and a column for each spoke. */
function unroll(ink, [x, y], rows) {
  const polar = createPlane(SPOKES, rows);
  for (let radius = 0; radius < rows; radius++) {
    for (let spoke = 0; spoke < SPOKES; spoke++) {
      polar.data[radius * SPOKES + spoke] = sample(
        ink,
        x + radius * SPOKE_COS[spoke],
        y + radius * SPOKE_SIN[spoke],
      );
    }
  }
  return polar;
}

/** The most inked way round the centre that starts near `radius`, drifting by a pixel a spoke at most. */
function traceRing(polar, radius) {
  const drift = Math.ceil(0.07 * radius + 4);
  const inkAt = (r, spoke) =>
    Math.min(2 * RING_INK, polar.data[r * SPOKES + spoke] ?? 0) + (polar.data[r * SPOKES + spoke] ?? 0) / 16;
  let paths = Array.from({ length: 2 * drift + 1 }, (_, i) => ({
    r: radius - drift + i,
    score: 0,
    before: null,
  }));
  for (let spoke = 0; spoke < SPOKES; spoke++) {
    const previous = paths;
    paths = previous.map(({ r }, i) => {
      const worth = (path) => path.score - (path.r === r ? 0 : 12);
      const before = maxBy(previous.slice(Math.max(0, i - 1), i + 2), worth);
      return { r, score: worth(before) + inkAt(r, spoke), before };
    });
  }
  const radii = [];
  for (let path = maxBy(paths, ({ score }) => score); path.before; path = path.before) radii.unshift(path.r);
  const inked = radii.filter((r, spoke) => polar.data[r * SPOKES + spoke] > RING_INK).length / SPOKES;
  return { radii, inked, closed: Math.abs(radii[0] - radii.at(-1)) <= 3 };
}

function outerRing(ink, centre, unit) {
  const polar = unroll(ink, centre, Math.ceil(RADIUS.max * unit * 1.1));
  for (let radius = Math.floor(RADIUS.max * unit); radius > RADIUS.min * unit; radius -= 6) {
    let touched = 0;
    for (let spoke = 0; spoke < SPOKES; spoke++) {
      let r = radius - 8;
      while (r <= radius + 8 && !(polar.data[r * SPOKES + spoke] > RING_INK)) r++;
      if (r <= radius + 8) touched++;
    }
    if (touched < 0.8 * SPOKES) continue;
    const ring = traceRing(polar, radius);
    if (ring.inked > 0.8 && ring.closed) return ring;
  }
  return null;
}

/** The round rubber stamps on a page, each as its `centre`, `radius` and `radiusAt(angle)` along the outer ring. */
export function findStamps({ writing, ink, unit }) {
  const votes = centreVotes(writing, unit);
  const around = (i) => [-votes.width, 0, votes.width].flatMap((row) => [i + row - 1, i + row, i + row + 1]);
  const peaks = [];
  votes.data.forEach((count, i) => {
    if (count < 3 * unit || around(i).some((near) => votes.data[near] > count)) return;
    peaks.push({
      count,
      centre: [(i % votes.width) + 0.5, Math.floor(i / votes.width) + 0.5].map((cell) => cell * 2 * CELL),
    });
  });

  const stamps = [];
  for (const { centre } of peaks.sort((a, b) => b.count - a.count).slice(0, MAX_STAMPS)) {
    if (
      stamps.some(
        (stamp) => Math.hypot(centre[0] - stamp.centre[0], centre[1] - stamp.centre[1]) < stamp.radius,
      )
    )
      continue;
    const ring = outerRing(ink, centre, unit);
    if (!ring) continue;
    const radiusAt = (angle) => ring.radii[(Math.round((angle / (2 * Math.PI)) * SPOKES) + SPOKES) % SPOKES];
    stamps.push({ centre, radius: median(ring.radii), radiusAt });
  }
  return stamps;
}
