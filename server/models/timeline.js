import { table } from './table.js';

const timeline = table('timeline', { noun: 'Timeline entry', json: ['before', 'after'] });

/** Entries with their author's name, newest first. Those of no outlet (users, set-up) show only to an admin. */
export function timelinePage(context, { after, limit, ...filters }) {
  const query = timeline
    .visible(context, filters)
    .leftJoin('users', 'users.id', 'timeline.userId')
    .select(['users.name as userName', 'users.role as userRole']);
  return timeline.page(query, { after, limit });
}
