import { today } from '#core/days.js';
import { rupees, toRupees } from '#core/money.js';
import { dues } from '#core/rules/dues.js';
import { PAYMENT_MODES } from '#core/sale.js';
import { futureDays, newPayment } from '#core/schemas/sales.js';
import { matchKey } from '#core/text.js';
import { useState } from 'react';
import {
  DateField,
  FormScreen,
  MoneyField,
  Notice,
  Pill,
  PillField,
  Row,
  Section,
  SwitchField,
  TextField,
} from '../../../components';
import { useCorrection, useForm, useTimeZone } from '../../../hooks';
import { dotted, newId, optionsOf } from '../../../utils';
import { bookingPath } from '../api';
import { onBooking } from './onBooking';
import { useSave } from './useSave';

const DIRECTIONS = [
  { value: false, label: 'Payment' },
  { value: true, label: 'Refund' },
];

function PaymentForm({ booking }) {
  const { customerName, bookingNo } = booking;
  const save = useSave();
  const refused = useCorrection();
  const lastDay = today(useTimeZone(booking.outletId));
  const [id] = useState(() => refused?.recordId ?? newId());
  const { paid, balance } = dues(booking);
  const owed = booking.status === 'cancelled' ? -paid : balance;
  const blank = {
    refund: owed < 0,
    amount: '',
    mode: '',
    paidOn: lastDay,
    payerName: customerName,
    thirdParty: false,
  };

  const form = useForm({
    initialValues: refused?.meta ?? blank,
    schema: newPayment,
    validate: ({ mode, paidOn }) => ({
      mode: !mode && 'Choose how it was paid',
      ...futureDays({ paidOn }, lastDay),
    }),
    draftKey: refused ? undefined : `payment/${booking.id}`,
    onSubmit: (body, meta) =>
      save(booking, body.refund ? 'Refund' : 'Payment', {
        kind: 'payment',
        recordId: id,
        url: `${bookingPath(booking.id)}/payments`,
        body: { ...body, id },
        meta,
      }),
  });

  const { refund, thirdParty, amount } = form.values;
  const toSettle = refund ? -owed : owed;
  const settle = () => form.setFieldValue('amount', toRupees(toSettle));
  const changePayer = (payerName) =>
    form.setValues({ ...form.values, payerName, thirdParty: matchKey(payerName) !== matchKey(customerName) });

  return (
    <FormScreen form={form} submitLabel={refund ? 'Save refund' : 'Save payment'}>
      <Section title={customerName} hint={dotted(bookingNo, `${rupees(paid)} paid so far`)}>
        <PillField hideLabel name="refund" label="Direction" options={DIRECTIONS} />
        <MoneyField name="amount" label="Amount" />
        {amount === '' && toSettle > 0 && (
          <Row>
            <Pill role="button" icon="done-all" label={`In full: ${rupees(toSettle)}`} onPress={settle} />
          </Row>
        )}
        <PillField name="mode" label="Mode" options={optionsOf(PAYMENT_MODES)} />
        <DateField name="paidOn" label="Date" max={lastDay} />
        <TextField
          name="payerName"
          label={refund ? 'Refunded to' : 'Paid by'}
          autoCapitalize="words"
          onChange={changePayer}
        />
        <SwitchField name="thirdParty" label="Third party, not the customer" />
        {thirdParty && <Notice tone="warning" message="Saving would raise: Third-party payment" />}
      </Section>
    </FormScreen>
  );
}

export const PaymentFormScreen = onBooking(PaymentForm);
