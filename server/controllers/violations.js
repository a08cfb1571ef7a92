import { seesOutlet } from '#core/access.js';
import { limits } from '#core/limits.js';
import { isDiscountRule } from '#core/observations.js';
import { mayMove, nextStatuses } from '#core/violations.js';
import { errors } from '../errors/index.js';
import { bookings } from '../models/bookings.js';
import { captions } from '../models/captions.js';
import { observations } from '../models/observations.js';
import { outlets } from '../models/outlets.js';
import { insertViolation, timelineOwner, violationPage, violations } from '../models/violations.js';
import { asThread as observationThread } from './findings.js';
import { addComment, addEntry, listEntries, markRead, threadOf, threadPreviews } from './threads.js';

const asThread = (violation) => ({
  type: 'violation',
  id: violation.id,
  outletIds: violation.outletIds,
  belongsTo: timelineOwner(violation),
});

/** The other outlet learns that there is a booking, and nothing about it. */
async function violationCards(context, rows) {
  if (rows.length === 0) return [];
  const each = (column) => rows.flatMap((row) => row[column]);
  const named = await captions.outlets(context, each('outletIds'));
  const ownBookings = await captions.bookings(context, each('bookingId'));
  const users = await captions.users(context, each('raisedBy'));
  const previewOf = await threadPreviews(context, 'violations', each('id'));

  return rows.map(({ bookingOutletId, ...row }) => {
    const booking = ownBookings.get(row.bookingId);
    return {
      ...row,
      ...booking,
      ...previewOf(row.id),
      bookingId: booking ? row.bookingId : null,
      bookingElsewhere: Boolean(bookingOutletId) && !booking,
      outletNames: row.outletIds.map((id) => named.get(id).name),
      raisedByName: users.get(row.raisedBy).name,
    };
  });
}

async function violationDetail(context, violation, options) {
  const [card] = await violationCards(context, [violation]);
  return { ...card, ...(await threadOf(context, violation.id, options)) };
}

export async function listViolations(context, query) {
  const { items, next } = await violationPage(context, query);
  return { items: await violationCards(context, items), next };
}

export const showViolation = async (context, { violationId, comments }) =>
  violationDetail(context, await violations.get(context, violationId), { comments });

export async function raiseViolation(context, values) {
  const outletIds = [...new Set(values.outletIds)];
  for (const id of outletIds) await outlets.get(context, id);
  const raisedFromId = outletIds.find((id) => seesOutlet(context.user, id));
  if (!raisedFromId) throw errors.noOwnOutlet();
  const booking = values.bookingId ? await bookings.get(context, values.bookingId) : null;
  if (booking && !outletIds.includes(booking.outletId)) throw errors.bookingElsewhere();

  const violation = await insertViolation(context, {
    ...values,
    outletIds,
    raisedFromId,
    bookingOutletId: booking?.outletId,
    raisedBy: context.user.id,
    status: 'open',
  });
  await addEntry(context, asThread(violation), 'raised');
  return violationDetail(context, violation);
}

/** Makes the one violation of a discount observation, or gives the one already made. */
export async function convertObservation(context, { observationId }) {
  const observation = await observations.get(context, observationId);
  if (!isDiscountRule(observation.rule)) throw errors.notADiscount();
  if (observation.violationId) return showViolation(context, observation);

  const violation = await raiseViolation(context, {
    type: 'unauthorized_discount',
    outletIds: [observation.outletId],
    bookingId: observation.bookingId,
    observationId,
    description: Array.from(observation.reasons.join('\n')).slice(0, limits.textLength).join(''),
  });
  await observations.update(context, observation, { violationId: violation.id }, { action: 'converted' });
  await addEntry(context, observationThread(observation), 'converted', {
    data: { violationId: violation.id },
  });
  return violation;
}

export async function moveViolation(context, { violationId, status, comment }) {
  const violation = await violations.get(context, violationId);
  if (!mayMove(context.user, violation)) throw errors.notRaisingOutlet();
  if (!nextStatuses(violation.status).includes(status)) throw errors.wrongMove(violation.status, status);
  await addEntry(context, asThread(violation), 'moved', { text: comment, data: { status } });
  const moved = await violations.update(context, violation, { status }, { action: 'moved', reason: comment });
  return violationDetail(context, moved);
}

export const commentOnViolation = async (context, { violationId, ...comment }) =>
  addComment(context, asThread(await violations.get(context, violationId)), comment);

export const listViolationThread = async (context, { violationId, ...query }) =>
  listEntries(context, (await violations.get(context, violationId)).id, query);

export const markViolationRead = async (context, { violationId, seq }) =>
  markRead(context, 'violations', await violations.get(context, violationId), seq);
