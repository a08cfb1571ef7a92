import { DEFAULT_TIME_ZONE } from '#core/days.js';
import { newOutlet } from '#core/schemas/network.js';
import { useState } from 'react';
import { FormDialog, Icon, PagedList, RecordCard, TextField } from '../../components';
import { useAllOutletsQuery } from '../../store/serverApi';
import { showToast } from '../../utils';
import { useSaveOutletMutation } from './api';
import { NetworkCard } from './NetworkCard';

function OutletDialog({ outlet: { id, name = '', code = '', timeZone = DEFAULT_TIME_ZONE }, onClose }) {
  const [saveOutlet] = useSaveOutletMutation();
  async function save(body) {
    await saveOutlet({ ...body, id }).unwrap();
    showToast('Outlet saved');
  }
  return (
    <FormDialog
      visible
      title={id ? 'Edit outlet' : 'Add outlet'}
      initialValues={{ name, code, timeZone }}
      schema={newOutlet}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoCapitalize="words" />
      <TextField name="code" label="Code" autoCapitalize="characters" autoCorrect={false} />
      <TextField
        name="timeZone"
        label="Time zone"
        hint="The outlet's days begin and end in this zone."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
}

export function OutletListScreen() {
  const [editing, setEditing] = useState(null);
  return (
    <>
      <PagedList
        query={useAllOutletsQuery()}
        header={<NetworkCard />}
        empty={{
          icon: 'storefront',
          title: 'No outlets yet',
          hint: 'Add each showroom, then the users who work there.',
        }}
        add={{ label: 'Add outlet', onPress: () => setEditing({}) }}
        renderItem={(outlet) => (
          <RecordCard
            title={outlet.name}
            subtitle={`${outlet.code} · ${outlet.timeZone}`}
            pill={<Icon name="edit" />}
            onPress={() => setEditing(outlet)}
          />
        )}
      />
      {editing && <OutletDialog outlet={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
