import { rupees, sumAmounts } from '../money.js';
import { ofKind } from '../sale.js';
import { findingOf } from './finding.js';
import { deliveredVas, isUnbilled, itemKey, whyUnbilled } from './vas.js';

/** Every accessory that leaves with the car is billed. */
export function unbilledAccessory(sale) {
  const unbilled = ofKind(deliveredVas(sale), 'accessory').filter(isUnbilled);
  const amount = sumAmounts(unbilled);
  return findingOf('unbilled_accessory', {
    expected: 'Every accessory billed',
    actual: `${rupees(amount)} not billed`,
    amount,
    reasons: unbilled.map((line) => ({
      key: itemKey(line),
      text: `The accessory “${line.description}” (${rupees(line.amount)}) ${whyUnbilled(line)}.`,
    })),
  });
}
