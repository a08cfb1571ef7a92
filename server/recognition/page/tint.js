import { median } from '../statistics.js';

const NEAR = [-1, 0, 1];

/**
 * Gives the colour of the ink at a page offset, as a unit vector of how much red, green and blue it absorbs.
 * The paper's own colour is taken from the bare parts of `box`.
 */
export function tintReader({ photo, toPhoto, ink, paperAt }, [x0, y0, x1, y1]) {
  const colourAt = (x, y) => {
    const [px, py] = toPhoto([x, y]).map(Math.round);
    const colour = [0, 0, 0];
    for (const dy of NEAR) {
      for (const dx of NEAR) {
        const i = 3 * ((py + dy) * photo.width + px + dx);
        for (let channel = 0; channel < 3; channel++) colour[channel] += photo.rgb[i + channel] ?? 0;
      }
    }
    return colour.map((light) => light / (paperAt(x, y) + 1));
  };

  const bare = [];
  for (let y = Math.round(y0); y < y1; y += 9) {
    for (let x = Math.round(x0); x < x1; x += 9)
      if (ink.data[y * ink.width + x] < 10) bare.push(colourAt(x, y));
  }
  const paper = [0, 1, 2].map((channel) => median(bare.map((colour) => colour[channel])));

  return (offset) => {
    const colour = colourAt(offset % ink.width, Math.floor(offset / ink.width));
    const absorbed = colour.map((light, channel) =>
      Math.max(0.01, Math.log(paper[channel] / (light + 0.01))),
    );
    const length = Math.hypot(...absorbed);
    return absorbed.map((part) => part / length);
  };
}

export const typicalTint = (tints) => [0, 1, 2].map((channel) => median(tints.map((tint) => tint[channel])));

export const tintDistance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
