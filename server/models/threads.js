import { randomUUID } from 'node:crypto';
import { DAY_MS } from '#core/days.js';
import { among, prepared } from '../database/prepared.js';
import { networkWide, table } from './table.js';

const UNREAD_MS = 30 * DAY_MS;

/** Comments and events. They have no scope of their own: ask for them by a parent that the user may see. */
export const threadEntries = table('threadEntries', { scope: networkWide, json: ['attachments', 'data'] });

const withAuthors = (context, filters) =>
  threadEntries
    .visible(context, filters)
    .leftJoin('users', 'users.id', 'threadEntries.userId')
    .select('users.name as userName');

export const wholeThread = (context, parentId) =>
  threadEntries.all(withAuthors(context, { parentId }).orderBy('threadEntries.seq'));

export function threadPage(context, parentId, { since = 0, ...paging }) {
  const query = withAuthors(context, { parentId }).where('threadEntries.seq', '>', since);
  return threadEntries.page(query, { ...paging, direction: 'asc' });
}

/** Whether a thread has an entry of one of `kinds`, after `since` and by `userId` where given. */
export async function hasEntry(context, parentId, { kinds, since = 0, userId }) {
  const query = threadEntries.visible(context, { parentId, userId });
  return Boolean(await threadEntries.first(query.where('kind', 'in', kinds).where('seq', '>', since)));
}

const latestComments = prepared((db, { parentIds }) => {
  const latest = db
    .selectFrom('threadEntries')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .where(among(db, 'parentId', parentIds))
    .where('text', 'is not', null)
    .groupBy('parentId');
  return withAuthors({ db }).where('threadEntries.seq', 'in', latest);
});

/** The latest comment of each of these threads. */
export const lastComments = async ({ db }, parentIds) =>
  (await latestComments(db, { parentIds })).map(threadEntries.decode);

/** Older entries are not unread, or a new Team Leader would start with years of them. */
export const newsSince = (now) => new Date(Date.parse(now) - UNREAD_MS).toISOString();

/** A subquery: other people's entries beyond the user's mark, in the thread of the column `parent`. */
export function unreadEntries(eb, { userId, since }, parent) {
  const mark = eb
    .selectFrom('readMarks')
    .select('readSeq')
    .where('readMarks.userId', '=', userId)
    .whereRef('readMarks.parentId', '=', parent);
  return eb
    .selectFrom('threadEntries')
    .whereRef('threadEntries.parentId', '=', parent)
    .where('threadEntries.seq', '>', eb.fn.coalesce(mark, eb.lit(0)))
    .where('threadEntries.createdAt', '>', since)
    .where('threadEntries.userId', 'is distinct from', userId);
}

const unreadIn = (parents) =>
  prepared((db, { ids, ...reader }) => {
    const countOf = (eb) => unreadEntries(eb, reader, `${parents}.id`).select(eb.fn.countAll().as('count'));
    return db
      .selectFrom(parents)
      .select((eb) => ['id', countOf(eb).as('count')])
      .where(among(db, 'id', ids));
  });
const UNREAD = { observations: unreadIn('observations'), violations: unreadIn('violations') };

/** By id, for these records of the table `parents`. */
export async function unreadCounts({ db, user, now }, parents, ids) {
  const rows = await UNREAD[parents](db, { ids, userId: user.id, since: newsSince(now) });
  return new Map(rows.map(({ id, count }) => [id, count]));
}

/** Moves the user's mark forward to the last entry at or before `seq`. Reading is no Timeline event. */
export async function advanceMark(context, parentId, seq) {
  const { db, user, now } = context;
  const seen = threadEntries.visible(context, { parentId }).where('seq', '<=', seq).orderBy('seq', 'desc');
  const readSeq = (await threadEntries.first(seen))?.seq ?? 0;
  await db
    .insertInto('readMarks')
    .values({ id: randomUUID(), userId: user.id, parentId, readSeq, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'parentId'])
        .doUpdateSet({ readSeq })
        .where('readMarks.readSeq', '<', readSeq),
    )
    .execute();
}
