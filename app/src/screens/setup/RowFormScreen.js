import { today } from '#core/days.js';
import { DateField, FormScreen, Loaded, Notice, Section } from '../../components';
import { useForm } from '../../hooks';
import { useChangeSetUpMutation, useSetUpRowQuery } from './api';
import { RowSummary } from './RowSummary';
import { showAdded } from './showAdded';

function startingValues({ blank }, earlier = {}) {
  const copied = Object.entries(blank).map(([field, value]) => [field, earlier[field] ?? value]);
  return {
    ...Object.fromEntries(copied),
    validFrom: earlier.status === 'upcoming' ? earlier.validFrom : today(),
  };
}

const effectOn = (earlier, validFrom) =>
  validFrom > (earlier.validFrom ?? '')
    ? 'The old terms still apply to the days before. To correct a mistake instead, keep their first day.'
    : 'This corrects the old terms outright. They stay on record as withdrawn.';

function RowForm({ list, earlier, navigation }) {
  const [change] = useChangeSetUpMutation();
  const form = useForm({
    initialValues: startingValues(list, earlier),
    schema: list.schema,
    async onSubmit(body) {
      const row = await change({ list: list.name, id: earlier?.id, action: 'supersede', body }).unwrap();
      showAdded(navigation, list, [row]);
    },
  });
  const mayHaveNoStart = list.schema.shape.validFrom.safeParse(undefined).success;

  return (
    <FormScreen form={form} submitLabel={`Save ${list.noun}`}>
      {earlier && (
        <Section title="Supersedes">
          <RowSummary list={list} row={earlier} />
        </Section>
      )}
      <list.Fields />
      <Section title="Dates">
        <DateField optional={mayHaveNoStart} name="validFrom" label="Valid from" />
        {'validTo' in list.blank && <DateField optional name="validTo" label="Valid to" />}
        {earlier && <Notice message={effectOn(earlier, form.values.validFrom)} />}
      </Section>
    </FormScreen>
  );
}

export function RowFormScreen({ route, ...props }) {
  const id = route.params?.supersedes;
  const query = useSetUpRowQuery({ list: props.list.name, id }, { skip: !id });
  if (!id) return <RowForm {...props} />;
  return <Loaded query={query}>{(earlier) => <RowForm earlier={earlier} {...props} />}</Loaded>;
}
