/** Adding many rows to a set-up list at once: from a file, or from last month's schemes. */
import { addDays } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { firstDayOf, formatMonth, lastDayOf, monthOf } from '#core/months.js';
import { readUpload } from '../importing/index.js';
import { LAYOUTS, sameTerms } from '../importing/layouts.js';
import { everyOutlet } from '../models/outlets.js';
import { shown } from '../models/setUpLists.js';
import { spreadsheetDownload } from './spreadsheetDownload.js';

export const downloadTemplate = (_context, { name }, { format }) =>
  spreadsheetDownload(`${name}-template`, format, [
    { name: labelOf(name), columns: LAYOUTS[name].columns, pages: [] },
  ]);

export const readImport = async (context, list, { file, preview }) => ({
  preview,
  source: file.name.replaceAll('\0', ''),
  ...(await readUpload(file, list.name, await everyOutlet(context))),
});

/** Adds the rows that the list lacks. One that differs from a row of the same car and first day takes over. */
export async function importRows(context, list, { rows, skipped, source, preview }) {
  const keyOf = ({ scopeKey, validFrom }) => `${scopeKey} ${validFrom}`;
  const starts = [...new Set(rows.map(({ validFrom }) => validFrom))];
  const latest = new Map((await list.startingOn(context, starts)).map((row) => [keyOf(row), row]));
  const fresh = rows.filter((row) => !latest.has(keyOf(row)) || !sameTerms(latest.get(keyOf(row)), row));

  const { amountKey } = LAYOUTS[list.name];
  const items = preview
    ? fresh.map((row) => ({ ...shown(row), replacedAmount: latest.get(keyOf(row))?.[amountKey] ?? null }))
    : await list.insertBatch(context, fresh, source);
  return { items, unchangedCount: rows.length - fresh.length, skipped, preview };
}

/**
 * Starts a month with the schemes that run out on the day before it. Those with days left go on by
 * themselves, and a scheme that the month already has is left as it is.
 */
export async function carryForward(context, list, { month, changes, preview }) {
  const days = { validFrom: firstDayOf(month), validTo: lastDayOf(month) };
  const eve = addDays(days.validFrom, -1);
  const started = new Set((await list.startingOn(context, [days.validFrom])).map((row) => row.scopeKey));
  const inForce = (await list.inForceOn(context, eve)).filter((row) => !started.has(row.scopeKey));
  const ending = inForce.filter((row) => row.validTo === eve);

  const changeOf = new Map(changes.map((change) => [change.id, change]));
  const copies = ending
    .map((row) => ({ ...row, ...days, ...changeOf.get(row.id) }))
    .filter(({ leaveOut }) => !leaveOut);
  const items = preview
    ? copies.map((row) => ({ id: row.id, ...list.valuesOf(row) }))
    : await list.insertBatch(context, copies.map(list.withKeys), `Schemes of ${formatMonth(monthOf(eve))}`);
  return { items, continuingCount: inForce.length - ending.length, preview };
}
