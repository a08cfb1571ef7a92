import { seesOutlet } from '#core/access.js';
import { DISCOUNT_KINDS } from '#core/sale.js';
import { matchKey } from '#core/text.js';
import { currentThresholds } from './network.js';
import { approvers, ofOutlets, prices, schemes } from './setUpLists.js';

/** Of another outlet's approver, the rules need only the name, to say "of another outlet". */
function asKnownTo(user, approver) {
  if (approver.outletIds.some((id) => seesOutlet(user, id))) return approver;
  return { ...approver, title: '', outletIds: [], limit: 0, validFrom: null, validTo: null };
}

/** One index look-up a kind, however many schemes there are. */
async function kindsWithSchemes({ db }) {
  const ofKind = (kind) => db.selectFrom('schemes').where('kind', '=', kind).where('withdrawn', '=', 0);
  const found = await db
    .selectNoFrom(DISCOUNT_KINDS.map((kind) => ofKind(kind).select('kind').limit(1).as(kind)))
    .executeTakeFirst();
  return DISCOUNT_KINDS.filter((kind) => found[kind]);
}

/**
 * What the audit rules judge an outlet's sales by: ended rows too, each list in the order it was added.
 * `models` keeps the schemes and prices to those that can apply to these cars.
 */
export async function auditPolicy(context, outletId, { models } = {}) {
  const rowsOf = (list) => list.standing(context).select(['id', 'seq', ...list.fields]);
  const forModels = (query) =>
    models ? query.where('modelKey', 'in', ['', ...models.map(matchKey)]) : query;
  const { seq, id, createdAt, ...thresholds } = await currentThresholds(context);
  const everyApprover = await approvers.all(rowsOf(approvers));

  return {
    thresholds,
    schemeKinds: await kindsWithSchemes(context),
    schemes: await schemes.all(forModels(ofOutlets(rowsOf(schemes), [outletId]))),
    approvers: everyApprover.map((approver) => asKnownTo(context.user, approver)),
    prices: await prices.all(forModels(rowsOf(prices))),
  };
}
