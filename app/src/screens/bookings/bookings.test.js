import * as textFields from '../../components/fields/TextFields';
import { fill, outlet, press, renderScreen, screen, waitFor, admin } from '../../testing';
import { BookingDetailScreen } from './detail/BookingDetailScreen';
import { BookingCorrectionScreen } from './form/BookingFormScreen';
import { DeliveryFormScreen } from './form/DeliveryFormScreen';
import { PaymentFormScreen } from './form/PaymentFormScreen';

jest.mock('../../components/fields/TextFields', () => {
  const fields = jest.requireActual('../../components/fields/TextFields');
  return { ...fields, MoneyInput: jest.fn(fields.MoneyInput) };
});

const id = '7d0c3f0e-5b1a-4c55-9d53-0a4f4b6f7a01';
const booked = (kind, amount, more) => ({ stage: 'booking', kind, amount, ...more });

const booking = {
  id,
  outletId: outlet.id,
  bookingNo: 'BK-1',
  bookingDate: '2024-03-01',
  customerName: 'Asha Rao',
  model: 'Aria',
  variant: 'ZX',
  vin: 'MA1TA2BC3D4E56789',
  status: 'booked',
  revision: 1,
  bufferDiscountMax: 5000,
  priceLines: [booked('ex_showroom', 900_000)],
  discountLines: [booked('buffer', 4000, { approvedBy: 'GM' })],
  vasLines: [],
  payments: [],
  observations: [],
  exchange: null,
};

const policy = {
  thresholds: {
    priceVarianceAbs: 500,
    exchangeVariancePct: 5,
    bufferDiscountMax: 0,
    bookingProtectionDays: 30,
  },
  schemes: [],
  approvers: [],
  prices: [],
};

const DELIVER = `POST /bookings/${id}/delivery`;
const PAY = `POST /bookings/${id}/payments`;
const CORRECT = `PATCH /bookings/${id}`;

const open = (Screen, changes, options) =>
  renderScreen(Screen, {
    params: { id },
    replies: {
      [`GET /bookings/${id}`]: { ...booking, ...changes },
      'GET /policy': policy,
      [DELIVER]: booking,
      [PAY]: booking,
      [CORRECT]: booking,
    },
    ...options,
  });

test("a delivery starts from the booking's lines, and is judged by the booking's own buffer cap", async () => {
  const { sent } = await open(DeliveryFormScreen);
  await screen.findByText('Allowed ₹5,000');
  await press('Save delivery');
  await waitFor(() => expect(sent(DELIVER)).toHaveLength(1));
  expect(sent(DELIVER)[0]).toMatchObject({
    priceLines: [{ kind: 'ex_showroom', amount: 900_000 }],
    discountLines: [{ kind: 'buffer', amount: 4000, approvedBy: 'GM' }],
  });
});

test('a delivery waits for its exchange status, but not for a breach to be put right', async () => {
  const exchange = { oldVehicle: 'Alto', bookedValuation: 300_000, status: 'pending' };
  const { sent } = await open(DeliveryFormScreen, { exchange });
  await press('Save delivery');
  await screen.findByText('Say whether the exchange is confirmed or dropped');
  expect(sent(DELIVER)).toEqual([]);

  await fill('Final valuation', '2,70,000');
  await screen.findByText('Exchange variance · ₹30,000');
  await press('Save delivery');
  await waitFor(() =>
    expect(sent(DELIVER)).toMatchObject([{ exchange: { status: 'confirmed', finalValuation: 270_000 } }]),
  );
});

test('a mistyped valuation does not hold up an exchange that is then dropped', async () => {
  const exchange = { oldVehicle: 'Alto', bookedValuation: 300_000, status: 'pending' };
  const { sent } = await open(DeliveryFormScreen, { exchange });
  await fill('Final valuation', '12,5');
  await press('Dropped', 'radio');
  await press('Save delivery');
  await waitFor(() => expect(sent(DELIVER)[0]?.exchange).toEqual({ status: 'dropped' }));
});

test('a keystroke in a 30-line form draws only its own line again', async () => {
  const vasLines = Array.from({ length: 24 }, (_, place) =>
    booked('accessory', 500, { description: `Part ${place}`, billed: true }),
  );
  await open(DeliveryFormScreen, { vasLines });
  await screen.findByText('Allowed ₹5,000');
  textFields.MoneyInput.mockClear();
  await fill('Tax', '7');
  await screen.findByText('Due ₹9,08,007');
  expect(textFields.MoneyInput.mock.calls.map(([{ label }]) => label)).toEqual(['Tax']);
});

test('a correction can clear the VIN, and names the revision that it changes', async () => {
  const { sent } = await open(BookingCorrectionScreen);
  await fill('VIN', '');
  await fill('Reason', 'Another car was allotted');
  await press('Save correction');
  await waitFor(() => expect(sent(CORRECT)).toMatchObject([{ vin: null, revision: 1 }]));
});

test('a payer other than the customer is marked as a third party', async () => {
  const { sent } = await open(PaymentFormScreen);
  await press('In full: ₹8,96,000');
  await press('UPI', 'radio');
  await fill('Paid by', 'Vikram Rao');
  await press('Save payment');
  await waitFor(() => expect(sent(PAY)).toMatchObject([{ amount: 896_000, mode: 'upi', thirdParty: true }]));
});

test('an admin reads the discounts, where "not checked" is not "passed", and is offered no action', async () => {
  const discountLines = [...booking.discountLines, booked('loyalty', 3000, { approvedBy: 'GM' })];
  await open(BookingDetailScreen, { discountLines }, { user: admin, params: { id, tab: 'Discounts' } });
  await screen.findByText('No scheme of this kind has been set up');
  expect(screen.getAllByText('Passed')).toHaveLength(1);
  expect(screen.queryByText('Record delivery')).toBeNull();
});
