/** Days are plain `YYYY-MM-DD` dates in an outlet's time zone. Instants are ISO 8601 text. */
import moment from 'moment';

export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';
export const DAY_MS = 86_400_000;

const DAY = 'YYYY-MM-DD';
const WRITTEN_DAYS = ['D M YYYY', 'D M YY'].concat(
  ['MMM', 'MMMM'].flatMap((month) => [`D ${month} YYYY`, `D ${month} YY`, `${month} D YYYY`]),
);

const clocks = new Map();

function clockIn(timeZone) {
  if (!clocks.has(timeZone)) {
    const digits = {
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    };
    const options = { ...digits, year: 'numeric', hour12: false, timeZone };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return clocks.get(timeZone);
}

/** What the wall clock in a zone shows at an instant, as a UTC moment. Hermes on iOS has no `formatToParts`. */
function wallClock(instant, timeZone) {
  const shown = clockIn(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute, second] = shown.match(/\d+/g).map(Number);
  return moment.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

export function isTimeZone(name) {
  try {
    return Boolean(clockIn(name));
  } catch {
    return false;
  }
}

export const dayOf = (instant, timeZone = DEFAULT_TIME_ZONE) => wallClock(instant, timeZone).format(DAY);
export const today = (timeZone) => dayOf(Date.now(), timeZone);

/** The instant at which the wall clock in a zone shows this day and `HH:mm` or `HH:mm:ss`. */
export function instantAt(day, time = '00:00', timeZone = DEFAULT_TIME_ZONE) {
  const wanted = Date.parse(`${day}T${time}Z`);
  const correct = (guess) => guess + wanted - wallClock(guess, timeZone).valueOf();
  // The second pass settles a guess that fell on the other side of a clock change.
  return new Date(correct(correct(wanted))).toISOString();
}

export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

/** Reads an ISO date or a written one, day first. Gives null for anything else, impossible dates included. */
export function parseDay(text) {
  const words = text
    .toLowerCase()
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/\bsept\b/, 'sep')
    .match(/\d+|[a-z]+/g);
  if (words?.length !== 3) return null;
  // Strict parsing refuses a leading zero on a day or month. A two-digit year keeps its own.
  const isIso = /^\d{4}$/.test(words[0]);
  const bare = words.map((word, place) => (place < 2 || isIso ? word.replace(/^0(?=\d$)/, '') : word));
  const parsed = moment.utc(bare.join(' '), isIso ? 'YYYY M D' : WRITTEN_DAYS, true);
  return parsed.isValid() && parsed.year() >= 1970 ? parsed.format(DAY) : null;
}

export const formatDay = (day, pattern = 'D MMM YYYY') => moment.utc(day).format(pattern);

export const formatInstant = (instant, timeZone = DEFAULT_TIME_ZONE, pattern = 'D MMM YYYY, h:mm a') =>
  wallClock(instant, timeZone).format(pattern);
