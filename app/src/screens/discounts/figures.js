import { formatRupees } from '#core/money.js';

const LAKH = 1e5;
const CRORE = 1e7;

/** `of` is the figure that each is a part of. */
export const FIGURE_LOOKS = {
  givenAmount: { short: 'Given', tone: 'info' },
  atStakeAmount: { short: 'At stake', tone: 'warning', of: 'givenAmount' },
  breachAmount: { short: 'Breach', tone: 'danger', of: 'atStakeAmount' },
  recoveredAmount: { short: 'Recovered', tone: 'success', of: 'breachAmount' },
};

/** For narrow places: ₹45,000, ₹1.25 L or ₹12.5 Cr. */
export function shortRupees(amount) {
  if (amount < LAKH) return formatRupees(amount < 1000 ? amount : Math.round(amount));
  const rounded = Number(amount.toPrecision(3));
  return rounded < CRORE ? `₹${rounded / LAKH} L` : `₹${rounded / CRORE} Cr`;
}

export function shareOf(part, whole) {
  const percent = Math.round((part * 100) / whole);
  return part > 0 && percent === 0 ? '<1%' : `${percent}%`;
}
