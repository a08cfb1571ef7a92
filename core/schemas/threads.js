import { z } from 'zod';
import { limits } from '../limits.js';
import { count, flag, id, instant, listQuery, longText, mediaKey } from './fields.js';

/** A place in a thread: the `seq` of an entry. */
export const entrySeq = count(0, Number.MAX_SAFE_INTEGER);

export const commentText = longText('Write a comment');

export const newComment = z.object({
  id: id.optional(),
  text: commentText,
  attachmentKeys: z
    .array(mediaKey)
    .max(limits.attachments, `Attach at most ${limits.attachments} files`)
    .nullish(),
  writtenAt: instant.optional(),
});

export const readMark = z.object({ seq: entrySeq });

export const threadQuery = listQuery({ since: entrySeq });

/** `comments=false` leaves out what `thread` already holds. */
export const detailQuery = z.object({ comments: flag.optional() });
