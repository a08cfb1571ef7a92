import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inPaise } from '#core/money.js';
import { findingsOf } from '#core/rules/index.js';
import { startTestServer } from '../testing/index.js';
import { addApprover, addPrice, addScheme } from '../testing/policy.js';
import { amountsByRule, book, discount, setUpDiscounts } from '../testing/sales.js';

async function start(t) {
  const server = await startTestServer({ t });
  server.setClock('2026-01-20T06:00:00Z');
  return server;
}

const listed = async (user, path, field) => (await user.get(path)).items.map((row) => row[field]);
const sale = (amount, bookingDate = '2026-01-20') => ({
  bookingDate,
  discountLines: [discount('sales', amount, 'GM')],
});

test('only an admin changes the set-up, and others read what applies at their outlets', async (t) => {
  const { admin, pc, tl, outlet, otherOutlet } = await start(t);
  await addScheme(admin);
  const theirs = await addScheme(admin, { maxAmount: 9000, outletId: otherOutlet.id });
  await addApprover(admin, outlet);
  await addApprover(admin, otherOutlet, { name: 'South GM', limit: 77_000 });

  await tl.refused(403, 'POST', '/schemes', { kind: 'sales', maxAmount: 1, validFrom: '2026-01-01' });
  await tl.refused(403, 'POST', `/schemes/${theirs.id}/end`, { validTo: '2026-01-31' });
  assert.deepEqual(await listed(pc, '/schemes', 'maxAmount'), [20_000]);
  assert.deepEqual(await listed(pc, '/approvers', 'name'), ['GM']);
  await pc.refused(404, 'GET', `/schemes/${theirs.id}`);
  await pc.refused(404, 'GET', `/policy?outletId=${otherOutlet.id}`);
  assert.deepEqual(
    (await pc.get(`/policy?outletId=${outlet.id}`)).approvers.map(({ limit }) => limit),
    [50_000, 0],
  );
});

test('a row needs known outlets, and days in order', async (t) => {
  const { admin } = await start(t);
  const scheme = { kind: 'sales', maxAmount: 1, validFrom: '2026-01-10' };
  const refusedAt = async (path, body) => Object.keys((await admin.refused(400, 'POST', path, body)).fields);

  assert.deepEqual(await refusedAt('/schemes', { ...scheme, outletId: randomUUID() }), ['outletId']);
  assert.deepEqual(await refusedAt('/schemes', { ...scheme, validTo: '2026-01-09' }), ['validTo']);
  const approver = { name: 'A', title: 'B', limit: 1, outletIds: [randomUUID()] };
  assert.deepEqual(await refusedAt('/approvers', approver), ['outletIds']);
});

test("the policy lets the phone reach the server's verdict", async (t) => {
  const server = await start(t);
  await setUpDiscounts(server);
  await addPrice(server.admin, { exShowroom: 870_000 });
  const booking = await book(server.pc, sale(45_000));

  const policy = await server.pc.get(`/policy?outletId=${server.outlet.id}`);
  const found = findingsOf(inPaise({ ...booking, payments: [] }), inPaise(policy));
  assert.deepEqual(amountsByRule(booking), { discount_over_limit: 25_000, hidden_discount: 20_000 });
  assert.deepEqual(amountsByRule({ observations: found }), amountsByRule(inPaise(booking)));
});

test('an ended scheme still judges the days that it covered', async (t) => {
  const { admin, pc } = await start(t);
  const { id } = await addScheme(admin, { validFrom: '2026-01-01' });
  await admin.refused(400, 'POST', `/schemes/${id}/end`, { validTo: '2025-12-31' });
  assert.equal((await admin.post(`/schemes/${id}/end`, { validTo: '2026-01-15' })).status, 'ended');
  await admin.refused(409, 'POST', `/schemes/${id}/end`, { validTo: '2026-01-16' });

  assert.deepEqual(amountsByRule(await book(pc, sale(20_000, '2026-01-15'))), {});
  assert.deepEqual(amountsByRule(await book(pc, sale(20_000, '2026-01-16'))), {
    discount_over_limit: 20_000,
  });
  assert.deepEqual(await listed(admin, `/timeline?entityId=${id}`, 'action'), ['ended', 'created']);
});

