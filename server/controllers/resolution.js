import { turnAfter } from '#core/observations.js';
import { errors } from '../errors/index.js';
import { bookingRevisions } from '../models/bookingRevisions.js';
import { captions } from '../models/captions.js';
import { observations, observationsOf } from '../models/observations.js';
import { hasEntry } from '../models/threads.js';
import { users } from '../models/users.js';
import { applyCheck, asThread, factsOf, supersede } from './findings.js';
import { observationDetail } from './observationViews.js';
import { addEntry } from './threads.js';

const FIGURE_EVENTS = ['changed', 'corrected', 'returned'];

/** Whether the user submitted the DSR, saved the booking or its delivery, or entered what the rule flagged. */
async function enteredByUser(context, { id, rule, bookingId, dsrId }) {
  const userId = context.user.id;
  if (dsrId) return (await captions.dsrs(context, [dsrId])).get(dsrId).submittedBy === userId;
  const ownSaves = bookingId ? await bookingRevisions.find(context, { bookingId, userId }) : [];
  if (ownSaves.some(({ action }) => action !== 'cancelled')) return true;
  return rule !== 'manual' && hasEntry(context, id, { kinds: ['raised', ...FIGURE_EVENTS], userId });
}

export async function resolveObservation(context, { observationId, comment, seenSeq, ...verdict }) {
  const observation = await observations.get(context, observationId);
  if (observation.status === 'resolved') {
    const { id, name } = await users.get(context, observation.resolvedBy);
    throw errors.alreadyResolved(id, name);
  }
  if (
    seenSeq !== undefined &&
    (await hasEntry(context, observationId, { kinds: FIGURE_EVENTS, since: seenSeq }))
  ) {
    throw errors.figuresChanged();
  }

  const data = {
    outcome: verdict.outcome ?? null,
    recoveredAmount: verdict.recoveredAmount || null,
    selfResolved: await enteredByUser(context, observation),
  };
  await addEntry(context, asThread(observation), 'resolved', { text: comment, data });
  const changes = {
    ...data,
    status: 'resolved',
    waitingOn: null,
    resolvedBy: context.user.id,
    resolvedAt: context.now,
    secondsToResolve: Math.round((Date.parse(context.now) - Date.parse(observation.createdAt)) / 1000),
  };
  const resolved = await observations.update(context, observation, changes, {
    action: 'resolved',
    reason: comment,
  });
  return observationDetail(context, resolved);
}

/** The one of its linked observations that stands for them all, which may be itself. */
async function currentOf(context, observation) {
  const { superseded, subjectId, rule } = observation;
  if (!superseded) return observation;
  const [current] = await observationsOf(context, { subjectId, rule, superseded: false });
  return current;
}

const UNRESOLVED = {
  status: 'open',
  resolvedBy: null,
  resolvedAt: null,
  secondsToResolve: null,
  outcome: null,
  recoveredAmount: null,
  selfResolved: false,
  superseded: false,
  lastCheck: null,
};

export async function reopenObservation(context, { observationId, comment }) {
  const observation = await observations.get(context, observationId);
  if (observation.status === 'open') throw errors.alreadyOpen();
  const current = await currentOf(context, observation);
  if (current.status === 'open') throw errors.linkedOneOpen(current.id);

  if (current !== observation) await supersede(context, current, observation);
  await addEntry(context, asThread(observation), 'reopened', { text: comment });
  const changes = { ...UNRESOLVED, openedAt: context.now, waitingOn: turnAfter(context.user.role) };
  const reopened = await observations.update(context, observation, changes, {
    action: 'reopened',
    reason: comment,
  });

  // The record may have been edited since the resolution, and an open observation shows it as it stands.
  const check = current.lastCheck ?? { facts: current.corrected ? null : factsOf(current) };
  return observationDetail(context, await applyCheck(context, reopened, check));
}
