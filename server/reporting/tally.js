/** Adds sales up into the report, keeping only one entry for each group. */
import { NO_APPROVER } from '#core/discountReport.js';
import { labelOf } from '#core/labels.js';

/** Fewer cars than this show no habit. */
const HABIT_CARS = 3;

const noFigures = () => ({
  bookingCount: 0,
  givenAmount: 0,
  atStakeAmount: 0,
  breachAmount: 0,
  recoveredAmount: 0,
});

function add(group, lines) {
  group.bookingCount += 1;
  for (const line of lines) {
    group.givenAmount += line.givenAmount;
    group.atStakeAmount += line.atStakeAmount;
    group.breachAmount += line.breachAmount;
    group.recoveredAmount += line.recoveredAmount;
  }
  return group;
}

function groupOf(groups, key, name, more) {
  if (!groups.has(key)) groups.set(key, { key, name, ...noFigures(), ...more });
  return groups.get(key);
}

function splitBy(field, lines) {
  const firsts = lines.filter((line, at) => lines.findIndex((other) => other[field] === line[field]) === at);
  return firsts.map((first) => [first, lines.filter((line) => line[field] === first[field])]);
}

const largestFirst = (groups) =>
  [...groups.values()].sort(
    (one, other) => other.givenAmount - one.givenAmount || (one.name < other.name ? -1 : 1),
  );

const usesFullBuffer = ({ name, bookingCount, fullBufferCount }) =>
  name !== NO_APPROVER && fullBufferCount >= HABIT_CARS && fullBufferCount * 2 > bookingCount;

export function newTally(outletNames) {
  const totals = noFigures();
  const [outlets, models, kinds, approvers, days] = Array.from({ length: 5 }, () => new Map());

  function addSale({ outletId, modelKey, model, day, lines, fullBuffer }) {
    add(totals, lines);
    add(groupOf(outlets, outletId, outletNames.get(outletId)), lines);
    add(groupOf(models, modelKey, model), lines);
    add(groupOf(days, day), lines);
    for (const [{ kind }, own] of splitBy('kind', lines)) {
      add(kinds.get(kind) ?? groupOf(kinds, kind, labelOf(kind)), own);
    }
    for (const [{ approverKey, approvedBy }, own] of splitBy('approverKey', lines)) {
      const approver = add(groupOf(approvers, approverKey, approvedBy, { fullBufferCount: 0 }), own);
      const gaveBuffer = own.some((line) => line.kind === 'buffer' && line.givenAmount > 0);
      if (fullBuffer && gaveBuffer) approver.fullBufferCount += 1;
    }
  }

  const report = () => ({
    totals,
    byOutlet: largestFirst(outlets),
    byModel: largestFirst(models),
    byKind: largestFirst(kinds),
    byApprover: largestFirst(approvers).map((each) => ({ ...each, usesFullBuffer: usesFullBuffer(each) })),
    byDay: [...days.values()].reverse(),
  });

  return { addSale, report };
}
