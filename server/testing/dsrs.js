import { DSR_FIELDS } from '#core/dsr.js';
import { fixedReader, ReadError } from '../recognition/index.js';
import { fixture } from './index.js';

/** What the fixed reader reads. Its NDC count is doubtful. */
export const READ_VALUES = { dmsBookings: 3, cashTally: 125000, deliveries: 5, ndcCount: 2 };

export const uploadSheet = async (user, name = 'dotted-form.jpg') =>
  (await user.upload(fixture(`dsr/${name}`))).imageKey;

/** A draft at the user's first outlet, not yet read. */
export async function draftDsr(user, reportDate, { photo, outletId = user.outletIds[0] } = {}) {
  return user.post('/dsrs', { outletId, reportDate, imageKey: await uploadSheet(user, photo) });
}

export async function readDsr(user, reportDate, options) {
  const { id } = await draftDsr(user, reportDate, options);
  await user.post(`/dsrs/${id}/extract`);
  return user.get(`/dsrs/${id}`);
}

/** A DSR that waits for review, with the fixed reader's values unless `values` says otherwise. */
export async function submitDsr(user, reportDate, { values, ...options } = {}) {
  const { id } = await readDsr(user, reportDate, options);
  return user.post(`/dsrs/${id}/submit`, {
    extracted: { ...READ_VALUES, ...values },
    confirmed: Object.keys(READ_VALUES),
    note: values && 'Checked against the paper',
  });
}

/**
 * The fixed reader, which notes its `calls`. Set `answer` or `confidences` (by field) to alter its reading,
 * `failure` to a ReadError code, or `meanwhile` to what happens while it reads.
 */
export function scriptedReader(script = {}) {
  const reader = {
    ...fixedReader,
    ...script,
    calls: [],
    async readDsr(path, options) {
      reader.calls.push(options);
      await reader.meanwhile?.();
      if (reader.failure) throw new ReadError(reader.failure);
      const answer = { ...(await fixedReader.readDsr()), ...reader.answer };
      for (const [field, sure] of Object.entries(reader.confidences ?? {}))
        answer.fields[field].confidence = sure;
      return {
        ...answer,
        confidence: Math.min(...DSR_FIELDS.map((field) => answer.fields[field].confidence)),
      };
    },
  };
  return reader;
}
