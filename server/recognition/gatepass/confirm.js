import { normalizeVin } from '#core/vin.js';
import { looksLikeVin } from './numbers.js';
import { lookCloser } from './scan.js';

const VIEWS = [
  { height: 30, stretch: 1 },
  { height: 40, stretch: 1.25 },
  { height: 24, stretch: 1.1 },
  { height: 48, stretch: 0.9 },
  { height: 34, stretch: 0.8 },
  { height: 56, stretch: 1.05 },
];
// The views after these are used only while the vote is short.
const USUAL_VIEWS = 4;
const VOTES = 3;
const VIN_LENGTH = 17;

/** No VIN has an O or an I. An O is a zero, but an I could be a J or a T, except in the serial number. */
const mend = (text) => text.replaceAll('O', '0').replace(/I(?=[I\d]{0,4}$)/g, '1');
const majority = (all) => all.find((one) => all.filter((other) => other === one).length >= VOTES) ?? null;
const differences = (a, b) => [...a].filter((character, at) => character !== b[at]).length;

/** The stretch of a line most like the first reading. The line may also hold an end of its label. */
function likeliest(lines, first, length) {
  const runs = lines.flatMap(({ text }) => normalizeVin(text).split(/[^A-Z\d]/));
  const stretches = [...runs, runs.join('')]
    .filter((run) => run.length >= length)
    .flatMap((run) => [run.slice(-length), run.slice(0, length)].map(mend));
  const distance = (stretch) =>
    Math.min(differences(stretch, first), differences(stretch, first.padStart(length)));
  const [nearest] = stretches.sort((a, b) => distance(a) - distance(b));
  // A line that lost a character at one end is no second opinion: every place in it has shifted.
  return nearest && first.length === length && distance(nearest) > length / 2 ? null : nearest;
}

async function readings(scan, found, { length, isPossible }, readLines) {
  const first = mend(found.number);
  const all = [first].filter(isPossible);
  for (const [count, view] of VIEWS.entries()) {
    if (count >= USUAL_VIEWS && majority(all)) break;
    const reading = likeliest(await lookCloser(scan, found, view, readLines), first, length);
    if (reading && isPossible(reading)) all.push(reading);
  }
  return all;
}

/** A scanned VIN stands only if at least three readings give it and none gives another. */
async function confirmVin(scan, found, readLines) {
  const vins = await readings(scan, found, { length: VIN_LENGTH, isPossible: looksLikeVin }, readLines);
  // A crop may clip the maker's first letter, so that one alone is left to the majority.
  return new Set(vins.map((vin) => vin.slice(1))).size === 1 ? majority(vins) : null;
}

async function confirmChassis(scan, found, readLines) {
  return majority(
    await readings(scan, found, { length: found.number.length, isPossible: Boolean }, readLines),
  );
}

/** In many fonts a capital I and a small l are the same stroke. */
const mendName = (name) =>
  name.replace(/\.(?=\p{Lu})/gu, '. ').replace(/\bl|(?<=\p{Lu})[li](?=\p{Lu})/gu, 'I');

/** Looks again at the values that came from scanned pages. `scans` holds those pages by their index. */
export async function confirmScanned({ values, found: { vin, chassis, customer } }, scans, readLines) {
  const checked = { ...values };
  const scanOf = (found) => found && scans.get(found.page);
  if (scanOf(vin)) checked.vin = await confirmVin(scanOf(vin), vin, readLines);
  if (scanOf(customer)) checked.customerName = mendName(customer.name);
  if (!scanOf(chassis)) return checked;
  if (chassis.number === vin?.number) return { ...checked, chassisNo: checked.vin };

  checked.chassisNo = await confirmChassis(scanOf(chassis), chassis, readLines);
  if (!checked.vin || !checked.chassisNo) return checked;
  // The chassis number repeats the end of the VIN, so a small difference is a slip in one of the two.
  const slips = differences(checked.vin.slice(-checked.chassisNo.length), checked.chassisNo);
  return slips === 1 || slips === 2 ? { ...checked, vin: null, chassisNo: null } : checked;
}
