import { PRIORITIES } from '#core/observations.js';
import { newObservation } from '#core/schemas/observations.js';
import { useState } from 'react';
import { FormScreen, MoneyField, PillField, Section, TextField } from '../../components';
import { useCorrection, useForm, useSubmit } from '../../hooks';
import { newId, optionsOf, showSaved } from '../../utils';

const BLANK = { description: '', priority: 'standard', amount: '', expected: '', actual: '' };

export function ObservationFormScreen({ navigation, route }) {
  const { bookingId, dsrId } = route.params ?? {};
  const record = bookingId ? { bookingId } : { dsrId };
  const submit = useSubmit();
  const correction = useCorrection();
  const [id] = useState(() => correction?.recordId ?? newId());

  const form = useForm({
    initialValues: { ...BLANK, ...correction?.body },
    schema: newObservation,
    toBody: (values) => ({ ...values, ...record, id }),
    draftKey: correction ? undefined : `observation/${bookingId ?? dsrId}`,
    async onSubmit(body) {
      const { sent } = await submit({
        label: 'Manual observation',
        kind: 'observation',
        recordId: id,
        dependsOn: bookingId ?? dsrId,
        url: '/observations',
        body,
        correct: { screen: 'ObservationForm', params: record },
      });
      showSaved(sent, 'Observation raised');
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} submitLabel="Raise observation">
      <Section
        title={bookingId ? 'On this booking' : 'On this DSR'}
        hint="For something that the audit rules cannot see."
      >
        <TextField name="description" label="What did you see?" multiline />
        <PillField name="priority" label="Priority" options={optionsOf(PRIORITIES)} />
        <MoneyField name="amount" label="Amount at stake" optional />
        <TextField name="expected" label="Expected" optional />
        <TextField name="actual" label="Actual" optional />
      </Section>
    </FormScreen>
  );
}
