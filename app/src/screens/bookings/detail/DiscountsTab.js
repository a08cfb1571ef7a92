import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { Blank, KeyValue, Section, TwoColumns } from '../../../components';
import { useWide } from '../../../hooks';
import { DiscountKind } from './DiscountKind';
import { EffectiveDiscount, OtherChecks } from './EffectiveDiscount';

const isBreach = ({ status }) => status === 'breach';
const breachesFirst = (one, other) => isBreach(other) - isBreach(one);
const wasGiven = (kind) => kind.status !== 'none' || kind.bookedAmount > 0;

function NotGiven({ kinds }) {
  const unused = kinds.filter((kind) => !wasGiven(kind));
  if (unused.length === 0) return null;
  return (
    <Section title="Not given">
      {unused.map(({ kind, allowedAmount }) => (
        <KeyValue
          key={kind}
          label={labelOf(kind)}
          value={allowedAmount === null ? 'No scheme' : `${rupees(allowedAmount)} allowed`}
        />
      ))}
    </Section>
  );
}

export function DiscountsTab({ audit }) {
  const wide = useWide();
  if (!audit) {
    return (
      <Blank
        icon="cloud-off"
        title="Not checked yet"
        hint="This outlet’s limits are not on this device. Connect to see the discount audit."
      />
    );
  }
  // A hidden discount is in no line, so its check must come before the lines that passed.
  const hidesOne = [audit.listPrice, audit.ndc].some(isBreach);
  const left = (
    <>
      {hidesOne && <OtherChecks {...audit} />}
      {audit.kinds
        .filter(wasGiven)
        .sort(breachesFirst)
        .map((kind) => (
          <DiscountKind key={kind.kind} {...kind} />
        ))}
      {wide && <NotGiven {...audit} />}
    </>
  );
  const right = (
    <>
      <EffectiveDiscount {...audit} />
      {!hidesOne && <OtherChecks {...audit} />}
      {!wide && <NotGiven {...audit} />}
    </>
  );
  return <TwoColumns left={left} right={right} />;
}
