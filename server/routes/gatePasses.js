import { gatePassConfirmation, gatePassQuery, newGatePass } from '#core/schemas/gatePasses.js';
import {
  confirmGatePass,
  createGatePass,
  listGatePasses,
  readGatePass,
  showGatePass,
} from '../controllers/gatePasses.js';
import { route } from './route.js';

export default [
  route(
    'GET /gatepasses',
    { summary: 'List gate passes', may: 'read', query: gatePassQuery },
    listGatePasses,
  ),
  route(
    'POST /gatepasses',
    {
      summary: 'Read an uploaded gate pass',
      may: 'record',
      body: newGatePass,
      prepare: readGatePass,
      creates: true,
    },
    createGatePass,
  ),
  route('GET /gatepasses/:gatePassId', { summary: 'Show a gate pass', may: 'read' }, showGatePass),
  route(
    'POST /gatepasses/:gatePassId/confirm',
    { summary: 'Confirm a gate pass and match it to a booking', may: 'record', body: gatePassConfirmation },
    confirmGatePass,
  ),
];
