import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { breach, say } from '../server/testing/observations.js';
import { at, comment, entries, fillResolution } from './steps/threads.js';
import {
  assertAccessible,
  button,
  DESKTOP,
  field,
  fixture,
  loseSignal,
  startApp,
  text,
} from './support/index.js';

const PDF = fixture('gatepass/no-vin.pdf');
const ANSWER = 'GM ने मंज़ूरी दी थी 🙏 <b>signed</b>';

const scrollTopOf = (page) => page.getByTestId('thread').evaluate((list) => list.scrollTop);

async function untilInView(entry) {
  const isInView = (node) =>
    node.getBoundingClientRect().top < node.closest('[data-testid=thread]').getBoundingClientRect().bottom;
  await entry.page().waitForFunction(isInView, await entry.elementHandle());
}

test('a PC and a TL settle an observation: attachments, an offline comment, resolve and reopen', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const observation = await breach(pc);
  const desk = await open(tl, at(observation, { viewport: DESKTOP }));
  const phone = await open(pc, at(observation));
  await comment(desk, 'Who approved this?');
  await entries(phone, /North TL.*Team Leader.*Who approved this\?/).waitFor();

  const [chooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    button(phone, 'Attach a PDF').click(),
  ]);
  await chooser.setFiles(PDF);
  await button(phone, 'Attach a photo').click();
  await button(phone, 'Take photo').click();
  await button(phone, 'Take off attachment 2').waitFor();
  await comment(phone, ANSWER);
  await button(entries(desk, ANSWER), /^Open photo/).waitFor();
  const [download] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Open PDF').click()]);
  assert.deepEqual(await readFile(await download.path()), await readFile(PDF));

  await loseSignal(phone);
  await comment(phone, 'The customer paid it back.');
  await entries(phone, /paid it back.*Pending/).waitFor();
  await fillResolution(desk, 'Recovered', 'Accounts have the money.');
  await field(desk, 'Amount recovered').fill('3,000');
  await button(desk, 'Mark resolved').click();
  await button(desk, 'Reopen').waitFor();

  await phone.context().setOffline(false);
  await entries(desk, 'The customer paid it back.').waitFor();
  await entries(phone, 'Resolved: ₹3,000 recovered').waitFor();
  await entries(phone, 'Pending').waitFor({ state: 'detached' });

  await button(desk, 'Reopen').click();
  await field(desk, 'Reopening comment').fill('5,000 is still due.');
  await button(desk, 'Mark open').click();
  await entries(phone, /Reopened.*5,000 is still due/).waitFor();
  const { status, thread } = await tl.get(observation.path);
  assert.deepEqual(
    [status, ...thread.map(({ kind }) => kind)],
    ['open', 'raised', 'comment', 'comment', 'resolved', 'comment', 'reopened'],
  );
  await assertAccessible(desk);
});

test('a new entry arrives without disturbing a half-typed comment or the scroll position', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const observation = await breach(pc);
  for (let number = 1; number <= 15; number += 1) await say(pc, observation, `Note ${number}.`);
  const page = await open(pc, { path: 'observations' });
  await button(page, /Unauthorized discount/).click();
  await entries(page, 'Note 4.').scrollIntoViewIfNeeded();
  await field(page, 'Comment').fill('I was about to');
  const place = await scrollTopOf(page);
  assert.ok(place > 0);

  await say(tl, observation, 'Any news?');
  await button(page, '1 new').waitFor();
  await page.keyboard.type(' say');
  assert.equal(await scrollTopOf(page), place);
  await text(page, '18/1000').waitFor();
  await button(page, '1 new').click();
  await untilInView(entries(page, 'Any news?'));

  await button(page, 'Back').click();
  await button(page, /Unauthorized discount/).click();
  assert.equal(await field(page, 'Comment').inputValue(), 'I was about to say');
});

test('a thread of 500 entries reaches both its ends while drawing only those nearby', async (t) => {
  const { pc, tl, open } = await startApp(t);
  const observation = await breach(pc);
  for (let number = 2; number <= 500; number += 1) await say(pc, observation, `Note ${number}.`);
  const page = await open(tl, at(observation));
  await entries(page, 'Raised by the audit').waitFor();
  await button(page, '500 new').click();
  await untilInView(entries(page, 'Note 500.'));
  await entries(page, 'Note 250.').waitFor({ state: 'detached' });
  assert.ok((await entries(page).count()) < 150);

  const author = await open(pc, at(observation));
  await button(author, 'Show 480 earlier entries').click();
  await entries(author, 'Note 2.').waitFor();
  assert.ok((await entries(author).count()) < 150);
});
