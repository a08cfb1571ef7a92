import { labelOf } from '#core/labels.js';
import { VIOLATION_STATUSES, VIOLATION_TYPES } from '#core/violations.js';
import { ListFilters, PagedList, RecordCard, StatusPill } from '../../components';
import { lastCommentRow, timeOf, UnreadPill } from '../../components/thread';
import { useCan, useFilters, useOutlets, usePending, useTimeZone } from '../../hooks';
import { allOr, optionsOf } from '../../utils';
import { useViolationPagesInfiniteQuery } from './api';

function ViolationCard({ violation, onPress }) {
  const { type, status, outletNames, description, bookingNo, customerName, raisedByName, unread } = violation;
  const timeZone = useTimeZone(violation.raisedFromId);
  return (
    <RecordCard
      title={labelOf(type)}
      subtitle={outletNames.join(', ')}
      pill={<StatusPill code={status} />}
      rows={[
        { icon: 'notes', text: description, lines: 2 },
        bookingNo && { icon: 'directions-car', text: `${bookingNo} · ${customerName}`, lines: 1 },
        { icon: 'person-outline', text: `${raisedByName} · ${timeOf(violation.createdAt, timeZone)}` },
        lastCommentRow(violation),
      ]}
      footer={unread > 0 && <UnreadPill count={unread} />}
      onPress={onPress}
    />
  );
}

export function ViolationListScreen({ navigation }) {
  const [filters, setFilters] = useFilters();
  const query = useViolationPagesInfiniteQuery(filters);
  const outlets = useOutlets();
  const canRecord = useCan('record');

  const bar = (
    <ListFilters
      values={filters}
      onChange={setFilters}
      pills={{ name: 'status', options: allOr(VIOLATION_STATUSES) }}
      filters={[{ name: 'type', label: 'Type', options: optionsOf(VIOLATION_TYPES) }, outlets.filter]}
    />
  );
  return (
    <PagedList
      query={query}
      filters={bar}
      pending={usePending({ kind: 'violation' })}
      empty={{
        icon: 'gavel',
        title: 'No violations here',
        hint: 'Booking poaching, inquiry clashes and unauthorized discounts show here once they are raised.',
      }}
      add={canRecord && { label: 'Raise violation', onPress: () => navigation.navigate('ViolationForm') }}
      renderItem={(violation) => (
        <ViolationCard
          violation={violation}
          onPress={() => navigation.navigate('ViolationDetail', { id: violation.id })}
        />
      )}
    />
  );
}
