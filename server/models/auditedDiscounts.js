import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { HIDDEN_KIND } from '#core/discountReport.js';
import { dayOfSale, stageOf } from '#core/sale.js';

/** A literal, so that the partial indexes apply. */
const ONE = sql.lit(1);

const newRow = ({ now }, bookingId, values) => ({
  ...values,
  id: randomUUID(),
  bookingId,
  current: 1,
  createdAt: now,
});

const retiring = ({ db }, name, bookingId) =>
  db.updateTable(name).set({ current: 0 }).where('bookingId', '=', bookingId).where('current', '=', ONE);

/** Makes `lines` the booking's discounts as the report counts them. */
export async function replaceAuditedDiscounts(context, bookingId, lines) {
  await retiring(context, 'auditedDiscounts', bookingId).execute();
  if (lines.length === 0) return;
  const rows = lines.map((line) => newRow(context, bookingId, line));
  await context.db.insertInto('auditedDiscounts').values(rows).execute();
}

async function addLines(context, sale, lines) {
  if (lines.length === 0) return;
  const { id, outletId, model, modelKey, bufferDiscountMax } = sale;
  const car = { outletId, model, modelKey, bufferDiscountMax, stage: stageOf(sale), day: dayOfSale(sale) };
  const rows = lines.map(({ kind, approvedBy = '', approverKey = '', amount, atStakeAmount }) =>
    newRow(context, id, { ...car, kind, approvedBy, approverKey, amount, atStakeAmount }),
  );
  await context.db.insertInto('auditedDiscounts').values(rows).execute();
}

/** Makes the judged `lines` the sale's discounts as the report counts them. */
export async function replaceDiscountLines(context, sale, lines) {
  await retiring(context, 'auditedDiscounts', sale.id).where('kind', '!=', HIDDEN_KIND).execute();
  await addLines(context, sale, lines);
}

/** The report counts what `hidden_discount` found as one more line, all of it at stake. */
export async function replaceHiddenDiscount(context, sale, amount) {
  await retiring(context, 'auditedDiscounts', sale.id).where('kind', '=', HIDDEN_KIND).execute();
  if (amount > 0) await addLines(context, sale, [{ kind: HIDDEN_KIND, amount, atStakeAmount: amount }]);
}

/** Makes `proofKeys` the proofs that the booking uses. One that it already used keeps its place in line. */
export async function replaceProofUses(context, bookingId, proofKeys) {
  const { db } = context;
  await retiring(context, 'proofUses', bookingId)
    .where('proofKey', 'not in', ['', ...proofKeys])
    .execute();
  if (proofKeys.length === 0) return;
  const kept = await db
    .selectFrom('proofUses')
    .select('proofKey')
    .where('bookingId', '=', bookingId)
    .where('current', '=', ONE)
    .execute();
  const added = proofKeys.filter((key) => !kept.some((use) => use.proofKey === key));
  const rows = added.map((proofKey) => newRow(context, bookingId, { proofKey }));
  if (rows.length) await db.insertInto('proofUses').values(rows).execute();
}

/** The booking, at any outlet, that was first to use each proof and still does. */
export async function firstProofUses({ db }, proofKeys) {
  if (proofKeys.length === 0) return [];
  const firsts = db
    .selectFrom('proofUses')
    .select(({ fn }) => fn.min('seq').as('seq'))
    .where('proofKey', 'in', proofKeys)
    .where('current', '=', ONE)
    .groupBy('proofKey');
  return db
    .selectFrom('proofUses')
    .innerJoin('bookings', 'bookings.id', 'proofUses.bookingId')
    .select(['proofKey', 'outletId', 'bookingNo', 'customerName'])
    .where('proofUses.seq', 'in', firsts)
    .execute();
}
