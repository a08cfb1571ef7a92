import { ListFilters, PagedList } from '../../../components';
import { useCan, useFilters, useOutlets, usePending } from '../../../hooks';
import { allOr, withoutBlanks } from '../../../utils';
import { isQueuedFor, QUEUED, useDsrPagesInfiniteQuery } from '../api';
import { DsrCard } from './DsrCard';
import { Shortcuts } from './Shortcuts';

const STATUSES = allOr(['pending_review', 'draft', 'rejected', 'approved']);

function emptyState({ status, from, to, outletId }, canRecord) {
  if (status === 'pending_review') {
    return {
      icon: 'task-alt',
      title: 'Nothing waits for review',
      hint: '“By day” shows any DSR that an outlet has not sent.',
    };
  }
  if (status || from || to || outletId)
    return { icon: 'search-off', title: 'No DSRs match', hint: 'Try other filters.' };
  const hint = canRecord
    ? 'Photograph the signed sheet at the end of the day.'
    : 'They appear as outlets send them.';
  return { icon: 'description', title: 'No DSRs yet', hint };
}

export function DsrListScreen({ navigation }) {
  const reviews = useCan('decide');
  const canRecord = useCan('record');
  const [filters, setFilters] = useFilters(reviews ? { status: 'pending_review' } : {});
  const { status, ...scope } = filters;
  const query = useDsrPagesInfiniteQuery(filters);
  const outlets = useOutlets();
  const queue = usePending({ kind: Object.values(QUEUED) });
  const open = (screen) => () => navigation.navigate(screen, withoutBlanks({ outletId: scope.outletId }));

  return (
    <PagedList
      query={query}
      pending={usePending({ kind: QUEUED.photo })}
      filters={
        <ListFilters
          values={filters}
          onChange={setFilters}
          pills={{ name: 'status', label: 'Status', options: STATUSES }}
          filters={[
            outlets.filter,
            { name: 'from', label: 'From', type: 'date' },
            { name: 'to', label: 'To', type: 'date' },
          ]}
        />
      }
      header={<Shortcuts outletId={scope.outletId} onGrid={open('DsrGrid')} />}
      empty={emptyState(filters, canRecord)}
      add={canRecord && { icon: 'photo-camera', label: 'Capture DSR', onPress: open('DsrCapture') }}
      renderItem={(dsr) => (
        <DsrCard
          dsr={dsr}
          queued={queue.find(isQueuedFor(dsr))}
          canRecord={canRecord}
          onOpen={() => navigation.navigate('DsrDetail', { ...scope, id: dsr.id })}
          onRetake={() =>
            navigation.navigate('DsrCapture', { outletId: dsr.outletId, reportDate: dsr.reportDate })
          }
        />
      )}
    />
  );
}
