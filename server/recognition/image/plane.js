// A plane is one channel of an image: `{ data: Uint8Array, width, height }`.

export const createPlane = (width, height) => ({ data: new Uint8Array(width * height), width, height });

/** Bilinear sample; points beyond the edge take the edge's value. */
export function sample({ data, width, height }, x, y) {
  const cx = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
  const cy = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
  const left = cx | 0;
  const top = cy | 0;
  const fx = cx - left;
  const i = top * width + left;
  const upper = data[i] + (data[i + 1] - data[i]) * fx;
  const lower = data[i + width] + (data[i + width + 1] - data[i + width]) * fx;
  return upper + (lower - upper) * (cy - top);
}

/**
 * Resamples the parallelogram at `origin` with sides `across` and `down` into a new plane,
 * averaging several samples for each pixel when it shrinks.
 */
export function resample(plane, { origin, across, down }, width, height) {
  const out = createPlane(width, height);
  const tapsX = Math.max(1, Math.round(Math.hypot(...across) / width + 0.2));
  const tapsY = Math.max(1, Math.round(Math.hypot(...down) / height + 0.2));
  const stepX = across[0] / (width * tapsX);
  const stepY = across[1] / (width * tapsX);
  // Planes come with all sorts of extra properties; one shape keeps `sample` fast.
  const source = { data: plane.data, width: plane.width, height: plane.height };
  const sums = new Float32Array(width);
  for (let y = 0; y < height; y++) {
    sums.fill(0);
    for (let tap = 0; tap < tapsY; tap++) {
      const v = (y + (tap + 0.5) / tapsY) / height;
      let px = origin[0] + down[0] * v + stepX / 2 - 0.5;
      let py = origin[1] + down[1] * v + stepY / 2 - 0.5;
      for (let x = 0; x < width; x++) {
        for (let k = 0; k < tapsX; k++, px += stepX, py += stepY) sums[x] += sample(source, px, py);
      }
    }
    for (let x = 0; x < width; x++) out.data[y * width + x] = sums[x] / (tapsX * tapsY) + 0.5;
  }
  return out;
}

export const frameOf = ([x0, y0, x1, y1]) => ({ origin: [x0, y0], across: [x1 - x0, 0], down: [0, y1 - y0] });

export const resize = (plane, width, height) =>
  resample(plane, frameOf([0, 0, plane.width, plane.height]), width, height);

export function halve({ data, width, height }) {
  const out = createPlane(width >> 1, height >> 1);
  const halved = out.data;
  for (let y = 0, to = 0; y < out.height; y++) {
    for (let i = 2 * y * width, end = to + out.width; to < end; to++, i += 2) {
      halved[to] = (data[i] + data[i + 1] + data[i + width] + data[i + width + 1]) >> 2;
    }
  }
  return out;
}

export function transpose({ data, width, height }) {
  const out = createPlane(height, width);
  const turned = out.data;
  for (let band = 0; band < height; band += 64) {
    const rows = Math.min(64, height - band);
    for (let x = 0; x < width; x++) {
      let from = band * width + x;
      for (let to = x * height + band, end = to + rows; to < end; to++, from += width)
        turned[to] = data[from];
    }
  }
  return out;
}

/** Marks with 1 each pixel that is darker than `share` of the same pixel in `reference`. */
export function darkerThan({ data, width, height }, share, reference) {
  const out = createPlane(width, height);
  for (let i = 0; i < data.length; i++) out.data[i] = data[i] < share * reference.data[i] ? 1 : 0;
  return out;
}

/** The value below which `share` of the plane's pixels lie. */
export function percentile({ data }, share) {
  const counts = new Uint32Array(256);
  for (let i = 0; i < data.length; i++) counts[data[i]]++;
  let seen = 0;
  return counts.findIndex((count) => (seen += count) >= share * data.length);
}

/** Stretches the plane's tones over the full range, without amplifying blank paper into noise. */
export function stretchContrast(plane) {
  const light = percentile(plane, 0.98);
  const dark = Math.min(percentile(plane, 0.01), light * 0.7);
  const tones = new Uint8ClampedArray(256);
  for (let tone = 0; tone < 256; tone++) tones[tone] = (255 * (tone - dark)) / (light - dark);
  const out = createPlane(plane.width, plane.height);
  for (let i = 0; i < out.data.length; i++) out.data[i] = tones[plane.data[i]];
  return out;
}
