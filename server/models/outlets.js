import { seesOutlet } from '#core/access.js';
import { errors } from '../errors/index.js';
import { networkWide, table } from './table.js';

/** Everyone sees every outlet's name, to name another in a violation. */
export const outlets = table('outlets', {
  entity: 'outlet',
  scope: networkWide,
  belongsTo: ({ id }) => ({ outletId: id }),
});

export const everyOutlet = (context) => outlets.all(outlets.visible(context).orderBy('name'));

export const ownOutlets = async (context) =>
  (await everyOutlet(context)).filter((outlet) => seesOutlet(context.user, outlet.id));

/** The outlet, or a 404 if it is not one of the user's. */
export async function ownOutlet(context, id) {
  if (!seesOutlet(context.user, id)) throw errors.notFound('outlet');
  return outlets.get(context, id);
}
