import { isVin } from '#core/vin.js';
import { toCells } from './cells.js';
import { findCustomer } from './customer.js';
import { findGateOut } from './gateOut.js';
import { chooseNumbers, findBareVins, findNumbers } from './numbers.js';

const WANTED = ['vin', 'chassis', 'engine', 'customer', 'out'];

/** Whether a page's text has the labels of a gate pass. A scan, or a page read sideways, has none. */
export const hasLabels = (fragments) => toCells(fragments).some(({ meaning }) => WANTED.includes(meaning));

/**
 * Reads pages of fragments, `{ text, box }`, in any order within a page. `found` says on which page and in
 * which box the VIN, the chassis number and the customer lie.
 */
export function parseGatePass(fragmentsByPage, timeZone) {
  const pages = fragmentsByPage.map(toCells);
  const onEveryPage = (find) =>
    pages.flatMap((cells, page) => find(cells).map((found) => ({ ...found, page })));
  const { vin, chassis } = chooseNumbers(onEveryPage(findNumbers), onEveryPage(findBareVins));
  const customer = findCustomer(pages);
  const values = {
    vin: vin && isVin(vin.number) ? vin.number : null,
    chassisNo: chassis?.number ?? null,
    gateOutAt: findGateOut(pages, timeZone),
    customerName: customer?.name ?? null,
  };
  return { values, found: { vin, chassis, customer } };
}
