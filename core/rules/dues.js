import { sumAmounts } from '../money.js';
import { atStage, stageOf, total } from '../sale.js';
import { sumBy } from '../sums.js';

export const livePayments = ({ payments = [] }) => payments.filter((payment) => !payment.voidedAt);

/** Due is the price lines plus billed VAS, less discounts and a confirmed trade-in. */
export function dues(sale, stage = stageOf(sale)) {
  const priceAmount = total(sale.priceLines, stage);
  const vasAmount = sumAmounts(atStage(sale.vasLines, stage).filter((line) => line.billed && !line.dropped));
  const discountAmount = total(sale.discountLines, stage);
  const isTradedIn = stage === 'delivery' && sale.exchange?.status === 'confirmed';
  const tradeInAmount = isTradedIn ? sale.exchange.finalValuation : 0;
  const due = priceAmount + vasAmount - discountAmount - tradeInAmount;
  const paid = sumBy(livePayments(sale), ({ amount, refund }) => (refund ? -amount : amount));
  return { priceAmount, vasAmount, discountAmount, tradeInAmount, due, paid, balance: due - paid };
}
