/** Adding, ending, superseding and withdrawing a row of one of the set-up lists. */
import { addDays } from '#core/days.js';
import { errors } from '../errors/index.js';
import { ownOutlet } from '../models/outlets.js';
import { auditPolicy } from '../models/policy.js';
import { setUpLists } from '../models/setUpLists.js';
import { requireKnownOutlets } from './outletChecks.js';

/** Makes a controller of a use case that any of the lists can be given to. */
export const forList = (name, useCase) => (context, input) => useCase(context, setUpLists[name], input);

export async function showPolicy(context, { outletId }) {
  await ownOutlet(context, outletId);
  return auditPolicy(context, outletId);
}

export const listRows = (context, list, query) => list.list(context, query);
export const showRow = (context, list, { rowId }) => list.show(context, rowId);

export async function addRow(context, list, values) {
  await requireKnownOutlets(context, { outletId: values.outletId, outletIds: values.outletIds });
  const { id } = await list.insert(context, { id: values.id, ...list.withKeys(values) });
  return list.show(context, id);
}

async function standingRow(context, list, id) {
  const row = await list.get(context, id);
  if (row.withdrawn) throw errors.alreadyWithdrawn();
  return row;
}

export async function endRow(context, list, { rowId, validTo }) {
  const row = await standingRow(context, list, rowId);
  if (row.validFrom && validTo < row.validFrom) throw errors.endsBeforeStart('validTo', row.validFrom);
  if (row.validTo && validTo > row.validTo) throw errors.alreadyEnds(row.validTo);
  await list.update(context, row, { validTo }, { action: 'ended' });
  return list.show(context, rowId);
}

/** A withdrawn row was a mistake: it stays on record, and no sale is judged by it again. */
export async function withdrawRow(context, list, { rowId, reason }) {
  const row = await standingRow(context, list, rowId);
  await list.update(context, row, { withdrawn: true }, { action: 'withdrawn', reason });
  return list.show(context, rowId);
}

/** A successor that starts later leaves the old row its earlier days. Any other one corrects it outright. */
function makingWay(list, row, { validFrom }) {
  if ((validFrom ?? '') <= (row.validFrom ?? '')) return { withdrawn: true };
  const hasEndedByThen = row.validTo && row.validTo < validFrom;
  return list.hasLastDay && !hasEndedByThen ? { validTo: addDays(validFrom, -1) } : {};
}

export async function supersedeRow(context, list, { rowId, ...values }) {
  const row = await standingRow(context, list, rowId);
  await list.update(context, row, makingWay(list, row, values), { action: 'superseded' });
  return { ...(await addRow(context, list, values)), supersedes: await list.show(context, rowId) };
}
