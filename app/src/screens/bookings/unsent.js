/** Shows a booking as it will stand once its queued writes have reached the server. */
import { newSale, withCorrection, withDelivery } from '#core/sale.js';
import * as schemas from '#core/schemas/sales.js';

// A write may have arrived with its reply lost, so applying one twice must change nothing more.
const revised = (sale, { meta }) => ({ ...sale, revision: Math.max(sale.revision, meta.revision + 1) });

const EFFECTS = {
  booking: (sale, { body }) =>
    sale ?? { ...newSale(schemas.newBooking.parse(body)), revision: 1, payments: [] },
  booking_correction(sale, item) {
    const { reason, revision, ...changes } = schemas.bookingChange.parse(item.body);
    return revised(withCorrection(sale, changes), item);
  },
  delivery: (sale, item) => revised(withDelivery(sale, schemas.delivery.parse(item.body)), item),
  cancellation: (sale, { body }) => ({ ...sale, status: 'cancelled', cancelReason: body.reason }),
  verificationSubmit: (sale) => ({ ...sale, verified: true }),
  payment(sale, { body }) {
    const others = sale.payments.filter(({ id }) => id !== body.id);
    return { ...sale, payments: [...others, schemas.newPayment.parse(body)] };
  },
  payment_void(sale, { recordId, body, createdAt }) {
    const voided = (payment) => ({ ...payment, voidedAt: createdAt, voidReason: body.reason });
    return { ...sale, payments: sale.payments.map((each) => (each.id === recordId ? voided(each) : each)) };
  },
};

export const isSaleWrite = (item) => Object.hasOwn(EFFECTS, item.kind);
export const isNewBooking = (item) => item.kind === 'booking';

export const changesBooking = (id) => (item) =>
  isSaleWrite(item) && (item.recordId === id || item.dependsOn.includes(id));

/** `sale` is in paise, and undefined for a booking that the server does not have yet. */
export const withUnsent = (sale, items) =>
  items.reduce(
    (soFar, item) => (soFar || isNewBooking(item) ? EFFECTS[item.kind](soFar, item) : soFar),
    sale,
  );
