/** Having a draft's photo read, and keeping what was read. */
import { byField, READ_FIELDS } from '#core/dsr.js';
import { inPaise } from '#core/money.js';
import { errors } from '../errors/index.js';
import { dsrReadings, dsrs, wordingsInUse } from '../models/dsrs.js';
import { media } from '../models/media.js';
import { ReadError } from '../recognition/index.js';
import { getDsr } from './dsrViews.js';

const READ_FAILED = 'read_failed';

const nothingRead = (warning) => ({
  ...byField(() => null),
  confidence: 0,
  reportDate: null,
  fields: Object.fromEntries(READ_FIELDS.map((field) => [field, { confidence: 0, box: null }])),
  warnings: [warning],
  rotation: 0,
});

/** A reading stands for good, unless the reader itself broke down. */
export const isRead = ({ reading }) => Boolean(reading) && !reading.warnings.includes(READ_FAILED);

/** The reader sees only the photo and the outlet's wordings. Gives null while it is too busy. */
export async function readPhoto(context, outletId, file) {
  const wordings = (await wordingsInUse(context, outletId)).map(({ field, text }) => ({ field, text }));
  try {
    return inPaise(await context.reader.readDsr(context.mediaStore.pathOf(file), { wordings }));
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    if (error.code === 'busy') return null;
    return nothingRead(error.code === 'failed' ? READ_FAILED : 'unreadable');
  }
}

export async function keepReading(context, dsr, answer) {
  const { id: dsrId, outletId, imageKey } = dsr;
  const { id: readingId } = await dsrReadings.insert(context, { dsrId, outletId, imageKey, answer });
  await dsrs.update(context, dsr, { readingId }, { action: 'read' });
}

export async function readDraftPhoto(context, { dsrId }) {
  const draft = await getDsr(context, dsrId, 'draft');
  const { outletId, imageKey, photoHash } = draft;
  if (isRead(draft)) return { dsrId, photoHash };
  const answer = await readPhoto(context, outletId, await media.get(context, imageKey));
  if (!answer) throw errors.readerBusy();
  return { dsrId, photoHash, answer };
}

export async function recordReading(context, { dsrId, photoHash, answer }) {
  const draft = await getDsr(context, dsrId, 'draft');
  if (isRead(draft)) return draft.reading;
  if (!answer || draft.photoHash !== photoHash) throw errors.photoRetaken();
  await keepReading(context, draft, answer);
  return answer;
}
