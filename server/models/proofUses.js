import { randomUUID } from 'node:crypto';

/** Makes `proofKeys` the proofs that the booking uses. One that it already used keeps its place in line. */
export async function replaceProofUses({ db, now }, bookingId, proofKeys) {
  await db
    .updateTable('proofUses')
    .set({ current: 0 })
    .where('bookingId', '=', bookingId)
    .where('proofKey', 'not in', ['', ...proofKeys])
    .execute();
  if (proofKeys.length === 0) return;
  const kept = await db
    .selectFrom('proofUses')
    .select('proofKey')
    .where('bookingId', '=', bookingId)
    .where('current', '=', 1)
    .execute();
  const added = proofKeys.filter((key) => !kept.some((use) => use.proofKey === key));
  const rows = added.map((proofKey) => ({
    id: randomUUID(),
    proofKey,
    bookingId,
    current: 1,
    createdAt: now,
  }));
  if (rows.length) await db.insertInto('proofUses').values(rows).execute();
}

/** The booking, at any outlet, that was first to use each proof and still does. */
export async function firstProofUses({ db }, proofKeys) {
  if (proofKeys.length === 0) return [];
  const firsts = db
    .selectFrom('proofUses')
    .select(({ fn }) => fn.min('seq').as('seq'))
    .where('proofKey', 'in', proofKeys)
    .where('current', '=', 1)
    .groupBy('proofKey');
  return db
    .selectFrom('proofUses')
    .innerJoin('bookings', 'bookings.id', 'proofUses.bookingId')
    .select(['proofKey', 'outletId', 'bookingNo', 'customerName'])
    .where('proofUses.seq', 'in', firsts)
    .execute();
}
