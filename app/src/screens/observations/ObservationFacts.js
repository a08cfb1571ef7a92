import { ruleSentence } from '#core/observations.js';
import { StyleSheet } from 'react-native';
import { Card, Divider, IconRow, Notice, Row, Stack, Text } from '../../components';
import { palette, radius, space, tones } from '../../constants/tokens';
import { ObservationHeading } from './ObservationHeading';
import { StatePills } from './StatePills';

function Side({ label, value, tone }) {
  return (
    <Stack gap="xs" grow style={[styles.side, tone && { backgroundColor: tones[tone].tint }]}>
      <Text variant="overline" tone={tone ?? 'muted'}>
        {label}
      </Text>
      <Text variant="label" tone={tone} selectable>
        {value.replaceAll('; ', '\n') || '—'}
      </Text>
    </Stack>
  );
}

/** What was found, against which rule and limits. `children` lead on to the records behind it. */
export function ObservationFacts({ observation, children }) {
  const { rule, amount, expected, actual, reasons, details, corrected, status } = observation;
  const caption = amount > 0 && (
    <Text variant="caption" tone="muted">
      {corrected ? 'Was at stake' : 'At stake'}
    </Text>
  );
  return (
    <Card>
      <ObservationHeading whole observation={observation} corner={caption} />
      <StatePills observation={observation} />
      {corrected && status === 'open' && (
        <Notice icon="build" message="The record now passes. A Team Leader still has to resolve this." />
      )}
      <Stack gap="xs">
        {reasons.map((reason, index) => (
          <Text key={index} variant={reasons.length > 1 ? 'small' : 'body'} selectable>
            {reason}
          </Text>
        ))}
      </Stack>
      {Boolean(expected || actual) && (
        <Row align="stretch">
          <Side label="Expected" value={expected} />
          <Side label={corrected ? 'Actual, before' : 'Actual'} value={actual} tone="danger" />
        </Row>
      )}
      <Stack gap="xs">
        <IconRow icon="rule" tone="muted" text={ruleSentence(rule)} />
        {details?.limits?.map(({ label, text }, index) => (
          <IconRow key={index} icon="straighten" tone="muted" text={`${label}: ${text}`} />
        ))}
      </Stack>
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { padding: space.sm, borderRadius: radius.sm, backgroundColor: palette.page },
});
