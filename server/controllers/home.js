import { dayOf, instantAt } from '#core/days.js';
import { sumBy } from '#core/sums.js';
import { distinctViolations, eachCount, homeCounts } from '../models/homeCounts.js';
import { chosenOutlets } from './outletChecks.js';

const dayStartIn = ({ now }, zone) => instantAt(dayOf(now, zone), '00:00', zone);

async function totalOf(context, items, zone) {
  const outletIds = items.map(({ outletId }) => outletId);
  const violations = await distinctViolations(context, outletIds, dayStartIn(context, zone));
  return {
    ...eachCount((name) => sumBy(items, (item) => item[name])),
    openViolations: violations.total,
    waitingOnMe: sumBy(items, (item) => item.waitingOnMe),
    newToday: {
      ...eachCount((name) => sumBy(items, (item) => item.newToday[name])),
      openViolations: violations.fresh,
    },
  };
}

export async function showHome(context, { outletId }) {
  const outlets = await chosenOutlets(context, outletId);

  const countsByZone = new Map();
  for (const zone of new Set(outlets.map(({ timeZone }) => timeZone))) {
    const ids = outlets.filter(({ timeZone }) => timeZone === zone).map(({ id }) => id);
    countsByZone.set(zone, await homeCounts(context, ids, dayStartIn(context, zone)));
  }

  const items = outlets.map(({ id, name, timeZone }) => ({
    outletId: id,
    outletName: name,
    ...countsByZone.get(timeZone).get(id),
  }));
  return { items, next: null, total: await totalOf(context, items, outlets[0]?.timeZone) };
}
