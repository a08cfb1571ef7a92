import { labelOf } from '#core/labels.js';
import { StyleSheet, View } from 'react-native';
import { statusLooks } from '../constants/statuses';
import { radius, sizes, space, tones } from '../constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusPill({
  code,
  label = labelOf(code),
  tone = statusLooks[code]?.tone ?? 'neutral',
  icon,
}) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon ?? statusLooks[code]?.icon ?? tones[tone].icon} size={sizes.iconSmall} tone={tone} />
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const QUEUE_LOOKS = {
  pending: { label: 'Pending', tone: 'warning', icon: 'cloud-queue' },
  held: { label: 'On hold', tone: 'warning', icon: 'pause-circle-outline' },
  failed: { label: 'Not sent', tone: 'danger', icon: 'cloud-off' },
  parked: { label: 'Needs correcting', tone: 'danger', icon: 'error-outline' },
  set_aside: { label: 'Set aside', tone: 'neutral', icon: 'archive' },
};

/** Where a queued item stands. */
export function PendingBadge({ item }) {
  if (item?.progress === undefined) return <StatusPill {...QUEUE_LOOKS[item?.state ?? 'pending']} />;
  const percent = item.progress > 0 ? ` ${Math.round(item.progress * 100)}%` : '';
  return <StatusPill label={`Sending${percent}`} tone="info" icon="cloud-upload" />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
