import { formatRupees } from '#core/money.js';
import { StyleSheet } from 'react-native';
import { Change, Stack, Text } from '..';
import { palette, radius, space } from '../../constants/tokens';

const stakeOf = ({ amount }) => (amount ? formatRupees(amount) : 'Nothing');

/** What the audit found when it raised an observation, or what a later save changed. */
export function EventFigures({ before, after, reason }) {
  if (!before) return after.actual ? <Text variant="small">{after.actual}</Text> : null;

  const changes = [
    after.expected && { label: 'Expected', before: before.expected, after: after.expected },
    { label: 'Actual', before: before.actual, after: after.actual ?? 'Within the rule' },
    { label: 'At stake', before: stakeOf(before), after: stakeOf(after) },
  ].filter((change) => change && change.before !== change.after);
  const newReasons = (after.reasons ?? []).filter((each) => !before.reasons.includes(each));
  return (
    <Stack gap="sm" style={styles.panel}>
      {changes.map((change) => (
        <Change key={change.label} {...change} />
      ))}
      {newReasons.length > 0 && <Text variant="small">{newReasons.join(' ')}</Text>}
      {Boolean(reason) && (
        <Text variant="small" tone="muted" selectable>
          Reason for the edit: {reason}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.ms, borderRadius: radius.sm, backgroundColor: palette.card },
});
