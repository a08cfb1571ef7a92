import { formatInstant } from '#core/days.js';
import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Change, Icon, IconRow, Row, Stack, Text } from '..';
import { statusLooks } from '../../constants/statuses';
import { palette, radius, sizes, space, tones } from '../../constants/tokens';

const EVENTS = {
  raised: () => ({ title: 'Raised', icon: 'flag', tone: 'neutral' }),
  changed: () => ({ title: 'Figures changed', icon: 'sync-alt', tone: 'warning' }),
  corrected: () => ({ title: 'Corrected: the rule now passes', ...statusLooks.corrected }),
  returned: () => ({ title: 'The breach is back', icon: 'replay', tone: 'danger' }),
  reopened: () => ({ title: 'Reopened', icon: 'lock-open', tone: 'warning' }),
  moved: ({ status }) => ({ title: labelOf(status), ...statusLooks[status] }),
  resolved: (data) => ({ title: resolutionTitle(data), ...statusLooks.resolved }),
  converted: ({ violationId }) => ({
    title: 'Converted into a violation',
    icon: 'gavel',
    tone: 'danger',
    link: { label: 'Open the violation', screen: 'ViolationDetail', id: violationId },
  }),
  superseded: ({ observationId }) => ({
    title: 'Continued in a linked observation',
    icon: 'link',
    tone: 'neutral',
    link: { label: 'Open the linked observation', screen: 'ObservationDetail', id: observationId },
  }),
};

export function resolutionTitle({ outcome, recoveredAmount }) {
  if (outcome === 'recovered') return `Resolved: ${formatRupees(recoveredAmount)} recovered`;
  return outcome ? `Resolved: ${labelOf(outcome).toLowerCase()}` : 'Resolved';
}

function authorOf({ userName, userRole, data }) {
  const person = userName && `${userName}, ${labelOf(userRole)}`;
  if (!data?.byAudit) return person;
  return person ? `The audit, after a step by ${person}` : 'The audit';
}

const stakeOf = ({ amount }) => (amount ? formatRupees(amount) : null);

function Figures({ before, after }) {
  if (!before) {
    const first = [after.actual, stakeOf(after) && `${stakeOf(after)} at stake`].filter(Boolean).join(' · ');
    return first ? <Text variant="small">{first}</Text> : null;
  }
  const changes = [
    after.expected && { label: 'Expected', before: before.expected, after: after.expected },
    { label: 'Actual', before: before.actual, after: after.actual ?? 'Within the rule' },
    { label: 'At stake', before: stakeOf(before) ?? 'Nothing', after: stakeOf(after) ?? 'Nothing' },
  ].filter((change) => change && change.before !== change.after);
  const newReasons = (after.reasons ?? []).filter((reason) => !before.reasons.includes(reason));
  return (
    <>
      {changes.map((change) => (
        <Change key={change.label} {...change} />
      ))}
      {newReasons.map((reason) => (
        <Text key={reason} variant="small">
          {reason}
        </Text>
      ))}
    </>
  );
}

export function EventEntry({ entry, timeZone }) {
  const navigation = useNavigation();
  const data = entry.data ?? {};
  const { title, icon, tone, link } = EVENTS[entry.kind](data);
  const words = entry.text ?? (data.reason && `Reason for the edit: ${data.reason}`);
  return (
    <Row align="flex-start">
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} tone={tone} size={sizes.iconSmall} />
      </View>
      <Stack gap="xs" grow>
        <View>
          <Text variant="label" tone={tone}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {authorOf(entry)} · {formatInstant(entry.createdAt, timeZone)}
          </Text>
        </View>
        {data.after && <Figures {...data} />}
        {Boolean(words) && (
          <View style={[styles.quote, { borderLeftColor: tones[tone].solid }]}>
            <Text selectable>{words}</Text>
          </View>
        )}
        {data.selfResolved && (
          <IconRow icon="person-pin" tone="warning" text="Resolved by the person who entered it" />
        )}
        {link && (
          <Button
            compact
            variant="outline"
            label={link.label}
            style={styles.link}
            onPress={() => navigation.push(link.screen, { id: link.id })}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  quote: {
    paddingVertical: space.sm,
    paddingHorizontal: space.ms,
    borderLeftWidth: space.xs,
    borderRadius: radius.sm,
    backgroundColor: palette.card,
  },
  link: { alignSelf: 'flex-start' },
});
