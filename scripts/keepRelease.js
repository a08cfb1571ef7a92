/** Writes fixtures/releases/<version>: a data folder with a record of every kind, for later releases to open. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { everythingSeenBy } from '../server/testing/everything.js';
import { fixture } from '../server/testing/index.js';
import { newInstallation, peopleAt } from '../server/testing/installation.js';
import { addOneOfEach } from '../server/testing/oneOfEach.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)));
const target = fixture(`releases/${version}`);

let cleanUp;
const { serve, run } = await newInstallation({ after: (step) => (cleanUp = step) });
try {
  const people = await peopleAt((await serve()).url);
  await addOneOfEach(people);
  const { code, output } = await run(['backup', target]);
  if (code !== 0) throw new Error(output);
  writeFileSync(join(target, 'shown.json'), JSON.stringify(await everythingSeenBy(people.admin)));
} finally {
  await cleanUp();
}
