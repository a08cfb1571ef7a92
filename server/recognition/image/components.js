/**
 * The 8-connected regions of pixels at or above `threshold`. Each is `{ pixels, box }`,
 * with `pixels` as offsets into the plane and `box` as `[x0, y0, x1, y1]`, ends exclusive.
 */
export function findComponents({ data, width, height }, threshold, minPixels = 1) {
  const seen = new Uint8Array(data.length);
  const components = [];
  for (let start = 0; start < data.length; start++) {
    if (data[start] < threshold || seen[start]) continue;
    const pixels = [start];
    const box = [width, height, 0, 0];
    seen[start] = 1;
    for (let next = 0; next < pixels.length; next++) {
      const y = (pixels[next] / width) | 0;
      const x = pixels[next] - y * width;
      if (x < box[0]) box[0] = x;
      if (y < box[1]) box[1] = y;
      if (x >= box[2]) box[2] = x + 1;
      if (y >= box[3]) box[3] = y + 1;
      for (let ny = Math.max(0, y - 1); ny <= y + 1 && ny < height; ny++) {
        for (let nx = Math.max(0, x - 1); nx <= x + 1 && nx < width; nx++) {
          const i = ny * width + nx;
          if (data[i] < threshold || seen[i]) continue;
          seen[i] = 1;
          pixels.push(i);
        }
      }
    }
    if (pixels.length >= minPixels) components.push({ pixels, box });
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
