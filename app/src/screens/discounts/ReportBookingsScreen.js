import { formatDay, today } from '#core/days.js';
import { FIGURES } from '#core/discountReport.js';
import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { countOf } from '#core/text.js';
import { FigureCard, KeyValue, PagedList, RecordCard, Text } from '../../components';
import { useFilters, useOutlets } from '../../hooks';
import { dotted } from '../../utils';
import { useDiscountReportQuery, useReportBookingsInfiniteQuery } from './api';
import { FIGURE_LOOKS } from './figures';
import { periodOn } from './periods';
import { ReportHeading } from './ReportHeading';

function ReportedBooking({ booking, figure, outletName, onPress }) {
  const { customerName, bookingNo, model, variant, day, lines } = booking;
  return (
    <RecordCard
      title={customerName}
      subtitle={`${bookingNo} · ${model} ${variant}`}
      pill={
        <Text variant="strong" tone={FIGURE_LOOKS[figure].tone}>
          {formatRupees(booking[figure])}
        </Text>
      }
      rows={[{ icon: 'storefront', text: `${outletName} · ${formatDay(day)}` }]}
      onPress={onPress}
    >
      {lines.map((line) => {
        const label = `${labelOf(line.kind)} · ${line.approvedBy}`;
        return <KeyValue key={label} label={label} value={formatRupees(line[figure])} />;
      })}
    </RecordCard>
  );
}

export function ReportBookingsScreen({ navigation }) {
  const [filters] = useFilters({ ...periodOn(today()), figure: 'givenAmount' });
  const query = useReportBookingsInfiniteQuery(filters);
  const totals = useDiscountReportQuery(filters).currentData?.totals;
  const { nameOf } = useOutlets();
  const { figure, outletId, model, kind, approver, fullBuffer } = filters;
  const narrowing = [nameOf(outletId), model, fullBuffer ? 'Full buffer' : kind && labelOf(kind), approver];

  const header = (
    <>
      <ReportHeading title={dotted(...narrowing) || 'All discounts'} filters={filters} />
      {totals && (
        <FigureCard
          label={FIGURES[figure]}
          tone={FIGURE_LOOKS[figure].tone}
          value={formatRupees(totals[figure])}
          note={`On ${countOf(totals.bookingCount, 'booking')}`}
        />
      )}
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      empty={{
        icon: 'donut-large',
        title: 'No bookings behind this figure',
        hint: 'Go back to choose another figure or period.',
      }}
      renderItem={(booking) => (
        <ReportedBooking
          booking={booking}
          figure={figure}
          outletName={nameOf(booking.outletId)}
          onPress={() => navigation.navigate('BookingDetail', { id: booking.id, tab: 'Discounts' })}
        />
      )}
    />
  );
}
