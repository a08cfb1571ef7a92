import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { callAs } from '../direct.js';
import { fixedReader } from '../recognition/index.js';
import { openServices } from '../services/index.js';
import { fixture } from '../testing/index.js';
import { addSampleNetwork } from './index.js';

const { vin } = JSON.parse(readFileSync(fixture('gatepass/truth.json'))).find(
  ({ file }) => file === 'ruled-table.pdf',
);

for (const instant of ['2027-03-01T00:00:30+05:30', '2027-03-31T23:59:30+05:30']) {
  test(`started at ${instant}, the demo leaves its PC something to try`, async (t) => {
    const services = await openServices({
      reader: fixedReader,
      passwordCost: 4,
      clock: () => Date.parse(instant),
    });
    t.after(services.close);
    const { signIns } = await addSampleNetwork(services, { days: 20 });
    const { user } = await callAs(services, null, 'POST /auth/login', { body: signIns[0] });
    const list = async (things, query) => (await callAs(services, user, `GET /${things}`, { query })).items;

    const [home] = await list('home');
    for (const tile of Object.keys(home.newToday)) assert.ok(home[tile] > 0, tile);
    assert.ok(home.newToday.priorityObservations > 0);
    assert.equal((await list('bookings', { q: vin, status: 'delivered' })).length, 1);
    assert.deepEqual(
      (await list('dsrs', { status: 'draft' })).map(({ reading }) => reading),
      [null],
    );
  });
}
