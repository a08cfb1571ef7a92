import * as schemas from '#core/schemas/policy.js';
import * as setUp from '../controllers/setUp.js';
import { route } from './route.js';

/** Declares the calls under one list's path. Unless told, they are the admin's. */
const callsOf = (name) => (method, path, summary, options, useCase) =>
  route(`${method} /${name}${path}`, { summary, may: 'manage', ...options }, setUp.forList(name, useCase));

function rowCalls(name, noun, { body, query, ending }) {
  const call = callsOf(name);
  const creating = { body, creates: true };
  return [
    call('GET', '', `List ${name}`, { may: 'read', query }, setUp.listRows),
    call('GET', '/:rowId', `Show ${noun}`, { may: 'read' }, setUp.showRow),
    call('POST', '', `Add ${noun}`, creating, setUp.addRow),
    call('POST', '/:rowId/supersede', `Replace ${noun}`, creating, setUp.supersedeRow),
    call('POST', '/:rowId/withdraw', `Withdraw ${noun}`, { body: schemas.withdrawal }, setUp.withdrawRow),
    ending && call('POST', '/:rowId/end', `Give ${noun} a last day`, { body: ending }, setUp.endRow),
  ].filter(Boolean);
}

const { ending } = schemas;

export default [
  route(
    'GET /policy',
    { summary: "Show all that an outlet's sales are judged by", may: 'read', query: schemas.policyQuery },
    setUp.showPolicy,
  ),
  ...rowCalls('schemes', 'a scheme', { body: schemas.newScheme, query: schemas.schemeQuery, ending }),
  ...rowCalls('approvers', 'an approver', {
    body: schemas.newApprover,
    query: schemas.approverQuery,
    ending,
  }),
  ...rowCalls('prices', 'a price', { body: schemas.newPrice, query: schemas.priceQuery }),
];
