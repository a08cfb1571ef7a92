import { formatDay } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { rupees } from '#core/money.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Divider,
  PendingBadge,
  ReasonDialog,
  Row,
  Section,
  Stack,
  StatusPill,
  Text,
} from '../../../components';
import { useCan, useSubmit } from '../../../hooks';
import { dotted, showSaved } from '../../../utils';

function Payment({ payment, unsent, onVoid }) {
  const { amount, refund, mode, paidOn, payerName, thirdParty, voidedAt, voidReason } = payment;
  return (
    <>
      <Divider />
      <Row align="flex-start">
        <Stack gap="xs" grow>
          <Row wrap>
            <Text variant="strong" tone={voidedAt ? 'muted' : 'text'} style={voidedAt && styles.struck}>
              {rupees(refund ? -amount : amount)}
            </Text>
            {refund && <StatusPill tone="info" icon="undo" label="Refund" />}
            {thirdParty && <StatusPill tone="danger" icon="group" label="Third party" />}
            {unsent && <PendingBadge item={unsent} />}
          </Row>
          <Text variant="small" tone="muted">
            {dotted(payerName, labelOf(mode), formatDay(paidOn))}
          </Text>
          {voidedAt && <Text variant="small">Voided: {voidReason}</Text>}
        </Stack>
        {onVoid && !voidedAt && (
          <Button
            compact
            variant="text"
            label="Void"
            aria-label={`Void ${rupees(amount)}`}
            onPress={onVoid}
          />
        )}
      </Row>
    </>
  );
}

export function Payments({ booking }) {
  const navigation = useNavigation();
  const submit = useSubmit();
  const canRecord = useCan('record');
  const [mistaken, setMistaken] = useState();

  async function voidPayment(reason) {
    const { sent } = await submit({
      label: `Void: ${rupees(mistaken.amount)} on ${booking.bookingNo}`,
      kind: 'payment_void',
      recordId: mistaken.id,
      dependsOn: [booking.id, mistaken.id],
      url: `/payments/${mistaken.id}/void`,
      body: { reason },
    });
    showSaved(sent, 'Payment voided');
  }
  const add = () => navigation.navigate('PaymentForm', { id: booking.id });

  return (
    <Section
      title="Payments"
      hint={booking.payments.length === 0 && 'None recorded yet.'}
      action={
        canRecord && (
          <Button
            compact
            variant="outline"
            icon="add"
            label="Add"
            aria-label="Add payment or refund"
            onPress={add}
          />
        )
      }
    >
      {booking.payments.map((payment) => (
        <Payment
          key={payment.id}
          payment={payment}
          unsent={booking.unsent.find(({ recordId }) => recordId === payment.id)}
          onVoid={canRecord && (() => setMistaken(payment))}
        />
      ))}
      {mistaken && (
        <ReasonDialog
          visible
          title={`Void ${rupees(mistaken.amount)}?`}
          message="Void an entry that was made by mistake. It stays on record and no longer counts. Money given back is a refund."
          submitLabel="Void payment"
          onSubmit={voidPayment}
          onClose={() => setMistaken(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
