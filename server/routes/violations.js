import { detailQuery } from '#core/schemas/threads.js';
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
import { threadRoutes } from './threads.js';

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
  ...threadRoutes('violation', {
    list: listViolationThread,
    comment: commentOnViolation,
    markRead: markViolationRead,
  }),
  route(
    'POST /violations/:violationId/status',
    { summary: 'Move a violation to its next status', may: 'decide', body: violationMove },
    moveViolation,
  ),
];
