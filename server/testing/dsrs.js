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

/** The fixed reader, which notes its `calls`. Set `answer` to alter its reading, or `failure` to a ReadError code. */
export function scriptedReader(script = {}) {
  const reader = {
    ...fixedReader,
    ...script,
    calls: [],
    async readDsr(path, options) {
      reader.calls.push(options);
      await reader.meanwhile?.();
      if (reader.failure) throw new ReadError(reader.failure);
      return { ...(await fixedReader.readDsr()), ...reader.answer };
    },
  };
  return reader;
}
