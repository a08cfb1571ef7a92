import { randomUUID } from 'node:crypto';
import { among, prepared } from '../database/prepared.js';

const usesOf = prepared((db, { bookingId }) =>
  db
    .selectFrom('proofUses')
    .select(['id', 'proofKey'])
    .where('bookingId', '=', bookingId)
    .where('current', '=', 1),
);
const addUse = prepared((db, row) => db.insertInto('proofUses').values(row));
const endUse = prepared((db, { id }) => db.updateTable('proofUses').set({ current: 0 }).where('id', '=', id));

/** Makes `proofKeys` the proofs that the booking uses. One that it already used keeps its place in line. */
export async function replaceProofUses({ db, now }, bookingId, proofKeys) {
  const uses = await usesOf(db, { bookingId });
  for (const { id, proofKey } of uses) if (!proofKeys.includes(proofKey)) await endUse(db, { id });
  for (const proofKey of proofKeys.filter((key) => !uses.some((use) => use.proofKey === key))) {
    await addUse(db, { id: randomUUID(), proofKey, bookingId, current: 1, createdAt: now });
  }
}

const firstUses = prepared((db, { proofKeys }) => {
  const firsts = db
    .selectFrom('proofUses')
    .select(({ fn }) => fn.min('seq').as('seq'))
    .where(among(db, 'proofKey', proofKeys))
    .where('current', '=', 1)
    .groupBy('proofKey');
  return db
    .selectFrom('proofUses')
    .innerJoin('bookings', 'bookings.id', 'proofUses.bookingId')
    .select(['proofKey', 'outletId', 'bookingNo', 'customerName'])
    .where('proofUses.seq', 'in', firsts);
});

/** The booking, at any outlet, that was first to use each proof and still does. */
export const firstProofUses = async ({ db }, proofKeys) =>
  proofKeys.length > 0 ? firstUses(db, { proofKeys }) : [];
