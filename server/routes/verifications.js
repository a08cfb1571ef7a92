import { newVerification, verificationPhoto, verificationQuery } from '#core/schemas/verifications.js';
import {
  addVerificationPhoto,
  listVerifications,
  showVerification,
  startVerification,
  submitVerification,
} from '../controllers/verifications.js';
import { route } from './route.js';

export default [
  route(
    'GET /verifications',
    { summary: 'List verifications', may: 'read', query: verificationQuery },
    listVerifications,
  ),
  route(
    'POST /verifications',
    {
      summary: "Start or resume a booking's verification",
      may: 'record',
      body: newVerification,
      creates: true,
    },
    startVerification,
  ),
  route(
    'GET /verifications/:verificationId',
    { summary: 'Show a verification', may: 'read' },
    showVerification,
  ),
  route(
    'POST /verifications/:verificationId/photos',
    { summary: "Add the next step's photo, or retake one", may: 'record', body: verificationPhoto },
    addVerificationPhoto,
  ),
  route(
    'POST /verifications/:verificationId/submit',
    { summary: 'Submit a verification', may: 'record' },
    submitVerification,
  ),
];
