import { dayOf, instantAt } from '#core/days.js';
import { homeCounts } from '../models/homeCounts.js';
import { ownOutlet, ownOutlets } from '../models/outlets.js';

export async function showHome(context, { outletId }) {
  const outlets = outletId ? [await ownOutlet(context, outletId)] : await ownOutlets(context);

  const countsByZone = new Map();
  for (const zone of new Set(outlets.map(({ timeZone }) => timeZone))) {
    const ids = outlets.filter(({ timeZone }) => timeZone === zone).map(({ id }) => id);
    const dayStart = instantAt(dayOf(context.now, zone), '00:00', zone);
    countsByZone.set(zone, await homeCounts(context, ids, dayStart));
  }

  const items = outlets.map(({ id, name, timeZone }) => ({
    outletId: id,
    outletName: name,
    ...countsByZone.get(timeZone).get(id),
  }));
  return { items, next: null };
}
