import { useIsFocused } from '@react-navigation/native';
import { Blank, Loaded, Notice, Screen } from '../../components';
import { useCan, useChosenOutlet, usePending } from '../../hooks';
import { useHomeCountsQuery } from '../../store/serverApi';
import { withoutBlanks } from '../../utils';
import { DayHeading } from './DayHeading';
import { OutletTable } from './OutletTable';
import { OutletTiles } from './OutletTiles';
import { RecordingShortcuts } from './RecordingShortcuts';
import { Tasks } from './Tasks';

const REFRESH_MS = 60_000;

function NoOutlets({ onAdd }) {
  const advice = useCan('manage')
    ? {
        hint: 'Add your outlets first, then their users.',
        action: { label: 'Set up outlets', onPress: onAdd },
      }
    : { hint: 'Ask your administrator to add you to one.' };
  return <Blank icon="storefront" title="No outlets yet" {...advice} />;
}

export function TodayScreen({ navigation }) {
  const { outletId, choose } = useChosenOutlet();
  const query = useHomeCountsQuery(undefined, { pollingInterval: useIsFocused() ? REFRESH_MS : 0 });
  const stuck = usePending({ state: ['parked', 'failed'] }).length;
  const canDecide = useCan('decide');
  const canRecord = useCan('record');
  const open = (screen, filters) => navigation.navigate(screen, withoutBlanks({ ...filters, outletId }));
  const { items = [], total } = query.currentData ?? {};
  const figures = items.find((item) => item.outletId === outletId || items.length === 1) ?? total;

  function body() {
    if (items.length === 0) return <NoOutlets onAdd={() => navigation.navigate('OutletList')} />;
    return (
      <>
        <OutletTiles figures={figures} onOpen={open} />
        {figures === total && <OutletTable outlets={items} onChoose={choose} />}
      </>
    );
  }

  return (
    <Screen query={query}>
      <DayHeading outletId={outletId} onChoose={choose} />
      {stuck > 0 && (
        <Notice
          tone="danger"
          title={stuck === 1 ? '1 item has not been sent' : `${stuck} items have not been sent`}
          action={{ label: 'Open the Outbox', onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      {/* A PC comes to record something, and a TL to see what waits. */}
      {canRecord && !canDecide && <RecordingShortcuts />}
      {canRecord && (
        <Tasks
          observationCount={figures?.waitingOnMe}
          onObservations={() => open('ObservationList', { status: 'open', waitingOnMe: 'true' })}
        />
      )}
      <Loaded query={query}>{body}</Loaded>
      {canDecide && <RecordingShortcuts />}
    </Screen>
  );
}
