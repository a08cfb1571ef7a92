import { randomUUID } from 'node:crypto';
import moment from 'moment';
import { networkWide, table } from './table.js';

const UNREAD_DAYS = 30;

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

/** The latest comment of each of these threads. */
export function lastComments(context, parentIds) {
  const latest = context.db
    .selectFrom('threadEntries')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .where('parentId', 'in', parentIds)
    .where('text', 'is not', null)
    .groupBy('parentId');
  return threadEntries.all(withAuthors(context).where('threadEntries.seq', 'in', latest));
}

/** Older entries are not unread, or a new Team Leader would start with years of them. */
export const newsSince = (now) => moment.utc(now).subtract(UNREAD_DAYS, 'days').toISOString();

/** A subquery: other people's entries beyond the user's mark, in the thread of the column `parent`. */
export function unreadEntries(eb, { user, now }, parent) {
  const mark = eb
    .selectFrom('readMarks')
    .select('readSeq')
    .where('readMarks.userId', '=', user.id)
    .whereRef('readMarks.parentId', '=', parent);
  return eb
    .selectFrom('threadEntries')
    .whereRef('threadEntries.parentId', '=', parent)
    .where('threadEntries.seq', '>', eb.fn.coalesce(mark, eb.lit(0)))
    .where('threadEntries.createdAt', '>', newsSince(now))
    .where('threadEntries.userId', 'is distinct from', user.id);
}

/** By id, for these records of the table `parents`. */
export async function unreadCounts(context, parents, ids) {
  const countOf = (eb) => unreadEntries(eb, context, `${parents}.id`).select(eb.fn.countAll().as('count'));
  const rows = await context.db
    .selectFrom(parents)
    .select((eb) => ['id', countOf(eb).as('count')])
    .where('id', 'in', ids)
    .execute();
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
