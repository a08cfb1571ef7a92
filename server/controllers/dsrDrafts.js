/** The PC's side of a DSR: photograph it, retake it, submit it. */
import { readingOutcomes, submissionProblems } from '#core/dsr.js';
import { errors } from '../errors/index.js';
import { currentRecordsOf } from '../models/dsrRecords.js';
import { dsrs, liveDsr } from '../models/dsrs.js';
import { ownOutlet } from '../models/outlets.js';
import { isRead, keepReading, readPhoto } from './dsrReadings.js';
import { getDsr, showDsr } from './dsrViews.js';
import { attachMedia, ownUpload } from './media.js';
import { requireNotFuture } from './outletChecks.js';

const asPhoto = (imageKey) => ({ key: imageKey, kind: 'photo', field: 'imageKey' });

/** The live DSR of a day on which this user may report, if it has one. */
async function liveOn(context, { outletId, reportDate }) {
  requireNotFuture(context, await ownOutlet(context, outletId), { reportDate });
  return liveDsr(context, { outletId, reportDate });
}

async function draftOn(context, day) {
  const live = await liveOn(context, day);
  if (live && live.status !== 'draft') throw errors.dsrExists(live);
  return live && getDsr(context, live.id);
}

async function attachPhoto(context, outletId, imageKey) {
  const file = await attachMedia(context, { ...asPhoto(imageKey), outletIds: [outletId] });
  return { imageKey, photoHash: file.sha256 };
}

async function startDraft(context, values) {
  const photo = await attachPhoto(context, values.outletId, values.imageKey);
  return dsrs.insert(context, { ...values, ...photo, status: 'draft', createdBy: context.user.id });
}

async function replacePhoto(context, draft, imageKey) {
  const photo = await attachPhoto(context, draft.outletId, imageKey);
  const readingId = photo.photoHash === draft.photoHash ? draft.readingId : null;
  return dsrs.update(context, draft, { ...photo, readingId }, { action: 'retaken' });
}

export async function createDsr(context, values) {
  const live = await liveOn(context, values);
  if (live) throw errors.dsrExists(live);
  return showDsr(context, { dsrId: (await startDraft(context, values)).id });
}

export async function retakeDsr(context, { dsrId, imageKey }) {
  await replacePhoto(context, await getDsr(context, dsrId, 'draft'), imageKey);
  return showDsr(context, { dsrId });
}

export async function changeDsrDate(context, { dsrId, reportDate }) {
  const draft = await getDsr(context, dsrId, 'draft');
  const live = await liveOn(context, { outletId: draft.outletId, reportDate });
  if (live && live.id !== dsrId) throw errors.dsrExists(live);
  await dsrs.update(context, draft, { reportDate });
  return showDsr(context, { dsrId });
}

export async function readCapture(context, capture) {
  const draft = await draftOn(context, capture);
  const file = await ownUpload(context, asPhoto(capture.imageKey));
  if (draft?.photoHash === file.sha256 && isRead(draft)) return capture;
  return { ...capture, answer: await readPhoto(context, capture.outletId, file) };
}

/** Starts or retakes the day's draft. A phone with no signal cannot know which of the two it needs. */
export async function recordCapture(context, { answer, ...capture }) {
  const earlier = await draftOn(context, capture);
  const { id: dsrId } = earlier
    ? await replacePhoto(context, earlier, capture.imageKey)
    : await startDraft(context, capture);
  const draft = await getDsr(context, dsrId);
  if (answer && !isRead(draft)) await keepReading(context, draft, answer);
  return showDsr(context, { dsrId });
}

export async function submitDsr(context, { dsrId, imageKey, ...submission }) {
  const draft = await getDsr(context, dsrId, 'draft');
  if (imageKey && imageKey !== draft.imageKey) throw errors.photoRetaken();
  const problems = submissionProblems(draft.reading, submission);
  if (Object.keys(problems).length > 0) throw errors.invalid(problems);

  const submitted = {
    ...submission,
    confirmed: [...new Set(submission.confirmed)],
    readingOutcomes: readingOutcomes(draft.reading, submission.extracted),
    status: 'pending_review',
    submittedBy: context.user.id,
    submittedAt: context.now,
    recordsAtSubmission: await currentRecordsOf(context, draft),
  };
  await dsrs.update(context, draft, submitted, { action: 'submitted' });
  return showDsr(context, { dsrId });
}
