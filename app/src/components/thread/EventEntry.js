import { labelOf } from '#core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, IconRow, Row, Stack, Text } from '..';
import { statusLooks } from '../../constants/statuses';
import { palette, radius, sizes, space, tones } from '../../constants/tokens';
import { EventFigures } from './EventFigures';
import { resolutionTitle, timeOf } from './wording';

const EVENTS = {
  raised: ({ byAudit }) => ({
    title: byAudit ? 'Raised by the audit' : 'Raised',
    icon: 'flag',
    tone: 'neutral',
  }),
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

function authorOf({ userName, userRole, data }) {
  if (!userName) return 'Automatic';
  return data?.byAudit ? `After a save by ${userName}` : `${userName}, ${labelOf(userRole)}`;
}

export function EventEntry({ entry, timeZone }) {
  const navigation = useNavigation();
  const data = entry.data ?? {};
  const { title, icon, tone, link } = EVENTS[entry.kind](data);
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
            {authorOf(entry)} · {timeOf(entry.createdAt, timeZone)}
          </Text>
        </View>
        {data.after && <EventFigures {...data} />}
        {Boolean(entry.text) && (
          <View style={[styles.quote, { borderLeftColor: tones[tone].solid }]}>
            <Text selectable>{entry.text}</Text>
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
