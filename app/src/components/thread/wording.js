import { addDays, dayOf, formatInstant, today } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';

/** "Today, 4:05 pm", with a date only before yesterday and a year only before this one. It never wraps. */
export function timeOf(instant, timeZone) {
  const [day, now] = [dayOf(instant, timeZone), today(timeZone)];
  const recent = { [now]: '[Today]', [addDays(now, -1)]: '[Yesterday]' }[day];
  const date = recent ?? (day.slice(0, 4) === now.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
  return formatInstant(instant, timeZone, `${date}, h:mm a`).replaceAll(' ', '\u00A0');
}

export function resolutionTitle({ outcome, recoveredAmount }) {
  if (outcome === 'recovered') return `Resolved: ${formatRupees(recoveredAmount)} recovered`;
  return outcome ? `Resolved: ${labelOf(outcome).toLowerCase()}` : 'Resolved';
}
