import { today } from '#core/days.js';
import { Blank, ListFilters, Loaded, Screen } from '../../components';
import { useFilters, useOutlets } from '../../hooks';
import { useDiscountReportQuery } from './api';
import { Breakdown } from './Breakdown';
import { BufferHabits } from './BufferHabits';
import { periodOn, PERIODS } from './periods';
import { ReportCharts } from './ReportCharts';
import { ReportHeading } from './ReportHeading';
import { ReportTotals } from './ReportTotals';

const NOTHING_GIVEN = {
  icon: 'donut-large',
  title: 'No discounts in this period',
  hint: 'A sale counts on its booking date until it is delivered, and then on its delivery date. Try a longer period.',
};

export function DiscountReportScreen({ navigation }) {
  // This month would be all but empty on its first days, when the last one is being looked into.
  const [{ period, ...chosen }, setFilters] = useFilters({ period: 'recent' });
  const filters = { ...periodOn(chosen.to ?? today(), chosen.from ? 'month' : period), ...chosen };
  const query = useDiscountReportQuery(filters);
  const outlets = useOutlets();
  const open = (narrowing) => navigation.navigate('ReportBookings', { ...filters, ...narrowing });
  const outletName = outlets.mine.length === 1 ? outlets.mine[0].name : outlets.nameOf(filters.outletId);

  return (
    <>
      <ListFilters
        values={{ ...chosen, period: chosen.from || chosen.to ? '' : period }}
        onChange={(changes) => setFilters(changes.period ? { ...changes, from: '', to: '' } : changes)}
        pills={{ name: 'period', label: 'Period', options: PERIODS }}
        filters={[
          { name: 'from', label: 'From', type: 'date' },
          { name: 'to', label: 'To', type: 'date' },
          outlets.filter,
        ]}
      />
      <Screen width="list" query={query}>
        <Loaded query={query}>
          {(report) =>
            report.totals.bookingCount === 0 ? (
              <Blank {...NOTHING_GIVEN} />
            ) : (
              <>
                <ReportHeading title={outletName || 'All outlets'} filters={filters} />
                <ReportTotals totals={report.totals} onOpen={open} />
                <BufferHabits approvers={report.byApprover} onOpen={open} />
                <ReportCharts report={report} onOpen={open} />
                <Breakdown report={report} onOpen={open} />
              </>
            )
          }
        </Loaded>
      </Screen>
    </>
  );
}
