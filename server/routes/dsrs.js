import * as schemas from '#core/schemas/dsr.js';
import * as drafts from '../controllers/dsrDrafts.js';
import { downloadDsrPicture, downloadStandardSheet } from '../controllers/dsrFiles.js';
import { readDraftPhoto, recordReading } from '../controllers/dsrReadings.js';
import { showDsrGrid, showReadingAccuracy } from '../controllers/dsrReports.js';
import { approveDsr, rejectDsr } from '../controllers/dsrReview.js';
import { listDsrs, showDsr } from '../controllers/dsrViews.js';
import { addWording, endWording, listWordings, showWording } from '../controllers/dsrWordings.js';
import { route } from './route.js';

export default [
  route('GET /dsrs', { summary: 'List DSRs', may: 'read', query: schemas.dsrQuery }, listDsrs),
  route(
    'GET /dsrs/grid',
    { summary: "Show each outlet's DSRs by day", may: 'read', query: schemas.dsrGridQuery },
    showDsrGrid,
  ),
  route(
    'GET /dsrs/accuracy',
    { summary: 'Show how often readings are changed', may: 'report', query: schemas.dsrAccuracyQuery },
    showReadingAccuracy,
  ),
  route(
    'GET /dsrs/standard-sheet',
    { summary: 'Download the standard sheet', may: 'read', query: schemas.dsrSheetQuery },
    downloadStandardSheet,
  ),
  route(
    'POST /dsrs',
    { summary: 'Start a draft', may: 'record', body: schemas.newDsr, creates: true },
    drafts.createDsr,
  ),
  route(
    'POST /dsrs/capture',
    {
      summary: "Start or retake a day's draft, and read it",
      may: 'record',
      body: schemas.dsrCapture,
      prepare: drafts.readCapture,
    },
    drafts.recordCapture,
  ),
  route('GET /dsrs/:dsrId', { summary: 'Show a DSR', may: 'read' }, showDsr),
  route(
    'PATCH /dsrs/:dsrId',
    { summary: "Change a draft's date", may: 'record', body: schemas.dsrDateChange },
    drafts.changeDsrDate,
  ),
  route(
    'GET /dsrs/:dsrId/picture',
    {
      summary: "Download the upright photo, or one field's crop",
      may: 'read',
      query: schemas.dsrPictureQuery,
    },
    downloadDsrPicture,
  ),
  route(
    'POST /dsrs/:dsrId/photo',
    { summary: "Retake a draft's photo", may: 'record', body: schemas.dsrPhoto },
    drafts.retakeDsr,
  ),
  route(
    'POST /dsrs/:dsrId/extract',
    { summary: "Read a draft's photo", may: 'record', prepare: readDraftPhoto },
    recordReading,
  ),
  route(
    'POST /dsrs/:dsrId/submit',
    { summary: 'Submit a draft', may: 'record', body: schemas.dsrSubmission },
    drafts.submitDsr,
  ),
  route(
    'POST /dsrs/:dsrId/approve',
    { summary: 'Approve a DSR', may: 'decide', body: schemas.dsrApproval },
    approveDsr,
  ),
  route(
    'POST /dsrs/:dsrId/reject',
    { summary: 'Reject a DSR', may: 'decide', body: schemas.dsrRejection },
    rejectDsr,
  ),

  route(
    'GET /dsr-wordings',
    { summary: "List outlets' own label wordings", may: 'read', query: schemas.wordingQuery },
    listWordings,
  ),
  route(
    'POST /dsr-wordings',
    { summary: 'Add a wording', may: 'manage', body: schemas.newWording, creates: true },
    addWording,
  ),
  route('GET /dsr-wordings/:wordingId', { summary: 'Show a wording', may: 'read' }, showWording),
  route('POST /dsr-wordings/:wordingId/end', { summary: 'End a wording', may: 'manage' }, endWording),
];
