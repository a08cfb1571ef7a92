import assert from 'node:assert/strict';
import { test } from 'node:test';
import { limits } from '#core/limits.js';
import { fileForm, startTestServer } from '../testing/index.js';
import { addScheme, csvForm } from '../testing/policy.js';
import { book, discount } from '../testing/sales.js';

const HEADINGS = 'Kind,Max amount,Valid from';
const amountsIn = ({ items }) => items.map((row) => row.maxAmount);

test('a CSV with a byte-order mark, CRLF, a title row and "20,000" imports 20,000, once', async (t) => {
  const { admin, tl } = await startTestServer({ t });
  const file = () => csvForm(`\ufeffJanuary schemes\r\n${HEADINGS}\r\nSales,"20,000",01-01-2026\r\n`);

  await tl.refused(403, 'POST', '/schemes/import', file());
  assert.deepEqual(amountsIn(await admin.post('/schemes/import?preview=true', file())), [20_000]);
  assert.deepEqual(amountsIn(await admin.get('/schemes')), []);
  const both = await Promise.all([
    admin.post('/schemes/import', file()),
    admin.post('/schemes/import', file()),
  ]);
  assert.deepEqual(both.flatMap(amountsIn), [20_000]);
  assert.deepEqual(amountsIn(await admin.get('/schemes')), [20_000]);

  const { items } = await admin.get('/timeline?entity=set_up_batch');
  assert.deepEqual(
    items.map(({ after }) => after),
    [{ list: 'schemes', source: 'list.csv', rowCount: 1 }],
  );
});

test('one bad row is named with its cause, and nothing is imported', async (t) => {
  const { admin } = await startTestServer({ t });
  const file = csvForm(HEADINGS, 'sales,20000,01-01-2026', '', 'loyalty,"12,5",01-01-2026');
  const { message } = await admin.refused(400, 'POST', '/schemes/import', file);
  assert.match(message, /^Row 4, Max amount: "12,5"\. The commas are out of place.*Nothing was imported$/);
  assert.deepEqual(amountsIn(await admin.get('/schemes')), []);
});

test('a corrected file takes over, and the open observations are checked again', async (t) => {
  const { admin, pc } = await startTestServer({ t });
  await addScheme(admin, { maxAmount: 2000 });
  const { id } = await book(pc, { discountLines: [discount('sales', 20_000, 'GM')] });
  const file = () => csvForm(HEADINGS, 'sales,20000,01-01-2020');
  const isCorrected = async () => (await pc.get(`/bookings/${id}`)).observations[0].corrected;

  assert.equal((await admin.post('/schemes/import?preview=true', file())).items[0].replacedAmount, 2000);
  assert.equal(await isCorrected(), false);
  await admin.post('/schemes/import', file());
  assert.equal(await isCorrected(), true);
});

test('the templates have the headings that an import looks for', async (t) => {
  const { admin } = await startTestServer({ t });
  for (const list of ['schemes', 'prices']) {
    for (const format of ['csv', 'xlsx']) {
      const template = await admin.get(`/${list}/template?format=${format}`);
      assert.equal((await admin.refused(400, 'POST', `/${list}/import`, fileForm(template))).code, 'no_rows');
    }
  }
});

test('10,000 rows are imported; one more, or a file over 5 MB, is refused', async (t) => {
  const { admin } = await startTestServer({ t });
  const priceList = (length) =>
    csvForm(
      'model,variant,exShowroom,validFrom',
      ...Array.from({ length }, (_, n) => `Aria,V${n},850000,2026-01-01`),
    );

  const { message } = await admin.refused(413, 'POST', '/prices/import', priceList(limits.importRows + 1));
  assert.match(message, /at most 10,000 rows/);
  await admin.refused(413, 'POST', '/prices/import', fileForm(Buffer.alloc(limits.importBytes + 1, 'a')));
  assert.equal((await admin.post('/prices/import', priceList(limits.importRows))).items.length, 10_000);
  assert.equal((await admin.get('/prices?q=v9999')).items.length, 1);
});
