/** Factories for observations and violations. Amounts are rupees, as the calls take them. */
import { book, correct, discount } from './sales.js';

export { DAY_MS } from '#core/days.js';

const buffer = (amount, approvedBy) => ({ discountLines: [discount('buffer', amount, approvedBy)] });
const withPath = (collection, record) => ({ ...record, path: `/${collection}/${record.id}` });

/** A priority observation, with its `path`. The buffer cap starts at 0, so the whole `amount` is at stake. */
export async function breach(user, { amount = 8000, ...booking } = {}) {
  const { observations } = await book(user, { ...booking, ...buffer(amount, 'GM') });
  return withPath('observations', observations[0]);
}

/** Saves the booking of a `breach` again with another buffer, and gives its open observations. */
export async function setBuffer(user, { bookingId }, amount, approvedBy = 'GM') {
  const booking = await user.get(`/bookings/${bookingId}`);
  const { observations } = await correct(user, booking, buffer(amount, approvedBy));
  return observations.map((observation) => withPath('observations', observation));
}

/** A manual observation on a new, clean booking. */
export async function remark(user, { customerName = 'Ravi Iyer', ...values } = {}) {
  const { id: bookingId } = await book(user, { customerName });
  const body = { bookingId, description: 'The file has no signed order form.', ...values };
  return withPath('observations', await user.post('/observations', body));
}

export async function raiseViolation(user, values) {
  const body = { type: 'inquiry_clash', outletIds: user.outletIds, description: 'Both quoted.', ...values };
  return withPath('violations', await user.post('/violations', body));
}

export const say = (user, { path }, text, more) => user.post(`${path}/comments`, { text, ...more });

export const resolve = (user, { path }, verdict) =>
  user.post(`${path}/resolve`, { comment: 'Checked with the GM.', ...verdict });

export const reopen = (user, { path }) => user.post(`${path}/reopen`, { comment: 'The note is not signed.' });

/** Marks the whole thread as read. */
export async function catchUp(user, { path }) {
  const { thread } = await user.get(path);
  return user.post(`${path}/read`, { seq: thread.at(-1).seq });
}

export const idsOf = (records) => records.map(({ id }) => id);
export const kindsOf = ({ thread }) => thread.map(({ kind }) => kind);
export const listed = async (user, path) => idsOf((await user.get(path)).items);
