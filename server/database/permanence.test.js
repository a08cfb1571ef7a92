import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/index.js';
import { addOneOfEach } from '../testing/oneOfEach.js';
import { recordTables } from './copy.js';
import { isPostgres } from './dialect.js';
import { openDatabase } from './index.js';
import { runStatements } from './schema.js';

test('the database itself refuses to delete a record, or to change what was said or read', async (t) => {
  const server = await startTestServer({ t });
  const { observation } = await addOneOfEach(server);
  await server.tl.post(`/observations/${observation.id}/read`, { seq: 1 });
  const { db } = server.services;
  const blank = await openDatabase({ file: ':memory:' });
  t.after(() => blank.destroy());

  let tried = 0;
  for (const table of await recordTables(blank)) {
    if (!(await db.selectFrom(table).select('seq').executeTakeFirst())) continue;
    const wholesale = isPostgres(db)
      ? `truncate "${table}" cascade`
      : `replace into "${table}" select * from "${table}"`;
    for (const statement of [`delete from "${table}"`, wholesale]) {
      await assert.rejects(runStatements(db, statement), /never deleted/, statement);
    }
    tried += 1;
  }
  assert.ok(tried >= 23, `only ${tried} tables had a row to try`);

  const frozen = [
    ['timeline', 'after'],
    ['threadEntries', 'text'],
    ['dsrReadings', 'answer'],
    ['gatePasses', 'reading'],
    ['bookingRevisions', 'booking'],
  ];
  for (const [table, column] of frozen) {
    await assert.rejects(db.updateTable(table).set(column, '{}').execute(), /never changes/, table);
  }
});
