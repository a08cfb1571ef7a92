import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { OUTCOMES } from '#core/observations.js';
import { Section, Table, Text } from '../../components';
import { space, widths } from '../../constants/tokens';
import { useWide } from '../../hooks';
import { spanOf } from './wording';

export const timeToResolve = ({ averageSecondsToResolve: seconds }) =>
  seconds === null ? '—' : spanOf(seconds);

function outcomeLine(row) {
  const counted = [...OUTCOMES, 'none'].filter((outcome) => row.outcomes[outcome] > 0);
  const name = (outcome) => (outcome === 'none' ? 'no outcome' : labelOf(outcome).toLowerCase());
  return counted.map((outcome) => `${row.outcomes[outcome]}\u00A0${name(outcome)}`).join(', ');
}

const figure = (key, title, render, flex) => ({ key, title, render, flex, align: 'right' });

const overdueCell = ({ overdue }) => (
  <Text variant={overdue > 0 ? 'label' : 'small'} tone={overdue > 0 ? 'danger' : 'text'}>
    {overdue}
  </Text>
);

const NARROW_COLUMNS = [
  figure('open', 'Open', undefined, 0.8),
  figure('overdue', 'Overdue', overdueCell, 1.15),
  figure('time', 'Time to resolve', timeToResolve, 1.35),
];
const WIDE_COLUMNS = [
  ...NARROW_COLUMNS,
  figure('stake', 'At stake', (row) => formatRupees(row.openAmount), 1.4),
  figure('resolved', 'Resolved', undefined, 1.1),
  ...OUTCOMES.map((outcome) => figure(outcome, labelOf(outcome), (row) => row.outcomes[outcome], 1.1)),
];

const WIDE_TABLE = widths.list - 3 * space.lg;

/** On a phone the outcomes go under the name, since there is no room for their columns. */
export function Breakdown({ title, rows, nameOf, onOpen }) {
  const wide = useWide();
  const name = (row) => (
    <>
      <Text variant="label">{nameOf(row)}</Text>
      {!wide && row.resolved > 0 && (
        <Text variant="caption" tone="muted">
          {outcomeLine(row)}
        </Text>
      )}
    </>
  );
  const columns = [
    { key: 'name', title, flex: 2.5, render: name },
    ...(wide ? WIDE_COLUMNS : NARROW_COLUMNS),
  ];
  return (
    <Section title={`By ${title.toLowerCase()}`}>
      <Table columns={columns} rows={rows} minWidth={wide ? WIDE_TABLE : undefined} onRowPress={onOpen} />
    </Section>
  );
}
