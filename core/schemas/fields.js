/** The kinds of input that forms and requests share. */
import { z } from 'zod';
import { parseDay } from '../days.js';
import { limits } from '../limits.js';
import { parseMoney } from '../money.js';
import { characterCount } from '../text.js';
import { isVin, normalizeVin } from '../vin.js';

const isBlank = (value) => value === null || (typeof value === 'string' && value.trim() === '');

function refuse(context, message) {
  context.issues.push({ code: 'custom', message, input: context.value });
  return z.NEVER;
}

/** Text as given. PostgreSQL cannot store a NUL, so no database gets one. */
export const anyText = (missing = 'Fill this in') =>
  z.string(missing).refine((value) => !value.includes('\0'), 'Text cannot contain a NUL character');

/** Trimmed text of 1 to `max` characters. */
export const text = (max = limits.nameLength, missing = 'Fill this in') =>
  anyText(missing)
    .trim()
    .min(1, missing)
    .refine((value) => characterCount(value) <= max, `Use at most ${max} characters`);

export const longText = (missing) => text(limits.textLength, missing);
export const reason = longText('Give a reason');

/** May be left out. Blank or null means "none" and comes out as null, so that an edit can clear it. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

export const id = z.guid('Choose one from the list').toLowerCase();
export const oneOf = (codes) => z.enum(codes, `Choose one of: ${codes.join(', ')}`);

/** Rupees in, as a number or as typed; paise out. */
export const money = z.union([z.number(), z.string()], 'Enter an amount').transform((value, context) => {
  const { paise, problem } = parseMoney(value);
  return problem ? refuse(context, problem) : paise;
});

/** A whole number, as a number or as typed. */
export const count = (min = 0, max = 9999) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  const typed = (value) => (typeof value === 'string' && !isBlank(value) ? Number(value) : value);
  return z.preprocess(typed, z.int(message).min(min, message).max(max, message));
};

export const day = z
  .string('Enter a date')
  .transform((value, context) => parseDay(value) ?? refuse(context, 'Enter a real date, such as 25-11-2026'));

export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
    'Enter a date and time',
  )
  .transform((value) => new Date(value).toISOString());

export const vin = z
  .string('Enter the VIN')
  .transform(normalizeVin)
  .refine(isVin, 'A VIN has 17 letters and digits, without I, O or Q');

export const chassisNo = text(40).transform(normalizeVin);

export const mediaKey = text(80, 'Attach a file');

/** `true` or `false` in a query string. */
export const flag = z.stringbool();

/** Asking for more than a page holds loses nothing: the rest follows under `next`. */
const pageSize = count(1, 1_000_000_000).transform((asked) => Math.min(asked, limits.pageSize));

/** A list's query: paging and the given filters, each of which may be left out. */
export const listQuery = (filters = {}) =>
  z
    .object({ ...filters, after: anyText() })
    .partial()
    .extend({ limit: pageSize.prefault(50) });

/** A failed parse as `{ 'priceLines.0.amount': message }`, with the first message for each field. */
export function fieldErrors(error) {
  const pairs = error.issues.map((issue) => [issue.path.join('.'), issue.message]);
  return Object.fromEntries(pairs.reverse());
}
