import { formatRupees } from '#core/money.js';
import { Blank, FigureCard, Grid, ListFilters, Loaded, Screen } from '../../components';
import { RECENT_DAYS } from '../../constants/periods';
import { useFilters, useOutlets } from '../../hooks';
import { withoutBlanks } from '../../utils';
import { useObservationSummaryQuery } from './api';
import { Breakdown, timeToResolve } from './Breakdown';
import { ruleTitle } from './wording';

export function ObservationSummaryScreen({ navigation }) {
  const [filters, setFilters] = useFilters({ days: '30' });
  const query = useObservationSummaryQuery(filters);
  const outlets = useOutlets();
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
            label="Open now"
            value={total.open}
            note={`${formatRupees(total.openAmount)} at stake`}
            tone="warning"
            onPress={() => openList()}
          />
          <FigureCard
            label="Overdue"
            value={total.overdue}
            note="Past their due time"
            tone="danger"
            onPress={() => openList({ overdue: 'true' })}
          />
          <FigureCard
            label="Resolved"
            value={total.resolved}
            note={`${formatRupees(total.recoveredAmount)} recovered in ${days} days`}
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
    <>
      <ListFilters
        values={filters}
        onChange={setFilters}
        pills={{ name: 'days', label: 'Resolved in the last', options: RECENT_DAYS }}
        filters={[outlets.filter]}
      />
      <Screen query={query} width="list">
        <Loaded query={query}>{report}</Loaded>
      </Screen>
    </>
  );
}
