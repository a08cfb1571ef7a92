import { isVin, normalizeVin } from '#core/vin.js';
import { boxAround, dropBetween, gapBetween } from './geometry.js';
import { hasKind, placeOfKind } from './labels.js';
import { tradeInTest } from './tradeIn.js';
import { headsColumn, isClaimed, valuesBeneath, valuesRight } from './values.js';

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
    .replace(/^[\s*.#=-]+/, '')
    .split(/[,;(/*]|\.(?:\s|$)/)[0]
    .split(' ')
    .map(normalizeVin);
  const joins = words.map((_, last) => words.slice(0, last + 1).join(''));
  const whole = joins.find((joined, last) => isVin(joined) && (last === 0 || looksLikeVin(joined)));
  const firstWord = words.findIndex((word, place) => place > 0 && /^[A-Z]{2,}$/.test(word));
  const number = whole ?? joins[firstWord < 0 ? words.length - 1 : firstWord - 1];
  return isNumber(number) ? number : null;
}

/** "Chassis / Engine No." holds two numbers, in the label's order. */
function ownPart({ words, meaning }, text) {
  if (!hasKind(words, 'engine')) return text;
  const parts = text.split(/[/,&]/).filter((part) => /\d/.test(part));
  return parts.length === 2 ? parts[placeOfKind(words, 'engine') < placeOfKind(words, meaning) ? 1 : 0] : '';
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

function numbersIn(label, run, cells, alongRow) {
  const found = [];
  for (let at = 0; at < run.length; at++) {
    const cell = run[at];
    const pieced =
      !hasKind(label.words, 'engine') && pieceTogether(cell, alongRow ? run.slice(at + 1) : [], cells);
    const { parts, number } = pieced || { parts: [cell], number: leadingNumber(ownPart(label, cell.text)) };
    if (!number) break;
    found.push({ number, box: boxAround(parts), size: cell.size });
    at += parts.filter((part) => run.includes(part)).length - 1;
  }
  return found;
}

/** Every number under a VIN or chassis label on a page: `{ number, box, meaning, isChassis, tradeIn }`. */
export function findNumbers(cells) {
  const isTradeIn = tradeInTest(cells);
  return cells
    .filter(({ meaning }) => meaning === 'vin' || meaning === 'chassis')
    .flatMap((label) => {
      const right = headsColumn(label, cells) ? [] : numbersIn(label, valuesRight(label, cells), cells, true);
      const found = right.length ? right : numbersIn(label, valuesBeneath(label, cells), cells, false);
      const isChassis = hasKind(label.words, 'chassis');
      const numbers = found.map((value) => ({
        ...value,
        meaning: label.meaning,
        isChassis,
        tradeIn: isTradeIn(label, value),
      }));
      // A table may list several cars. Past the first number, a short one matters only if the first was a trade-in's.
      return numbers.filter(
        ({ number }, at) => at === 0 || numbers[0].tradeIn || number.length >= NEARLY_A_VIN,
      );
    });
}

/** VINs with no label at all, as under a barcode. They count only if the chassis number bears them out. */
export function findBareVins(cells) {
  return cells
    .map((cell) => ({ ...cell, number: normalizeVin(cell.text.replaceAll('*', '')) }))
    .filter((cell) => looksLikeVin(cell.number) && !isClaimed(cell, cells));
}

const agreed = (found) =>
  found.every(({ number }) => number === found[0].number) ? (found[0] ?? null) : null;

/** The sold car's VIN and chassis number among those found. Rivals leave it unread, even a misprinted one. */
export function chooseNumbers(found, bareVins) {
  const tradeIns = found.filter(({ tradeIn }) => tradeIn);
  const own = found.filter(({ number }) => !tradeIns.some((tradeIn) => tradeIn.number.endsWith(number)));
  const long = own.filter(({ number }) => number.length >= NEARLY_A_VIN);
  const chassisNumbers = own.filter(({ isChassis }) => isChassis);
  const chassis =
    agreed(chassisNumbers.filter(({ number }) => number.length < VIN_LENGTH)) ?? agreed(chassisNumbers);
  const borneOut = bareVins.filter(({ number }) => chassis && number.endsWith(chassis.number));
  const vin = agreed(long.length ? long : borneOut);
  return { vin, chassis: long.length && !vin ? null : chassis };
}
