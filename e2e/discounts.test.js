import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import readWorkbook from 'read-excel-file/node';
import { addMonths, firstDayOf, lastDayOf, monthOf } from '#core/months.js';
import { addScheme } from '../server/testing/policy.js';
import { enterBooking } from './steps/sales.js';
import { assertAccessible, button, DESKTOP, field, openFromMenu, startApp, text } from './support/index.js';

async function check(page, wanted) {
  await text(page, wanted).waitFor();
  await assertAccessible(page);
}

async function chooseCsv(page, ...lines) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Choose/).click()]);
  await chooser.setFiles({
    name: 'schemes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

async function exported(page, format) {
  await button(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, format).click()]);
  return readFile(await download.path());
}

test('from an imported scheme, through a breaching sale, to the violation and the report', async (t) => {
  const { admin, pc, tl, open } = await startApp(t);
  const desk = await open(admin, { viewport: DESKTOP });
  await openFromMenu(desk, 'Schemes');
  await button(desk, 'Import').click();
  const headings = ['\ufeffConsumer schemes', 'Kind;Model;Max amount;Valid from'];
  await chooseCsv(desk, ...headings, 'Sales;Aria;20.000;01/04/2024');
  await check(desk, 'Row 3, Max amount');
  await chooseCsv(desk, ...headings, 'Sales;Aria;₹20,000;01/04/2024');
  await check(desk, 'From 1 Apr 2024');
  await button(desk, 'Import 1 row').click();
  await button(desk, /Aria.*₹20,000/).waitFor();

  const floor = await open(pc);
  await enterBooking(floor, { discounts: [{ kind: 'Sales', amount: 45_000, approvedBy: 'GM' }] });

  const page = await open(tl);
  await openFromMenu(page, 'Observations');
  await button(page, /Discount over limit/).click();
  await button(page, 'Convert to violation').click();
  await button(page, 'Convert').click();
  await page.waitForURL(/violations\//);
  const [{ id }] = (await tl.get('/violations')).items;
  for (const status of ['under_review', 'upheld'])
    await tl.post(`/violations/${id}/status`, { status, comment: 'No circular' });

  await page.goto('discounts');
  await button(page, /Confirmed as breach\s*₹25,000/).waitFor();
  await check(page, 'Given, by kind');
  const [summary] = await readWorkbook(await exported(page, /^Excel/));
  assert.deepEqual(summary.data[1].slice(1), [1, 45_000, 25_000, 25_000, 0]);

  await button(page, 'North Showroom, At stake ₹25,000').click();
  await check(page, 'Sales · GM');
  assert.match(String(await exported(page, /^CSV/)), /BK-1,Asha Rao,Aria,ZX,Booked,Sales,GM,45000,25000/);
  await button(page, /Asha Rao/).click();
  await page.getByRole('tab', { name: 'Discounts', selected: true }).waitFor();
});

test('an admin keeps thresholds, approvers and prices, and starts the next month', async (t) => {
  const { admin, open, today } = await startApp(t);
  const month = monthOf(today());
  await addScheme(admin, { model: 'Aria', validFrom: firstDayOf(month), validTo: lastDayOf(month) });
  const page = await open(admin, { path: 'thresholds' });
  const listed = async (path, ...fields) =>
    (await admin.get(path)).items.map((row) => fields.map((name) => row[name]));
  async function fillAndPress(values, label) {
    for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
    await button(page, label).click();
  }

  await fillAndPress({ 'Buffer cap per car': '5,000' }, 'Save thresholds');
  await check(page, 'Thresholds saved');
  assert.equal((await admin.get('/thresholds')).bufferDiscountMax, 5000);

  await openFromMenu(page, 'Approvers');
  await button(page, 'Add approver').click();
  await button(page, 'Outlets').click();
  await text(page.getByRole('dialog'), 'North Showroom').click();
  await button(page, 'Done').click();
  await check(page, 'Limit per car');
  await fillAndPress({ Name: 'GM', Title: 'General manager', 'Limit per car': '50000' }, 'Save approver');
  await button(page, /General manager/).click();
  await button(page, /^End/).click();
  await button(page, 'End').click();
  await check(page, 'Approver ended');
  assert.deepEqual(await listed('/approvers', 'limit', 'validTo'), [[50_000, today()]]);

  await openFromMenu(page, 'Price list');
  await button(page, 'Add price').click();
  await fillAndPress({ Model: 'Aria', Variant: 'ZX', 'Ex-showroom': '85,000' }, 'Save price');
  await button(page, /Aria ZX/).click();
  await button(page, /^Supersede/).click();
  await fillAndPress({ 'Ex-showroom': '8,50,000' }, 'Save price');
  await button(page, /₹8,50,000/).waitFor();
  assert.deepEqual(await listed('/prices', 'status'), [['withdrawn'], ['in_force']]);

  await openFromMenu(page, 'Schemes');
  await button(page, 'Start next month').click();
  await check(page, /^Copies of the schemes/);
  await button(page, /Aria/).click();
  await fillAndPress({ 'Max amount': '25000' }, 'Done');
  await button(page, 'Add 1 scheme').click();
  await button(page, /₹25,000.*Upcoming/).waitFor();
  assert.deepEqual(await listed('/schemes?status=upcoming', 'validFrom'), [
    [firstDayOf(addMonths(month, 1))],
  ]);
});
