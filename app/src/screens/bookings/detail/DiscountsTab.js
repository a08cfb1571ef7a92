import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { Blank, KeyValue, Section, TwoColumns } from '../../../components';
import { DiscountKind } from './DiscountKind';
import { EffectiveDiscount, OtherChecks } from './EffectiveDiscount';

const breachesFirst = (one, other) => (other.status === 'breach') - (one.status === 'breach');

export function DiscountsTab({ audit }) {
  if (!audit) {
    return (
      <Blank
        icon="cloud-off"
        title="Not checked yet"
        hint="This outlet’s limits are not on this device. Connect to see the discount audit."
      />
    );
  }
  const wasGiven = (kind) => kind.status !== 'none' || kind.bookedAmount > 0;
  const unused = audit.kinds.filter((kind) => !wasGiven(kind));
  const left = (
    <>
      {audit.kinds
        .filter(wasGiven)
        .sort(breachesFirst)
        .map((kind) => (
          <DiscountKind key={kind.kind} {...kind} />
        ))}
      {unused.length > 0 && (
        <Section title="Not given">
          {unused.map(({ kind, allowedAmount }) => (
            <KeyValue
              key={kind}
              label={labelOf(kind)}
              value={allowedAmount === null ? 'No scheme' : `${rupees(allowedAmount)} allowed`}
            />
          ))}
        </Section>
      )}
    </>
  );
  const right = (
    <>
      <EffectiveDiscount {...audit} />
      <OtherChecks {...audit} />
    </>
  );
  return <TwoColumns left={left} right={right} />;
}
