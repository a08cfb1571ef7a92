/** DSRs as callers see them. A draft shows nothing of the system's values, to anyone. */
import { differingFields, editedFields } from '#core/dsr.js';
import { recordChanges, systemValues } from '#core/dsrRecords.js';
import { errors } from '../errors/index.js';
import { currentRecords } from '../models/dsrRecords.js';
import { dsrPage, findDsr, findDsrs, readingsOf } from '../models/dsrs.js';
import { openObservations } from './findings.js';

/** The DSR with its reading, which must have `status` where one is given. */
export async function getDsr(context, dsrId, status) {
  const dsr = await findDsr(context, dsrId);
  if (!dsr) throw errors.notFound('DSR');
  if (status && dsr.status !== status) throw errors.wrongDsrStatus(dsr);
  return dsr;
}

/** Gives each DSR its `records`: live while it waits for review, and as last noted once it is decided. */
async function withRecords(context, dsrs) {
  const waiting = dsrs.filter(({ status }) => status === 'pending_review');
  const live = await currentRecords(context, waiting);
  return dsrs.map((dsr) => ({
    records: live.get(dsr.id) ?? dsr.recordsAtApproval ?? dsr.recordsAtSubmission,
    ...dsr,
  }));
}

function summaryOf({ seq, photoHash, records, recordsAtSubmission, recordsAtApproval, ...dsr }) {
  const system = records && systemValues(records);
  return Object.assign(dsr, {
    confidence: dsr.reading?.confidence ?? null,
    edited: dsr.extracted ? editedFields(dsr.reading, dsr.extracted) : [],
    system,
    differences: system ? differingFields(dsr.extracted, system) : [],
  });
}

function linkTo({ id, reportDate, status, submittedAt, rejectReason }) {
  return { id, reportDate, status, submittedAt, rejectReason };
}

async function earlierUsesOfPhoto(context, dsr) {
  const cameFirst = (other) =>
    other.seq < dsr.seq || (other.submittedAt && other.submittedAt < (dsr.submittedAt ?? context.now));
  const users = await findDsrs(context, { outletId: dsr.outletId, photoHash: dsr.photoHash });
  return users.filter((other) => other.id !== dsr.id && cameFirst(other));
}

function warningsFor({ reading, reportDate }, samePhoto) {
  const warnings = [...(reading?.warnings ?? [])];
  if (reading?.reportDate && reading.reportDate !== reportDate) warnings.push('date_mismatch');
  if (samePhoto.length > 0) warnings.push('duplicate_photo');
  return warnings;
}

export async function showDsr(context, { dsrId }) {
  const [dsr] = await withRecords(context, [await getDsr(context, dsrId)]);
  const { outletId, reportDate, records, recordsAtSubmission: noted } = dsr;
  const samePhoto = await earlierUsesOfPhoto(context, dsr);
  const sameDay = await findDsrs(context, { outletId, reportDate });
  const readings = await readingsOf(context, dsrId);
  return {
    ...summaryOf(dsr),
    records,
    systemAtSubmission: noted && systemValues(noted),
    changesSinceSubmission: noted ? recordChanges(noted, records) : [],
    warnings: warningsFor(dsr, samePhoto),
    samePhoto: samePhoto.map(linkTo),
    otherVersions: sameDay.filter(({ id }) => id !== dsrId).map(linkTo),
    earlierReadings: readings
      .filter(({ id, imageKey }) => id !== dsr.readingId && imageKey !== dsr.imageKey)
      .map(({ id, imageKey, createdAt, answer }) => ({ id, imageKey, createdAt, reading: answer })),
    observations: await openObservations(context, { dsrId }),
  };
}

/** The review queue runs oldest first, and every other list newest first. */
export async function listDsrs(context, query) {
  const direction = query.status === 'pending_review' ? 'asc' : 'desc';
  const { items, next } = await dsrPage(context, { ...query, direction });
  return { items: (await withRecords(context, items)).map(summaryOf), next };
}
