import { randomUUID } from 'node:crypto';
import { setImmediate as otherCallsTurn } from 'node:timers/promises';
import { isDiscountRule } from '#core/observations.js';
import { dayOfSale } from '#core/sale.js';
import { matchKey } from '#core/text.js';
import { among, prepared } from '../database/prepared.js';
import { figuresOfLines, linesAfterAudit } from '../reporting/lines.js';
import { pageOf } from './paging.js';
import { inOutletsOf } from './table.js';

// A turn must be over in a millisecond or two, since every other call waits for it.
const SALES_PER_TURN = 25;

const keptLines = prepared((db, { bookingId }) =>
  db.selectFrom('reportedSales').select('lines').where('bookingId', '=', bookingId),
);

const saveRow = prepared((db, { id, bookingId, createdAt, ...row }) =>
  db
    .insertInto('reportedSales')
    .values({ id, bookingId, createdAt, ...row })
    .onConflict((conflict) => conflict.column('bookingId').doUpdateSet(row)),
);

async function saveLines({ db, now }, sale, lines) {
  const { outletId, model, modelKey, bufferDiscountMax } = sale;
  const flagged = lines.some((line) => line.shares);
  const row = { outletId, model, modelKey, bufferDiscountMax, day: dayOfSale(sale), lines, flagged };
  await saveRow(db, { id: randomUUID(), bookingId: sale.id, createdAt: now, ...row });
}

/** Brings a sale up to date in the report. `audit` is `{ assessed, hiddenAmount }`, each where it was checked. */
export async function reportSale(context, sale, audit) {
  const [earlier] = await keptLines(context.db, { bookingId: sale.id });
  const lines = linesAfterAudit(earlier ? JSON.parse(earlier.lines) : [], audit);
  if (earlier || lines.length > 0) await saveLines(context, sale, lines);
}

export const dropFromReport = (context, sale) => saveLines(context, sale, []);

/** The TL's outcome decides. Without one, an upheld violation confirms the breach. */
const isConfirmed = ({ outcome, violationStatus }) =>
  outcome ? ['breach', 'recovered'].includes(outcome) : violationStatus === 'upheld';

const verdictsOn = prepared((db, { bookingIds }) =>
  db
    .selectFrom('observations')
    .leftJoin('violations', 'violations.observationId', 'observations.id')
    .select(['observations.bookingId', 'rule', 'stake as amount', 'outcome', 'recoveredAmount'])
    .select('violations.status as violationStatus')
    .where(among(db, 'observations.bookingId', bookingIds))
    .where('superseded', '=', 0),
);

async function confirmedObservations({ db }, bookingIds) {
  const found = await verdictsOn(db, { bookingIds });
  return found.filter((observation) => isDiscountRule(observation.rule) && isConfirmed(observation));
}

/** Reads `limit` of a period's sales, latest first, each with the figures of its lines that pass the filters. */
async function readSales(context, filters, after, limit = SALES_PER_TURN) {
  const { from, to, outletId, model, kind, approver, figure } = filters;
  const query = inOutletsOf(context.user, context.db.selectFrom('reportedSales'), 'outletId')
    .select(['seq', 'bookingId', 'outletId', 'day', 'model', 'modelKey'])
    .select(['bufferDiscountMax', 'lines', 'flagged'])
    .where('day', '>=', from)
    // A cursor is the upper bound from then on. Given both, SQLite would start each page from `to` again.
    .$if(!after, (narrowed) => narrowed.where('day', '<=', to))
    .$if(Boolean(outletId), (narrowed) => narrowed.where('outletId', '=', outletId))
    .$if(Boolean(model), (narrowed) => narrowed.where('modelKey', '=', matchKey(model)))
    .$if(Boolean(figure) && figure !== 'givenAmount', (narrowed) => narrowed.where('flagged', '=', 1));
  const { items, next } = await pageOf(query, { keys: ['day', 'seq'], direction: 'desc', after, limit });
  const flaggedIds = items.filter((sale) => sale.flagged).map((sale) => sale.bookingId);
  const confirmed = await confirmedObservations(context, flaggedIds);

  const approverKey = matchKey(approver);
  const passes = (line) =>
    (figure ? line[figure] : line.givenAmount + line.atStakeAmount) > 0 &&
    (!kind || line.kind === kind) &&
    (!approverKey || line.approverKey === approverKey);
  for (const sale of items) {
    const own = sale.flagged ? confirmed.filter(({ bookingId }) => bookingId === sale.bookingId) : [];
    const lines = figuresOfLines(JSON.parse(sale.lines), own);
    const buffer = lines.reduce((sum, line) => sum + (line.kind === 'buffer' ? line.givenAmount : 0), 0);
    sale.fullBuffer = sale.bufferDiscountMax > 0 && buffer >= sale.bufferDiscountMax;
    sale.lines = filters.fullBuffer && !sale.fullBuffer ? [] : lines.filter(passes);
  }
  // SQLite answers without ever yielding, so a long report would otherwise hold up every other call.
  await otherCallsTurn();
  return { items, next };
}

const hasLines = (sale) => sale.lines.length > 0;

/** One full page of the sales that have a line passing the filters. */
export async function reportedPage(context, filters, { after, limit }) {
  const found = [];
  let next = after;
  do {
    let read = await readSales(context, filters, next);
    const firstLeftOver = read.items.filter(hasLines)[limit - found.length];
    if (firstLeftOver) read = await readSales(context, filters, next, read.items.indexOf(firstLeftOver));
    found.push(...read.items.filter(hasLines));
    next = read.next;
  } while (next && found.length < limit);
  return { items: found, next };
}

/** Yields all such sales, a turn's worth at a time. */
export async function* reportedPages(context, filters) {
  let after;
  do {
    const { items, next } = await readSales(context, filters, after);
    yield items.filter(hasLines);
    after = next;
  } while (after);
}

const bookingNames = prepared((db, { ids }) =>
  db
    .selectFrom('bookings')
    .select(['id', 'bookingNo', 'customerName', 'variant', 'status'])
    .where(among(db, 'id', ids)),
);

/** Adds what people know each sale by. */
export async function withBookings({ db }, sales) {
  const bookings = await bookingNames(db, { ids: sales.map((sale) => sale.bookingId) });
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  return sales.map(({ bookingId, outletId, day, model, lines }) => ({
    outletId,
    day,
    model,
    lines,
    ...byId.get(bookingId),
  }));
}
