import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { addDays, formatDay } from '#core/days.js';
import { scriptedReader, submitDsr } from '../server/testing/dsrs.js';
import { book } from '../server/testing/sales.js';
import { assertAccessible, button, DESKTOP, field, openFromMenu, startApp, text } from './support/index.js';

test('a TL clears the queue oldest first, with the warnings and records at hand', async (t) => {
  const { pc, tl, open, today } = await startApp(t, {
    reader: scriptedReader({ answer: { reportDate: '2025-11-05' }, confidences: { reportDate: 0.9 } }),
  });
  const newer = await submitDsr(pc, today());
  await submitDsr(pc, addDays(today(), -1), {
    values: { dmsBookings: 0, cashTally: 0, deliveries: 0, ndcCount: 0 },
  });
  const late = await book(pc);

  const page = await open(tl, { path: 'dsrs' });
  await button(page, /North Showroom.*Pending review/)
    .first()
    .click();
  await text(page, 'The sheet is dated 5 Nov 2025').waitFor();
  await text(page, `The same photo was used for ${formatDay(newer.reportDate)}`).waitFor();
  await text(page, 'PC changed a clear reading: “Checked against the paper”').waitFor();
  await button(page, 'Approve').click();
  await text(page, 'No observation will be raised').waitFor();
  await button(page, 'Approve DSR').click();

  await text(page, 'DMS bookings: was 0, now 1').waitFor();
  await button(page, 'Show').click();
  await text(page, 'Bookings dated this day').waitFor();
  await text(page, late.bookingNo).waitFor();
  await text(page, 'Added since submission').waitFor();
  await assertAccessible(page);
  assert.ok(page.url().endsWith(newer.id));
});

test('the photo has its fields outlined, and zooms and turns', async (t) => {
  const { pc, tl, open, today } = await startApp(t);
  const page = await open(tl, { path: `dsrs/${(await submitDsr(pc, today())).id}`, viewport: DESKTOP });
  await page.getByTestId('field-outline').nth(3).waitFor();
  async function sizeAfter(control) {
    await button(page, control).click();
    return page.getByTestId('sheet-photo').boundingBox();
  }
  const whole = await sizeAfter('Show the whole sheet');
  assert.ok((await sizeAfter('Zoom in')).width > 1.5 * whole.width);
  assert.ok((await sizeAfter('See the sheet at Cash tally')).width > 2 * whole.width);
  const turned = await sizeAfter('Rotate');
  assert.ok(whole.height > whole.width && turned.width > turned.height);
  assert.deepEqual(await sizeAfter('Show the whole sheet'), whole);
});

test('the list offers the blank sheet and the grid, where a missing day opens the camera for it', async (t) => {
  const { pc, tl, open, today, advanceClock } = await startApp(t);
  await submitDsr(pc, today());
  advanceClock(2 * 86_400_000);
  const page = await open(tl, { path: 'dsrs' });
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Blank sheet').click()]);
  assert.match(await readFile(await download.path(), 'latin1'), /^%PDF-/);

  await button(page, 'By day · 1 missing').click();
  await button(page, /: Pending review$/).waitFor();
  await assertAccessible(page);
  await button(page, /: Missing$/).click();
  await text(page, formatDay(addDays(today(), -1), 'ddd, D MMM')).waitFor();
  await button(page, 'Take photo').waitFor();
});

test('the admin sees how often readings are changed, and adds and ends an outlet’s wording', async (t) => {
  const { pc, admin, outlet, open, today } = await startApp(t);
  await submitDsr(pc, today(), { values: { cashTally: 1 } });
  await submitDsr(pc, addDays(today(), -1));
  const page = await open(admin, { path: `dsr-wordings?outletId=${outlet.id}`, viewport: DESKTOP });
  await button(page, 'Add wording').click();
  await field(page, 'Label as printed').fill('Galla total');
  await page.getByRole('radio', { name: 'Cash tally' }).click();
  await button(page, 'Save').click();
  await text(page, 'Read as Cash tally').waitFor();
  await assertAccessible(page);
  await button(page, 'End Galla total').click();
  await button(page, 'End wording').click();
  await text(page, 'No wordings here').waitFor();

  await openFromMenu(page, 'Reading accuracy');
  await text(page, '1 of 2 changed').waitFor();
  await assertAccessible(page);
});
