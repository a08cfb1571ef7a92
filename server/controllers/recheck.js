import { setImmediate as otherCallsTurn } from 'node:timers/promises';
import { DISCOUNT_LINE_RULES } from '#core/rules/index.js';
import { isForCar, isInForce } from '#core/rules/setUp.js';
import { dayOfSale } from '#core/sale.js';
import { matchKey } from '#core/text.js';
import { inTransaction } from '../database/transaction.js';
import { bookings, bookingsObserved } from '../models/bookings.js';
import { auditSale } from './saleAudit.js';

/** A row that has just been ended bears on the days after its end too, so only its start matters. */
const covers = (row, booking) =>
  isInForce({ validFrom: row.validFrom }, dayOfSale(booking)) &&
  (row.outletIds ? row.outletIds.includes(booking.outletId) : isForCar(row, booking));

function byModel(rows) {
  const groups = new Map(rows.map(({ model }) => [matchKey(model), []]));
  for (const row of rows) groups.get(matchKey(row.model)).push(row);
  return groups;
}

/**
 * Checks again the open observations covered by the rows in a set-up call's `reply`. It follows that call's
 * commit and takes one short transaction a booking, so that a large import holds up nobody's save.
 */
export async function recheckCovered(context, list, reply) {
  const rows = reply.items ?? [reply, reply.supersedes].filter(Boolean);
  if (rows.length === 0 || reply.preview) return;
  const groups = byModel(rows);
  const [since] = rows.map(({ validFrom }) => validFrom ?? '').sort();
  const rules = list.name === 'prices' ? ['hidden_discount'] : DISCOUNT_LINE_RULES;

  for await (const booking of bookingsObserved(context, rules, since)) {
    await otherCallsTurn();
    if (!['', booking.modelKey].some((key) => groups.get(key)?.some((row) => covers(row, booking)))) continue;
    await inTransaction(context, async (writing) =>
      auditSale(writing, await bookings.get(writing, booking.id), rules, `The ${list.name} were changed`),
    );
  }
}
