// Texts here are in the number model's alphabet: digits, `, . / - =`, ₹ for any rupee sign, N for Nil, ? for the
// rest. Each grammar lists the values that a text can mean, as `[value, plausibility]` with 1 for ordinary writing.

const MAX_RUPEES = 1e9;
const NOTHING = /^₹?\.?(-{0,2}N[./=-]*|-{1,4})$/;

function countPlausibility(digits) {
  if (digits.length === 3) return digits.startsWith('0') ? 0.1 : 0.02;
  return Number(digits) < 40 ? 1 : 0.15;
}

export function parseCount(text) {
  if (NOTHING.test(text)) return [[0, 1]];
  const [, before, digits, after] = text.match(/^([.,=-]*)(\d{1,3})([.,/=-]*)$/) ?? [];
  if (!digits) return [];
  return [
    [
      Number(digits),
      countPlausibility(digits) * (before ? 0.3 : 1) * (after.includes('/') ? 0.05 : after ? 0.5 : 1),
    ],
  ];
}

function groupingPlausibility(rupees) {
  if (/^0\d/.test(rupees) && /[1-9]/.test(rupees)) return 0.02;
  if (/^(\d+|\d{1,2}(,\d\d)*,\d{3}|\d{1,3}(,\d{3})+)$/.test(rupees)) return 1;
  // A comma was missed, but those that remain stand where commas do.
  if (/^\d+(,\d{3}|,\d{5}|,\d\d,\d{3})$/.test(rupees)) return 0.25;
  return /^\d+(,\d+)+$/.test(rupees) ? 0.004 : 0;
}

/** A day's cash is seldom under a hundred rupees or over fifty lakh. */
const sizePlausibility = (rupees) =>
  rupees === 0 ? 1 : rupees < 100 ? 0.1 : rupees < 2e6 ? 1 : rupees < 5e6 ? 0.4 : rupees < 1e7 ? 0.1 : 0.01;

function amountsIn(figure) {
  const readings = [[figure, '', 1]];
  const [, rupees, point, paise] = figure.match(/^(.+)([,=/-])(\d\d)$/) ?? [];
  if (paise)
    readings.push([rupees, paise, (point === '/' ? 0.2 : 1) * (/00|25|50|75/.test(paise) ? 1 : 0.3)]);
  // A decimal point is the easiest mark to lose.
  if (/(,\d{3}|\d{5})(00|25|50|75)$/.test(figure))
    readings.push([figure.slice(0, -2), figure.slice(-2), 0.02]);
  return readings.map(([whole, fraction, plausibility]) => {
    const value = Number(`${whole.replace(/\D/g, '')}.${fraction || 0}`);
    return [value, plausibility * groupingPlausibility(whole) * sizePlausibility(value)];
  });
}

export function parseAmount(text) {
  if (NOTHING.test(text)) return [[0, 1]];
  const [, figure, ending] =
    text.replaceAll('.', ',').match(/^[,=-]*₹?[,=-]*(\d(?:[\d,=/-]*\d)?)([,/=-]*)$/) ?? [];
  if (!figure) return [];
  // The stroke of a closing "/-" is easily taken for a 1.
  const endsLikeStroke = figure.endsWith('1') && /^[=-]/.test(ending);
  const asWritten = amountsIn(figure).map(([value, plausibility]) => [
    value,
    plausibility * (endsLikeStroke ? 0.05 : 1),
  ]);
  const withoutStroke = endsLikeStroke && figure.length > 1 ? amountsIn(figure.slice(0, -1)) : [];
  return [...asWritten, ...withoutStroke].filter(
    ([value, plausibility]) => plausibility > 0 && value <= MAX_RUPEES,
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
    .replace(/0ct/, 'oct')
    .replace(/n0v/, 'nov');
  for (const [form, plausibility] of DATE_FORMS) {
    const { day, month, year } = bare.match(form)?.groups ?? {};
    const iso = day && isoDay(day, Number(month) || MONTHS.indexOf(month) + 1, year);
    if (iso) return [[iso, plausibility]];
  }
  return [];
}
