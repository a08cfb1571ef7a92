/** A plane is { width, height, data }: how dark each pixel is, from 0 for paper to 1 for ink. */
export function createPlane(width, height) {
  const size = { width: Math.ceil(width), height: Math.ceil(height) };
  return { ...size, data: new Float32Array(size.width * size.height) };
}

export function sampleAt({ width, height, data }, x, y) {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const across = x - Math.floor(x);
  const down = y - Math.floor(y);
  const index = Math.floor(y) * width + Math.floor(x);
  const upper = data[index] * (1 - across) + data[index + 1] * across;
  const lower = data[index + width] * (1 - across) + data[index + width + 1] * across;
  return upper * (1 - down) + lower * down;
}

export function drawDot({ width, height, data }, x, y, radius, darkness) {
  const reach = radius + 0.5;
  const right = Math.min(width - 1, x + reach);
  const bottom = Math.min(height - 1, y + reach);
  for (let row = Math.max(0, Math.ceil(y - reach)); row <= bottom; row++) {
    for (let column = Math.max(0, Math.ceil(x - reach)); column <= right; column++) {
      const cover = Math.min(1, reach - Math.sqrt((column - x) * (column - x) + (row - y) * (row - y)));
      const index = row * width + column;
      if (cover * darkness > data[index]) data[index] = cover * darkness;
    }
  }
}

/** The box of the pixels darker than the threshold; right and bottom are just outside it. */
export function inkBox({ width, height, data }, threshold) {
  const box = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[y * width + x] <= threshold) continue;
      box.left = Math.min(box.left, x);
      box.right = Math.max(box.right, x + 1);
      box.top = Math.min(box.top, y);
      box.bottom = y + 1;
    }
  }
  return box;
}

/** Copies a box out of a plane, with a border of paper. */
export function cutOut(plane, { left, top, right, bottom }, border) {
  const cut = createPlane(Math.max(0, right - left) + 2 * border, Math.max(0, bottom - top) + 2 * border);
  for (let y = top; y < bottom; y++) {
    const row = plane.data.subarray(y * plane.width + left, y * plane.width + right);
    cut.data.set(row, (y - top + border) * cut.width + border);
  }
  return cut;
}

/** Blurs in place with passes of a three-point kernel, each way. */
export function blur({ width, data }, deviation) {
  const passes = Math.ceil(deviation ** 2 / 0.6);
  const side = deviation ** 2 / passes / 2;
  const source = new Float32Array(data.length);
  for (let pass = 0; pass < 2 * passes; pass++) {
    const step = pass % 2 ? width : 1;
    source.set(data);
    for (let index = step; index < data.length - step; index++) {
      data[index] += side * (source[index - step] + source[index + step] - 2 * source[index]);
    }
  }
}
