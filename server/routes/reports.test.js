import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { addDays } from '#core/days.js';
import { FIGURES, GROUPINGS } from '#core/discountReport.js';
import { startTestServer } from '../testing/index.js';
import { addPrice } from '../testing/policy.js';
import { book, correct, deliver, discount, setUpDiscounts } from '../testing/sales.js';

const REPORT = '/reports/discounts';

async function start(t) {
  const server = await startTestServer({ t });
  await setUpDiscounts(server);
  const { tl, pc } = server;
  const observationOf = (booking, rule) => booking.observations.find((each) => each.rule === rule).id;
  return {
    ...server,
    observationOf,
    sell: (...discountLines) => book(pc, { discountLines }),
    resolve: (booking, rule, outcome, recoveredAmount) =>
      tl.post(`/observations/${observationOf(booking, rule)}/resolve`, {
        comment: 'Checked',
        outcome,
        recoveredAmount,
      }),
  };
}

/** Given, at stake, confirmed as breach, recovered. */
const figuresOf = (group) => Object.keys(FIGURES).map((figure) => group[figure]);
const totals = async (user, query = '') => figuresOf((await user.get(`${REPORT}?${query}`)).totals);
const split = async (user, list) =>
  Object.fromEntries((await user.get(REPORT))[list].map((group) => [group.name, figuresOf(group)]));

test('rupees that two rules point at count once, also when both are recovered', async (t) => {
  const { tl, sell, resolve } = await start(t);
  const booking = await sell(discount('buffer', 4000, 'Manager'), discount('sales', 23_000, 'Manager'));
  assert.deepEqual(await totals(tl), [27_000, 3000, 0, 0]);
  await resolve(booking, 'unauthorized_discount', 'recovered', 2000);
  assert.deepEqual(await totals(tl), [27_000, 3000, 2000, 2000]);
  await resolve(booking, 'discount_over_limit', 'recovered', 3000);
  assert.deepEqual(await totals(tl), [27_000, 3000, 3000, 3000]);
});

test('a verdict lands on the kind and approver that it was about', async (t) => {
  const { admin, tl, sell, resolve } = await start(t);
  await addPrice(admin, { exShowroom: 865_000 });
  const booking = await sell(discount('buffer', 8000, 'gm'), discount('sales', 45_000, 'Manager'));
  await resolve(booking, 'unauthorized_discount', 'justified');
  await resolve(booking, 'discount_over_limit', 'breach');
  await resolve(booking, 'hidden_discount', 'recovered', 10_000);

  const [Sales, Hidden, Buffer] = [
    [45_000, 25_000, 25_000, 0],
    [15_000, 15_000, 15_000, 10_000],
    [8000, 3000, 0, 0],
  ];
  assert.deepEqual(await split(tl, 'byKind'), { Sales, Hidden, Buffer });
  assert.deepEqual(await split(tl, 'byApprover'), { Manager: Sales, 'No approver': Hidden, GM: Buffer });
});

test('only the latest of linked observations counts, and a sale counts at one stage', async (t) => {
  const { pc, tl, sell, resolve } = await start(t);
  const booking = await sell(discount('buffer', 8000, 'GM'));
  await resolve(booking, 'unauthorized_discount', 'breach');
  const delivered = await deliver(pc, booking, { discountLines: [discount('buffer', 9000, 'GM')] });
  assert.deepEqual(await totals(tl), [9000, 4000, 0, 0]);
  await resolve(delivered, 'unauthorized_discount', 'breach');
  assert.deepEqual(await totals(tl), [9000, 4000, 4000, 0]);
});

test('a breach that was edited away still shows once it is confirmed, until the sale is cancelled', async (t) => {
  const { pc, tl, sell, resolve } = await start(t);
  const booking = await sell(discount('buffer', 8000, 'GM'));
  await correct(pc, booking, { discountLines: [] });
  await resolve(booking, 'unauthorized_discount', 'recovered', 3000);
  assert.deepEqual(await split(tl, 'byApprover'), { GM: [0, 3000, 3000, 3000] });
  await pc.post(`/bookings/${booking.id}/cancel`, { reason: 'Loan refused' });
  assert.deepEqual(await totals(tl), [0, 0, 0, 0]);
});

test('an upheld violation confirms its observation', async (t) => {
  const { tl, sell, observationOf } = await start(t);
  const booking = await sell(discount('buffer', 8000, 'GM'));
  const { id } = await tl.post(`/observations/${observationOf(booking, 'unauthorized_discount')}/convert`);
  await tl.post(`/violations/${id}/status`, { status: 'under_review' });
  assert.deepEqual(await totals(tl), [8000, 3000, 0, 0]);
  await tl.post(`/violations/${id}/status`, { status: 'upheld', comment: 'No approval on file' });
  assert.deepEqual(await totals(tl), [8000, 3000, 3000, 0]);
});

