import { DSR_FIELDS } from '#core/dsr.js';
import { labelOf } from '#core/labels.js';
import { countOf } from '#core/text.js';
import {
  Blank,
  FigureCard,
  Grid,
  ListFilters,
  Loaded,
  Screen,
  Section,
  Table,
  Text,
} from '../../../components';
import { RECENT_DAYS } from '../../../constants/periods';
import { useFilters } from '../../../hooks';
import { useDsrAccuracyQuery } from '../api';

const WORRYING_SHARE = 0.1;

const changedShare = ({ changed, read }) => (read ? `${Math.round((100 * changed) / read)}%` : '—');
const isWorrying = ({ changed, read }) => changed > WORRYING_SHARE * read;

/** Values changed or typed, per sheet: the outlets that most need attention come first. */
const troubleOf = ({ sheets, fields }) =>
  Object.values(fields).reduce((sum, { changed, read }) => sum + changed + sheets - read, 0) / sheets;

const COLUMNS = [
  { key: 'field', title: 'Field', flex: 1.9, render: ({ field }) => labelOf(field) },
  {
    key: 'changed',
    title: 'Changed',
    align: 'right',
    flex: 1.3,
    render: (row) => (row.changed ? `${row.changed} (${changedShare(row)})` : 0),
  },
  { key: 'overruled', title: 'Was not yellow', align: 'right' },
  { key: 'unread', title: 'Not read', align: 'right', flex: 0.8 },
];

function OutletAccuracy({ outlet: { outletName, sheets, fields } }) {
  const rows = DSR_FIELDS.map((field) => ({
    id: field,
    field,
    ...fields[field],
    unread: sheets - fields[field].read,
  }));
  return (
    <Section title={outletName} hint={countOf(sheets, 'sheet')}>
      <Table columns={COLUMNS} rows={rows} toneOf={(row) => (isWorrying(row) ? 'warning' : undefined)} />
    </Section>
  );
}

function Accuracy({ overall, items }) {
  if (overall.sheets === 0) {
    return (
      <Blank
        icon="document-scanner"
        title="No DSRs in this period"
        hint="Figures appear once PCs submit sheets."
      />
    );
  }
  return (
    <>
      <Grid>
        {DSR_FIELDS.map((field) => {
          const counts = overall.fields[field];
          return (
            <FigureCard
              key={field}
              label={labelOf(field)}
              value={changedShare(counts)}
              note={`${counts.changed} of ${counts.read} changed`}
              tone={isWorrying(counts) ? 'warning' : 'success'}
            />
          );
        })}
      </Grid>
      <Grid columns={1} wideColumns={2}>
        {items
          .filter(({ sheets }) => sheets > 0)
          .sort((one, other) => troubleOf(other) - troubleOf(one))
          .map((outlet) => (
            <OutletAccuracy key={outlet.outletId} outlet={outlet} />
          ))}
      </Grid>
      <Text variant="caption" tone="muted">
        “Was not yellow” counts changes to values that were read clearly. Where a field is often not read, the
        outlet’s form may need its own DSR wording, or the standard sheet.
      </Text>
    </>
  );
}

export function ReadingAccuracyScreen() {
  const [filters, setFilters] = useFilters({ days: '30' });
  const query = useDsrAccuracyQuery(filters);
  return (
    <>
      <ListFilters
        values={filters}
        onChange={setFilters}
        pills={{ name: 'days', label: 'Period', options: RECENT_DAYS }}
      />
      <Screen query={query} width="list">
        <Text variant="small" tone="muted">
          How often PCs change what was read from the DSR photo. Lower is better.
        </Text>
        <Loaded query={query}>{(accuracy) => <Accuracy {...accuracy} />}</Loaded>
      </Screen>
    </>
  );
}
