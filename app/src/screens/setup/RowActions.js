import { today } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { ending } from '#core/schemas/policy.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DateField, Divider, FormDialog, LinkRow, ReasonDialog, Sheet } from '../../components';
import { showToast } from '../../utils';
import { useChangeSetUpMutation } from './api';
import { RowSummary } from './RowSummary';

export function RowActions({ list, row, onClose }) {
  const navigation = useNavigation();
  const [action, setAction] = useState(null);
  const [change] = useChangeSetUpMutation();

  async function take(body, done) {
    await change({ list: list.name, id: row.id, action, body }).unwrap();
    showToast(`${labelOf(list.noun)} ${done}`);
  }
  function supersede() {
    onClose();
    navigation.navigate(list.screens.form, { supersedes: row.id });
  }

  if (action === 'end') {
    return (
      <FormDialog
        visible
        title={`End ${list.noun}`}
        message="Sales up to the last day are still judged by it."
        submitLabel="End"
        schema={ending}
        initialValues={{ validTo: today() }}
        onSubmit={(body) => take(body, 'ended')}
        onClose={onClose}
      >
        <DateField name="validTo" label="Last day" />
      </FormDialog>
    );
  }
  if (action === 'withdraw') {
    return (
      <ReasonDialog
        visible
        title={`Withdraw ${list.noun}`}
        message="It stays on record, but no sale is judged by it again. This cannot be undone."
        submitLabel="Withdraw"
        onSubmit={(reason) => take({ reason }, 'withdrawn')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={labelOf(list.noun)} onClose={onClose}>
      <RowSummary list={list} row={row} />
      <Divider />
      <LinkRow
        icon="edit-calendar"
        title="Supersede"
        subtitle="New terms, or a correction"
        onPress={supersede}
      />
      {'validTo' in row && (
        <LinkRow icon="event-busy" title="End" subtitle="Set its last day" onPress={() => setAction('end')} />
      )}
      <LinkRow
        icon="block"
        title="Withdraw"
        subtitle="It was added by mistake"
        onPress={() => setAction('withdraw')}
      />
    </Sheet>
  );
}
