/** Turns what the audit rules find into observations. */
import { effectOfCheck, figuresOf, priorityOf, subjectIdOf } from '#core/observations.js';
import { observations, observationsOf, updateQuietly } from '../models/observations.js';
import { observationCards } from './observationViews.js';
import { addEntry } from './threads.js';

export const asThread = ({ id, outletId, bookingId }) => ({
  type: 'observation',
  id,
  outletIds: [outletId],
  belongsTo: { outletId, bookingId },
});

/** The columns that a finding fills. */
export const factsOf = (finding) => ({
  ...figuresOf(finding),
  stake: finding.amount ?? 0,
  reasonKeys: finding.reasonKeys ?? [],
  details: finding.details ?? null,
});

export async function raise(context, values) {
  const fresh = {
    status: 'open',
    waitingOn: 'pc',
    corrected: false,
    selfResolved: false,
    superseded: false,
    raisedBy: context.user?.id,
    openedAt: context.now,
  };
  const observation = await observations.insert(context, { ...fresh, ...values }, { action: 'raised' });
  const data = { after: figuresOf(observation), byAudit: observation.rule !== 'manual' };
  await addEntry(context, asThread(observation), 'raised', { data });
  return observation;
}

/** Notes in an observation's thread that another of the same record and rule now stands for both. */
export async function supersede(context, observation, successor) {
  await updateQuietly(context, observation, { superseded: true, lastCheck: null });
  await addEntry(context, asThread(observation), 'superseded', {
    data: { observationId: successor.id, byAudit: true },
  });
}

/** Brings an open observation up to date with a check: `{ facts, passing, reason }`, `facts` null if it passed. */
export async function applyCheck(context, open, { facts, passing, reason }) {
  const effect = effectOfCheck([open], facts);
  if (!effect) return facts ? updateQuietly(context, open, facts) : open;

  const before = figuresOf(open);
  const data = {
    before,
    after: facts ? figuresOf(facts) : { actual: passing ?? null },
    reason,
    byAudit: true,
  };
  await addEntry(context, asThread(open), effect, { data });
  // A correction is the PC's answer, and a breach that returns needs a new one.
  const waitingOn = { corrected: 'tl', returned: 'pc', changed: open.waitingOn }[effect];
  return observations.update(
    context,
    open,
    { ...facts, corrected: !facts, waitingOn },
    { action: effect, reason },
  );
}

async function recordCheck(context, subject, rule, earlier, check) {
  const current = earlier.find(({ superseded }) => !superseded);

  if (current?.status === 'open') {
    await applyCheck(context, current, check);
  } else if (effectOfCheck(earlier, check.facts) === 'raised') {
    const { outletId, bookingId, dsrId, paymentId, gatePassId } = subject;
    const subjectId = subjectIdOf(rule, subject);
    const links = { outletId, bookingId, dsrId, paymentId, gatePassId, subjectId, previousId: current?.id };
    const raised = await raise(context, { ...links, rule, priority: priorityOf(rule), ...check.facts });
    if (current) await supersede(context, current, raised);
  } else if (current) {
    await updateQuietly(context, current, { lastCheck: { facts: check.facts, passing: check.passing } });
  }
}

/**
 * Records one run of `rules`, which all judge the same record of `subject`:
 * `{ outletId, bookingId?, dsrId?, paymentId?, gatePassId? }`. `reason` is why the record was edited, and
 * `passing` gives, by rule, the figure that now passes; both are for the thread.
 */
export async function recordFindings(context, subject, rules, findings, { reason, passing = {} } = {}) {
  const ofSubject = await observationsOf(context, { subjectId: subjectIdOf(rules[0], subject) });
  for (const rule of rules) {
    const earlier = ofSubject.filter((observation) => observation.rule === rule);
    const finding = findings.find((found) => found.rule === rule);
    const facts = finding ? factsOf(finding) : null;
    await recordCheck(context, subject, rule, earlier, { facts, passing: passing[rule], reason });
  }
}

/** The open observations of `{ bookingId }`, `{ dsrId }` or `{ gatePassId }`, oldest first. */
export async function openObservations(context, record) {
  // Given a status, SQLite would start from every open observation instead of the record's few.
  const open = (await observationsOf(context, record)).filter(({ status }) => status === 'open');
  return observationCards(context, open);
}
