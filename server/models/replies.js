/** The first reply to each user's idempotency key. */
const idOf = (user, key) => `${user.id} ${key}`;

export const findReply = ({ db, user }, key) =>
  db
    .selectFrom('replies')
    .select(['fingerprint', 'body'])
    .where('id', '=', idOf(user, key))
    .executeTakeFirst();

export const saveReply = ({ db, user, now }, key, reply) =>
  db
    .insertInto('replies')
    .values({ ...reply, id: idOf(user, key), createdAt: now })
    .execute();
