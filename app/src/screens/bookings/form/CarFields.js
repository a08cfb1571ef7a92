import { matchKey } from '#core/text.js';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { ChoiceField, TextField } from '../../../components';

/** The distinct values of one column of the price list and the schemes, in order. */
function optionsIn(policy, name, model) {
  const modelKey = matchKey(model);
  const rows = policy ? [...policy.schemes, ...policy.prices] : [];
  const named = rows.filter((row) => row[name] && (model === undefined || matchKey(row.model) === modelKey));
  return [...new Map(named.map((row) => [matchKey(row[name]), row[name]])).values()]
    .sort((one, other) => one.localeCompare(other))
    .map((value) => ({ value, label: value }));
}

export function ModelFields({ policy }) {
  const { values, setValues } = useFormikContext();
  const { model } = values;
  const models = useMemo(() => optionsIn(policy, 'model'), [policy]);
  const variants = useMemo(() => optionsIn(policy, 'variant', model), [policy, model]);
  const clearVariant = (next) =>
    model && next !== model && setValues({ ...values, model: next, variant: '' });
  return (
    <>
      <ChoiceField allowTyped name="model" label="Model" options={models} onChange={clearVariant} />
      <ChoiceField allowTyped name="variant" label="Variant" options={variants} />
    </>
  );
}

export function VehicleNumberFields() {
  const code = { optional: true, autoCapitalize: 'characters', autoCorrect: false };
  return (
    <>
      <TextField name="vin" label="VIN" {...code} />
      <TextField name="chassisNo" label="Chassis number" {...code} />
    </>
  );
}
