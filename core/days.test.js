import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dayOf, formatDay, instantAt, parseDay } from './days.js';

const anyDay = fc.integer({ min: 0, max: 20_000 }).map((count) => addDays('2000-01-01', count));

test("an instant belongs to the outlet's day", () => {
  assert.equal(dayOf('2027-01-05T18:45Z'), '2027-01-06');
  assert.equal(dayOf('2027-01-05T18:29Z'), '2027-01-05');
  assert.equal(dayOf('2027-01-05T18:45Z', 'Asia/Dubai'), '2027-01-05');
});

test('impossible and month-first dates are refused', () => {
  for (const text of ['31-02-2026', '2026-02-30', '01/13/2026', '2026-13-01', '5 Jan', '', 'soon']) {
    assert.equal(parseDay(text), null, text);
  }
});

test('every ordinary spelling of a day reads back as that day', () => {
  const spelling = fc.constantFrom(
    'YYYY-MM-DD',
    'DD/MM/YYYY',
    'D.M.YY',
    'DD-MMM-YY',
    'Do MMMM YYYY',
    'MMM D, YYYY',
  );
  const readsBack = fc.property(
    anyDay,
    spelling,
    (day, pattern) => parseDay(formatDay(day, pattern)) === day,
  );
  fc.assert(readsBack, { seed: 1, numRuns: 500 });
});

test('a wall-clock time falls on its own day in any zone', () => {
  const zone = fc.constantFrom('Asia/Kolkata', 'Asia/Kathmandu', 'Europe/London', 'America/New_York');
  const time = fc.constantFrom('00:00', '12:30', '23:59:59');
  const sameDay = fc.property(
    anyDay,
    time,
    zone,
    (day, at, name) => dayOf(instantAt(day, at, name), name) === day,
  );
  fc.assert(sameDay, { seed: 1, numRuns: 300 });
});
