import { timeAllowed } from '#core/observations.js';
import { captions } from '../models/captions.js';
import { currentThresholds } from '../models/network.js';
import { observationsOf, outward } from '../models/observations.js';
import { threadOf, threadPreviews } from './threads.js';

/** Observations as a card shows them: with names, whose turn it is, the due time and the unread count. */
export async function observationCards(context, rows) {
  if (rows.length === 0) return [];
  const each = (column) => rows.map((row) => row[column]);
  const thresholds = await currentThresholds(context);
  const outlets = await captions.outlets(context, each('outletId'));
  const bookings = await captions.bookings(context, each('bookingId'));
  const dsrs = await captions.dsrs(context, each('dsrId'));
  const users = await captions.users(context, each('resolvedBy'));
  const previewOf = await threadPreviews(context, 'observations', each('id'));

  return rows.map((row) => {
    const dueAt = new Date(Date.parse(row.openedAt) + timeAllowed(row.priority, thresholds)).toISOString();
    return Object.assign(outward(row), bookings.get(row.bookingId), previewOf(row.id), {
      reportDate: dsrs.get(row.dsrId)?.reportDate,
      outletName: outlets.get(row.outletId).name,
      resolvedByName: users.get(row.resolvedBy)?.name ?? null,
      waitingOnMe: row.waitingOn === context.user.role,
      dueAt,
      overdue: row.status === 'open' && dueAt < context.now,
    });
  });
}

async function linkedTo(context, { id, subjectId, rule }) {
  const others = subjectId ? await observationsOf(context, { subjectId, rule }) : [];
  return others
    .filter((other) => other.id !== id)
    .map(({ id, status, outcome, amount, superseded, createdAt }) => ({
      id,
      status,
      outcome,
      amount,
      superseded,
      createdAt,
    }));
}

/** The card, the thread, and the other observations of the same record and rule. */
export async function observationDetail(context, observation, options) {
  const [card] = await observationCards(context, [observation]);
  const linked = await linkedTo(context, observation);
  return { ...card, linked, ...(await threadOf(context, observation.id, options)) };
}