test("a report keeps to its period and to the user's outlets", async (t) => {
  const { admin, pc, tl, otherPc, otherOutlet, today } = await start(t);
  const [then, discountLines] = [addDays(today(), -40), [discount('sales', 1000, 'GM')]];
  const booking = await book(pc, { bookingDate: then, discountLines });
  await book(otherPc, { discountLines });
  const given = async (user, query) => (await totals(user, query))[0];

  assert.deepEqual(
    [await given(tl), await given(tl, `from=${then}&to=${then}`), await given(admin)],
    [0, 1000, 1000],
  );
  await deliver(pc, booking, { deliveryDate: today() });
  assert.deepEqual(
    [await given(tl), await given(tl, `from=${then}&to=${then}`), await given(admin)],
    [1000, 0, 2000],
  );
  await tl.refused(404, 'GET', `${REPORT}/export?outletId=${otherOutlet.id}`);
  await tl.refused(400, 'GET', `${REPORT}?from=${today()}&to=${then}`);
  await pc.refused(403, 'GET', REPORT);
});

test('every figure opens bookings that add up to it, a page at a time', async (t) => {
  const { admin, pc, otherPc, sell, resolve } = await start(t);
  await resolve(
    await sell(discount('buffer', 8000, 'GM'), discount('sales', 100)),
    'unauthorized_discount',
    'recovered',
    310,
  );
  await sell(discount('sales', 5000, 'Manager'));
  await book(pc, { model: 'Brio', discountLines: [discount('sales', 26_000, 'GM')] });
  await book(otherPc, { model: 'ARIA', discountLines: [discount('loyalty', 700, 'Somebody')] });
  await sell();

  async function sumBehind(figure, filter, after) {
    const query = new URLSearchParams({ figure, ...filter, limit: 1, ...(after && { after }) });
    const { items, next } = await admin.get(`${REPORT}/bookings?${query}`);
    assert.ok(items.length === 1 || !next);
    return (items[0]?.[figure] ?? 0) + (next ? await sumBehind(figure, filter, next) : 0);
  }
  const report = await admin.get(REPORT);
  assert.deepEqual([report.totals.bookingCount, report.byModel.length], [4, 2]);
  for (const figure of Object.keys(FIGURES)) {
    assert.equal(await sumBehind(figure), report.totals[figure]);
    for (const { list, filter } of GROUPINGS) {
      for (const group of report[list])
        assert.equal(await sumBehind(figure, { [filter]: group.key }), group[figure]);
    }
  }
});

test('points out an approver who gives the full buffer on most cars', async (t) => {
  const { tl, sell } = await start(t);
  for (const amount of [5000, 5000, 5000, 1000]) await sell(discount('buffer', amount, 'Manager'));
  await sell(discount('buffer', 5000, 'GM'));

  const { byApprover } = await tl.get(REPORT);
  assert.deepEqual(
    byApprover.map((each) => [each.name, each.fullBufferCount, each.bookingCount, each.usesFullBuffer]),
    [
      ['Manager', 3, 4, true],
      ['GM', 1, 1, false],
    ],
  );
  assert.equal(
    (await tl.get(`${REPORT}/bookings?approver=Manager&kind=buffer&fullBuffer=true`)).items.length,
    3,
  );
});

test("exports carry the figures, and users' text stays text", async (t) => {
  const { pc, tl, today } = await start(t);
  const customerName = '=HYPERLINK("x") <आशा> & _x0041_ \u0001😀';
  await book(pc, { bookingNo: '007', customerName, discountLines: [discount('buffer', 8000.5, '@GM')] });
  const line = [
    'North Showroom',
    '007',
    customerName,
    'Aria',
    'ZX',
    'Booked',
    'Buffer',
    '@GM',
    8000.5,
    8000.5,
    0,
    0,
  ];

  const sheets = await readWorkbook(await tl.get(`${REPORT}/export`));
  assert.deepEqual(
    sheets.map(({ sheet }) => sheet),
    ['Summary', 'By outlet', 'By model', 'By kind', 'By approver', 'Discount lines'],
  );
  assert.deepEqual(sheets[0].data[1].slice(1), [1, 8000.5, 8000.5, 0, 0]);
  assert.deepEqual(sheets[5].data[1], [new Date(today()), ...line]);

  const [, row] = parse(await tl.get(`${REPORT}/export?format=csv`), { bom: true });
  assert.deepEqual(
    row,
    [today(), ...line].map((value) => String(value).replace(/^[=@]/, "'$&")),
  );
});
