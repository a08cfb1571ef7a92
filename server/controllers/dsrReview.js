import { differingFields } from '#core/dsr.js';
import { systemValues } from '#core/dsrRecords.js';
import { dsrMismatch } from '#core/rules/dsrMismatch.js';
import { errors } from '../errors/index.js';
import { currentRecordsOf } from '../models/dsrRecords.js';
import { dsrs } from '../models/dsrs.js';
import { getDsr, showDsr } from './dsrViews.js';
import { recordFindings } from './findings.js';

const decide = (context, dsr, decision) =>
  dsrs.update(
    context,
    dsr,
    { ...decision, reviewedBy: context.user.id, reviewedAt: context.now },
    { action: decision.status, reason: decision.rejectReason },
  );

/** Approval says that the paper was read correctly. It freezes the system values and compares the two. */
export async function approveDsr(context, { dsrId, system: seen }) {
  const dsr = await getDsr(context, dsrId, 'pending_review');
  const records = await currentRecordsOf(context, dsr);
  const system = systemValues(records);
  if (seen && differingFields(seen, system).length > 0) throw errors.systemChanged();

  await decide(context, dsr, { status: 'approved', recordsAtApproval: records });
  const findings = dsrMismatch(dsr.extracted, system);
  await recordFindings(context, { outletId: dsr.outletId, dsrId }, ['dsr_mismatch'], findings);
  return showDsr(context, { dsrId });
}

export async function rejectDsr(context, { dsrId, reason }) {
  const dsr = await getDsr(context, dsrId, 'pending_review');
  await decide(context, dsr, { status: 'rejected', rejectReason: reason });
  return showDsr(context, { dsrId });
}
