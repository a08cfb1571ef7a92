export const FIELDS = ['dmsBookings', 'deliveries', 'ndcCount', 'cashTally'];
export const COUNT_FIELDS = FIELDS.slice(0, 3);
const NOTES = [500, 200, 100, 50, 20, 10];

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
export const someCount = (chance) => (chance.odds(0.1) ? 0 : chance.whole(1, chance.odds(0.65) ? 9 : 32));

export function someAmount(chance) {
  const step = chance.pick([1, 10, 50, 100, 500, 1000]);
  return Math.round(chance.between(2000, chance.pick([90000, 600000, 1500000])) / step) * step;
}

/** A day's true values. */
export function someDay(chance) {
  const paise = chance.odds(0.07) ? chance.pick([0.25, 0.5, 0.75]) : 0;
  return {
    reportDate: new Date(Date.UTC(2026, 8, chance.whole(1, 120))).toISOString().slice(0, 10),
    dmsBookings: someCount(chance),
    cashTally: chance.odds(0.03) ? 0 : someAmount(chance) + paise,
    deliveries: someCount(chance),
    ndcCount: someCount(chance),
  };
}

/** Shares a total among rows, as among car models. */
export function shareOut(chance, total, rows) {
  const shares = Array(rows).fill(0);
  const step = total > 1000 ? 500 * Math.ceil(total / 10000) : 1;
  for (let left = total; left > 0; left -= step) shares[chance.whole(0, rows - 1)] += Math.min(step, left);
  return shares;
}

/** Notes and coins that add up to the amount. */
export function countCash(chance, rupees) {
  let left = rupees;
  const notes = NOTES.map((note) => {
    const count = Math.floor((left * (note === 10 ? 1 : chance.between(0.75, 0.97))) / note);
    left -= count * note;
    return { note, count, amount: count * note };
  });
  return { notes, coins: left };
}
