import { z } from 'zod';
import { labelOf } from '../labels.js';
import { limits } from '../limits.js';
import { BOOKING_STATUSES, DISCOUNT_KINDS, PAYMENT_MODES, PRICE_KINDS, STAGES, VAS_KINDS } from '../sale.js';
import {
  anyText,
  chassisNo,
  count,
  day,
  flag,
  id,
  listQuery,
  money,
  oneOf,
  optional,
  reason,
  text,
  vin,
} from './fields.js';

const yesOrNo = z.boolean('Say true or false');
const lines = (line) =>
  z.array(line, 'Send a list of lines').max(limits.linesPerList, `Use at most ${limits.linesPerList} lines`);

const lineOf = (kinds) => z.object({ kind: oneOf(kinds), amount: money, stage: oneOf(STAGES).optional() });

const priceLine = lineOf(PRICE_KINDS);

const discountLine = lineOf(DISCOUNT_KINDS).extend({
  approvedBy: optional(text()).default(null),
  proofRef: optional(text()).default(null),
});

const vasLine = lineOf(VAS_KINDS).extend({
  description: text(limits.nameLength, 'Say what it is'),
  billed: yesOrNo,
  invoiceNo: optional(text()).default(null),
  dropped: optional(yesOrNo).transform(Boolean).default(false),
});

const lineLists = {
  priceLines: lines(priceLine),
  discountLines: lines(discountLine),
  vasLines: lines(vasLine),
};

/** A new booking or a delivery may leave out an empty list. In a correction, a list left out stays as it is. */
const listsOrEmpty = Object.fromEntries(
  Object.entries(lineLists).map(([name, list]) => [name, list.nullish().transform((given) => given ?? [])]),
);

const vehicle = { vin: optional(vin), chassisNo: optional(chassisNo) };
const revision = count(0, 1_000_000);

const bookingFields = z.object({
  outletId: id,
  bookingNo: text(limits.nameLength, 'Enter the booking number'),
  bookingDate: day,
  customerName: text(limits.nameLength, "Enter the customer's name"),
  model: text(limits.nameLength, 'Choose or type the model'),
  variant: text(limits.nameLength, 'Choose or type the variant'),
  ...vehicle,
  ...lineLists,
  exchange: optional(
    z.object({ oldVehicle: text(limits.nameLength, 'Say which vehicle'), bookedValuation: money }),
  ),
});

export const newBooking = bookingFields.extend({ id: id.optional(), ...listsOrEmpty });

export const bookingChange = bookingFields.partial().extend({ reason, revision });

const EXCHANGE_UNSETTLED = 'Say whether the exchange is confirmed or dropped';

const settledExchange = z
  .object({
    status: z.enum(['confirmed', 'dropped'], EXCHANGE_UNSETTLED),
    finalValuation: optional(money),
    oldVehicle: optional(text()),
  })
  .refine(({ status, finalValuation }) => status === 'dropped' || typeof finalValuation === 'number', {
    path: ['finalValuation'],
    message: 'Enter the final valuation',
  });

export const delivery = z.object({
  deliveryDate: day,
  ndcDate: optional(day),
  ...vehicle,
  ...listsOrEmpty,
  exchange: optional(settledExchange),
  reason: optional(reason),
  revision: optional(revision),
});

/** What only the booking can tell about a delivery, as `{ field: problem }`. */
export function deliveryProblems(booking, values) {
  const problems = {};
  if (values.deliveryDate && values.deliveryDate < booking.bookingDate) {
    problems.deliveryDate = 'The delivery cannot be before the booking date';
  }
  if (booking.exchange && !values.exchange) problems['exchange.status'] = EXCHANGE_UNSETTLED;
  if (booking.deliveryDate) {
    if (!values.reason?.trim())
      problems.reason = 'This delivery is already saved. Give a reason to change it';
    if (typeof values.revision !== 'number') problems.revision = 'Send the revision that you are changing';
  }
  return problems;
}

/** Those of `days` that lie after `today`, as `{ field: problem }`. A form that is queued must catch them itself. */
export const futureDays = (days, today) =>
  Object.fromEntries(
    Object.entries(days).flatMap(([name, value]) =>
      value > today ? [[name, `${labelOf(name)} cannot be in the future`]] : [],
    ),
  );

export const newPayment = z.object({
  id: id.optional(),
  amount: money.refine((paise) => paise > 0, 'Enter an amount above zero'),
  payerName: text(limits.nameLength, 'Enter who paid'),
  thirdParty: yesOrNo,
  mode: oneOf(PAYMENT_MODES),
  paidOn: day,
  refund: optional(yesOrNo).transform(Boolean).default(false),
});

export const withReason = z.object({ reason });

export const bookingQuery = listQuery({
  outletId: id,
  status: oneOf(BOOKING_STATUSES),
  bookingDate: day,
  deliveryDate: day,
  ndcDate: day,
  from: day,
  to: day,
  model: text(),
  q: anyText(),
});

export const paymentQuery = listQuery({
  outletId: id,
  bookingId: id,
  mode: oneOf(PAYMENT_MODES),
  paidOn: day,
  voided: flag,
});
