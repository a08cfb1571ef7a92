import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import {
  Blank,
  Divider,
  IconRow,
  KeyValue,
  Row,
  Section,
  Stack,
  StatusPill,
  Text,
  TwoColumns,
} from '../../../components';
import { dotted } from '../../../utils';
import { faultOf } from '../wording';
import { EffectiveDiscount, OtherChecks } from './EffectiveDiscount';
import { Verdict } from './Verdict';

function Approval({ approval }) {
  const { approvedBy, title, amount, proofRef, standing } = approval;
  const fault = faultOf(approval);
  return (
    <Stack gap="xs">
      <IconRow
        icon="person-outline"
        text={dotted(approvedBy, title, rupees(amount), proofRef && `Proof ${proofRef}`)}
      />
      {fault && <IconRow icon="error-outline" tone="danger" text={fault} />}
      {standing === 'not_checked' && (
        <IconRow icon="help-outline" text="Not checked: this outlet has no list of approvers" />
      )}
    </Stack>
  );
}

function KindCard({ kind, status, basis, approvals, ...figures }) {
  const { allowedAmount, bookedAmount, deliveredAmount, riseAmount, excessAmount } = figures;
  return (
    <Section
      title={`${labelOf(kind)} discount`}
      hint={basis}
      edge={status === 'breach' && 'danger'}
      action={<Verdict status={status} />}
    >
      <KeyValue label="Allowed" value={allowedAmount === null ? null : rupees(allowedAmount)} />
      <KeyValue label="Booked" value={rupees(bookedAmount)} />
      {deliveredAmount !== null && (
        <KeyValue label="Delivered">
          <Row>
            {riseAmount > 0 && (
              <StatusPill tone="warning" icon="trending-up" label={`Up ${rupees(riseAmount)}`} />
            )}
            <Text variant="label">{rupees(deliveredAmount)}</Text>
          </Row>
        </KeyValue>
      )}
      {allowedAmount !== null && (
        <KeyValue label="Excess" value={rupees(excessAmount)} tone={excessAmount > 0 ? 'danger' : 'text'} />
      )}
      {approvals.length > 0 && <Divider />}
      {approvals.map((approval, place) => (
        <Approval key={place} approval={approval} />
      ))}
    </Section>
  );
}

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
      {audit.kinds.filter(wasGiven).map((kind) => (
        <KindCard key={kind.kind} {...kind} />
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
