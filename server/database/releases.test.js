/** Each folder of fixtures/releases is a release's data folder, with what that release showed of it. */
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { everythingSeenBy } from '../testing/everything.js';
import { fixture } from '../testing/index.js';
import { newInstallation, signedIn } from '../testing/installation.js';
import { ADMIN_EMAIL } from '../testing/people.js';
import { book } from '../testing/sales.js';

const FOLLOWS_THE_CLOCK = ['overdue'];

/** A later release may show more, but nothing less or different. */
function assertStillThere(now, then, path = '') {
  if (then === null || typeof then !== 'object') return assert.equal(now, then, path);
  if (Array.isArray(then)) assert.equal(now?.length, then.length, path);
  for (const key of Object.keys(then).filter((name) => !FOLLOWS_THE_CLOCK.includes(name))) {
    assertStillThere(now?.[key], then[key], `${path}/${key}`);
  }
}

for (const release of readdirSync(fixture('releases'))) {
  test(`the data folder of release ${release} opens whole, and work goes on in it`, async (t) => {
    const { folder, databaseUrl, run, serve } = await newInstallation(t);
    cpSync(fixture(`releases/${release}`), join(folder, 'data'), { recursive: true });
    if (databaseUrl) await run(['move-to-postgres']);
    const { url } = await serve();

    const shown = JSON.parse(readFileSync(join(folder, 'data/shown.json')));
    assertStillThere(await everythingSeenBy(await signedIn(url, { email: ADMIN_EMAIL })), shown);
    const pc = await signedIn(
      url,
      shown.users.find(({ role }) => role === 'pc'),
    );
    assert.equal((await book(pc, { bookingNo: 'After the upgrade' })).status, 'booked');
  });
}
