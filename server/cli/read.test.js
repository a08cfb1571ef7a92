import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const cwd = fileURLToPath(new URL('../..', import.meta.url));
const read = (...args) =>
  spawnSync(process.execPath, ['server/cli/main.js', 'read', ...args], { cwd, encoding: 'utf8' });

test('read prints a line for each file in order, and goes on after one that is unreadable', () => {
  const files = [
    'package.json',
    'fixtures/dsr/header-row.jpg',
    'missing.jpg',
    'fixtures/gatepass/ruled-table.pdf',
  ];
  const { status, stdout } = read('--threads', '2', ...files);
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const [text, photo, missing, pass] = lines;
  assert.deepEqual([status, lines.map(({ file }) => file)], [0, files]);
  assert.deepEqual([text.cashTally, text.error.code, missing.error.code], [null, 'unreadable', 'unreadable']);
  assert.deepEqual(
    [photo.dmsBookings, photo.deliveries, typeof photo.ms, photo.error],
    [14, 7, 'number', undefined],
  );
  assert.equal(pass.vin.length, 17);
});

test('read says how it is used when it is given no file or a bad thread count', () => {
  for (const args of [[], ['--threads', '0', 'a.jpg']]) {
    const { status, stderr } = read(...args);
    assert.notEqual(status, 0);
    assert.match(stderr, /Usage: sales-audit read/);
  }
});
