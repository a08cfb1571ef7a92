import assert from 'node:assert/strict';
import { test } from 'node:test';
import { submitDsr } from '../server/testing/dsrs.js';
import { breach, raiseViolation, remark } from '../server/testing/observations.js';
import { choose } from './steps/threads.js';
import { assertAccessible, button, DESKTOP, startApp, text } from './support/index.js';

test("Home's tiles follow the outlet picker, and each opens its filtered list", async (t) => {
  const { pc, otherPc, outlet, otherOutlet, addUser, today, open } = await startApp(t);
  const tl = await addUser('Area TL', 'tl', [outlet.id, otherOutlet.id]);
  await breach(pc, { customerName: 'North Customer' });
  await breach(otherPc, { customerName: 'Urgent Customer' });
  await remark(otherPc, { customerName: 'Routine Customer' });
  await raiseViolation(pc, { outletIds: tl.outletIds });
  await submitDsr(otherPc, today());

  const page = await open(tl, { viewport: DESKTOP });
  await button(page, /^2 Priority observations/).waitFor();
  await button(page, /^1 Open violations/).waitFor();
  await assertAccessible(page);
  await button(page, /^Outlet/).click();
  await choose(page, otherOutlet.name);

  const tiles = [
    [/^1 Priority observations/, 'observations', { priority: 'priority', status: 'open' }, 'Urgent Customer'],
    [
      /^1 Standard observations/,
      'observations',
      { priority: 'standard', status: 'open' },
      'Routine Customer',
    ],
    [/^Waiting on you/, 'observations', { waitingOnMe: 'true', status: 'open' }, 'Routine Customer'],
    [/^1 Open violations/, 'violations', { status: 'open' }, 'Inquiry clash'],
    [/^1 DSRs pending review/, 'dsrs', { status: 'pending_review' }, '₹1,25,000'],
    [/^0 Unmatched gate passes/, 'gate', { matchStatus: 'unmatched' }, /^No .*gate passes/],
  ];
  for (const [tile, list, filters, shown] of tiles) {
    await button(page, tile).click();
    await page.waitForURL(`**/${list}*`);
    await text(page, shown).waitFor();
    const asked = Object.fromEntries(new URL(page.url()).searchParams);
    assert.deepEqual(asked, { ...filters, outletId: otherOutlet.id });
    assert.equal(await button(page, / Customer/).count(), Number(list === 'observations'));
    await button(page, 'Home').click();
  }
});
