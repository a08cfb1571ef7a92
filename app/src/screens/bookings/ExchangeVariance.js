import { isPastThreshold, varianceOf } from '#core/rules/exchangeVariance.js';
import { formatPercent } from '#core/rules/finding.js';
import { Notice } from '../../components';
import { signed } from './wording';

/** How far a confirmed trade-in moved from its booked valuation: red past the threshold. */
export function ExchangeVariance({ exchange, thresholdPct }) {
  const { variance, variancePct } = varianceOf(exchange);
  if (variance === null) return null;
  if (variancePct === null) {
    return (
      <Notice
        tone="neutral"
        title={`Variance ${signed(variance)}`}
        message="Booked at zero, so it has no percentage."
      />
    );
  }
  const title = `Variance ${signed(variance)} (${variance > 0 ? '+' : ''}${formatPercent(variancePct)})`;
  if (thresholdPct === undefined) return <Notice tone="neutral" title={title} />;
  const isPast = isPastThreshold(exchange, thresholdPct);
  const message = `${isPast ? 'Past' : 'Within'} the ${formatPercent(thresholdPct)} allowed either way.`;
  return <Notice tone={isPast ? 'danger' : 'success'} title={title} message={message} />;
}
