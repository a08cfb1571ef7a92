function flood(waiting, width, start) {
  const pixels = [start];
  waiting[start] = 0;
  for (let next = 0; next < pixels.length; next++) {
    for (let i = pixels[next] - width, last = i + 2 * width; i <= last; i += width) {
      if (waiting[i - 1]) pixels.push(i - 1);
      if (waiting[i]) pixels.push(i);
      if (waiting[i + 1]) pixels.push(i + 1);
      waiting[i - 1] = waiting[i] = waiting[i + 1] = 0;
    }
  }
  return pixels;
}

export function boxOfPixels(pixels, width) {
  let [left, right, first, last] = [width, 0, pixels[0], 0];
  for (let i = 0; i < pixels.length; i++) {
    const x = pixels[i] % width;
    if (x < left) left = x;
    if (x > right) right = x;
    if (pixels[i] < first) first = pixels[i];
    if (pixels[i] > last) last = pixels[i];
  }
  return [left, (first / width) | 0, right + 1, ((last / width) | 0) + 1];
}

/**
 * The 8-connected regions of pixels at or above `threshold`. Each is `{ pixels, box }`,
 * with `pixels` as offsets into the plane and `box` as `[x0, y0, x1, y1]`, ends exclusive.
 */
export function findComponents({ data, width }, threshold, minPixels = 1) {
  const waiting = new Uint8Array(data.length);
  // The outermost pixels are left out, so that every pixel met has all eight neighbours.
  for (let row = width; row < data.length - width; row += width) {
    for (let i = row + 1; i < row + width - 1; i++) waiting[i] = (threshold - 1 - data[i]) >>> 31;
  }
  const components = [];
  for (let start = waiting.indexOf(1); start >= 0; start = waiting.indexOf(1, start)) {
    const pixels = flood(waiting, width, start);
    if (pixels.length >= minPixels) components.push({ pixels, box: boxOfPixels(pixels, width) });
  }
  return components;
}

/** The bar with the same centre and second moments as the pixels: `{ x, y, angle, length, thickness }`. */
export function fitBar(pixels, width) {
  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0];
  for (const offset of pixels) {
    const y = (offset / width) | 0;
    const x = offset - y * width;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const count = pixels.length;
  const [x, y] = [sumX / count, sumY / count];
  const [xx, xy, yy] = [sumXX / count - x * x, sumXY / count - x * y, sumYY / count - y * y];
  const spread = Math.hypot((xx - yy) / 2, xy);
  return {
    x: x + 0.5,
    y: y + 0.5,
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    length: Math.sqrt(12 * ((xx + yy) / 2 + spread) + 1),
    thickness: Math.sqrt(12 * Math.max(0, (xx + yy) / 2 - spread) + 1),
  };
}
