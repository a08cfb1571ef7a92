import { formatRupees } from '#core/money.js';
import { ruleSentence } from '#core/observations.js';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, IconRow, KeyValue, Notice, Row, Stack, Text } from '../../components';
import { palette, radius, space, tones } from '../../constants/tokens';
import { StatePills } from './StatePills';
import { recordTitle, ruleTitle } from './wording';

function Side({ label, value, tone }) {
  return (
    <Stack gap="xs" grow style={[styles.side, tone && { backgroundColor: tones[tone].tint }]}>
      <Text variant="overline" tone={tone ?? 'muted'}>
        {label}
      </Text>
      <Text variant="label" tone={tone} selectable>
        {value || '—'}
      </Text>
    </Stack>
  );
}

export function ObservationFacts({ observation }) {
  const { rule, amount, expected, actual, reasons, details, corrected, outletName, status } = observation;
  const limits = details?.limits ?? [];
  return (
    <Card>
      <Row spread align="flex-start">
        <View style={styles.titles}>
          <Text variant="heading">{ruleTitle(rule)}</Text>
          <Text variant="small" tone="muted">
            {recordTitle(observation)} · {outletName}
          </Text>
        </View>
        {amount > 0 && (
          <View>
            <Text variant="title" role={undefined} aria-level={undefined} align="right">
              {formatRupees(amount)}
            </Text>
            <Text variant="caption" tone="muted" align="right">
              {corrected ? 'was at stake' : 'at stake'}
            </Text>
          </View>
        )}
      </Row>
      <Row wrap>
        <StatePills observation={observation} />
      </Row>
      {corrected && status === 'open' && (
        <Notice
          icon="build"
          message="The record was changed and now passes. These are the figures from before. It stays open until a Team Leader resolves it."
        />
      )}
      {reasons.map((reason, index) => (
        <Text key={index} selectable>
          {reason}
        </Text>
      ))}
      {Boolean(expected || actual) && (
        <Row align="stretch">
          <Side label="Expected" value={expected} />
          <Side label={corrected ? 'Actual, before' : 'Actual'} value={actual} tone="danger" />
        </Row>
      )}
      <Divider />
      <IconRow icon="rule" text={ruleSentence(rule)} />
      {limits.map(({ label, text }, index) => (
        <KeyValue key={index} label={label} value={text} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  side: { padding: space.ms, borderRadius: radius.sm, backgroundColor: palette.page },
});
