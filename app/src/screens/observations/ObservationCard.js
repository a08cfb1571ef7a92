import { useNavigation } from '@react-navigation/native';
import { Card, IconRow, Stack, Text } from '../../components';
import { lastCommentRow, UnreadPill } from '../../components/thread';
import { statusLooks } from '../../constants/statuses';
import { ObservationHeading } from './ObservationHeading';
import { StatePills } from './StatePills';

/** `onOpen` is told just before the observation opens. */
export function ObservationCard({ observation, onOpen }) {
  const navigation = useNavigation();
  const { id, status, priority, reasons, unread } = observation;
  const lastComment = lastCommentRow(observation);

  function open() {
    onOpen?.();
    navigation.push('ObservationDetail', { id });
  }
  return (
    <Card edge={statusLooks[status === 'open' ? priority : status].tone} onPress={open}>
      <Stack gap="sm">
        <ObservationHeading observation={observation} corner={<UnreadPill count={unread} />} />
        <Text variant="small" numberOfLines={lastComment ? 2 : 3}>
          {reasons.join(' ')}
        </Text>
        {lastComment && <IconRow {...lastComment} tone={unread > 0 ? 'info' : 'muted'} />}
        <StatePills observation={observation} />
      </Stack>
    </Card>
  );
}
