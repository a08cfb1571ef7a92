import { seesOutlet } from '#core/access.js';
import { DISCOUNT_KINDS } from '#core/sale.js';
import { matchKey } from '#core/text.js';
import { among, prepared } from '../database/prepared.js';
import { currentThresholds } from './network.js';
import { approvers, ofOutlets, prices, schemes } from './setUpLists.js';

/** Of another outlet's approver, the rules need only the name, to say "of another outlet". */
function asKnownTo(user, approver) {
  if (approver.outletIds.some((id) => seesOutlet(user, id))) return approver;
  return { ...approver, title: '', outletIds: [], limit: 0, validFrom: null, validTo: null };
}

/** One index look-up a kind, however many schemes there are. */
const anySchemes = prepared((db) => {
  const ofKind = (kind) =>
    db.selectFrom('schemes').select('kind').where('kind', '=', kind).where('withdrawn', '=', 0);
  return db.selectNoFrom((eb) => DISCOUNT_KINDS.map((kind) => eb.exists(ofKind(kind)).as(kind)));
});

function standingRows(list) {
  const rowsOf = prepared((db, { outletId, modelKeys }) =>
    list
      .standing({ db })
      .select(['id', 'seq', ...list.fields])
      .$if(Boolean(outletId), (query) => ofOutlets(query, [outletId]))
      .$if(Boolean(modelKeys), (query) => query.where(among(db, 'modelKey', modelKeys))),
  );
  return async (db, narrowing) => (await rowsOf(db, narrowing)).map(list.decode);
}

const [schemeRows, approverRows, priceRows] = [schemes, approvers, prices].map(standingRows);

/**
 * What the audit rules judge an outlet's sales by: ended rows too, each list in the order it was added.
 * `models` keeps the schemes and prices to those that can apply to these cars.
 */
export async function auditPolicy(context, outletId, { models } = {}) {
  const { db, user } = context;
  const cars = models && { modelKeys: ['', ...models.map(matchKey)] };
  const { seq, id, createdAt, ...thresholds } = await currentThresholds(context);
  const [hasScheme] = await anySchemes(db);

  return {
    thresholds,
    schemeKinds: DISCOUNT_KINDS.filter((kind) => hasScheme[kind]),
    schemes: await schemeRows(db, { outletId, ...cars }),
    approvers: (await approverRows(db)).map((approver) => asKnownTo(user, approver)),
    prices: await priceRows(db, cars),
  };
}
