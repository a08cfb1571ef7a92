import { formatDay, today } from '#core/days.js';
import {
  Blank,
  Card,
  ChoiceInput,
  LinkRow,
  Loaded,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import { useCan, useChosenOutlet, useOutlets, usePending, useWide } from '../../hooks';
import { useHomeCountsQuery } from '../../store/serverApi';
import { withoutBlanks } from '../../utils';
import { total } from './counts';
import { OutletTable } from './OutletTable';
import { OutletTiles } from './OutletTiles';
import { QuickActions } from './QuickActions';

function Heading({ outletId, onChoose }) {
  const { mine, options, byId } = useOutlets();
  const wide = useWide();
  const Frame = wide ? Row : Stack;
  const outlet = byId(outletId) ?? mine[0];
  return (
    <Frame gap="sm">
      <Stack gap="xs" grow={wide}>
        <Text variant="title">{formatDay(today(outlet?.timeZone), 'dddd, D MMMM')}</Text>
        {mine.length === 1 && (
          <Text variant="small" tone="muted">
            {outlet.name}
          </Text>
        )}
      </Stack>
      {mine.length > 1 && (
        <ChoiceInput
          hideLabel
          grow={wide}
          label="Outlet"
          value={outletId ?? ''}
          options={[{ value: '', label: 'All outlets' }, ...options]}
          onChange={(id) => onChoose(id || undefined)}
        />
      )}
    </Frame>
  );
}

function WaitingOnMe({ count, onPress }) {
  if (count === 0) return null;
  return (
    <Card edge="warning">
      <LinkRow
        icon="mark-chat-unread"
        title="Waiting on you"
        subtitle={count === 1 ? '1 observation' : `${count} observations`}
        onPress={onPress}
      />
    </Card>
  );
}

export function TodayScreen({ navigation }) {
  const { outletId, choose } = useChosenOutlet();
  const query = useHomeCountsQuery();
  const stuck = usePending({ state: ['parked', 'failed'] }).length;
  const canManage = useCan('manage');
  const canRecord = useCan('record');
  const open = (screen, filters) => navigation.navigate(screen, withoutBlanks({ ...filters, outletId }));

  function body({ items }) {
    if (items.length === 0) {
      const hint = canManage
        ? 'Add your outlets and their users from the menu.'
        : 'Ask your administrator to add you to one.';
      return <Blank icon="storefront" title="No outlets yet" hint={hint} />;
    }
    const shown = items.filter((item) => !outletId || item.outletId === outletId);
    return (
      <>
        <WaitingOnMe
          count={total(shown, (item) => item.waitingOnMe)}
          onPress={() => open('ObservationList', { status: 'open', waitingOnMe: 'true' })}
        />
        <OutletTiles outlets={shown} onOpen={open} />
        {shown.length > 1 && <OutletTable outlets={shown} onChoose={choose} />}
      </>
    );
  }

  return (
    <Screen query={query}>
      <Heading outletId={outletId} onChoose={choose} />
      {stuck > 0 && (
        <Notice
          tone="danger"
          title={stuck === 1 ? '1 item has not been sent' : `${stuck} items have not been sent`}
          action={{ label: 'Open the Outbox', onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      {canRecord && <QuickActions />}
      <Loaded query={query}>{body}</Loaded>
    </Screen>
  );
}
