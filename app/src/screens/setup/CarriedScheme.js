import { formatRupees } from '#core/money.js';
import { carriedChange } from '#core/schemas/policy.js';
import { useState } from 'react';
import { Card, FormDialog, MoneyField, StatusPill, SwitchField } from '../../components';
import { SCHEMES } from './lists';
import { RowSummary } from './RowSummary';

function ChangePill({ scheme, maxAmount, leaveOut }) {
  if (leaveOut) return <StatusPill icon="block" label="Left out" />;
  if (maxAmount === scheme.maxAmount) return null;
  return <StatusPill tone="warning" icon="history" label={`Was ${formatRupees(scheme.maxAmount)}`} />;
}

/** One of last month's schemes as it would be added, with the admin's `change` to it. */
export function CarriedScheme({ scheme, change, onChange }) {
  const [editing, setEditing] = useState(false);
  const values = { id: scheme.id, maxAmount: scheme.maxAmount, leaveOut: false, ...change };
  return (
    <>
      <Card onPress={() => setEditing(true)}>
        <RowSummary
          list={SCHEMES}
          row={{ ...scheme, ...values }}
          pill={<ChangePill scheme={scheme} {...values} />}
        />
      </Card>
      <FormDialog
        visible={editing}
        title="Change this copy"
        submitLabel="Done"
        schema={carriedChange}
        initialValues={values}
        onSubmit={(body) => onChange(body)}
        onClose={() => setEditing(false)}
      >
        <MoneyField name="maxAmount" label="Max amount" />
        <SwitchField name="leaveOut" label="Leave it out" />
      </FormDialog>
    </>
  );
}
