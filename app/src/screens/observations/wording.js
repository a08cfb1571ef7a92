import { formatDay } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { countOf } from '#core/text.js';
import { dotted } from '../../utils';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export const ruleTitle = (rule) => (rule === 'manual' ? 'Manual observation' : labelOf(rule));

/** The record that an observation is about, in a few words. */
export function recordTitle({ bookingNo, customerName, reportDate }) {
  if (bookingNo) return dotted(bookingNo, customerName);
  return reportDate ? `DSR of ${formatDay(reportDate)}` : 'Gate pass';
}

export function spanOf(seconds) {
  if (seconds < 59.5 * MINUTE) return `${Math.max(1, Math.round(seconds / MINUTE))} min`;
  if (seconds < 36 * HOUR) return countOf(Math.round(seconds / HOUR), 'hour');
  return countOf(Math.round(seconds / DAY), 'day');
}

export function dueOf({ dueAt }, now = Date.now()) {
  const seconds = (Date.parse(dueAt) - now) / 1000;
  return seconds < 0
    ? { label: `Overdue by ${spanOf(-seconds)}`, tone: 'danger', icon: 'alarm' }
    : { label: `Due in ${spanOf(seconds)}`, tone: 'neutral', icon: 'schedule' };
}

export const turnOf = ({ waitingOn, waitingOnMe }) =>
  waitingOnMe
    ? { label: 'Waiting on you', tone: 'warning', icon: 'front-hand' }
    : { label: `Waiting on ${waitingOn.toUpperCase()}`, tone: 'neutral', icon: 'hourglass-empty' };
