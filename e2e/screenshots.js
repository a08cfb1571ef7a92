/** Makes the pictures in docs/screenshots from the demo: `node scripts/ready.js web && node e2e/screenshots.js`. */
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createReader } from '../server/recognition/index.js';
import { loaded, startDemo } from './steps/demo.js';
import { comment } from './steps/threads.js';
import { button, DESKTOP, field, fixture, PHONE } from './support/index.js';

const FOLDER = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));
const SCALE = 1.5;
const SETTLE_MS = 2000;

async function shoot(page, path) {
  if (path) await page.goto(path);
  await loaded(page);
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

const save = (name, picture) => picture.png({ palette: true, dither: 0.5 }).toFile(`${FOLDER}${name}.png`);

/** Phone screens side by side, each in a dark bezel. */
async function inARow(screens) {
  const [width, height, bezel, gap, corner] = [PHONE.width, PHONE.height, 8, 24, 20].map(
    (size) => size * SCALE,
  );
  const [outerWidth, outerHeight] = [width + 2 * bezel, height + 2 * bezel];
  const slab = (across, down, radius) =>
    Buffer.from(
      `<svg width="${across}" height="${down}"><rect width="100%" height="100%" rx="${radius}" fill="#1F2937"/></svg>`,
    );

  const layers = [];
  for (const [place, screen] of screens.entries()) {
    const left = place * (outerWidth + gap);
    const rounded = sharp(screen).composite([{ input: slab(width, height, corner), blend: 'dest-in' }]);
    layers.push(
      { input: slab(outerWidth, outerHeight, corner + bezel), left, top: 0 },
      { input: await rounded.toBuffer(), left: left + bezel, top: bezel },
    );
  }
  const size = { width: screens.length * (outerWidth + gap) - gap, height: outerHeight };
  return sharp({ create: { ...size, channels: 4, background: '#0000' } }).composite(layers);
}

async function photographSheet(page) {
  for (const label of ['Capture DSR', 'Take photo', 'Use photo', 'Use that date'])
    await button(page, label).click();
  await button(page, 'Use that date').waitFor({ state: 'hidden' });
}

async function submitDraft(page, { id }) {
  await page.goto(`dsrs/${id}`);
  await button(page, 'Read it now').click();
  await button(page, 'Read it now').waitFor({ state: 'hidden' });
  await field(page, 'Deliveries').waitFor();
  for (const yellow of await page.getByRole('checkbox').all()) await yellow.click();
  await button(page, 'Submit').click();
  await button(page, 'Capture DSR').waitFor();
}

const { pc, tl, open, close } = await startDemo({
  reader: createReader({ threads: 1 }),
  camera: fixture('dsr/today-and-mtd.jpg'),
});
try {
  await mkdir(FOLDER, { recursive: true });
  const first = async (path) => (await pc.get(path)).items[0];
  const draft = await first('/dsrs?status=draft');
  const breach = await first('/observations?status=open&rule=discount_over_limit&order=newest');
  const [discounts, thread] = [`bookings/${breach.bookingId}/discounts`, `observations/${breach.id}`];

  const phone = await open(pc, { deviceScaleFactor: SCALE });
  const screens = [await shoot(phone)];
  await photographSheet(phone);
  screens.push(await shoot(phone), await shoot(phone, discounts));
  await submitDraft(phone, draft);

  const leader = await open(tl, { deviceScaleFactor: SCALE, path: thread });
  await comment(leader, 'Good. Attach the receipt here once it is paid.');
  await save('overview', await inARow([...screens, await shoot(leader)]));

  await leader.setViewportSize(DESKTOP);
  const pages = { 'dsr-review': `dsrs/${draft.id}`, 'discount-audit': discounts, observations: thread };
  for (const [name, path] of Object.entries(pages)) await save(name, sharp(await shoot(leader, path)));
} finally {
  await close();
}
