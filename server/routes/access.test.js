/** Walks every route as every kind of caller. Who may call what is stated here afresh, from the spec. */
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { today } from '#core/days.js';
import { READ_VALUES, uploadSheet } from '../testing/dsrs.js';
import { clientFor, fixture, startTestServer } from '../testing/index.js';
import { addOneOfEach } from '../testing/oneOfEach.js';
import { bookingBody, paymentBody } from '../testing/sales.js';
import { routes } from './index.js';
import { route } from './route.js';

const PUBLIC = ['POST /auth/login', 'POST /auth/setup', 'GET /health'];
const ROLES_BY_CALL = [
  [/^POST .*\/(approve|reject|resolve|reopen|convert|status)$/, ['tl']],
  [/ \/users/, ['admin']],
  [/^(POST|PATCH) \/(network|thresholds|outlets|schemes|approvers|prices|dsr-wordings)/, ['admin']],
  [/^GET \/(reports|dsrs\/accuracy|observations\/summary)/, ['tl', 'admin']],
  [/^GET |^POST \/(auth|media)|\/read$/, ['pc', 'tl', 'admin']],
  [/ \/(dsrs|bookings|payments|observations|violations|gatepasses|verifications)/, ['pc', 'tl']],
];
const NETWORK_WIDE = /^\/(auth|outlets|prices|media$)/;

let server, records;
before(async () => {
  server = await startTestServer();
  records = await addOneOfEach(server);
});
after(() => server.close());

/** The route's path with the ids of the first outlet's records. */
function pathOf({ path }) {
  const ids = {
    ...records,
    user: server.pc,
    outlet: server.outlet,
    row: records[path.split('/')[1].slice(0, -1)],
  };
  return path.replace(':key', records.dsr.imageKey).replace(/:(\w+)Id/, (_, name) => ids[name].id);
}

const guarded = routes.filter(({ call }) => !PUBLIC.includes(call));
const rolesFor = ({ call }) =>
  ROLES_BY_CALL.find(([pattern]) => pattern.test(call))?.[1] ?? assert.fail(`${call} has no rule`);
const send = (user, each, body, query = '') =>
  user.send(each.method, pathOf(each) + query, each.method === 'GET' ? undefined : body);

test('a route cannot be declared without saying who may call it', () => {
  assert.throws(() => route('GET /secrets', { summary: 'Secrets' }, () => {}), /who may call it/);
});

test('no token, a forged one and a deactivated user get 401 everywhere', async () => {
  const leaver = await server.addUser('Leaver', 'tl', [server.outlet.id]);
  const token = await leaver.getToken();
  await server.admin.patch(`/users/${leaver.id}`, { active: false });
  const forged = (await server.admin.getToken()).replace(/[^.]+$/, token.split('.')[2]);

  for (const held of [undefined, forged, token]) {
    const caller = clientFor(server.url, () => held);
    for (const each of guarded) assert.equal((await send(caller, each, {})).status, 401, each.call);
  }
});

test("another outlet's TL can neither see nor touch any record", async () => {
  const { otherTl, outlet, pc } = server;
  const { booking } = records;
  const [imageKey, { fileKey }] = [
    await uploadSheet(otherTl),
    await otherTl.upload(fixture('gatepass/no-vin.pdf')),
  ];
  const [day, now] = [today(), new Date().toISOString()];
  // One body that every write's schema accepts, so that only the outlet stands in the way.
  const body = {
    ...bookingBody(pc),
    ...paymentBody(booking),
    ...{ outletIds: [outlet.id], bookingId: booking.id, revision: booking.revision, imageKey, fileKey },
    ...{ reason: 'A', comment: 'A', text: 'A', description: 'A', type: 'other', status: 'under_review' },
    ...{ reportDate: day, deliveryDate: day, gateOutAt: now, takenAt: now, seq: 1 },
    ...{ extracted: READ_VALUES, confirmed: [], step: 'front', lat: 0, lng: 0, accuracyM: 1 },
  };
  const secrets = [
    booking.customerName,
    booking.bookingNo,
    booking.vin,
    ...Object.values(records).map(({ id }) => id),
  ].filter((id) => id !== records.price.id);
  const period = `?from=${day}&to=${day}&format=csv`;
  const queries = ['', `&outletId=${outlet.id}`, `&bookingId=${booking.id}`, '&q=rao'];

  for (const each of guarded.filter((one) => rolesFor(one).includes('tl') && !NETWORK_WIDE.test(one.path))) {
    const isList = each.method === 'GET' && !each.path.includes(':');
    for (const query of isList ? queries : ['']) {
      const answer = await send(otherTl, each, body, period + query);
      const text = Buffer.isBuffer(answer.body) ? String(answer.body) : JSON.stringify(answer.body);
      assert.ok(
        isList ? answer.status < 500 : answer.status === 404,
        `${each.call}: ${answer.status} ${text}`,
      );
      assert.deepEqual(
        secrets.filter((secret) => text.includes(secret)),
        [],
        each.call + query,
      );
    }
  }
});

test('each role gets 403 exactly where it has no business', async () => {
  for (const role of ['admin', 'pc', 'tl']) {
    for (const each of guarded) {
      const { status } = await send(server[role], each, {});
      assert.equal(status === 403, !rolesFor(each).includes(role), `${role}: ${each.call}`);
      assert.ok(status < 500 && status !== 401, `${role}: ${each.call} gave ${status}`);
    }
  }
});
