import { addDays, daysBetween, formatDay } from '#core/days.js';
import { addMonths, firstDayOf, lastDayOf, monthOf } from '#core/months.js';

const APRIL = 4;

export const PERIODS = [
  { value: 'recent', label: '30 days' },
  { value: 'month', label: 'This month' },
  { value: 'last_month', label: 'Last month' },
  { value: 'quarter', label: 'This quarter' },
  { value: 'year', label: 'Financial year' },
];

/** A named period's days, as of `day`. India's financial year starts in April. */
export function periodOn(day, period) {
  if (period === 'recent') return { from: addDays(day, -29), to: day };
  const sinceApril = (Number(day.slice(5, 7)) - APRIL + 12) % 12;
  const monthsBack = { last_month: 1, quarter: sinceApril % 3, year: sinceApril }[period] ?? 0;
  const first = addMonths(monthOf(day), -monthsBack);
  return { from: firstDayOf(first), to: period === 'last_month' ? lastDayOf(first) : day };
}

export const formatPeriod = ({ from, to }) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;

/** Each suits a period of up to `days`, and so gives about a dozen bars at most. */
const STEPS = [
  { unit: 'day', days: 12, pattern: 'D', endOf: (day) => day },
  { unit: 'week', days: 45, pattern: 'D MMM', endOf: (day) => addDays(day, 6) },
  { unit: 'month', days: 366, pattern: 'MMM', endOf: (day) => lastDayOf(monthOf(day)) },
  { unit: 'year', days: Infinity, pattern: 'YYYY', endOf: (day) => `${day.slice(0, 4)}-12-31` },
];

/** The report's days, summed into `spans` of one `unit` each. */
export function trendOf({ from, to, byDay }) {
  const { unit, pattern, endOf } = STEPS.find(({ days }) => daysBetween(from, to) < days);
  const spans = [];
  for (let start = from; daysBetween(start, to) >= 0; start = addDays(endOf(start), 1)) {
    const span = { from: start, to: endOf(start) < to ? endOf(start) : to };
    const days = byDay.filter(({ key }) => key >= span.from && key <= span.to);
    const sum = (figure) => days.reduce((total, day) => total + day[figure], 0);
    spans.push({
      ...span,
      label: formatDay(start, pattern),
      givenAmount: sum('givenAmount'),
      atStakeAmount: sum('atStakeAmount'),
    });
  }
  return { unit, spans };
}
