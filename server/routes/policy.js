import { limits } from '#core/limits.js';
import * as schemas from '#core/schemas/policy.js';
import { recheckCovered } from '../controllers/recheck.js';
import * as setUp from '../controllers/setUp.js';
import { carryForward, downloadTemplate, importRows, readImport } from '../controllers/setUpBatches.js';
import { route } from './route.js';

const { forList } = setUp;
const { ending, previewQuery } = schemas;

const read = (name, path, summary, options, useCase) =>
  route(`GET /${name}${path}`, { summary, may: 'read', ...options }, forList(name, useCase));

/** Every change to a list is the admin's, and checks again the open observations that it covers. */
function change(name, path, summary, options, useCase) {
  const always = { summary, may: 'manage', afterwards: forList(name, recheckCovered) };
  return route(`POST /${name}${path}`, { ...always, ...options }, forList(name, useCase));
}

const rowCalls = (name, noun, body, query) => [
  read(name, '', `List ${name}`, { query }, setUp.listRows),
  read(name, '/:rowId', `Show ${noun}`, {}, setUp.showRow),
  change(name, '', `Add ${noun}`, { body, creates: true }, setUp.addRow),
  change(name, '/:rowId/supersede', `Replace ${noun}`, { body, creates: true }, setUp.supersedeRow),
  change(name, '/:rowId/withdraw', `Withdraw ${noun}`, { body: schemas.withdrawal }, setUp.withdrawRow),
];

function fileCalls(name) {
  const upload = { upload: limits.importBytes, query: previewQuery, prepare: forList(name, readImport) };
  return [
    read(
      name,
      '/template',
      `Download a template for ${name}`,
      { query: schemas.formatQuery },
      downloadTemplate,
    ),
    change(name, '/import', `Import ${name} from a CSV or XLSX file`, upload, importRows),
  ];
}

export default [
  route(
    'GET /policy',
    { summary: "Show all that an outlet's sales are judged by", may: 'read', query: schemas.policyQuery },
    setUp.showPolicy,
  ),
  ...fileCalls('schemes'),
  ...rowCalls('schemes', 'a scheme', schemas.newScheme, schemas.schemeQuery),
  change('schemes', '/:rowId/end', 'End a scheme', { body: ending }, setUp.endRow),
  change(
    'schemes',
    '/carry-forward',
    "Start a month's schemes from the month before",
    { body: schemas.carryForward, query: previewQuery },
    carryForward,
  ),
  ...rowCalls('approvers', 'an approver', schemas.newApprover, schemas.approverQuery),
  change('approvers', '/:rowId/end', "End an approver's authority", { body: ending }, setUp.endRow),
  ...fileCalls('prices'),
  ...rowCalls('prices', 'a price', schemas.newPrice, schemas.priceQuery),
];
