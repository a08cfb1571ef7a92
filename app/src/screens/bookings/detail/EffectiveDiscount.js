import { rupees } from '#core/money.js';
import { formatPercent } from '#core/rules/finding.js';
import { Divider, KeyValue, Row, Section, Stack, Text } from '../../../components';
import { Verdict } from './Verdict';

const PARTS = {
  discountAmount: 'Discount lines',
  shortfallAmount: 'Below list price',
  freeVasAmount: 'Free or unbilled VAS',
  tradeInRiseAmount: 'Raised trade-in value',
};

export function EffectiveDiscount({ effective, listPrice }) {
  const base = listPrice.listAmount === null ? 'ex-showroom price' : 'list price';
  return (
    <Section title="Effective discount" hint="All that the customer gained, however it was written.">
      <Row wrap align="baseline">
        <Text variant="figure">{rupees(effective.amount)}</Text>
        {effective.percent !== null && (
          <Text variant="label" tone="muted">
            {formatPercent(effective.percent)} of {base}
          </Text>
        )}
      </Row>
      <Divider />
      {Object.entries(PARTS).map(([name, label]) => (
        <KeyValue key={name} label={label} value={rupees(effective[name])} />
      ))}
    </Section>
  );
}

function authorityText({ status, discretionaryAmount, approvedBy, limit }) {
  if (status === 'none') return 'No buffer, and nothing over a scheme.';
  const needed = `The buffer and whatever is over a scheme come to ${rupees(discretionaryAmount)}.`;
  return `${needed} ${approvedBy ? `${approvedBy} may approve ${rupees(limit)}.` : 'No listed approver is named.'}`;
}

const listPriceText = ({ listAmount, chargedAmount }) =>
  listAmount === null
    ? 'This car is not on the price list.'
    : `Ex-showroom ${rupees(chargedAmount)}, against ${rupees(listAmount)} on the list.`;

const ndcText = ({ status, balance }) =>
  status === 'not_checked'
    ? 'Checked once there is an NDC date and a payment.'
    : `${balance > 0 ? rupees(balance) : 'Nothing'} is due after the no dues certificate.`;

const Check = ({ title, status, text }) => (
  <Stack gap="xs">
    <Row spread>
      <Text variant="label">{title}</Text>
      <Verdict status={status} />
    </Row>
    <Text variant="small" tone="muted">
      {text}
    </Text>
  </Stack>
);

export const OtherChecks = ({ authority, listPrice, ndc }) => (
  <Section title="Other checks">
    <Check title="Approver’s limit" status={authority.status} text={authorityText(authority)} />
    <Check title="List price" status={listPrice.status} text={listPriceText(listPrice)} />
    <Check title="Dues after the NDC" status={ndc.status} text={ndcText(ndc)} />
  </Section>
);
