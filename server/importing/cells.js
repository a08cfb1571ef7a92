/** Reads one filled cell of each type. Each gives `{ value }` for the row's schema, or `{ problem }`. */
import { addDays, parseDay } from '#core/days.js';
import { DISCOUNT_KINDS } from '#core/sale.js';
import { matchKey } from '#core/text.js';

const NOTHING = /^(?:[-–—]*|n\/?a|n\.a\.|nil|none|null)$/i;
const EVERYTHING = /^(?:\*|(?:all|any|every)(?: (?:model|variant|outlet)s?)?)$/i;
const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/;
const TIME_OF_DAY = /[ T]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]m)?$|T00:00:00(?:\.0+)?Z$/i;

/** A cell as the person sees it, without stray or invisible spaces. */
export function textOf(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#####';
  return String(cell ?? '')
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function money(text, cell) {
  if (text.endsWith('%') || (cell > 0 && cell < 1)) {
    return { problem: 'This looks like a percentage. Write the amount in rupees' };
  }
  if (typeof cell === 'number') return { value: cell };
  if (/\de\+?\d+$/i.test(text))
    return { problem: 'Digits may be lost in this form. Format the cell as a number' };
  if (/\d\.\d{3}\b/.test(text)) {
    return { problem: 'The point could mean thousands or paise. Write 20,000 or 20000.50' };
  }
  // A CSV that is not saved as UTF-8 has a question mark in place of ₹.
  return { value: text.replace(/^\?/, '').replace(/(?<=\d) (?=\d)/g, ',') };
}

function day(text) {
  // A date cell that lost its format shows Excel's count of days. These are the years 2009 to 2064.
  if (/^[45]\d{4}$/.test(text)) return { value: addDays('1899-12-30', Number(text)) };
  const written = text.replace(TIME_OF_DAY, '');
  const value = parseDay(written);
  if (value) return { value };
  const swapped = written.replace(/^(\d{1,2})(\D)(\d{1,2})(?=\D)/, '$3$2$1');
  if (parseDay(swapped))
    return { problem: `This looks month first. Write every date day first, as ${swapped}` };
  return { problem: 'Write a real date, day first, such as 25-11-2026' };
}

function flag(text) {
  if (/^(?:y|yes|true|1|required|✓|✔)$/i.test(text)) return { value: true };
  return /^(?:n|no|false|0|not required)$/i.test(text) ? { value: false } : { problem: 'Write Yes or No' };
}

function kind(text) {
  const value = matchKey(text).replace(/(?:discount|benefit|offer|bonus|scheme)s?$/, '');
  return DISCOUNT_KINDS.includes(value)
    ? { value }
    : { problem: `Write one of: ${DISCOUNT_KINDS.join(', ')}` };
}

function outlet(text, _cell, outlets) {
  const key = matchKey(text);
  const named = outlets.filter(({ id, code, name }) => [id, code, name].map(matchKey).includes(key));
  if (named.length === 1) return { value: named[0].id };
  if (named.length === 0)
    return { problem: 'No outlet has this name or code. Leave it empty for all outlets' };
  return { problem: `This could be ${named.map(({ code }) => code).join(' or ')}. Write the outlet's code` };
}

const READERS = { text: (value) => ({ value }), money, day, flag, kind, outlet };

export function readCell(cell, { type, required }, outlets) {
  const text = textOf(cell);
  if (SPREADSHEET_ERROR.test(text)) return { problem: 'The cell shows an error. Correct its formula' };
  if (text.includes('\ufffd')) return { problem: 'Some letters cannot be read. Save the file as CSV UTF-8' };
  if (NOTHING.test(text)) return required ? { problem: 'Fill this in' } : { value: null };
  if (EVERYTHING.test(text) && !required && type !== 'flag') return { value: null };
  return READERS[type](text, cell, outlets);
}
