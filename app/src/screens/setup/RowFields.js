import { DISCOUNT_KINDS } from '#core/sale.js';
import {
  ChoiceField,
  MoneyField,
  MultiChoiceField,
  PillField,
  Section,
  SwitchField,
  TextField,
} from '../../components';
import { useOutlets } from '../../hooks';
import { optionsOf } from '../../utils';

export function SchemeFields() {
  const outletOptions = [{ value: '', label: 'All outlets' }, ...useOutlets().allOptions];
  return (
    <>
      <Section title="Scheme">
        <PillField name="kind" label="Kind of discount" options={optionsOf(DISCOUNT_KINDS)} />
        <MoneyField name="maxAmount" label="Max amount" hint="For one car. 0 allows nothing." />
        <SwitchField name="needsProof" label="Needs a proof reference" />
      </Section>
      <Section title="Applies to" hint="Where schemes overlap, the most specific one counts.">
        <TextField optional name="model" label="Model" placeholder="All models" />
        <TextField optional name="variant" label="Variant" placeholder="All variants" />
        <ChoiceField name="outletId" label="Outlet" options={outletOptions} />
      </Section>
    </>
  );
}

export function ApproverFields() {
  return (
    <Section title="Approver">
      <TextField name="name" label="Name" autoCapitalize="words" />
      <TextField name="title" label="Title" placeholder="Sales manager" />
      <MultiChoiceField name="outletIds" label="Outlets" options={useOutlets().allOptions} />
      <MoneyField
        name="limit"
        label="Limit per car"
        hint="Covers the buffer, and whatever is over a scheme."
      />
    </Section>
  );
}

export function PriceFields() {
  return (
    <Section title="Price">
      <TextField name="model" label="Model" />
      <TextField name="variant" label="Variant" />
      <MoneyField name="exShowroom" label="Ex-showroom" />
    </Section>
  );
}
