import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { outcomes } from '#core/observations.js';
import {
  Blank,
  ChoiceInput,
  FigureCard,
  Grid,
  Loaded,
  Pills,
  Screen,
  Section,
  Table,
  Text,
} from '../../components';
import { useFilters, useOutlets, useWide } from '../../hooks';
import { withoutBlanks } from '../../utils';
import { useObservationSummaryQuery } from './api';
import { ruleTitle, spanOf } from './wording';

const PERIODS = ['7', '30', '90', '365'].map((days) => ({ value: days, label: `${days} days` }));

const timeToResolve = ({ averageSecondsToResolve: seconds }) => (seconds === null ? '—' : spanOf(seconds));

function outcomeLine(row) {
  const counted = [...outcomes, 'none'].filter((outcome) => row.outcomes[outcome] > 0);
  const name = (outcome) => (outcome === 'none' ? 'no outcome' : labelOf(outcome).toLowerCase());
  return counted.map((outcome) => `${row.outcomes[outcome]} ${name(outcome)}`).join(', ');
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
  figure('time', 'Time to resolve', timeToResolve, 1.45),
];
const WIDE_COLUMNS = [
  ...NARROW_COLUMNS,
  figure('stake', 'At stake', (row) => formatRupees(row.openAmount), 1.4),
  ...outcomes.map((outcome) => figure(outcome, labelOf(outcome), (row) => row.outcomes[outcome], 1.1)),
];

/** On a phone the outcomes go under the name, since there is no room for their columns. */
function Breakdown({ title, rows, nameOf, onOpen }) {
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
    { key: 'name', title, flex: 2.4, render: name },
    ...(wide ? WIDE_COLUMNS : NARROW_COLUMNS),
  ];
  return (
    <Section title={`By ${title.toLowerCase()}`}>
      <Table columns={columns} rows={rows} onRowPress={onOpen} />
    </Section>
  );
}

export function ObservationSummaryScreen({ navigation }) {
  const [filters, setFilters] = useFilters({ days: '30' });
  const query = useObservationSummaryQuery(filters);
  const { options } = useOutlets();
  const openList = (more) =>
    navigation.push(
      'ObservationList',
      withoutBlanks({ status: 'open', outletId: filters.outletId, ...more }),
    );

  function report({ total, byOutlet, byRule, days }) {
    if (byRule.length === 0) {
      return (
        <Blank
          icon="task-alt"
          title="Nothing open or resolved"
          hint="Try a longer period or another outlet."
        />
      );
    }
    return (
      <>
        <Grid>
          <FigureCard
            label="Open"
            value={total.open}
            note={`${formatRupees(total.openAmount)} at stake`}
            tone="warning"
            onPress={() => openList()}
          />
          <FigureCard
            label="Overdue"
            value={total.overdue}
            note="Open past their due time"
            tone="danger"
            onPress={() => openList({ overdue: 'true' })}
          />
          <FigureCard
            label="Resolved"
            value={total.resolved}
            note={`${formatRupees(total.recoveredAmount)} recovered`}
            tone="success"
            onPress={() => openList({ status: 'resolved', order: 'newest' })}
          />
          <FigureCard
            label="Time to resolve"
            value={timeToResolve(total)}
            note={`Average over ${days} days`}
            tone="info"
          />
        </Grid>
        <Breakdown
          title="Outlet"
          rows={byOutlet}
          nameOf={(row) => row.outletName}
          onOpen={({ outletId }) => openList({ outletId })}
        />
        <Breakdown
          title="Rule"
          rows={byRule}
          nameOf={(row) => ruleTitle(row.rule)}
          onOpen={({ rule }) => openList({ rule })}
        />
      </>
    );
  }

  return (
    <Screen query={query}>
      {options.length > 1 && (
        <ChoiceInput
          hideLabel
          label="Outlet"
          value={filters.outletId ?? ''}
          options={[{ value: '', label: 'All outlets' }, ...options]}
          onChange={(outletId) => setFilters({ outletId })}
        />
      )}
      <Text variant="small" tone="muted">
        What is open now, and what was resolved in the last:
      </Text>
      <Pills
        scroll
        label="Period"
        options={PERIODS}
        value={filters.days}
        onChange={(days) => setFilters({ days })}
      />
      <Loaded query={query}>{report}</Loaded>
    </Screen>
  );
}
