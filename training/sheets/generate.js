// Usage: npm run sheets -- dev|held-out DIR [COUNT]
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SETS } from './sets.js';
import { makeSheet } from './sheet.js';

const [setName, folder, count = 98] = process.argv.slice(2);
if (!Object.hasOwn(SETS, setName) || !folder || !(Number(count) > 0)) {
  console.error('Usage: npm run sheets -- dev|held-out DIR [COUNT]');
  process.exit(2);
}

const save = (name, records) =>
  writeFile(join(folder, name), `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);

await mkdir(folder, { recursive: true });
const sheets = [];
for (let index = 0; index < Number(count); index++) {
  const { jpeg, truth, details } = await makeSheet(setName, index);
  await writeFile(join(folder, truth.file), jpeg);
  sheets.push({ truth, details });
}
await save(
  'truth.json',
  sheets.map(({ truth }) => truth),
);
// Where the values lie helps with tuning, which the held-out set is not for.
if (setName === 'dev')
  await save(
    'details.json',
    sheets.map(({ details }) => details),
  );
console.log(`${sheets.length} photos in ${folder}`);
