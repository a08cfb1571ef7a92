/** The one thread that observations and violations share. A parent is `{ type, id, outletIds, belongsTo }`. */
import { updateQuietly } from '../models/observations.js';
import { addToTimeline } from '../models/table.js';
import {
  advanceMark,
  lastComments,
  threadEntries,
  threadPage,
  unreadCounts,
  wholeThread,
} from '../models/threads.js';
import { attachMedia } from './media.js';

const shown = (entry) => ({ ...entry, attachmentKeys: entry.attachments.map(({ key }) => key) });

/** Adds an event, such as 'resolved'. One with `text` counts as a comment too. */
export async function addEntry(
  context,
  parent,
  kind,
  { attachments = [], writtenAt = context.now, ...values } = {},
) {
  if (parent.type === 'observation') await updateQuietly(context, parent, { lastEntryAt: context.now });
  return threadEntries.insert(context, {
    ...values,
    parentType: parent.type,
    parentId: parent.id,
    kind,
    userId: context.user?.id,
    userRole: context.user?.role,
    attachments,
    writtenAt,
  });
}

export async function addComment(context, parent, { id, text, attachmentKeys, writtenAt }) {
  const attachments = [];
  for (const key of new Set(attachmentKeys)) {
    const { contentType } = await attachMedia(context, { key, outletIds: parent.outletIds });
    attachments.push({ key, contentType });
  }
  // A phone's clock may run ahead, but nothing is written after it arrives.
  const written = writtenAt < context.now ? writtenAt : context.now;
  const entry = await addEntry(context, parent, 'comment', { id, text, attachments, writtenAt: written });
  await addToTimeline(context, {
    entity: parent.type,
    entityId: parent.id,
    ...parent.belongsTo,
    action: 'commented',
    after: { comment: text },
  });
  return shown({ ...entry, userName: context.user.name });
}

/** `thread` is every entry in order, and `comments` those of them that someone wrote. */
export async function threadOf(context, parentId, { comments = true } = {}) {
  const thread = (await wholeThread(context, parentId)).map(shown);
  return { thread, ...(comments && { comments: thread.filter(({ text }) => text !== null) }) };
}

export async function listEntries(context, parentId, query) {
  const { items, next } = await threadPage(context, parentId, query);
  return { items: items.map(shown), next };
}

export async function markRead(context, parents, { id }, seq) {
  await advanceMark(context, id, seq);
  return { unread: (await unreadCounts(context, parents, [id])).get(id) };
}

/** For a page of the table `parents`: a function from an id to what its card says of its thread. */
export async function threadPreviews(context, parents, parentIds) {
  const unread = await unreadCounts(context, parents, parentIds);
  const latest = new Map(
    (await lastComments(context, parentIds)).map(({ parentId, userId, userName, text, createdAt }) => [
      parentId,
      { userId, userName, text, createdAt },
    ]),
  );
  return (id) => ({ unread: unread.get(id), lastComment: latest.get(id) ?? null });
}
