import { newViolation } from '#core/schemas/violations.js';
import { labelOf } from '#core/labels.js';
import { VIOLATION_TYPES } from '#core/violations.js';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Card, ChoiceField, FormScreen, PickerField, PillField, TextField } from '../../components';
import { useChosenOutlet, useCorrection, useForm, useOutlets, useSubmit } from '../../hooks';
import { newId, optionsOf, showSaved } from '../../utils';
import { useViolationBookingsQuery } from './api';

const toBody = ({ ownOutletId, otherOutletId, bookingLabel, ...values }) => ({
  ...values,
  outletIds: [ownOutletId, otherOutletId].filter(Boolean),
});

function BookingField() {
  const { values, setFieldValue } = useFormikContext();
  const [q, setQ] = useState('');
  const { data } = useViolationBookingsQuery(
    { outletId: values.ownOutletId, q, limit: 20 },
    { skip: !values.ownOutletId },
  );
  const options = (data?.items ?? []).map(({ id, bookingNo, customerName, model }) => ({
    value: id,
    label: `${bookingNo} · ${customerName}`,
    hint: model,
  }));
  return (
    <ChoiceField
      optional
      name="bookingId"
      label="Related booking"
      hint="The other outlet cannot open it."
      disabled={!values.ownOutletId}
      options={options}
      valueLabel={values.bookingLabel}
      onSearch={setQ}
      onChange={(id) =>
        setFieldValue('bookingLabel', options.find(({ value }) => value === id)?.label ?? '', false)
      }
    />
  );
}

export function ViolationFormScreen({ navigation }) {
  const submit = useSubmit();
  const correction = useCorrection();
  const outlets = useOutlets();
  const { defaultOutletId } = useChosenOutlet();
  const [id] = useState(() => correction?.recordId ?? newId());
  const blank = {
    type: '',
    ownOutletId: defaultOutletId,
    otherOutletId: '',
    bookingId: '',
    bookingLabel: '',
    description: '',
  };

  const form = useForm({
    initialValues: correction?.meta ?? blank,
    schema: newViolation,
    toBody,
    validate: ({ type, ownOutletId }) => ({
      type: !type && 'Choose a type',
      ownOutletId: !ownOutletId && 'Choose your outlet',
    }),
    draftKey: correction ? undefined : 'violation',
    async onSubmit(body, values) {
      const { sent } = await submit({
        label: `Violation: ${labelOf(body.type)}`,
        kind: 'violation',
        recordId: id,
        url: '/violations',
        body: { ...body, id },
        meta: values,
        correct: { screen: 'ViolationForm' },
      });
      showSaved(sent, 'Violation raised');
      if (sent) navigation.replace('ViolationDetail', { id });
      else navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} submitLabel="Raise violation">
      <Card>
        <PillField name="type" label="Type" options={optionsOf(VIOLATION_TYPES)} />
        <PickerField
          name="ownOutletId"
          label="Your outlet"
          options={outlets.options}
          onChange={(ownOutletId) =>
            form.setValues({
              ...form.values,
              ownOutletId,
              otherOutletId: '',
              bookingId: '',
              bookingLabel: '',
            })
          }
        />
        <ChoiceField
          optional
          name="otherOutletId"
          label="Other outlet"
          hint="It will see this violation and can reply."
          options={outlets.allOptions.filter(({ value }) => value !== form.values.ownOutletId)}
        />
        <BookingField />
        <TextField name="description" label="What happened?" multiline />
      </Card>
    </FormScreen>
  );
}
