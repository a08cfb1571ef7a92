/**
 * A sale is a booking with its lines of both stages, its exchange and its payments, in paise.
 * The server saves what these functions give, and the phone uses them to show a save before it is sent.
 */
import { sumAmounts } from './money.js';

export const BOOKING_STATUSES = ['booked', 'delivered', 'gated_out', 'cancelled'];
export const STAGES = ['booking', 'delivery'];
export const PRICE_KINDS = ['ex_showroom', 'tax', 'insurance', 'registration', 'other'];
export const DISCOUNT_KINDS = ['sales', 'corporate', 'loyalty', 'buffer'];
export const VAS_KINDS = ['extended_warranty', 'rsa', 'accessory'];
export const PAYMENT_MODES = ['cash', 'card', 'upi', 'bank', 'cheque', 'finance'];
export const LINE_LISTS = ['priceLines', 'discountLines', 'vasLines'];

export const isDelivered = (sale) => Boolean(sale.deliveryDate);

/** The stage whose lines count, and its day. The two stages are never added. */
export const stageOf = (sale) => (isDelivered(sale) ? 'delivery' : 'booking');
export const dayOfSale = (sale) => sale.deliveryDate ?? sale.bookingDate;

export const atStage = (lines, stage) => lines.filter((line) => line.stage === stage);
export const ofKind = (lines, kind) => lines.filter((line) => line.kind === kind);
export const total = (lines, stage) => sumAmounts(atStage(lines, stage));

export const isVerificationMissing = (sale) => isDelivered(sale) && !sale.verified;

/** Folded here because the two databases fold letters beyond ASCII differently. */
export const searchable = (text) =>
  text.normalize('NFC').toLowerCase().replaceAll('ς', 'σ').replaceAll('\n', ' ');

/** One field to a line, so that no search matches across two of them. */
export const searchTextOf = ({ bookingNo, customerName, vin }) =>
  [bookingNo, customerName, vin ?? ''].map(searchable).join('\n');

/**
 * The sale's line lists, with those that `values` holds replacing one stage. A delivered booking that is sent
 * back as it was answered lists the lines of both stages, and only this stage's are taken from it.
 */
function replaceStage(sale, values, stage) {
  const isSentBack = LINE_LISTS.some((name) => atStage(values[name] ?? [], stage).length > 0);
  const isTaken = (line) => !isSentBack || (line.stage ?? stage) === stage;
  const replaced = (name) => {
    const given =
      values[name]?.filter(isTaken).map((line) => ({ ...line, stage })) ?? atStage(sale[name], stage);
    return stage === 'booking'
      ? [...given, ...atStage(sale[name], 'delivery')]
      : [...atStage(sale[name], 'booking'), ...given];
  };
  return Object.fromEntries(LINE_LISTS.map((name) => [name, replaced(name)]));
}

const UNSETTLED = { status: 'pending', finalValuation: null };

/** The sale with its booking's details corrected. What `changes` leaves out stays as it is. */
export function withCorrection(sale, { exchange, ...changes }) {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const corrected = { ...sale, ...Object.fromEntries(given), ...replaceStage(sale, changes, 'booking') };
  if (exchange === undefined) return corrected;
  return { ...corrected, exchange: exchange && { ...UNSETTLED, ...sale.exchange, ...exchange } };
}

/** A booking keeps the buffer cap in force when it is first saved. */
export function newSale(values, { bufferDiscountMax } = {}) {
  const lists = { priceLines: [], discountLines: [], vasLines: [] };
  const unknown = { vin: null, chassisNo: null, exchange: null, deliveryDate: null, ndcDate: null };
  return withCorrection({ ...lists, ...unknown, status: 'booked', bufferDiscountMax }, values);
}

/** A booking that the server has not seen yet is judged by the cap that it would get now. */
export const withBufferCap = (sale, thresholds) => ({
  ...sale,
  bufferDiscountMax: sale.bufferDiscountMax ?? thresholds.bufferDiscountMax,
});

/** A trade-in that first appears at delivery counts as booked at zero. */
function settle(booked, settled) {
  if (!settled || (!booked && settled.status === 'dropped')) return booked;
  return {
    oldVehicle: booked?.oldVehicle ?? settled.oldVehicle ?? 'Vehicle added at delivery',
    bookedValuation: booked?.bookedValuation ?? 0,
    status: settled.status,
    finalValuation: settled.status === 'confirmed' ? settled.finalValuation : null,
  };
}

/** The sale as delivered. A car that has already left the gate stays gated out. */
export const withDelivery = (sale, delivery) => ({
  ...sale,
  ...replaceStage(sale, delivery, 'delivery'),
  status: sale.status === 'booked' ? 'delivered' : sale.status,
  deliveryDate: delivery.deliveryDate,
  ndcDate: delivery.ndcDate ?? null,
  vin: delivery.vin ?? sale.vin,
  chassisNo: delivery.chassisNo ?? sale.chassisNo,
  exchange: settle(sale.exchange, delivery.exchange),
});
