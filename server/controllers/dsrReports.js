import { addDays, dayOf } from '#core/days.js';
import { byField } from '#core/dsr.js';
import { sumBy } from '#core/sums.js';
import { dsrStatuses, outcomeCounts } from '../models/dsrs.js';
import { ownOutlets } from '../models/outlets.js';
import { chosenOutlets } from './outletChecks.js';

const NOT_HANDED_IN = ['missing', 'draft', 'rejected'];

/** Outlets in different time zones may be on different days. */
const latestToday = ({ now }, outlets) =>
  outlets
    .map(({ timeZone }) => dayOf(now, timeZone))
    .sort()
    .at(-1) ?? dayOf(now);

function gridRow({ now }, outlet, days, latest) {
  const today = dayOf(now, outlet.timeZone);
  const opened = dayOf(outlet.createdAt, outlet.timeZone);
  const cells = days.map((day) => {
    const dsr = latest.get(`${outlet.id} ${day}`);
    if (dsr) return { day, status: dsr.status, dsrId: dsr.id };
    if (day < opened || day > today) return { day, status: 'not_expected' };
    return { day, status: day === today ? 'due_today' : 'missing' };
  });
  const missing = cells.filter(({ day, status }) => day < today && NOT_HANDED_IN.includes(status)).length;
  return { outletId: outlet.id, outletName: outlet.name, missing, cells };
}

/** Each outlet's DSR, or the lack of one, on each of `days` days up to `to`. */
export async function showDsrGrid(context, { outletId, days: length, to }) {
  const outlets = await chosenOutlets(context, outletId);
  const last = to ?? latestToday(context, outlets);
  const days = Array.from({ length }, (_, index) => addDays(last, index + 1 - length));

  const latest = new Map();
  for (const dsr of await dsrStatuses(context, { from: days[0], to: last })) {
    const key = `${dsr.outletId} ${dsr.reportDate}`;
    if (dsr.status !== 'rejected' || (latest.get(key) ?? dsr).status === 'rejected') latest.set(key, dsr);
  }
  return { days, items: outlets.map((outlet) => gridRow(context, outlet, days, latest)) };
}

function tally(groups) {
  const sheetsIn = (some) => sumBy(some, ({ sheets }) => sheets);
  const fields = byField((field) => {
    const count = (...outcomes) =>
      sheetsIn(groups.filter((group) => outcomes.includes(group.readingOutcomes[field])));
    return {
      read: count('kept', 'corrected', 'overruled'),
      changed: count('corrected', 'overruled'),
      overruled: count('overruled'),
    };
  });
  return { sheets: sheetsIn(groups), fields };
}

/** How often PCs changed each field's reading: the reader's record on real paper. */
export async function showReadingAccuracy(context, { days }) {
  const outlets = await ownOutlets(context);
  const to = latestToday(context, outlets);
  const from = addDays(to, 1 - days);
  const groups = await outcomeCounts(context, { from, to });
  const items = outlets.map(({ id, name }) => ({
    outletId: id,
    outletName: name,
    ...tally(groups.filter(({ outletId }) => outletId === id)),
  }));
  return { from, to, overall: tally(groups), items };
}
