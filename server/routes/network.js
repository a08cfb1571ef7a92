import { listQuery } from '#core/schemas/fields.js';
import * as schemas from '#core/schemas/network.js';
import {
  changeNetwork,
  changeThresholds,
  checkHealth,
  showNetwork,
  showThresholds,
} from '../controllers/network.js';
import { changeOutlet, createOutlet, listOutlets, showOutlet } from '../controllers/outlets.js';
import { listTimeline } from '../controllers/timeline.js';
import { route } from './route.js';

export default [
  route('GET /health', { summary: 'Check the server and its database', may: 'public' }, checkHealth),
  route('GET /network', { summary: 'Show the network', may: 'read' }, showNetwork),
  route(
    'PATCH /network',
    { summary: 'Rename the network', may: 'manage', body: schemas.networkChange },
    changeNetwork,
  ),
  route('GET /thresholds', { summary: 'Show the thresholds', may: 'read' }, showThresholds),
  route(
    'PATCH /thresholds',
    { summary: 'Change thresholds', may: 'manage', body: schemas.thresholdsChange },
    changeThresholds,
  ),
  route('GET /outlets', { summary: 'List every outlet', may: 'read', query: listQuery() }, listOutlets),
  route('GET /outlets/:outletId', { summary: 'Show an outlet', may: 'read' }, showOutlet),
  route(
    'POST /outlets',
    { summary: 'Add an outlet', may: 'manage', body: schemas.newOutlet, creates: true },
    createOutlet,
  ),
  route(
    'PATCH /outlets/:outletId',
    { summary: 'Change an outlet', may: 'manage', body: schemas.outletChange },
    changeOutlet,
  ),
  route(
    'GET /timeline',
    { summary: 'List who changed what', may: 'read', query: schemas.timelineQuery },
    listTimeline,
  ),
];
