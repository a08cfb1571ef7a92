import { formatRupees } from '#core/money.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconRow, RecordCard, Stack, Text } from '../../components';
import { lastCommentRow, UnreadPill } from '../../components/thread';
import { StatePills } from './StatePills';
import { recordTitle, ruleTitle } from './wording';

function edgeOf({ status, priority }) {
  if (status === 'resolved') return 'success';
  return priority === 'priority' ? 'danger' : 'neutral';
}

/** `onOpen` is told just before the observation opens. */
export function ObservationCard({ observation, onOpen }) {
  const navigation = useNavigation();
  const { id, rule, amount, reasons, outletName, unread, corrected } = observation;
  const lastComment = lastCommentRow(observation);

  function open() {
    onOpen?.();
    navigation.push('ObservationDetail', { id });
  }
  const stake = (
    <Stack gap="xs" style={styles.corner}>
      {amount > 0 && (
        <Text variant="strong" tone={corrected ? 'muted' : 'text'} style={corrected && styles.struck}>
          {formatRupees(amount)}
        </Text>
      )}
      <UnreadPill count={unread} />
    </Stack>
  );
  return (
    <RecordCard
      title={ruleTitle(rule)}
      subtitle={`${recordTitle(observation)} · ${outletName}`}
      pill={stake}
      edge={edgeOf(observation)}
      footer={<StatePills observation={observation} />}
      onPress={open}
    >
      <Text variant="small" numberOfLines={3}>
        {reasons.join(' ')}
      </Text>
      {lastComment && <IconRow {...lastComment} tone={unread > 0 ? 'info' : 'muted'} />}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  corner: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
