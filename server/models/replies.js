/** The first reply to each user's idempotency key. */
import { prepared } from '../database/prepared.js';

const idOf = (user, key) => `${user.id} ${key}`;

const replyRows = prepared((db, { id }) =>
  db.selectFrom('replies').select(['fingerprint', 'body']).where('id', '=', id),
);
const addReply = prepared((db, row) => db.insertInto('replies').values(row));

export const findReply = async ({ db, user }, key) => (await replyRows(db, { id: idOf(user, key) }))[0];

export const saveReply = ({ db, user, now }, key, reply) =>
  addReply(db, { id: idOf(user, key), createdAt: now, ...reply });
