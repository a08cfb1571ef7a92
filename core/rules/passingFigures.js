import { labelOf } from '../labels.js';
import { rupees } from '../money.js';
import { DISCOUNT_KINDS, ofKind, stageOf, total } from '../sale.js';
import { dues } from './dues.js';

/** By rule, the figure that a thread shows beside the old one when a breach is edited away. */
export function passingFigures(sale) {
  const sumOf = (lines, kind) => total(ofKind(lines, kind), stageOf(sale));
  const discounts = DISCOUNT_KINDS.filter((kind) => sumOf(sale.discountLines, kind) > 0)
    .map((kind) => `${labelOf(kind)} ${rupees(sumOf(sale.discountLines, kind))}`)
    .join(', ');
  const { priceAmount, tradeInAmount, balance } = dues(sale);
  const afterNdc = sale.ndcDate ? `; ${rupees(Math.max(0, balance))} due` : '';
  return {
    unauthorized_discount: discounts || 'No discount',
    discount_over_limit: discounts || 'No discount',
    hidden_discount: `Ex-showroom ${rupees(sumOf(sale.priceLines, 'ex_showroom'))}${afterNdc}`,
    price_variance: rupees(priceAmount),
    exchange_variance: sale.exchange?.status === 'confirmed' ? rupees(tradeInAmount) : 'No trade-in',
    unbilled_accessory: 'Every accessory billed or dropped',
  };
}
