/** Steps that fill the sale forms. Amounts are rupees, and kinds are the words on screen. */
import { button, field, openFromMenu } from '../support/index.js';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });

export const line = (page, name) => page.getByRole('group', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Picks from a pick-or-type list, or types what is not on it. */
async function choose(page, scope, label, value) {
  await button(scope, new RegExp(`^${label}(:|$)`)).click();
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Search or type').fill(value);
  await sheet
    .getByText(value, { exact: true })
    .or(sheet.getByText(`Use “${value}”`))
    .first()
    .click();
}

async function fillFields(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    if (value !== undefined) await field(scope, label).fill(String(value));
  }
}

async function addLine(page, kind) {
  const lines = page.getByRole('group', { name: new RegExp(`^${kind}`) });
  const added = lines.nth(await lines.count());
  await button(page, kind).click();
  return added;
}

/**
 * On either form: `prices` such as `{ 'Ex-showroom': 850000 }`, added `discounts` such as
 * `{ kind: 'Buffer', amount, approvedBy?, proofRef? }`, and added `vas` such as `{ kind: 'Accessory', description, amount, state? }`.
 */
export async function fillLines(page, { prices = {}, discounts = [], vas = [] }) {
  await fillFields(page, prices);
  for (const { kind, amount, approvedBy, proofRef } of discounts) {
    const added = await addLine(page, kind);
    await fillFields(added, { Amount: amount, 'Proof reference': proofRef });
    if (approvedBy) await choose(page, added, 'Approved by', approvedBy);
  }
  for (const { kind, description, amount, state } of vas) {
    const added = await addLine(page, kind);
    await fillFields(added, { Description: description, Amount: amount });
    if (state) await radio(added, state).click();
  }
}

/** Saves the open form, and waits for the booking's page. */
export async function saveForm(page, label) {
  await button(page, label).click();
  await page.getByRole('tablist').waitFor();
}

export async function fillBooking(page, sale = {}) {
  const {
    bookingNo = 'BK-1',
    customerName = 'Asha Rao',
    model = 'Aria',
    variant = 'ZX',
    vin,
    exchange,
  } = sale;
  await fillFields(page, { 'Booking number': bookingNo, 'Customer name': customerName, VIN: vin });
  await choose(page, page, 'Model', model);
  await choose(page, page, 'Variant', variant);
  await fillLines(page, { prices: { 'Ex-showroom': 1_000_000 }, ...sale });
  if (!exchange) return;
  await field(page, 'A vehicle is traded in').click();
  await fillFields(page, {
    'Old vehicle': exchange.oldVehicle,
    'Booked valuation': exchange.bookedValuation,
  });
}

/** From any page to the saved booking's page. */
export async function enterBooking(page, sale) {
  await openFromMenu(page, 'Bookings');
  await button(page, 'New booking').click();
  await fillBooking(page, sale);
  await saveForm(page, 'Save booking');
}

/** `exchange` is `{ status: 'Confirmed' | 'Dropped', finalValuation? }`. */
export async function fillDelivery(page, { vin, ndcDate, exchange, ...lines } = {}) {
  await field(page, 'Delivery date').waitFor();
  await fillFields(page, { VIN: vin, 'NDC date': ndcDate });
  await fillLines(page, lines);
  if (!exchange) return;
  await radio(page.getByRole('radiogroup', { name: 'Exchange status' }), exchange.status).click();
  await fillFields(page, { 'Final valuation': exchange.finalValuation });
}

/** From the booking's page, and back to it. */
export async function enterDelivery(page, delivery) {
  await button(page, 'Record delivery').click();
  await fillDelivery(page, delivery);
  await saveForm(page, 'Save delivery');
}

/** From the booking's Pricing tab, and back to it. */
export async function enterPayment(page, { amount, mode = 'Cash', payerName, refund }) {
  await button(page, 'Add payment or refund').click();
  await radio(page, refund ? 'Refund' : 'Payment').click();
  await fillFields(page, { Amount: amount, [refund ? 'Refunded to' : 'Paid by']: payerName });
  await radio(page, mode).click();
  await saveForm(page, refund ? 'Save refund' : 'Save payment');
}

/** One of the actions behind "More" on the booking's page. */
export async function chooseAction(page, label) {
  await button(page, 'More').click();
  await button(page.getByRole('dialog'), label).click();
}
