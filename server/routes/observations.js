import * as schemas from '#core/schemas/observations.js';
import { detailQuery } from '#core/schemas/threads.js';
import {
  commentOnObservation,
  listObservations,
  listObservationThread,
  markObservationRead,
  raiseObservation,
  showObservation,
} from '../controllers/observations.js';
import { summariseObservations } from '../controllers/observationSummary.js';
import { reopenObservation, resolveObservation } from '../controllers/resolution.js';
import { convertObservation } from '../controllers/violations.js';
import { route } from './route.js';
import { threadRoutes } from './threads.js';

export default [
  route(
    'GET /observations',
    { summary: 'List observations', may: 'read', query: schemas.observationQuery },
    listObservations,
  ),
  route(
    'POST /observations',
    { summary: 'Raise a manual observation', may: 'record', body: schemas.newObservation, creates: true },
    raiseObservation,
  ),
  route(
    'GET /observations/summary',
    { summary: 'Sum up observations by outlet and rule', may: 'report', query: schemas.summaryQuery },
    summariseObservations,
  ),
  route(
    'GET /observations/:observationId',
    { summary: 'Show an observation with its thread', may: 'read', query: detailQuery },
    showObservation,
  ),
  ...threadRoutes('observation', {
    list: listObservationThread,
    comment: commentOnObservation,
    markRead: markObservationRead,
  }),
  route(
    'POST /observations/:observationId/resolve',
    { summary: 'Resolve an observation', may: 'decide', body: schemas.resolution },
    resolveObservation,
  ),
  route(
    'POST /observations/:observationId/reopen',
    { summary: 'Reopen an observation', may: 'decide', body: schemas.reopening },
    reopenObservation,
  ),
  route(
    'POST /observations/:observationId/convert',
    { summary: 'Convert a discount observation into a violation', may: 'decide' },
    convertObservation,
  ),
];
