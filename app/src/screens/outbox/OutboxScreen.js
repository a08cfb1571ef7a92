import { shallowEqual, useSelector } from 'react-redux';
import { Blank, Screen, Stack, Text } from '../../components';
import { usePending } from '../../hooks';
import { OutboxCard } from './OutboxCard';

export function OutboxScreen() {
  const unsent = usePending();
  const setAside = useSelector(
    (state) => state.outbox.filter((item) => item.state === 'set_aside'),
    shallowEqual,
  );
  return (
    <Screen width="list">
      {unsent.length === 0 && (
        <Blank
          icon="cloud-done"
          title="Nothing is waiting"
          hint="What you save with no signal waits here, and goes by itself when the connection returns."
        />
      )}
      {unsent.some(({ state }) => state === 'pending') && (
        <Text variant="small" tone="muted">
          These are safe on this device, and go in this order whenever there is a connection.
        </Text>
      )}
      {unsent.map((item) => (
        <OutboxCard key={item.id} item={item} />
      ))}
      {setAside.length > 0 && (
        <Stack gap="xs">
          <Text variant="heading">Set aside</Text>
          <Text variant="small" tone="muted">
            These stay on this device, and are sent only if you ask.
          </Text>
        </Stack>
      )}
      {setAside.map((item) => (
        <OutboxCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}
