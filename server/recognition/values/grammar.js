// Texts here are in the number model's alphabet: digits, `, . / - =`, ₹ for any rupee sign, N for Nil, ? for the
// rest. Each grammar lists the values that a text can mean, as `[value, plausibility]` with 1 for ordinary writing.

const NOTHING = /^₹?\.?(-{0,2}N[./=-]*|-{1,4})$/;

function countPlausibility(digits) {
  if (digits.length === 3) return digits.startsWith('0') ? 0.1 : 0.02;
  return Number(digits) < 40 ? 1 : 0.8;
}

const scaled = (readings, factor) => readings.map(([value, plausibility]) => [value, plausibility * factor]);

export function parseCount(text) {
  if (NOTHING.test(text)) return [[0, 1]];
  const withSlantedOne = /\/(?![=-])/.test(text) ? scaled(parseCount(text.replace('/', '1')), 0.5) : [];
  const [, before, digits, after] = text.match(/^([.,=-]*)(\d{1,3})([.,/=-]*)$/) ?? [];
  if (!digits) return withSlantedOne;
  const tidiness = (before ? 0.3 : 1) * (after.includes('/') ? 0.05 : after ? 0.5 : 1);
  return [[Number(digits), countPlausibility(digits) * tidiness], ...withSlantedOne];
}

function groupingPlausibility(rupees) {
  if (/^0\d/.test(rupees) && /[1-9]/.test(rupees)) return 0.02;
  if (/^(\d+|\d{1,2}(,\d\d)*,\d{3}|\d{1,3}(,\d{3})+)$/.test(rupees)) return 1;
  // A comma was missed, but those that remain stand where commas do.
  if (/^\d+(,\d{3}|,\d{5}|,\d\d,\d{3})$/.test(rupees)) return 0.25;
  return /^\d+(,\d+)+$/.test(rupees) ? 0.004 : 0;
}

// A day's cash is seldom under a hundred rupees or over fifty lakh. Each pair is a limit and the plausibility below it.
const SIZES = [
  [0.01, 1],
  [100, 0.1],
  [5e6, 1],
  [1e7, 0.5],
  [1e8, 0.15],
  [1e9, 0.01],
];
const sizePlausibility = (rupees) => SIZES.find(([limit]) => rupees < limit)?.[1] ?? 0;

const POINTS = { '.': 1, '=': 1, '-': 1, ',': 0.5, '/': 0.2 };

function amountsIn(figure) {
  const readings = [[figure, '', 1]];
  const [, rupees, point, paise] = figure.match(/^(.+)([.,=/-])(\d\d)$/) ?? [];
  if (paise) readings.push([rupees, paise, POINTS[point] * (/00|25|50|75/.test(paise) ? 1 : 0.5)]);
  // A decimal point is the easiest mark to lose.
  if (/(,\d{3}|\d{5})(00|25|50|75)$/.test(figure))
    readings.push([figure.slice(0, -2), figure.slice(-2), 0.02]);
  return readings.map(([whole, fraction, plausibility]) => {
    const value = Number(`${whole.replace(/\D/g, '')}.${fraction || 0}`);
    return [value, plausibility * groupingPlausibility(whole.replaceAll('.', ',')) * sizePlausibility(value)];
  });
}

/** The chance that a figure's last 1 is the stroke of a closing "/-", whose dash may be missing. */
function closingStrokeChance(figure, ending) {
  if (/\d1$/.test(figure) && /^[=-]/.test(ending)) return 0.95;
  return figure.endsWith('001') && !ending.includes('/') ? 0.7 : 0;
}

export function parseAmount(text) {
  if (NOTHING.test(text)) return [[0, 1]];
  const [, figure, ending] = text.match(/^[.,=-]*(?:₹[.,=-]*)?(\d(?:[\d.,=/-]*\d)?)([.,/=-]*)$/) ?? [];
  if (!figure) return [];
  const stroke = closingStrokeChance(figure, ending);
  return [...scaled(amountsIn(figure), 1 - stroke), ...scaled(amountsIn(figure.slice(0, -1)), stroke)].filter(
    ([, plausibility]) => plausibility > 0,
  );
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

function isoDay(day, month, year) {
  const fullYear = Number(year.length === 2 ? `20${year}` : year);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const real = date.getUTCDate() === Number(day) && date.getUTCMonth() === month - 1;
  return real && fullYear >= 2015 && fullYear < 2060 ? date.toISOString().slice(0, 10) : null;
}

// Day first. The later forms allow for separators that were missed or read as a 1.
const DATE_FORMS = [
  [/^(?<day>\d\d?)[.,/-]+(?<month>\d\d?)[.,/-]+(?<year>\d{4}|\d\d)$/, 1],
  [/^(?<year>\d{4})[.,/-](?<month>\d\d)[.,/-](?<day>\d\d)$/, 1],
  [/^(?<day>\d\d?)(st|nd|rd|th)?\W*(?<month>[a-z]{3})[a-z]*\W*(?<year>\d{4}|\d\d)$/, 1],
  [/^(?<month>[a-z]{3})[a-z]*\W*(?<day>\d\d?)(st|nd|rd|th)?\W*(?<year>\d{4})$/, 1],
  [/^(?<day>\d\d)[.,/-]?(?<month>\d\d)[.,/-]?(?<year>\d{4}|\d\d)$/, 0.3],
  [/^(?<day>\d\d)[.,/1-](?<month>\d\d)[.,/1-](?<year>\d{4}|\d\d)$/, 0.1],
];

/** Takes month names too, so it suits either recogniser's text. */
export function parseDate(text) {
  const bare = text
    .toLowerCase()
    .replace(/\s|^\W+|\W+$/g, '')
    .replace(/0(?=ct)|(?<=n)0(?=v)/, 'o');
  for (const [form, plausibility] of DATE_FORMS) {
    const { day, month, year } = bare.match(form)?.groups ?? {};
    const iso = day && isoDay(day, Number(month) || MONTHS.indexOf(month) + 1, year);
    if (iso) return [[iso, plausibility]];
  }
  return [];
}
