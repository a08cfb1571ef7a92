import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '#core/days.js';
import { READ_VALUES, readDsr, scriptedReader, submitDsr } from '../server/testing/dsrs.js';
import {
  assertAccessible,
  button,
  field,
  fixture,
  loseSignal,
  openFromMenu,
  startApp,
  text,
} from './support/index.js';

const start = (t, script, photo = 'header-row.jpg') =>
  startApp(t, { camera: fixture(`dsr/${photo}`), reader: scriptedReader(script) });
const latest = async (user) => (await user.get('/dsrs')).items[0];

async function photograph(page) {
  await button(page, 'Take photo').click();
  await button(page, 'Use photo').click();
}

async function submit(page) {
  await button(page, 'Submit').click();
  await text(page, 'DSR submitted for review').waitFor();
}

test('a sheet read with confidence is submitted in three taps from the camera', async (t) => {
  const { pc, open } = await start(t, { confidences: { ndcCount: 0.9 } });
  const page = await open(pc, { path: 'dsrs/capture' });
  await button(page, 'Take photo').waitFor();
  await assertAccessible(page);
  await photograph(page);
  await submit(page);
  assert.deepEqual((await latest(pc)).extracted, READ_VALUES);
});

test('a yellow value must be confirmed, and changing a clear one needs a note', async (t) => {
  const { pc, open, today } = await start(t);
  const page = await open(pc, { path: `dsrs/${(await readDsr(pc, today())).id}` });
  await text(page, '1 yellow value to check').waitFor();
  await field(page, 'Cash tally').fill('Rs. 1,52,000/-');
  await button(page, 'Submit').click();
  await text(page, 'Check this against the sheet and confirm it').waitFor();
  await text(page, 'Say why you changed').waitFor();
  await assertAccessible(page);

  await page.getByRole('checkbox', { name: /NDC count/ }).click();
  await field(page, 'Why did you change it?').fill('The figures were swapped');
  await submit(page);
  const { extracted, confirmed, note } = await latest(pc);
  assert.deepEqual(
    [extracted.cashTally, confirmed, note],
    [152000, ['ndcCount'], 'The figures were swapped'],
  );
});

for (const failure of ['failed', 'busy']) {
  test(`the values are typed when the reader answers "${failure}"`, async (t) => {
    const { pc, open } = await start(t, { failure });
    const page = await open(pc, { path: 'dsrs/capture' });
    await photograph(page);
    await text(page, 'You can type its values').waitFor();
    for (const [label, value] of Object.entries({
      'DMS bookings': '2',
      'Cash tally': '45,000',
      Deliveries: '1',
      'NDC count': '0',
    })) {
      assert.equal(await field(page, label).inputValue(), '');
      await field(page, label).fill(value);
    }
    await submit(page);
    assert.deepEqual((await latest(pc)).extracted, {
      dmsBookings: 2,
      cashTally: 45000,
      deliveries: 1,
      ndcCount: 0,
    });
  });
}

test('with no signal a blurred photo is warned of and queued, and later the PC is asked to confirm it', async (t) => {
  const { pc, open } = await start(t, { confidences: { ndcCount: 0.9 } }, 'blurred.jpg');
  const page = await open(pc);
  await button(page, 'Capture DSR').click();
  await text(page, 'North Showroom').waitFor();
  await loseSignal(page);
  await button(page, 'Take photo').click();
  await text(page, 'The photo looks blurred').waitFor();
  await assertAccessible(page);
  await button(page, 'Use photo').click();
  await button(page, /DSR photo for.*Pending/).waitFor();
  assert.equal(await latest(pc), undefined);

  await openFromMenu(page, 'Home');
  await page.context().setOffline(false);
  await button(page, /^Confirm the DSR for/).click();
  assert.equal(await field(page, 'Deliveries').inputValue(), '5');
  assert.equal((await latest(pc)).status, 'draft');
  await submit(page);
});

test('a TL rejects with a reason, and the PC retakes that day from the list', async (t) => {
  const { pc, tl, open, today } = await start(t, { confidences: { ndcCount: 0.9 } });
  const first = await submitDsr(pc, addDays(today(), -2));
  const desk = await open(tl, { path: `dsrs/${first.id}` });
  await button(desk, 'Reject').click();
  await button(desk, 'Reject DSR').click();
  await text(desk, 'Give a reason').waitFor();
  await desk.getByRole('radio', { name: 'The sheet is not signed' }).click();
  await button(desk, 'Reject DSR').click();
  await text(desk, 'Nothing waits for review').waitFor();

  const phone = await open(pc, { path: 'dsrs' });
  await text(phone, 'The sheet is not signed').waitFor();
  await button(phone, 'Retake').click();
  await photograph(phone);
  await submit(phone);

  const second = await latest(tl);
  assert.deepEqual([second.reportDate, second.status], [first.reportDate, 'pending_review']);
  await desk.goto(`dsrs/${second.id}`);
  await button(desk, /^Rejected.*The sheet is not signed/).click();
  await text(desk, 'Rejected by North TL').waitFor();
});

test('a draft moves to the date on its sheet, or to one that the PC picks', async (t) => {
  const { pc, open, today } = await start(t, {
    answer: { reportDate: '2025-11-05', warnings: ['not_a_dsr'] },
    confidences: { reportDate: 0.9 },
  });
  const page = await open(pc, { path: `dsrs/${(await readDsr(pc, today())).id}` });
  await text(page, 'This does not look like a DSR').waitFor();
  await button(page, 'Use that date').click();
  await text(page, 'Wed, 5 Nov 2025').waitFor();

  await button(page, 'Change').click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await button(page, 'Done').click();
  await text(page, 'The sheet is dated 5 Nov 2025').waitFor();
  assert.equal((await latest(pc)).reportDate, addDays(today(), -1));
});
