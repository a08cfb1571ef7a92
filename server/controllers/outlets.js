import { matchKey } from '#core/text.js';
import { errors } from '../errors/index.js';
import { theNetwork } from '../models/network.js';
import { everyOutlet, outlets } from '../models/outlets.js';

async function requireFreeCode(context, code, ownId) {
  const clashes = (outlet) => outlet.id !== ownId && matchKey(outlet.code) === matchKey(code);
  if ((await everyOutlet(context)).some(clashes)) throw errors.codeTaken();
}

export const listOutlets = (context, paging) =>
  outlets.page(outlets.visible(context), { ...paging, by: ['name'], direction: 'asc' });

export const showOutlet = (context, { outletId }) => outlets.get(context, outletId);

export async function createOutlet(context, values) {
  await requireFreeCode(context, values.code);
  return outlets.insert(context, { ...values, networkId: (await theNetwork(context)).id });
}

export async function changeOutlet(context, { outletId, ...changes }) {
  const outlet = await outlets.get(context, outletId);
  if (changes.code) await requireFreeCode(context, changes.code, outletId);
  return outlets.update(context, outlet, changes);
}
