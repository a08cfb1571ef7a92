import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { StyleSheet, View } from 'react-native';
import { Divider, FigureRow, IconRow, Section, Stack } from '../../../components';
import { palette, radius, space } from '../../../constants/tokens';
import { dotted } from '../../../utils';
import { faultOf } from '../wording';
import { Verdict } from './Verdict';

const column = (label, paise, tone) => ({
  label,
  value: paise === null ? '—' : rupees(paise),
  tone,
  share: 0.22,
});

/** What was given against what is allowed, with the excess in red. The figures beneath say the same. */
function AllowanceBar({ allowedAmount, givenAmount }) {
  const parts = [
    [Math.min(givenAmount, allowedAmount), palette.charcoal],
    [givenAmount - allowedAmount, palette.brand],
    [allowedAmount - givenAmount, palette.border],
  ];
  return (
    <View aria-hidden style={styles.bar}>
      {parts.map(
        ([flex, backgroundColor]) =>
          flex > 0 && <View key={backgroundColor} style={{ flex, backgroundColor }} />,
      )}
    </View>
  );
}

function Approval({ approval, alone }) {
  const { approvedBy, title, amount, proofRef, standing } = approval;
  const fault = faultOf(approval);
  const text = dotted(approvedBy, title, !alone && rupees(amount), proofRef && `Proof ${proofRef}`);
  return (
    <Stack gap="xs">
      {Boolean(text) && <IconRow icon="person-outline" text={text} />}
      {fault && <IconRow icon="error-outline" tone="danger" text={fault} />}
      {standing === 'not_checked' && (
        <IconRow icon="help-outline" text="Not checked: this outlet has no list of approvers" />
      )}
    </Stack>
  );
}

export function DiscountKind({ kind, status, basis, approvals, ...amounts }) {
  const { allowedAmount, bookedAmount, deliveredAmount, riseAmount, excessAmount } = amounts;
  const isCapped = allowedAmount !== null;
  const figures = [
    column('Allowed', allowedAmount),
    column('Booked', bookedAmount),
    deliveredAmount !== null && column('Delivered', deliveredAmount),
    isCapped && column('Excess', excessAmount, excessAmount > 0 ? 'danger' : 'text'),
  ];
  return (
    <Section
      title={`${labelOf(kind)} discount`}
      hint={basis}
      edge={status === 'breach' && 'danger'}
      action={<Verdict status={status} />}
    >
      {isCapped && (
        <AllowanceBar allowedAmount={allowedAmount} givenAmount={deliveredAmount ?? bookedAmount} />
      )}
      <FigureRow figures={figures} />
      {approvals.length > 0 && <Divider />}
      <Stack gap="xs">
        {riseAmount > 0 && (
          <IconRow icon="trending-up" tone="warning" text={`Up ${rupees(riseAmount)} since the booking`} />
        )}
        {approvals.map((approval, place) => (
          <Approval key={place} approval={approval} alone={approvals.length === 1} />
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: space.sm,
    flexDirection: 'row',
    gap: space.xs / 2,
    overflow: 'hidden',
    borderRadius: radius.xs,
  },
});
