import { detailQuery, newComment, readMark, threadQuery } from '#core/schemas/threads.js';
import { newViolation, violationMove, violationQuery } from '#core/schemas/violations.js';
import {
  commentOnViolation,
  listViolations,
  listViolationThread,
  markViolationRead,
  moveViolation,
  raiseViolation,
  showViolation,
} from '../controllers/violations.js';
import { route } from './route.js';

export default [
  route(
    'GET /violations',
    { summary: 'List violations', may: 'read', query: violationQuery },
    listViolations,
  ),
  route(
    'POST /violations',
    { summary: 'Raise a violation', may: 'record', body: newViolation, creates: true },
    raiseViolation,
  ),
  route(
    'GET /violations/:violationId',
    { summary: 'Show a violation with its thread', may: 'read', query: detailQuery },
    showViolation,
  ),
  route(
    'GET /violations/:violationId/thread',
    { summary: "List a violation's comments and events", may: 'read', query: threadQuery },
    listViolationThread,
  ),
  route(
    'POST /violations/:violationId/comments',
    { summary: 'Comment on a violation', may: 'record', body: newComment, creates: true },
    commentOnViolation,
  ),
  route(
    'POST /violations/:violationId/read',
    { summary: "Mark a violation's thread as read", may: 'read', body: readMark },
    markViolationRead,
  ),
  route(
    'POST /violations/:violationId/status',
    { summary: 'Move a violation to its next status', may: 'decide', body: violationMove },
    moveViolation,
  ),
];
