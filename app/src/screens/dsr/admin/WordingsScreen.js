import { formatInstant } from '#core/days.js';
import { READ_FIELDS } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { newWording } from '#core/schemas/dsr.js';
import { useState } from 'react';
import {
  Button,
  ChoiceField,
  ConfirmDialog,
  FormDialog,
  ListFilters,
  Notice,
  PagedList,
  PillField,
  RecordCard,
  StatusPill,
  TextField,
} from '../../../components';
import { useFilters, useOutlets } from '../../../hooks';
import { optionsOf, showToast } from '../../../utils';
import { useAddDsrWordingMutation, useDsrWordingsQuery, useEndDsrWordingMutation } from '../api';

const STANDINGS = [
  { value: '', label: 'In use' },
  { value: 'true', label: 'Ended' },
];

function WordingCard({ wording: { text, field, endedAt }, outlet, onEnd }) {
  const end = <Button compact variant="text" label="End" aria-label={`End ${text}`} onPress={onEnd} />;
  return (
    <RecordCard
      title={`“${text}”`}
      subtitle={`Read as ${labelOf(field)}`}
      pill={
        endedAt ? (
          <StatusPill
            icon="block"
            label={`Ended ${formatInstant(endedAt, outlet?.timeZone, 'D MMM YYYY')}`}
          />
        ) : (
          end
        )
      }
      rows={[{ icon: 'storefront', text: outlet?.name }]}
    />
  );
}

export function WordingsScreen() {
  const [filters, setFilters] = useFilters();
  const query = useDsrWordingsQuery({ outletId: filters.outletId });
  const { options, filter, byId } = useOutlets();
  const [add] = useAddDsrWordingMutation();
  const [end] = useEndDsrWordingMutation();
  const [adding, setAdding] = useState(false);
  const [ending, setEnding] = useState(null);

  async function save(wording) {
    await add(wording).unwrap();
    showToast('Wording added');
  }
  return (
    <>
      <PagedList
        query={query}
        items={query.currentData?.filter(({ endedAt }) => Boolean(endedAt) === Boolean(filters.ended))}
        filters={
          <ListFilters
            values={filters}
            onChange={setFilters}
            pills={{ name: 'ended', options: STANDINGS }}
            filters={[filter]}
          />
        }
        header={
          <Notice message="Ordinary labels are understood already. Add a wording when an outlet’s form calls a figure something of its own." />
        }
        empty={{
          icon: 'spellcheck',
          title: 'No wordings here',
          hint: 'Reading accuracy shows which outlets might need one.',
        }}
        add={{ label: 'Add wording', onPress: () => setAdding(true) }}
        renderItem={(wording) => (
          <WordingCard wording={wording} outlet={byId(wording.outletId)} onEnd={() => setEnding(wording)} />
        )}
      />
      <FormDialog
        visible={adding}
        title="Add a wording"
        initialValues={{
          outletId: filters.outletId ?? (options.length === 1 ? options[0].value : ''),
          text: '',
          field: '',
        }}
        schema={newWording}
        onSubmit={save}
        onClose={() => setAdding(false)}
      >
        <ChoiceField name="outletId" label="Outlet" options={options} />
        <TextField name="text" label="Label as printed" hint="In Latin letters, such as Galla total" />
        <PillField name="field" label="Read it as" options={optionsOf(READ_FIELDS)} />
      </FormDialog>
      <ConfirmDialog
        visible={Boolean(ending)}
        title="End this wording?"
        message={`New photos will no longer be read with “${ending?.text}”. Earlier readings stay as they are.`}
        confirmLabel="End wording"
        onConfirm={() => end(ending.id).unwrap()}
        onClose={() => setEnding(null)}
      />
    </>
  );
}
