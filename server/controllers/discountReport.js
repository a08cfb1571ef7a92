import { dayOf } from '#core/days.js';
import { FIGURES } from '#core/discountReport.js';
import { firstDayOf, monthOf } from '#core/months.js';
import { sumBy } from '#core/sums.js';
import { errors } from '../errors/index.js';
import { everyOutlet, ownOutlet } from '../models/outlets.js';
import { reportedPage, reportedPages, withBookings } from '../models/reportedSales.js';
import { newTally } from '../reporting/tally.js';

/** The query's filters, with the period settled: this month so far, unless told. */
export async function reportFilters(context, { to = dayOf(context.now), ...query }) {
  const { from = firstDayOf(monthOf(to)), outletId } = query;
  if (to < from) throw errors.endsBeforeStart('to', from);
  if (outletId) await ownOutlet(context, outletId);
  return { ...query, from, to };
}

export const outletNamesOf = async (context) =>
  new Map((await everyOutlet(context)).map(({ id, name }) => [id, name]));

export async function showReport(context, query) {
  const filters = await reportFilters(context, query);
  const tally = newTally(await outletNamesOf(context));
  for await (const sales of reportedPages(context, filters)) sales.forEach(tally.addSale);
  return { from: filters.from, to: filters.to, ...tally.report() };
}

function withTotals({ lines, ...booking }) {
  const totalOf = (figure) => [figure, sumBy(lines, (line) => line[figure])];
  const totals = Object.fromEntries(Object.keys(FIGURES).map(totalOf));
  return { ...booking, ...totals, lines: lines.map(({ approverKey, ...line }) => line) };
}

/** The bookings behind a figure. Theirs add up to it. */
export async function listReportBookings(context, { after, limit, ...query }) {
  const { items, next } = await reportedPage(context, await reportFilters(context, query), { after, limit });
  return { items: (await withBookings(context, items)).map(withTotals), next };
}
