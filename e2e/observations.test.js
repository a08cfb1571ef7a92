import assert from 'node:assert/strict';
import { test } from 'node:test';
import { breach, DAY_MS, remark, resolve, say } from '../server/testing/observations.js';
import { at, choose, comment, entries, fillResolution } from './steps/threads.js';
import { assertAccessible, button, DESKTOP, field, startApp, text } from './support/index.js';

test('acceptance 9: a PC cannot resolve a priority observation, and can comment on it', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const observation = await breach(pc);
  const page = await open(pc);
  await button(page, /^1 Priority observations/).click();
  await button(page, /Unauthorized discount/).click();

  await comment(page, 'The GM agreed on the phone.');
  await text(page, 'Waiting on TL').waitFor();
  await entries(page, 'The GM agreed on the phone.').waitFor();
  assert.equal(await button(page, /^(Resolve|Reopen|Convert)/).count(), 0);
  assert.equal((await tl.get(observation.path)).comments[0].text, 'The GM agreed on the phone.');
  await assertAccessible(page);
});

test('acceptance 10: a TL cannot resolve with an empty comment, and resolves with one', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const observation = await breach(pc);
  await remark(pc);
  const page = await open(tl, at(observation));

  await fillResolution(page, 'Justified', '  ');
  await button(page, 'Mark resolved').click();
  await text(page.getByRole('dialog'), 'Write a comment').waitFor();
  assert.equal((await tl.get(observation.path)).status, 'open');
  await assertAccessible(page);

  await field(page, 'Resolving comment').fill('The signed note is on file.');
  await button(page, 'Mark resolved').click();
  await entries(page, 'Resolved: justified').waitFor();
  assert.equal((await tl.get(observation.path)).status, 'resolved');

  await button(page, /^Next: Manual observation/).click();
  await text(page, 'The file has no signed order form.').waitFor();
});

test('the slower of two TLs is told who resolved it, and keeps their words', async (t) => {
  const { pc, tl, outlet, addUser, open } = await startApp(t);
  const observation = await breach(pc);
  const quick = await open(tl, at(observation));
  const slow = await open(await addUser('Second TL', 'tl', [outlet.id]), at(observation));
  await fillResolution(quick, 'Breach', 'Nobody approved it.');
  await fillResolution(slow, 'Justified', 'I saw the approval.');

  // Without its polls, the slower page learns only from the refusal.
  await slow.route('**/thread?*', (route) => route.fulfill({ json: { items: [], next: null } }));
  await button(quick, 'Mark resolved').click();
  await entries(quick, 'Resolved: breach').waitFor();
  await button(slow, 'Mark resolved').click();
  await text(slow, 'North TL resolved this first').waitFor();

  await button(slow, 'Keep as a comment').click();
  assert.equal(await field(slow, 'Comment').inputValue(), 'I saw the approval.');
  assert.equal((await pc.get(observation.path)).outcome, 'breach');
});

test('the list filters, searches and orders, remembers its filters, and leads to the summary', async (t) => {
  const { pc, tl, open, advanceClock } = await startApp(t);
  advanceClock(-3 * DAY_MS);
  await breach(pc, { customerName: 'Old Customer', bookingDate: '2026-01-05', amount: 500 });
  advanceClock(3 * DAY_MS);
  await say(pc, await breach(pc, { customerName: 'Big Customer', amount: 90_000 }), 'Over to you.');
  await resolve(tl, await breach(pc, { customerName: 'Done Customer' }), { outcome: 'breach' });

  const page = await open(tl, { path: 'observations', viewport: DESKTOP });
  async function assertShows(...names) {
    const cards = button(page, / Customer/);
    for (const [place, hasText] of names.entries()) await cards.nth(place).filter({ hasText }).waitFor();
    await cards.nth(names.length).waitFor({ state: 'detached' });
  }
  await assertShows('Old', 'Big');
  await button(page, /^Observations.*1/).waitFor();
  await assertAccessible(page);

  await button(page, 'Priority first').click();
  await choose(page, 'Largest amount first');
  await assertShows('Big', 'Old');
  await choose(page, 'Waiting on me');
  await assertShows('Big');
  await choose(page, 'All');
  await field(page, 'Booking or customer').fill('done');
  await assertShows('Done');
  await choose(page, 'Overdue');
  await text(page, 'No observations match').waitFor();

  await button(page, 'Home').click();
  await button(page, /^Observations/).click();
  await assertShows('Old');
  await button(page, 'Summary').click();
  await text(page, '₹90,500 at stake').waitFor();
  await assertAccessible(page);
  await button(page, /^Resolved/i).click();
  await assertShows('Done');
});

test('one tap leads to the booking behind an observation, where a manual one is raised', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const observation = await breach(pc);
  const page = await open(pc, at(observation, { viewport: DESKTOP }));
  await button(page, new RegExp(`^Discounts of ${observation.bookingNo}`)).click();
  await page.getByRole('tab', { name: /^Observations/ }).click();
  await button(page, 'Raise observation').click();

  await field(page, 'What did you see?').fill('The order form is not signed.');
  await choose(page, 'Priority');
  await assertAccessible(page);
  await button(page, 'Raise observation').click();
  await button(page, /Manual observation.*Waiting on TL/).waitFor();
  const { items } = await tl.get('/observations?rule=manual');
  assert.deepEqual(
    items.map(({ priority, bookingId }) => [priority, bookingId]),
    [['priority', observation.bookingId]],
  );
});
