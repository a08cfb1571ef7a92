import { outlet, press, renderScreen, screen, tl } from '../../testing';
import { DiscountReportScreen } from './DiscountReportScreen';
import { shortRupees } from './figures';
import { periodOn, trendOf } from './periods';

const period = { from: '2026-01-01', to: '2026-01-31' };
const totals = {
  bookingCount: 4,
  givenAmount: 23_000,
  atStakeAmount: 3000,
  breachAmount: 0,
  recoveredAmount: 0,
};
const group = (key, name, more) => [{ key, name, ...totals, ...more }];
const report = {
  ...period,
  totals,
  byOutlet: group(outlet.id, outlet.name),
  byModel: group('aria', 'Aria'),
  byKind: group('buffer', 'Buffer'),
  byApprover: group('gm', 'GM', { fullBufferCount: 3, usesFullBuffer: true }),
  byDay: group('2026-01-30'),
};

test('points out a full-buffer habit, and a figure opens its bookings', async () => {
  const replies = { 'GET /reports/discounts': report };
  const { opened } = await renderScreen(DiscountReportScreen, { user: tl, params: period, replies });
  await screen.findByText('3 of 4 cars that they approved');
  await press('Model', 'radio');
  await press('Aria, At stake ₹3,000');
  expect(opened).toEqual([
    { name: 'ReportBookings', params: { ...period, figure: 'atStakeAmount', model: 'Aria' } },
  ]);
});

test('periods follow the Indian financial year', () => {
  expect(periodOn('2027-03-31', 'year').from).toBe('2026-04-01');
  expect(periodOn('2027-04-01', 'year').from).toBe('2027-04-01');
  expect(periodOn('2027-03-31', 'quarter').from).toBe('2027-01-01');
  expect(periodOn('2028-03-31', 'last_month')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('the opening period has 30 days, also on the first of a month', () => {
  expect(periodOn('2027-03-01', 'recent')).toEqual({ from: '2027-01-31', to: '2027-03-01' });
});

test("a trend's last span ends with the period", () => {
  const { unit, spans } = trendOf(report);
  expect([unit, spans.length]).toEqual(['week', 5]);
  expect(spans.at(-1)).toMatchObject({ from: '2026-01-29', to: '2026-01-31', givenAmount: 23_000 });
});

test('large amounts shorten to lakhs and crores', () => {
  expect([0.01, 45_000.4, 125_400, 9_999_999].map(shortRupees)).toEqual([
    '₹0.01',
    '₹45,000',
    '₹1.25 L',
    '₹1 Cr',
  ]);
});
