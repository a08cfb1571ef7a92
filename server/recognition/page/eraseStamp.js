import { findComponents } from '../image/components.js';
import { createPlane } from '../image/plane.js';
import { quantile } from '../statistics.js';
import { tintDistance, tintReader, typicalTint } from './tint.js';

const RING_HALF_WIDTH = 3.5;
const INKED = 34;
const MIN_TINT_GAP = 0.13;

/** The page's pixels around a stamp, each with its `depth` inside the outer ring and its `local` offset in `area`. */
function pixelsAround({ writing }, { centre: [cx, cy], radius, radiusAt }) {
  const reach = 1.15 * radius + 8;
  const box = [
    Math.max(0, cx - reach),
    Math.max(0, cy - reach),
    Math.min(writing.width, cx + reach),
    Math.min(writing.height, cy + reach),
  ].map(Math.floor);
  const area = createPlane(box[2] - box[0], box[3] - box[1]);
  const pixels = [];
  for (let y = box[1]; y < box[3]; y++) {
    for (let x = box[0]; x < box[2]; x++) {
      const offset = y * writing.width + x;
      if (writing.data[offset] < 12) continue;
      const depth = radiusAt(Math.atan2(y - cy, x - cx)) - Math.hypot(x - cx, y - cy);
      pixels.push({
        offset,
        depth,
        ink: writing.data[offset],
        local: (y - box[1]) * area.width + x - box[0],
      });
    }
  }
  return { box, area, pixels };
}

/** Clears a round stamp from the page's writing, keeping what is darker than the stamp or of another colour. */
export function eraseStamp(page, stamp) {
  const { box, area, pixels } = pixelsAround(page, stamp);
  const tintAt = tintReader(page, box);
  const ring = pixels.filter(({ depth, ink }) => Math.abs(depth) <= 1 && ink > INKED);
  if (ring.length === 0) return;
  const level = quantile(
    ring.map(({ ink }) => ink),
    0.85,
  );
  const tints = ring.map(({ offset }) => tintAt(offset));
  const tint = typicalTint(tints);
  const gap = Math.max(
    MIN_TINT_GAP,
    1.5 *
      quantile(
        tints.map((other) => tintDistance(tint, other)),
        0.8,
      ),
  );

  const covered = pixels.filter(({ depth }) => depth > -RING_HALF_WIDTH);
  for (const { offset, ink, local } of covered) {
    const foreign = ink > 1.17 * level + 4 || (ink > 0.6 * level && tintDistance(tint, tintAt(offset)) > gap);
    area.data[local] = foreign ? 1 : 0;
  }
  for (const { depth, ink, local } of pixels)
    if (depth <= -RING_HALF_WIDTH && ink > 0.6 * level) area.data[local] = 1;

  const kept = new Set(findComponents(area, 1, 0.8 * page.unit).flatMap((stroke) => stroke.pixels));
  const besideKept = (local) => [0, 1, -1, area.width, -area.width].some((step) => kept.has(local + step));
  for (const { offset, local } of covered) if (!besideKept(local)) page.writing.data[offset] = 0;
}
