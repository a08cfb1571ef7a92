import assert from 'node:assert/strict';
import { test } from 'node:test';
import { breach } from '../server/testing/observations.js';
import { book } from '../server/testing/sales.js';
import { at, choose, comment, entries } from './steps/threads.js';
import { assertAccessible, button, field, startApp, text } from './support/index.js';

test('a PC raises a violation, the other outlet answers, and the TL moves it to a decision', async (t) => {
  const { pc, tl, otherTl, otherOutlet, open } = await startApp(t);
  const { bookingNo } = await book(pc);
  async function openViolation(user) {
    const page = await open(user, { path: 'violations' });
    await button(page, /^Booking poaching/).click();
    return page;
  }

  const raising = await open(pc, { path: 'violations' });
  await button(raising, 'Raise violation').click();
  await choose(raising, 'Booking poaching');
  await button(raising, /^Other outlet/).click();
  await choose(raising, otherOutlet.name);
  await button(raising, /^Related booking/).click();
  await choose(raising, bookingNo);
  await field(raising, 'What happened?').fill('They called our customer with a lower price.');
  await assertAccessible(raising);
  await button(raising, 'Raise violation').click();
  await text(raising, 'A Team Leader of North Showroom decides this').waitFor();
  await raising.close();

  const answering = await openViolation(otherTl);
  await comment(answering, 'He came to us by himself.');
  await text(answering, 'Its booking is at another outlet').waitFor();
  assert.equal(await button(answering, 'Start review').count(), 0);

  const deciding = await openViolation(tl);
  await entries(deciding, 'He came to us by himself.').waitFor();
  for (const [move, status] of [
    ['Start review', 'Under review'],
    ['Uphold', 'Upheld'],
  ]) {
    await button(deciding, move).click();
    await button(deciding, 'Confirm').click();
    await entries(deciding, status).waitFor();
  }
  await assertAccessible(deciding);
  const { items } = await pc.get('/violations');
  assert.deepEqual(
    items.map((each) => [each.status, each.bookingNo]),
    [['upheld', bookingNo]],
  );
});

test('a TL converts a discount observation, and each leads to the other', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const page = await open(tl, at(await breach(pc)));
  await button(page, 'Convert to violation').click();
  await button(page, 'Convert').click();
  await button(page, /This violation was made from it/).click();
  await button(page, /Made from this observation/).waitFor();
  assert.equal(await button(page, 'Convert to violation').count(), 0);
});
