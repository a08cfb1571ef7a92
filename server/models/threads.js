import { randomUUID } from 'node:crypto';
import { networkWide, table } from './table.js';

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

/** Entries by other people that lie beyond the user's mark. */
export const unreadEntries = (source, user) =>
  source
    .selectFrom('threadEntries')
    .leftJoin('readMarks', (join) =>
      join.onRef('readMarks.parentId', '=', 'threadEntries.parentId').on('readMarks.userId', '=', user.id),
    )
    .where((eb) => eb('threadEntries.seq', '>', eb.fn.coalesce('readMarks.readSeq', eb.lit(0))))
    .where('threadEntries.userId', 'is distinct from', user.id);

export async function unreadCounts({ db, user }, parentIds) {
  const rows = await unreadEntries(db, user)
    .select(['threadEntries.parentId', (eb) => eb.fn.countAll().as('count')])
    .where('threadEntries.parentId', 'in', parentIds)
    .groupBy('threadEntries.parentId')
    .execute();
  return new Map(rows.map(({ parentId, count }) => [parentId, count]));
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
