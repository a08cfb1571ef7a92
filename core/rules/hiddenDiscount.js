import { formatDay } from '../days.js';
import { rupees, sumAmounts } from '../money.js';
import { ofKind, stageOf, total } from '../sale.js';
import { dues, livePayments } from './dues.js';
import { excessOver, findingOf, toleranceUsed } from './finding.js';
import { listPriceFor } from './setUp.js';
import { deliveredVas, isUnbilled, itemKey, whyUnbilled } from './vas.js';

const VAS_NOUNS = {
  extended_warranty: 'extended warranty',
  rsa: 'roadside assistance',
  accessory: 'accessory',
};

/** The ex-showroom price against the price list. `status` is passed, breach or not_checked. */
export function checkListPrice(sale, policy) {
  const chargedAmount = total(ofKind(sale.priceLines, 'ex_showroom'), stageOf(sale));
  const price = listPriceFor(sale, policy);
  if (!price) return { status: 'not_checked', chargedAmount, listAmount: null, shortfallAmount: 0 };
  const shortfallAmount = excessOver(price.exShowroom, chargedAmount);
  const status = shortfallAmount > policy.thresholds.priceVarianceAbs ? 'breach' : 'passed';
  return {
    status,
    chargedAmount,
    listAmount: price.exShowroom,
    listedFrom: price.validFrom,
    shortfallAmount,
  };
}

/** The balance once an NDC is issued. It is not checked until there is an NDC and a payment. */
export function checkNdc(sale, { thresholds }) {
  const { balance } = dues(sale);
  if (!sale.ndcDate || livePayments(sale).length === 0) return { status: 'not_checked', balance };
  return { status: balance > thresholds.priceVarianceAbs ? 'breach' : 'passed', balance };
}

function priceReasons({ status, chargedAmount, listAmount, shortfallAmount }) {
  if (status !== 'breach') return [];
  const [charged, list] = [rupees(chargedAmount), rupees(listAmount)];
  return [
    {
      key: 'below_list_price',
      amount: shortfallAmount,
      expected: `Ex-showroom ${list}`,
      actual: `Ex-showroom ${charged}`,
      text: `The ex-showroom price of ${charged} is ${rupees(shortfallAmount)} below the list price of ${list}.`,
    },
  ];
}

function vasReasons(line) {
  const item = `The ${VAS_NOUNS[line.kind]} “${line.description}”`;
  const reason = (key, actual, text) => [
    { key: `${key}:${itemKey(line)}`, amount: line.amount, expected: 'Every VAS line charged', actual, text },
  ];
  if (line.kind !== 'accessory' && isUnbilled(line)) {
    const worth = rupees(line.amount);
    return reason('unbilled', `${line.description} not billed`, `${item} (${worth}) ${whyUnbilled(line)}.`);
  }
  if (line.amount > 0 || ['dropped', 'left_out'].includes(line.state)) return [];
  const booked = line.bookedAmount ? ` It was booked at ${rupees(line.bookedAmount)}.` : '';
  return reason('free', `${line.description} free`, `${item} was given at no charge.${booked}`);
}

function ndcReasons(sale, { status, balance }) {
  if (status !== 'breach') return [];
  return [
    {
      key: 'due_after_ndc',
      amount: balance,
      expected: 'Nothing due after the NDC',
      actual: `${rupees(balance)} due`,
      text: `A no dues certificate was issued on ${formatDay(sale.ndcDate)}, but ${rupees(balance)} is still due.`,
    },
  ];
}

/** Nothing is given away outside the discount lines: by a low price, a free service or an unpaid balance. */
export function hiddenDiscount(sale, policy) {
  const price = checkListPrice(sale, policy);
  const reasons = [
    ...priceReasons(price),
    ...deliveredVas(sale).flatMap(vasReasons),
    ...ndcReasons(sale, checkNdc(sale, policy)),
  ];
  const listed = (field) => [...new Set(reasons.map((reason) => reason[field]))].join('; ');
  const listPrice = price.listedFrom && `${rupees(price.listAmount)} from ${formatDay(price.listedFrom)}`;

  return findingOf('hidden_discount', {
    expected: listed('expected'),
    actual: listed('actual'),
    amount: sumAmounts(reasons),
    reasons,
    limits: [
      ...(listPrice ? [{ label: 'List price', text: listPrice }] : []),
      toleranceUsed(policy.thresholds),
    ],
    tolerances: { priceVarianceAbs: policy.thresholds.priceVarianceAbs },
  });
}
