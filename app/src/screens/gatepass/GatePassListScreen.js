import { formatInstant } from '#core/days.js';
import { ListFilters, PagedList, PendingBadge, RecordCard, StatusPill } from '../../components';
import { useCan, useFilters, useOutlets, usePending } from '../../hooks';
import { allOr } from '../../utils';
import { useGatePassPagesInfiniteQuery } from './api';

const SHOWN = allOr(['unmatched', 'to_confirm', 'conflict', 'matched']);

const queryOf = ({ matchStatus, ...filters }) =>
  matchStatus === 'to_confirm' ? { ...filters, confirmed: 'false' } : { ...filters, matchStatus };

function GatePassCard({ pass, onPress }) {
  const { id, vin, chassisNo, customerName, gateOutAt, matchStatus, bookingNo, manual } = pass;
  const outlet = useOutlets().byId(pass.outletId);
  const [unsent] = usePending({ kind: 'gatePassConfirmation', recordId: id });
  const status = matchStatus ? { code: matchStatus } : { code: 'to_confirm', tone: 'info', icon: 'edit' };
  return (
    <RecordCard
      title={customerName ?? 'Gate pass'}
      subtitle={outlet?.name}
      pill={unsent ? <PendingBadge item={unsent} /> : <StatusPill {...status} />}
      rows={[
        { icon: 'directions-car', text: vin ?? (chassisNo ? `Chassis ${chassisNo}` : 'No VIN was read') },
        gateOutAt && { icon: 'schedule', text: `Out ${formatInstant(gateOutAt, outlet?.timeZone)}` },
        bookingNo && { icon: 'link', text: `Booking ${bookingNo}` },
      ]}
      footer={manual && <StatusPill code="manual" />}
      onPress={onPress}
    />
  );
}

export function GatePassListScreen({ navigation }) {
  const [filters, setFilters] = useFilters();
  const query = useGatePassPagesInfiniteQuery(queryOf(filters));
  const outlets = useOutlets();
  const canRecord = useCan('record');

  const bar = (
    <ListFilters
      values={filters}
      onChange={setFilters}
      pills={{ name: 'matchStatus', options: SHOWN }}
      filters={[outlets.filter]}
    />
  );
  return (
    <PagedList
      query={query}
      filters={bar}
      pending={usePending({ kind: 'gatePass' })}
      empty={{
        icon: 'receipt-long',
        title: 'No gate passes here',
        hint: 'Each gate pass shows here once its PDF is added, with the booking that it matches.',
      }}
      add={canRecord && { label: 'Add gate pass', onPress: () => navigation.navigate('GatePassUpload') }}
      renderItem={(pass) => (
        <GatePassCard pass={pass} onPress={() => navigation.navigate('GatePassDetail', { id: pass.id })} />
      )}
    />
  );
}
