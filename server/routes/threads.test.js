import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { fixture, startTestServer } from '../testing/index.js';
import { breach, DAY_MS, raiseViolation, resolve, say } from '../testing/observations.js';

const PHOTO = readFileSync(fixture('dsr/printed.jpg'));
const PDF = readFileSync(fixture('gatepass/no-vin.pdf'));

const textsOf = (entries) => entries.map(({ text }) => text);

for (const [name, start] of Object.entries({ 'an observation': breach, 'a violation': raiseViolation })) {
  describe(`the thread of ${name}`, () => {
    test('a comment is trimmed, and is 1 to 1000 code points', async (t) => {
      const { pc } = await startTestServer({ t });
      const parent = await start(pc);
      for (const letter of ['x', 'क', '🙏']) {
        assert.equal((await say(pc, parent, ` ${letter.repeat(1000)}\n`)).text, letter.repeat(1000));
        await pc.refused(400, 'POST', `${parent.path}/comments`, { text: letter.repeat(1001) });
      }
      for (const text of [undefined, null, 7, '', ' \n\t\u00A0', 'a\0b']) {
        await pc.refused(400, 'POST', `${parent.path}/comments`, { text });
      }
    });

    test('Hindi, emoji, markup and any other text stay as typed, in order, with name and role', async (t) => {
      const { pc, tl } = await startTestServer({ t });
      const parent = await start(pc);
      const anyText = fc.string({ unit: 'binary' }).map((text) => `[${text}]`);
      const texts = [
        'ग्राहक ने मंज़ूरी दी 👨‍👩‍👧',
        '<b>bold</b> &amp; **stars**\n\n=SUM(A1)',
        `'; -- "quoted" \\ %`,
        ...fc.sample(anyText, { seed: 4, numRuns: 20 }),
      ];
      for (const text of texts) await say(pc, parent, text);
      const { comments } = await tl.get(parent.path);
      assert.deepEqual(textsOf(comments), texts);
      const [{ userId, userName, userRole, parentId }] = comments;
      assert.deepEqual([userId, userName, userRole, parentId], [pc.id, pc.name, 'pc', parent.id]);
    });

    test('a comment sent four times is saved once, and nothing can change it', async (t) => {
      const { pc, tl, services } = await startTestServer({ t });
      const parent = await start(pc);
      const id = randomUUID();
      const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => say(pc, parent, 'Once', { id })));
      assert.deepEqual(repeats, [first, first, first]);

      for (const user of [pc, tl])
        await user.refused(409, 'POST', `${parent.path}/comments`, { id, text: 'Edit' });
      await assert.rejects(services.db.updateTable('threadEntries').set({ text: 'Edit' }).execute(), /never/);
      assert.deepEqual(textsOf((await tl.get(parent.path)).comments), ['Once']);
    });

    test('only its uploader attaches a file, which from then on follows the record', async (t) => {
      const { admin, pc, tl, otherTl } = await startTestServer({ t });
      const parent = await start(pc);
      const url = `${parent.path}/comments`;
      const keys = [(await pc.upload(PHOTO)).imageKey, (await pc.upload(PDF)).fileKey];
      await tl.refused(404, 'POST', url, { text: 'Not mine', attachmentKeys: keys });
      await pc.refused(404, 'POST', url, { text: 'One is unknown', attachmentKeys: [keys[0], randomUUID()] });
      await pc.refused(400, 'POST', url, { text: 'Six', attachmentKeys: [...keys, ...keys, ...keys] });
      await tl.refused(404, 'GET', `/media/${keys[0]}`);

      await say(pc, parent, 'The signed note', { attachmentKeys: keys });
      assert.deepEqual(
        (await tl.get(parent.path)).comments.map((each) => each.attachmentKeys),
        [keys],
      );
      assert.deepEqual(await tl.get(`/media/${keys[0]}`), PHOTO);
      assert.deepEqual(await admin.get(`/media/${keys[1]}`), PDF);
      for (const key of keys) await otherTl.refused(404, 'GET', `/media/${key}`);
    });

    test('the entries after a known one come a page at a time', async (t) => {
      const { pc } = await startTestServer({ t });
      const parent = await start(pc);
      const { seq } = await say(pc, parent, 'Known');
      for (const text of ['One', 'Two', 'Three']) await say(pc, parent, text);
      const url = `${parent.path}/thread?since=${seq}&limit=2`;
      const first = await pc.get(url);
      const second = await pc.get(`${url}&after=${first.next}`);
      assert.deepEqual(
        [textsOf(first.items), textsOf(second.items), second.next],
        [['One', 'Two'], ['Three'], null],
      );
    });
  });
}

test('a comment written offline keeps both its times, and never reopens anything', async (t) => {
  const { pc, tl, advanceClock } = await startTestServer({ t });
  const observation = await breach(pc);
  const writtenAt = new Date().toISOString();
  advanceClock(DAY_MS);
  await resolve(tl, observation);

  const late = await say(pc, observation, 'From the yard', { writtenAt });
  assert.equal(late.writtenAt, writtenAt);
  assert.ok(Date.parse(late.createdAt) - Date.parse(writtenAt) >= DAY_MS);
  const { status, waitingOn, thread } = await tl.get(observation.path);
  assert.deepEqual([status, waitingOn, thread.at(-1).id], ['resolved', null, late.id]);

  const early = await say(pc, observation, 'A fast clock', { writtenAt: '2999-01-01T00:00:00Z' });
  assert.equal(early.writtenAt, early.createdAt);
});
