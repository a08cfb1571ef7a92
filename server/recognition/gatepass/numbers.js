import { isVin, normalizeVin } from '#core/vin.js';
import { boxAround, dropBetween, gapBetween, sameRow } from './geometry.js';
import { hasKind, NUMBERS, placeOfKind } from './labels.js';
import { tradeInTest } from './tradeIn.js';
import { labelsAround, placesFor, valuesBeneath } from './values.js';

const VIN_LENGTH = 17;
const NEARLY_A_VIN = 14;
const PIECE_GAP = 3;

const isNumber = (text) => /^(?=.*\d)[A-Z\d]{5,20}$/.test(text);

/** A maker's code first and a serial number last. Asked of a VIN that was pieced together or scanned. */
export const looksLikeVin = (text) =>
  isVin(text) && /^[1-9A-Z][A-Z\d]{2}.*\d{4}$/.test(text) && /[A-Z].*[A-Z]/.test(text);

/** The number that a text opens with. Its pieces are joined; words after it are left. */
function leadingNumber(text) {
  const words = text
    .replace(/^[^\p{L}\d]+/u, '')
    .split(/[,;()/*]|\.(?:\s|$)/)[0]
    .split(' ')
    .map(normalizeVin);
  const joins = words.map((_, last) => words.slice(0, last + 1).join(''));
  const whole = joins.find((joined, last) => isVin(joined) && (last === 0 || looksLikeVin(joined)));
  const firstWord = words.findIndex((word, place) => place > 0 && /^[A-Z]{2,}$/.test(word));
  const number = whole ?? joins[firstWord < 0 ? words.length - 1 : firstWord - 1];
  return isNumber(number) ? number : null;
}

/** "Chassis / Engine No." and "VIN / Chassis No." may hold two numbers, in the label's order. */
function ownPart({ words, meaning }, text) {
  const named = NUMBERS.filter((kind) => hasKind(words, kind));
  const order = named.sort((a, b) => placeOfKind(words, a) - placeOfKind(words, b));
  const parts = text.split(/[/,&]/).filter((part) => /\d/.test(part));
  if (order.length > 1 && parts.length === order.length) return parts[order.indexOf(meaning)];
  return named.includes('engine') ? '' : text;
}

/** A VIN printed in pieces: spread along the row, or wrapped onto a second line. */
function pieceTogether(first, row, cells) {
  const pieces = [first];
  for (const cell of row) {
    if (gapBetween(pieces.at(-1), cell) > PIECE_GAP * first.size) break;
    pieces.push(cell);
  }
  const wrapped = valuesBeneath(first, cells).filter((cell) => dropBetween(first, cell) < 0.6 * first.size);
  const tries = [...pieces.map((_, last) => pieces.slice(0, last + 1)), [first, ...wrapped]];
  const joined = tries.map((parts) => ({
    parts,
    number: normalizeVin(parts.map(({ text }) => text).join('')),
  }));
  return joined.find(({ number }) => looksLikeVin(number));
}

function numbersIn(label, run, cells) {
  const found = [];
  for (let at = 0; at < run.length; at++) {
    const cell = run[at];
    const row = run.slice(at + 1).filter((next) => sameRow(cell, next));
    const pieced = !hasKind(label.words, 'engine') && pieceTogether(cell, row, cells);
    const { parts, number } = pieced || { parts: [cell], number: leadingNumber(ownPart(label, cell.text)) };
    if (!number) break;
    found.push({ number, box: boxAround(parts), size: cell.size });
    at += parts.filter((part) => run.includes(part)).length - 1;
  }
  return found;
}

/** A label that names both numbers is read once for each. */
const perNumber = (label) =>
  label.meaning === 'vin' && hasKind(label.words, 'chassis')
    ? [label, { ...label, meaning: 'chassis' }]
    : [label];

/** Every number under a VIN or chassis label on a page: `{ number, box, isChassis, tradeIn }`. */
export function findNumbers(cells) {
  const tradeInSign = tradeInTest(cells);
  function numbersOf(label, places) {
    const found =
      places.map((run) => numbersIn(label, run, cells)).find((numbers) => numbers.length > 0) ?? [];
    const isChassis = label.meaning === 'chassis';
    const numbers = found.map((value) => ({ ...value, isChassis, tradeIn: tradeInSign(label, value) }));
    // A table may list several cars. Past the first number, a short one matters only if the first was a trade-in's.
    return numbers.filter(
      ({ number }, at) => at === 0 || numbers[0].tradeIn || number.length >= NEARLY_A_VIN,
    );
  }
  return cells
    .filter(({ meaning }) => meaning === 'vin' || meaning === 'chassis')
    .flatMap((label) => perNumber(label).flatMap((each) => numbersOf(each, placesFor(label, cells))));
}

/** VINs under no known label, as beneath a barcode. They count only if the chassis number bears them out. */
export function findBareVins(cells) {
  return cells.flatMap((cell) => {
    const words = cell.text.split(/[^a-z\d-]+/i);
    const number = [words.join(''), ...words].map(normalizeVin).find(looksLikeVin);
    const labels = number ? labelsAround(cell, cells) : [];
    if (!number || labels.some(({ words }) => hasKind(words, 'engine') || hasKind(words, 'event'))) return [];
    return [{ ...cell, number, tradeIn: hasKind(labels[0]?.words ?? [], 'tradeIn') && 'named' }];
  });
}

const isLong = ({ number }) => number.length >= NEARLY_A_VIN;

const agreed = (found) =>
  found.every(({ number }) => number === found[0].number) ? (found[0] ?? null) : null;

/** The sold car's VIN and chassis number among those found. Rivals leave it unread, even a misprinted one. */
export function chooseNumbers(found, bareVins) {
  const suspects = [...found, ...bareVins].filter(({ tradeIn }) => tradeIn);
  const named = suspects.filter(({ tradeIn }) => tradeIn === 'named');
  // Once the trade-in's VIN is named as such, another that merely follows it is not the trade-in's too.
  const tradeIns = named.some(isLong) ? named : suspects;
  const own = found.filter(({ number }) => !tradeIns.some((tradeIn) => tradeIn.number.endsWith(number)));
  const long = own.filter(isLong);
  const endsVin = ({ number }) => long.some((vin) => vin.number.endsWith(number));
  const chassisNumbers = own.filter((each) => each.isChassis && (!each.tradeIn || endsVin(each)));
  const chassis =
    agreed(chassisNumbers.filter(({ number }) => number.length < VIN_LENGTH)) ?? agreed(chassisNumbers);
  const borneOut = bareVins.filter(({ number }) => chassis && number.endsWith(chassis.number));
  const vin = agreed(long.length ? long : borneOut);
  return { vin, chassis: long.length && !vin ? null : chassis };
}
