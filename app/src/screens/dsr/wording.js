import { formatDay, formatInstant } from '#core/days.js';
import { formatRupees } from '#core/money.js';

/** A figure as JSON carries it, with the cash tally in rupees. */
export function figure(field, value) {
  if (value === null || value === undefined) return '—';
  return field === 'cashTally' ? formatRupees(value) : String(value);
}

export const dayTitle = (day) => formatDay(day, 'ddd, D MMM YYYY');
export const dayAndTime = (instant, timeZone) => formatInstant(instant, timeZone, 'D MMM, h:mm a');

const PHOTO_PROBLEMS = {
  blurred: { title: 'The photo looks blurred', advice: 'Hold the phone still and let it focus.' },
  dark: { title: 'The photo is dark', advice: 'Turn the torch on, or move to better light.' },
  cut_off: { title: 'Part of the sheet may be cut off', advice: 'Keep all four corners inside the frame.' },
  not_a_dsr: { title: 'This does not look like a DSR', advice: 'Check that it is the Daily Sales Report.' },
  unreadable: { title: 'The photo is damaged', advice: 'It could not be opened. Take it again.' },
};

/** `{ title, advice }` for each warning that a better photo would cure. */
export const photoProblems = (warnings) => warnings.map((code) => PHOTO_PROBLEMS[code]).filter(Boolean);

/** How far a submitted figure is from the system's, such as `₹10,000 over`. */
export function gapIn({ extracted, system }, field) {
  const gap = extracted[field] - system[field];
  return `${figure(field, Math.abs(gap))} ${gap > 0 ? 'over' : 'short'}`;
}
