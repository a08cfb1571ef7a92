/** Between a sale (paise), a form's values (rupees as typed, '' when blank) and a request's body. */
import { inRupees, toPaise } from '#core/money.js';
import { atStage, LINE_LISTS, ofKind, PRICE_KINDS, stageOf } from '#core/sale.js';

const NO_SALE = { priceLines: [], discountLines: [], vasLines: [] };

/** A line's `key` tells it apart while others are added and left out. */
function linesOf(sale, stage) {
  const editable = (lines) =>
    atStage(lines, stage).map(({ id, bookingId, stage: _, ...line }, key) => ({ ...inRupees(line), key }));
  const prices = editable(sale.priceLines);
  const pricesOrBlank = (kind) =>
    ofKind(prices, kind).length > 0 ? ofKind(prices, kind) : { key: kind, kind, amount: '' };
  return {
    priceLines: PRICE_KINDS.flatMap(pricesOrBlank),
    discountLines: editable(sale.discountLines),
    vasLines: editable(sale.vasLines),
  };
}

const textsOf = (record, ...names) => Object.fromEntries(names.map((name) => [name, record?.[name] ?? '']));

export const bookingValues = (sale) => ({
  ...textsOf(sale, 'outletId', 'bookingNo', 'bookingDate', 'customerName', 'model', 'variant'),
  ...textsOf(sale, 'vin', 'chassisNo', 'revision', 'reason'),
  ...linesOf({ ...NO_SALE, ...sale }, 'booking'),
  hasExchange: Boolean(sale.exchange),
  exchange: textsOf(inRupees(sale.exchange), 'oldVehicle', 'bookedValuation'),
});

/** A first delivery starts from the booking's lines, and a corrected one from its own. */
export const deliveryValues = (sale, today) => ({
  deliveryDate: sale.deliveryDate ?? today,
  ...textsOf(sale, 'ndcDate', 'vin', 'chassisNo', 'revision', 'reason'),
  ...linesOf(sale, stageOf(sale)),
  hasExchange: Boolean(sale.exchange),
  exchange: {
    ...textsOf(inRupees(sale.exchange), 'oldVehicle', 'finalValuation'),
    status: sale.exchange?.status ?? 'confirmed',
  },
});

const eachList = (values, change) =>
  Object.fromEntries(LINE_LISTS.map((name) => [name, values[name].map(change)]));

/** A price component left blank was not charged. */
export function toBody({ hasExchange, exchange, ...values }) {
  const priceLines = values.priceLines.filter((line) => line.amount !== '');
  const lines = eachList({ ...values, priceLines }, ({ key, ...line }) => line);
  const numbers = { vin: values.vin || null, chassisNo: values.chassisNo || null };
  const shown = exchange.status === 'dropped' ? { status: 'dropped' } : exchange;
  return { ...values, ...lines, ...numbers, exchange: hasExchange ? shown : null };
}

const paiseOf = (typed) => (typeof typed === 'number' ? toPaise(typed) : 0);

function exchangeSoFar({ oldVehicle, bookedValuation, status, finalValuation }) {
  if (!status) return { oldVehicle, bookedValuation: paiseOf(bookedValuation) };
  const isUnvalued = status === 'confirmed' && typeof finalValuation !== 'number';
  return { oldVehicle, status: isUnvalued ? 'pending' : status, finalValuation: paiseOf(finalValuation) };
}

/** A half-filled form as the rules can read it: an amount that is not a figure yet counts as 0. */
export const soFar = ({ hasExchange, exchange, ...values }) => ({
  ...values,
  ...eachList(
    { ...values, vasLines: values.vasLines.filter((line) => typeof line.amount === 'number') },
    (line) => ({ ...line, amount: paiseOf(line.amount) }),
  ),
  exchange: hasExchange ? exchangeSoFar(exchange) : null,
});

/** The API takes a sale with no price, but on a form that is always a slip. */
export const priceProblems = ({ priceLines }) => ({
  'priceLines.0.amount': priceLines.every((line) => line.amount === '') && 'Enter the price',
});
