import { formatDay } from '#core/days.js';
import { FIGURES, GROUPINGS } from '#core/discountReport.js';
import { labelOf } from '#core/labels.js';
import { inRupees } from '#core/money.js';
import { reportedPages, withBookings } from '../models/reportedSales.js';
import { newTally } from '../reporting/tally.js';
import { outletNamesOf, reportFilters } from './discountReport.js';
import { spreadsheetDownload } from './spreadsheetDownload.js';

const column = (key, title, type = 'text', width) => ({ key, title, type, width });

const MONEY = Object.entries(FIGURES).map(([key, title]) => column(key, title, 'money'));
const COUNT_AND_MONEY = [column('bookingCount', 'Bookings', 'count', 12), ...MONEY];
const FULL_BUFFER = column('fullBufferCount', 'With the full buffer', 'count');
const LINE_COLUMNS = [
  column('day', 'Date', 'day', 14),
  column('outlet', 'Outlet'),
  column('bookingNo', 'Booking number'),
  column('customerName', 'Customer', 'text', 26),
  column('model', 'Model'),
  column('variant', 'Variant'),
  column('status', 'Status', 'text', 12),
  column('kind', 'Kind', 'text', 12),
  column('approvedBy', 'Approver'),
  ...MONEY,
];

function describe({ from, to, outletId, model, kind, approver, figure, fullBuffer }, outletNames) {
  const narrowing = [outletNames.get(outletId), model, kind && labelOf(kind), approver, FIGURES[figure]];
  return [`${formatDay(from)} to ${formatDay(to)}`, ...narrowing, fullBuffer && 'Full buffer']
    .filter(Boolean)
    .join(', ');
}

/** One pass over the period: the lines are written as they are read, and the summaries tallied from them. */
export async function exportReport(context, { format, ...query }) {
  const filters = await reportFilters(context, query);
  const outletNames = await outletNamesOf(context);
  const tally = newTally(outletNames);

  function rowsOf({ lines, outletId, status, ...booking }) {
    const car = { ...booking, outlet: outletNames.get(outletId), status: labelOf(status) };
    return lines.map((line) => Object.assign(inRupees(line), car, { kind: labelOf(line.kind) }));
  }
  async function* linePages() {
    for await (const sales of reportedPages(context, filters)) {
      sales.forEach(tally.addSale);
      yield (await withBookings(context, sales)).flatMap(rowsOf);
    }
  }
  function* tallied(pick) {
    yield inRupees(pick(tally.report()));
  }

  return spreadsheetDownload(`discounts-${filters.from}-to-${filters.to}`, format, [
    {
      name: 'Summary',
      columns: [column('name', 'Report', 'text', 48), ...COUNT_AND_MONEY],
      pages: tallied(({ totals }) => [{ name: describe(filters, outletNames), ...totals }]),
    },
    ...GROUPINGS.map(({ title, list }) => ({
      name: labelOf(list),
      columns: [
        column('name', title, 'text', 28),
        ...COUNT_AND_MONEY,
        ...(list === 'byApprover' ? [FULL_BUFFER] : []),
      ],
      pages: tallied((report) => report[list]),
    })),
    { name: 'Discount lines', columns: LINE_COLUMNS, pages: linePages() },
  ]);
}