test('a successor ends its row the day before, or withdraws it when they start together', async (t) => {
  const { admin } = await start(t);
  const supersede = ({ id, kind }, values) => admin.post(`/schemes/${id}/supersede`, { kind, ...values });
  const first = await addScheme(admin);
  const second = await supersede(first, { maxAmount: 250_000, validFrom: '2026-01-10' });
  assert.equal(second.supersedes.validTo, '2026-01-09');

  await supersede(second, { maxAmount: 25_000, validFrom: '2026-01-10' });
  assert.deepEqual(await listed(admin, '/schemes', 'status'), ['ended', 'withdrawn', 'in_force']);
  await admin.refused(409, 'POST', `/schemes/${second.id}/withdraw`, { reason: 'Again' });
});

test('withdrawing a mistake corrects what it raised, and its kind is unchecked again', async (t) => {
  const { admin, pc } = await start(t);
  const { id } = await addScheme(admin, { maxAmount: 2000 });
  const booking = await book(pc, sale(20_000));
  await admin.post(`/schemes/${id}/withdraw`, { reason: 'Meant for loyalty' });

  const { observations, audit } = await pc.get(`/bookings/${booking.id}`);
  assert.deepEqual(
    observations.map(({ corrected }) => corrected),
    [true],
  );
  assert.equal(audit.kinds.find(({ kind }) => kind === 'sales').status, 'not_checked');
});

test('a later price supersedes the earlier, and lists filter, search and page', async (t) => {
  const { admin } = await start(t);
  await addPrice(admin);
  await addPrice(admin, { model: 'ARIA ', variant: 'z x', exShowroom: 860_000, validFrom: '2026-01-01' });
  await addPrice(admin, { exShowroom: 870_000, validFrom: '2026-02-01' });
  await addPrice(admin, { model: 'Brio', variant: '100%_EV', exShowroom: 700_000 });

  assert.deepEqual(await listed(admin, '/prices?q=aria+zx', 'status'), [
    'superseded',
    'in_force',
    'upcoming',
  ]);
  assert.deepEqual(await listed(admin, '/prices?status=in_force', 'exShowroom'), [860_000, 700_000]);
  assert.deepEqual(await listed(admin, '/prices?q=%25_', 'model'), ['Brio']);
  const { next } = await admin.get('/prices?limit=3');
  assert.deepEqual(await listed(admin, `/prices?after=${next}`, 'model'), ['Brio']);
});

test("next month starts from the schemes that run out at this month's end, once", async (t) => {
  const { admin } = await start(t);
  const january = { validFrom: '2026-01-01', validTo: '2026-01-31' };
  const aria = await addScheme(admin, { ...january, model: 'Aria', needsProof: true });
  const brio = await addScheme(admin, { ...january, model: 'Brio' });
  await addScheme(admin, { ...january, model: 'Festival', validTo: '2026-01-15' });
  await addScheme(admin, { kind: 'loyalty' });
  const carry = (query, changes) =>
    admin.post(`/schemes/carry-forward${query}`, { month: '2026-02', changes });

  const preview = await carry('?preview=true');
  assert.deepEqual([preview.items.map(({ id }) => id), preview.continuingCount], [[aria.id, brio.id], 1]);
  const changes = [
    { id: aria.id, maxAmount: '22,000' },
    { id: brio.id, leaveOut: true },
  ];
  await carry('', changes);
  assert.deepEqual((await carry('', changes)).items, []);

  const { items } = await admin.get('/schemes?status=upcoming');
  assert.deepEqual(
    items.map((row) => [row.model, row.maxAmount, row.validFrom, row.validTo, row.needsProof]),
    [['Aria', 22_000, '2026-02-01', '2026-02-28', true]],
  );
});
