import { rupees } from '../money.js';
import { findingOf, formatPercent } from './finding.js';

const PERCENT_SCALE = 1_000_000;

/** An exchange that is not confirmed has no variance, and one booked at zero has no percentage. */
export function varianceOf({ status, bookedValuation, finalValuation }) {
  if (status !== 'confirmed') return { variance: null, variancePct: null };
  const variance = finalValuation - bookedValuation;
  return { variance, variancePct: bookedValuation > 0 ? (variance * 100) / bookedValuation : null };
}

/** Compared in whole numbers, so that a variance of exactly the threshold passes. */
export function isPastThreshold(exchange, thresholdPct) {
  const { variance, variancePct } = varianceOf(exchange);
  if (variancePct === null) return false;
  const allowed = BigInt(Math.round(thresholdPct * PERCENT_SCALE)) * BigInt(exchange.bookedValuation);
  return BigInt(Math.abs(variance)) * BigInt(100 * PERCENT_SCALE) > allowed;
}

/** The trade-in's final valuation may differ from the booked one by at most the threshold, either way. */
export function exchangeVariance({ exchange }, { thresholds }) {
  if (!exchange || !isPastThreshold(exchange, thresholds.exchangeVariancePct)) return [];
  const { variance, variancePct } = varianceOf(exchange);
  const amount = Math.abs(variance);
  const direction = variance > 0 ? 'above' : 'below';
  const gap = `${rupees(amount)} (${formatPercent(Math.abs(variancePct))})`;
  return findingOf('exchange_variance', {
    expected: rupees(exchange.bookedValuation),
    actual: `${rupees(exchange.finalValuation)} (${formatPercent(variancePct)})`,
    amount,
    reasons: [
      {
        key: direction,
        text: `${exchange.oldVehicle} was taken at ${gap} ${direction} its booked valuation.`,
      },
    ],
    limits: [{ label: 'Exchange variance allowed', text: formatPercent(thresholds.exchangeVariancePct) }],
    tolerances: { exchangeVariancePct: thresholds.exchangeVariancePct },
  });
}
