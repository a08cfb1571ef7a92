import * as schemas from '#core/schemas/dsr.js';
import * as drafts from '../controllers/dsrDrafts.js';
import { downloadDsrPicture, downloadStandardSheet } from '../controllers/dsrFiles.js';
import { showDsrGrid, showReadingAccuracy } from '../controllers/dsrReports.js';
import { approveDsr, rejectDsr } from '../controllers/dsrReview.js';
import { listDsrs, showDsr } from '../controllers/dsrViews.js';
import { addWording, endWording, listWordings, showWording } from '../controllers/dsrWordings.js';
import { route } from './route.js';

const read = (summary, query) => ({ summary, may: 'read', query });
const record = (summary, body, more) => ({ summary, may: 'record', body, ...more });
const decide = (summary, body) => ({ summary, may: 'decide', body });

export default [
  route('GET /dsrs', read('List DSRs', schemas.dsrQuery), listDsrs),
  route('GET /dsrs/grid', read("Show each outlet's DSRs by day", schemas.dsrGridQuery), showDsrGrid),
  route(
    'GET /dsrs/accuracy',
    { summary: 'Show how often readings are changed', may: 'report', query: schemas.dsrAccuracyQuery },
    showReadingAccuracy,
  ),
  route(
    'GET /dsrs/standard-sheet',
    read('Download the standard sheet', schemas.dsrSheetQuery),
    downloadStandardSheet,
  ),
  route('POST /dsrs', record('Start a draft', schemas.newDsr, { creates: true }), drafts.createDsr),
  route(
    'POST /dsrs/capture',
    record("Start or retake a day's draft, and read it", schemas.dsrCapture, { prepare: drafts.readCapture }),
    drafts.recordCapture,
  ),
  route('GET /dsrs/:dsrId', read('Show a DSR'), showDsr),
  route('PATCH /dsrs/:dsrId', record("Change a draft's date", schemas.dsrDateChange), drafts.changeDsrDate),
  route(
    'GET /dsrs/:dsrId/picture',
    read("Download the upright photo, or one field's crop", schemas.dsrPictureQuery),
    downloadDsrPicture,
  ),
  route('POST /dsrs/:dsrId/photo', record("Retake a draft's photo", schemas.dsrPhoto), drafts.retakeDsr),
  route(
    'POST /dsrs/:dsrId/extract',
    { summary: "Read a draft's photo", may: 'record', prepare: drafts.readDraftPhoto },
    drafts.recordReading,
  ),
  route('POST /dsrs/:dsrId/submit', record('Submit a draft', schemas.dsrSubmission), drafts.submitDsr),
  route('POST /dsrs/:dsrId/approve', decide('Approve a DSR', schemas.dsrApproval), approveDsr),
  route('POST /dsrs/:dsrId/reject', decide('Reject a DSR', schemas.dsrRejection), rejectDsr),

  route('GET /dsr-wordings', read("List outlets' own label wordings", schemas.wordingQuery), listWordings),
  route(
    'POST /dsr-wordings',
    { summary: 'Add a wording', may: 'manage', body: schemas.newWording, creates: true },
    addWording,
  ),
  route('GET /dsr-wordings/:wordingId', read('Show a wording'), showWording),
  route('POST /dsr-wordings/:wordingId/end', { summary: 'End a wording', may: 'manage' }, endWording),
];
