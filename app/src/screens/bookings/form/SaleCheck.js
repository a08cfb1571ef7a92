import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { dues } from '#core/rules/dues.js';
import { countOf } from '#core/text.js';
import { Notice, Row, Section, StatusPill, Text } from '../../../components';
import { dotted } from '../../../utils';
import { DueBreakdown } from '../DueBreakdown';

function Findings({ findings }) {
  if (!findings) {
    const message =
      'This outlet’s limits are not on this device yet. The server checks the sale when it arrives.';
    return <Notice tone="neutral" title="Not checked" message={message} />;
  }
  if (findings.length === 0) return <Notice tone="success" title="Saving would raise nothing" />;
  return (
    <>
      <Text variant="overline" tone="muted">
        Saving would raise
      </Text>
      {findings.map(({ rule, amount, reasons }) => (
        <Notice
          key={rule}
          tone="warning"
          title={dotted(labelOf(rule), amount > 0 && rupees(amount))}
          message={reasons.join('\n')}
        />
      ))}
      <Text variant="small" tone="muted">
        Record what happened. A breach never blocks the save.
      </Text>
    </>
  );
}

export function SaleCheck({ sale, stage, findings }) {
  const figures = dues(sale, stage);
  const isTradeInToCome = stage === 'booking' && sale.exchange;
  return (
    <Section
      title="Total"
      hint={isTradeInToCome && 'The trade-in comes off once it is confirmed at delivery.'}
    >
      <DueBreakdown {...figures} />
      {figures.priceAmount > 0 && <Findings findings={findings} />}
    </Section>
  );
}

/** Stays in view above the save button. */
export function RunningTotal({ sale, stage, findings }) {
  const { due, priceAmount } = dues(sale, stage);
  const verdict = findings?.length
    ? { tone: 'warning', label: `Raises ${countOf(findings.length, 'observation')}` }
    : { tone: 'success', label: 'No breach' };
  return (
    <Row spread wrap>
      <Text variant="strong">Due {rupees(due)}</Text>
      {findings && priceAmount > 0 && <StatusPill {...verdict} />}
    </Row>
  );
}
