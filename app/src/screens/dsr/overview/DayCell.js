import { formatDay } from '#core/days.js';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text } from '../../../components';
import { statusLooks } from '../../../constants/statuses';
import { dimmed, radius, sizes, space, tones } from '../../../constants/tokens';

export const DAY_LOOKS = {
  approved: { ...statusLooks.approved, label: 'Approved' },
  pending_review: { ...statusLooks.pending_review, label: 'Pending review' },
  draft: { ...statusLooks.draft, label: 'Draft' },
  rejected: { ...statusLooks.rejected, label: 'Rejected' },
  missing: { tone: 'danger', icon: 'priority-high', label: 'Missing' },
  due_today: { tone: 'info', icon: 'schedule', label: 'Due today' },
};

const NOT_EXPECTED = { tone: 'neutral', icon: 'remove', label: 'Not expected' };

export function DayCell({ outletName, cell: { day, status }, onPress }) {
  const { tone, icon, label } = DAY_LOOKS[status] ?? NOT_EXPECTED;
  const missing = status === 'missing';
  const ink = missing ? 'onDark' : tone;
  const backgroundColor = DAY_LOOKS[status] && tones[tone][missing ? 'solid' : 'tint'];
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={`${outletName}, ${formatDay(day, 'ddd D MMM')}: ${label}`}
      disabled={!onPress}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, { backgroundColor }, pressed && dimmed]}
    >
      <Text variant="caption" tone={ink}>
        {formatDay(day, 'ddd')}
      </Text>
      <Text variant="label" tone={ink}>
        {formatDay(day, 'D')}
      </Text>
      <Icon name={icon} tone={ink} size={sizes.iconSmall} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.sm },
});
