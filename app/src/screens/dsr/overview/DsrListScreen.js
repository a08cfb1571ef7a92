import { Button, ListFilters, PagedList, Row } from '../../../components';
import { useCan, useChosenOutlet, useDownload, useFilters, useOutlets, usePending } from '../../../hooks';
import { optionsOf, withoutBlanks } from '../../../utils';
import { QUEUED, useDsrPagesInfiniteQuery } from '../api';
import { DsrCard } from './DsrCard';

const STATUSES = [
  { value: '', label: 'All' },
  ...optionsOf(['pending_review', 'draft', 'rejected', 'approved']),
];

function emptyState({ status, from, to, outletId }, canRecord) {
  if (status === 'pending_review') {
    return {
      icon: 'task-alt',
      title: 'Nothing waits for review',
      hint: 'The calendar shows any DSR that an outlet has not sent.',
    };
  }
  if (status || from || to || outletId)
    return { icon: 'search-off', title: 'No DSRs match', hint: 'Try other filters.' };
  const hint = canRecord
    ? 'Photograph the signed sheet at the end of the day.'
    : 'They appear as outlets send them.';
  return { icon: 'description', title: 'No DSRs yet', hint };
}

function Shortcuts({ outletId, onCalendar }) {
  const [download, busy] = useDownload();
  const { defaultOutletId } = useChosenOutlet();
  const params = { outletId: outletId ?? defaultOutletId };
  const print = () => download({ url: '/dsrs/standard-sheet', params, name: 'daily-sales-report.pdf' });
  return (
    <Row spread wrap>
      <Button compact variant="text" icon="calendar-month" label="Missing days" onPress={onCalendar} />
      <Button compact variant="text" icon="print" label="Blank sheet" busy={busy} onPress={print} />
    </Row>
  );
}

export function DsrListScreen({ navigation }) {
  const reviews = useCan('decide');
  const canRecord = useCan('record');
  const [filters, setFilters] = useFilters(reviews ? { status: 'pending_review' } : {});
  const { status, ...scope } = filters;
  const query = useDsrPagesInfiniteQuery(filters);
  const outlets = useOutlets();
  const submissions = usePending({ kind: QUEUED.submission });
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
            { name: 'outletId', label: 'Outlet', options: outlets.options },
            { name: 'from', label: 'From', type: 'date' },
            { name: 'to', label: 'To', type: 'date' },
          ]}
        />
      }
      header={<Shortcuts outletId={scope.outletId} onCalendar={open('DsrGrid')} />}
      empty={emptyState(filters, canRecord)}
      add={canRecord && { icon: 'photo-camera', label: 'Capture DSR', onPress: open('DsrCapture') }}
      renderItem={(dsr) => (
        <DsrCard
          dsr={dsr}
          queued={submissions.find((item) => item.recordId === dsr.id)}
          canRecord={canRecord}
          onPress={() => navigation.navigate('DsrDetail', { ...scope, id: dsr.id })}
        />
      )}
    />
  );
}
