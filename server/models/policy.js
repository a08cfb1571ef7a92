import { seesEveryOutlet, seesOutlet } from '#core/access.js';
import { matchKey } from '#core/text.js';
import { currentThresholds } from './network.js';
import { networkWide, table } from './table.js';

/** Columns worked out from the others, to match and search whatever the letter case or spacing. */
const unlogged = ['modelKey', 'variantKey', 'searchKey'];

export const ofOutlets = (query, outletIds) =>
  query.where((where) =>
    where.or([where('outletId', 'is', null), where('outletId', 'in', ['', ...outletIds])]),
  );

/** `outletIds` is a JSON list of UUIDs, so a substring finds one on either database. */
export const approvingAt = (query, outletIds) =>
  query.where((where) => where.or(outletIds.map((id) => where('outletIds', 'like', `%${id}%`))));

const scopedBy = (narrow) => (query, user) => (seesEveryOutlet(user) ? query : narrow(query, user.outletIds));

export const schemes = table('schemes', {
  entity: 'scheme',
  flags: ['needsProof', 'superseded'],
  unlogged,
  scope: scopedBy(ofOutlets),
});

export const approvers = table('approvers', {
  entity: 'approver',
  json: ['outletIds'],
  flags: ['superseded'],
  unlogged,
  scope: scopedBy(approvingAt),
});

export const prices = table('prices', {
  entity: 'price',
  flags: ['superseded'],
  unlogged,
  scope: networkWide,
});

export const withoutKeys = ({ modelKey, variantKey, searchKey, ...row }) => row;

const standing = ({ db }, name) => db.selectFrom(name).where('superseded', '=', 0).orderBy('seq');

const SCHEME_FIELDS = [
  'kind',
  'maxAmount',
  'validFrom',
  'validTo',
  'model',
  'variant',
  'outletId',
  'needsProof',
];
const APPROVER_FIELDS = ['name', 'title', 'outletIds', 'limit', 'validFrom', 'validTo'];
const PRICE_FIELDS = ['model', 'variant', 'exShowroom', 'validFrom'];

/** Of another outlet's approver, the rules need only the name, to say "of another outlet". */
function asKnownTo(user, approver) {
  if (approver.outletIds.some((id) => seesOutlet(user, id))) return approver;
  return { ...approver, title: '', outletIds: [], limit: 0, validFrom: null, validTo: null };
}

/**
 * What the audit rules judge an outlet's sales by: ended rows too, each list in the order it was added.
 * `models` keeps the schemes and prices to those that can apply to these cars.
 */
export async function auditPolicy(context, outletId, { models } = {}) {
  const rowsOf = (name, fields) => standing(context, name).select(['id', 'seq', ...fields]);
  const forModels = (query) =>
    models ? query.where('modelKey', 'in', ['', ...models.map(matchKey)]) : query;
  const { seq, id, createdAt, ...thresholds } = await currentThresholds(context);
  const kinds = await context.db.selectFrom('schemes').select('kind').distinct().execute();
  const everyApprover = await approvers.all(rowsOf('approvers', APPROVER_FIELDS));

  return {
    thresholds,
    schemeKinds: kinds.map(({ kind }) => kind),
    schemes: await schemes.all(forModels(ofOutlets(rowsOf('schemes', SCHEME_FIELDS), [outletId]))),
    approvers: everyApprover.map((approver) => asKnownTo(context.user, approver)),
    prices: await prices.all(forModels(rowsOf('prices', PRICE_FIELDS))),
  };
}
