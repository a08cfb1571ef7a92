import { findComponents, fitBar } from '../image/components.js';
import { createPlane } from '../image/plane.js';

const MIN_CONTRAST = 0.045;
const MAX_TILT = Math.tan(0.4);
const MIN_LENGTH = 18;

/** Straight edges (rule lines, the paper's sides) that run roughly along or across `angle`, as bars. */
export function findEdges({ data, width, height }, angle) {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  // One mask for each way that an edge can face, so that the two sides of a line stay apart.
  const facing = Array.from({ length: 4 }, () => createPlane(width, height));
  for (let i = width + 1; i < data.length - width - 1; i++) {
    const falling = data[i + width + 1] - data[i - width - 1];
    const rising = data[i - width + 1] - data[i + width - 1];
    const dx = 2 * (data[i + 1] - data[i - 1]) + falling + rising;
    const dy = 2 * (data[i + width] - data[i - width]) + falling - rising;
    const floor = 4 * MIN_CONTRAST * (data[i] + 40);
    const along = dx * cos + dy * sin;
    const across = dy * cos - dx * sin;
    if (Math.abs(across) > floor && Math.abs(along) < MAX_TILT * Math.abs(across)) {
      facing[across > 0 ? 0 : 1].data[i] = 1;
    } else if (Math.abs(along) > floor && Math.abs(across) < MAX_TILT * Math.abs(along)) {
      facing[along > 0 ? 2 : 3].data[i] = 1;
    }
  }
  return facing
    .flatMap((mask) => findComponents(mask, 1, 20))
    .map(({ pixels }) => fitBar(pixels, width))

    .filter((bar) => bar.length >= MIN_LENGTH && bar.length > 7 * bar.thickness);
}
