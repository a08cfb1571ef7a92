import { thresholdsChange } from '#core/schemas/network.js';
import { FormScreen, Loaded, MoneyField, NumberField, Section } from '../../components';
import { useForm } from '../../hooks';
import { showToast } from '../../utils';
import { useSaveThresholdsMutation, useSetUpThresholdsQuery } from './api';

const blanksIn = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, value === '' && 'Fill this in']));

function ThresholdsForm({ thresholds }) {
  const [save] = useSaveThresholdsMutation();
  const form = useForm({
    initialValues: thresholds,
    schema: thresholdsChange,
    validate: blanksIn,
    async onSubmit(body) {
      await save(body).unwrap();
      showToast('Thresholds saved');
    },
  });

  return (
    <FormScreen form={form} submitLabel="Save thresholds" cancel={false}>
      <Section title="Discounts">
        <MoneyField
          name="bufferDiscountMax"
          label="Buffer cap per car"
          hint="0 allows no buffer. A booking keeps the cap in force when it was first saved."
        />
        <NumberField
          name="bookingProtectionDays"
          label="Booking protection (days)"
          hint="A car delivered within this time keeps its booking date's scheme and price, where those are better."
        />
      </Section>
      <Section title="Between booking and delivery" hint="A difference of exactly the threshold passes.">
        <MoneyField
          name="priceVarianceAbs"
          label="Price variance"
          hint="Also allowed below the list price, and left unpaid at an NDC."
        />
        <NumberField
          decimal
          name="exchangeVariancePct"
          label="Exchange variance (%)"
          hint="Of the booked valuation, up or down."
        />
      </Section>
      <Section title="Time to resolve">
        <NumberField name="priorityDueDays" label="Priority observation (days)" />
        <NumberField name="standardDueDays" label="Standard observation (days)" />
      </Section>
    </FormScreen>
  );
}

export function ThresholdsScreen() {
  return (
    <Loaded query={useSetUpThresholdsQuery()}>
      {/* The form starts again when newer figures replace a saved copy. */}
      {(thresholds) => <ThresholdsForm key={JSON.stringify(thresholds)} thresholds={thresholds} />}
    </Loaded>
  );
}
