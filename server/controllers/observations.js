import { turnAfter } from '#core/observations.js';
import { bookings } from '../models/bookings.js';
import { dsrs } from '../models/dsrs.js';
import { currentThresholds } from '../models/network.js';
import { observationPage } from '../models/observationLists.js';
import { observations, updateQuietly } from '../models/observations.js';
import { asThread, factsOf, raise } from './findings.js';
import { observationCards, observationDetail } from './observationViews.js';
import { addComment, listEntries, markRead } from './threads.js';

export async function listObservations(context, query) {
  const { items, next } = await observationPage(context, await currentThresholds(context), query);
  return { items: await observationCards(context, items), next };
}

export const showObservation = async (context, { observationId, comments }) =>
  observationDetail(context, await observations.get(context, observationId), { comments });

export async function raiseObservation(context, { description, expected, actual, amount, ...values }) {
  const { outletId } = await (values.bookingId
    ? bookings.get(context, values.bookingId)
    : dsrs.get(context, values.dsrId));
  const facts = factsOf({ expected: expected ?? '', actual: actual ?? '', amount, reasons: [description] });
  // Whoever raises one has spoken first.
  const waitingOn = turnAfter(context.user.role);
  const raised = await raise(context, { ...values, ...facts, outletId, rule: 'manual', waitingOn });
  return observationDetail(context, raised);
}

/** A comment may arrive after the resolution, from a phone that was offline. It never reopens anything. */
export async function commentOnObservation(context, { observationId, ...comment }) {
  const observation = await observations.get(context, observationId);
  if (observation.status === 'open') {
    await updateQuietly(context, observation, { waitingOn: turnAfter(context.user.role) });
  }
  return addComment(context, asThread(observation), comment);
}

export const listObservationThread = async (context, { observationId, ...query }) =>
  listEntries(context, (await observations.get(context, observationId)).id, query);

export const markObservationRead = async (context, { observationId, seq }) =>
  markRead(context, 'observations', await observations.get(context, observationId), seq);
