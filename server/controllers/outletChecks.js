/** What other use cases ask about the outlets that a call names. */
import { dayOf } from '#core/days.js';
import { futureDays } from '#core/schemas/sales.js';
import { errors } from '../errors/index.js';
import { everyOutlet, ownOutlet, ownOutlets } from '../models/outlets.js';

/** The one outlet that a filter names, or all of the user's. */
export const chosenOutlets = async (context, outletId) =>
  outletId ? [await ownOutlet(context, outletId)] : ownOutlets(context);

/** Refuses any of `named` (field: id or ids) that holds an outlet which does not exist. */
export async function requireKnownOutlets(context, named) {
  const known = new Set((await everyOutlet(context)).map(({ id }) => id));
  for (const [field, ids] of Object.entries(named)) {
    if ([ids ?? []].flat().some((id) => !known.has(id))) throw errors.unknownOutlet(field);
  }
}

/** Refuses any of `days` (field: day) that has not yet come at the outlet. */
export function requireNotFuture({ now }, outlet, days) {
  const [problem] = Object.entries(futureDays(days, dayOf(now, outlet.timeZone)));
  if (problem) throw errors.futureDay(...problem);
}
