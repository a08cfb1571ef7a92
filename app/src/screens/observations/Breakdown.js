import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { OUTCOMES } from '#core/observations.js';
import { Divider, LinkRow, Section, Stack, StatusPill, Table, Text } from '../../components';
import { space, widths } from '../../constants/tokens';
import { useWide } from '../../hooks';
import { dotted } from '../../utils';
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

const COLUMNS = [
  figure('open', 'Open', undefined, 0.8),
  figure('overdue', 'Overdue', overdueCell, 1.15),
  figure('time', 'Time to resolve', timeToResolve, 1.35),
  figure('stake', 'At stake', (row) => formatRupees(row.openAmount), 1.4),
  figure('resolved', 'Resolved', undefined, 1.1),
  ...OUTCOMES.map((outcome) => figure(outcome, labelOf(outcome), (row) => row.outcomes[outcome], 1.1)),
];

const WIDE_TABLE = widths.list - 3 * space.lg;

/** A phone has no room for the columns, so there each row says the same in words. */
function InWords({ row, name, onPress }) {
  const open =
    row.open > 0 ? dotted(`${row.open} open`, `${formatRupees(row.openAmount)} at stake`) : 'None open';
  const resolved =
    row.resolved > 0 ? `\nResolved in ${timeToResolve(row)} on average: ${outcomeLine(row)}` : '';
  return (
    <>
      <Divider />
      <Stack gap="xs">
        <LinkRow title={name} subtitle={open + resolved} onPress={onPress} />
        {row.overdue > 0 && <StatusPill tone="danger" icon="alarm" label={`${row.overdue} overdue`} />}
      </Stack>
    </>
  );
}

export function Breakdown({ title, rows, nameOf, onOpen }) {
  const name = { key: 'name', title, flex: 2, render: (row) => <Text variant="label">{nameOf(row)}</Text> };
  return (
    <Section title={`By ${title.toLowerCase()}`}>
      {useWide() ? (
        <Table columns={[name, ...COLUMNS]} rows={rows} minWidth={WIDE_TABLE} onRowPress={onOpen} />
      ) : (
        rows.map((row, place) => (
          <InWords key={place} row={row} name={nameOf(row)} onPress={() => onOpen(row)} />
        ))
      )}
    </Section>
  );
}
