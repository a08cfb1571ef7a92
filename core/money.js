/** Money is whole paise inside the product, and a number of rupees in JSON. */

export const MAX_PAISE = 100 * 1e7 * 100;

const DECORATION = /^(?:₹|rs\.?|inr)\s*|\s*\/[-=]?$/gi;
const PLAIN_OR_GROUPED = /^(?:\d+|\d{1,3}(?:,\d{3})+|\d{1,2}(?:,\d{2})+,\d{3})$/;

export const toPaise = (amount) => Math.round(amount * 100);
export const toRupees = (paise) => paise / 100;
export const sumAmounts = (lines) => lines.reduce((sum, line) => sum + line.amount, 0);

/** Reads rupees as people type them. Gives `{paise}`, or `{problem}` with the reason for refusing. */
export function parseMoney(input) {
  // A spreadsheet's sums carry float dust beyond the paise.
  const typed = typeof input === 'number' ? String(Number(input.toFixed(4))) : input;
  const text = typed.trim().replace(DECORATION, '');
  if (text === '') return { problem: 'Enter an amount' };
  if (text.startsWith('-')) return { problem: 'An amount cannot be negative' };

  const [, whole, fraction = ''] = /^([\d,]+)(?:\.(\d*))?$/.exec(text) ?? [];
  if (!whole) return { problem: 'Enter an amount in figures, such as 1,25,000' };
  if (!PLAIN_OR_GROUPED.test(whole)) {
    return { problem: 'The commas are out of place. Write 1,25,000 or 125000, and use a point for paise' };
  }
  if (/[1-9]/.test(fraction.slice(2))) return { problem: 'An amount has at most two decimals' };

  const paise = Number(whole.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0').slice(0, 2));
  return paise > MAX_PAISE ? { problem: 'An amount cannot be above ₹100 crore' } : { paise };
}

/** Paise as ₹11,23,000, with decimals only where there are paise. */
export function rupees(paise) {
  const size = Math.abs(paise);
  const whole = String(Math.floor(size / 100)).replace(/\B(?=(?:\d{2})*\d{3}$)/g, ',');
  const fraction = size % 100 ? `.${String(size % 100).padStart(2, '0')}` : '';
  return `${paise < 0 ? '−' : ''}₹${whole}${fraction}`;
}

/** The same for a number of rupees, as JSON carries it. */
export const formatRupees = (amount) => rupees(toPaise(amount));

const MONEY_FIELDS = new Set([
  'amount',
  'balance',
  'bookedValuation',
  'bufferDiscountMax',
  'cashTally',
  'due',
  'exShowroom',
  'finalValuation',
  'limit',
  'paid',
  'priceVarianceAbs',
  'variance',
]);

/** A field holds money if it is named above or its name ends in `Amount`. */
const isMoneyField = (name) => MONEY_FIELDS.has(name) || name.endsWith('Amount');

function convertMoney(value, convert) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => convertMoney(item, convert));
  const converted = {};
  for (const name in value) {
    const item = value[name];
    converted[name] =
      typeof item === 'number' && isMoneyField(name) ? convert(item) : convertMoney(item, convert);
  }
  return converted;
}

/** A copy of a record with every money field, at any depth, turned from paise into rupees. */
export const inRupees = (record) => convertMoney(record, toRupees);

/** The reverse, for handing JSON to the audit rules. */
export const inPaise = (record) => convertMoney(record, toPaise);
