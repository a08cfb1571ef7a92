import { newComment, readMark, threadQuery } from '#core/schemas/threads.js';
import { route } from './route.js';

/** The calls of the thread that an observation and a violation each have. */
export function threadRoutes(noun, { list, comment, markRead }) {
  const path = `/${noun}s/:${noun}Id`;
  return [
    route(
      `GET ${path}/thread`,
      { summary: `List the ${noun}'s comments and events`, may: 'read', query: threadQuery },
      list,
    ),
    route(
      `POST ${path}/comments`,
      { summary: `Comment on the ${noun}`, may: 'record', body: newComment, creates: true },
      comment,
    ),
    route(
      `POST ${path}/read`,
      { summary: `Mark the ${noun}'s thread as read`, may: 'read', body: readMark },
      markRead,
    ),
  ];
}
