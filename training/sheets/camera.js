import sharp from 'sharp';

const PAPERS = [
  [250, 250, 246],
  [250, 250, 246],
  [238, 240, 246],
  [250, 240, 178],
  [248, 208, 216],
  [200, 230, 206],
  [198, 220, 242],
];
const DESKS = [
  [110, 74, 44],
  [48, 50, 56],
  [170, 140, 98],
  [204, 202, 196],
  [44, 78, 70],
];
const smooth = (value) => (value <= 0 ? 0 : value >= 1 ? 1 : value * value * (3 - 2 * value));

/** How the page lies before the lens: turned, tilted away and scaled to fill most of the frame. */
function createView(chance, page, frame, hard) {
  const angle = chance.around(hard ? 0.13 : 0.05);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const tiltX = chance.around(hard ? 0.13 : 0.05) / page.width;
  const tiltY = chance.around(hard ? 0.24 : 0.09) / page.height;
  const scale =
    Math.min(frame.width / page.width, frame.height / page.height) *
    (hard ? chance.between(0.72, 0.86) : chance.between(0.84, 0.95));
  return {
    toPhoto(pageX, pageY) {
      const [u, v] = [pageX - page.width / 2, pageY - page.height / 2];
      const size = scale / (1 + tiltX * u + tiltY * v);
      return [frame.width / 2 + (u * cos - v * sin) * size, frame.height / 2 + (u * sin + v * cos) * size];
    },
    toPage(photoX, photoY, point) {
      const x = (photoX - frame.width / 2) / scale;
      const y = (photoY - frame.height / 2) / scale;
      const u = x * cos + y * sin;
      const v = y * cos - x * sin;
      const depth = 1 - tiltX * u - tiltY * v;
      point.x = u / depth + page.width / 2;
      point.y = v / depth + page.height / 2;
    },
  };
}

/** Brightness across the frame: a falling light, and often the shadow of the phone. */
function createLight(chance, frame, hard) {
  const level = hard ? chance.between(0.6, 0.9) : chance.between(0.84, 0.98);
  const [slopeX, slopeY] = [chance.around(0.2) / frame.width, chance.around(0.2) / frame.height];
  const depth = chance.odds(hard ? 0.8 : 0.35) ? chance.between(0.2, hard ? 0.5 : 0.35) : 0;
  const [centreX, centreY] = [chance.between(0, frame.width), chance.between(0.4, 1) * frame.height];
  const [radius, softness] = [chance.between(350, 750), chance.between(20, 160)];
  return (x, y) => {
    const distance = Math.sqrt((x - centreX) ** 2 + (y - centreY) ** 2 * 0.45);
    const fall = 1 + slopeX * (x - frame.width / 2) + slopeY * (y - frame.height / 2);
    return level * fall * (1 - depth * smooth((radius - distance) / softness));
  };
}

/** The shading of a crease, by distance from it. */
const crease = (distance) =>
  Math.abs(distance) < 2 ? 0.8 : distance > 0 && distance < 160 ? 0.88 + distance * 0.00075 : 1;

function expose(form, frame, view, hard) {
  const { chance, width, height } = form;
  const { data } = form.context.getImageData(0, 0, width, height);
  const [paper, desk, light] = [chance.pick(PAPERS), chance.pick(DESKS), createLight(chance, frame, hard)];
  const foldX = chance.odds(0.2) ? width * chance.between(0.45, 0.55) : Infinity;
  const foldY = chance.odds(0.35) ? height * chance.between(0.3, 0.55) : Infinity;
  const grain = hard ? 11 : 5;
  const pixels = new Uint8ClampedArray(frame.width * frame.height * 3);
  const point = { x: 0, y: 0 };
  for (let y = 0, out = 0; y < frame.height; y++) {
    for (let x = 0; x < frame.width; x++) {
      view.toPage(x, y, point);
      const noise = chance.around(grain);
      if (point.x < 0 || point.y < 0 || point.x >= width - 1 || point.y >= height - 1) {
        const shade = light(x, y) * (0.95 + 0.05 * Math.sin(x / 9 + y / 170));
        for (let channel = 0; channel < 3; channel++) pixels[out++] = desk[channel] * shade + noise;
        continue;
      }
      const shade = (light(x, y) * crease(point.x - foldX) * crease(point.y - foldY)) / 255;
      const across = point.x % 1;
      const down = point.y % 1;
      const first = (Math.floor(point.y) * width + Math.floor(point.x)) * 4;
      for (let channel = 0; channel < 3; channel++) {
        const at = first + channel;
        const upper = data[at] * (1 - across) + data[at + 4] * across;
        const lower = data[at + width * 4] * (1 - across) + data[at + width * 4 + 4] * across;
        pixels[out++] = (upper * (1 - down) + lower * down) * paper[channel] * shade + noise;
      }
    }
  }
  return pixels;
}

/**
 * Photographs a form. `aim(locate, frame)` may answer a smaller frame, to cut the sheet off.
 * Answers the JPEG, its upright `frame` and `locate`, which gives a page box's pixels in the upright photo.
 */
export async function photograph(form, { hard, blurred, quarterTurns, aim }) {
  const { chance } = form;
  const frame = form.width > form.height ? { width: 2000, height: 1500 } : { width: 1500, height: 2000 };
  const view = createView(chance, form, frame, hard);
  function locate({ x, y, width, height }) {
    const corners = [x, x + width].flatMap((u) => [y, y + height].map((v) => view.toPhoto(u, v)));
    const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
    return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)].map(Math.round);
  }
  const kept = aim?.(locate, frame) ?? frame;
  const jpeg = await sharp(expose(form, kept, view, hard), { raw: { ...kept, channels: 3 } })
    .rotate(90 * quarterTurns)
    .blur(blurred ? 14 : chance.between(0.4, hard ? 1.3 : 0.8))
    .jpeg({ quality: chance.whole(hard ? 55 : 72, 88) })
    .toBuffer();
  return { jpeg, locate, frame: kept };
}
