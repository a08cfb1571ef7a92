import { labelOf } from '#core/labels.js';
import { formatRupees } from '#core/money.js';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../components';
import { statusLooks } from '../../constants/statuses';
import { sizes, typography } from '../../constants/tokens';
import { recordTitle, ruleTitle } from './wording';

/** How urgent, where, what and how much. A card cuts long names short; the `whole` heading wraps them. */
export function ObservationHeading({ observation, whole, corner }) {
  const { rule, priority, outletName, amount, corrected } = observation;
  const { icon, tone } = statusLooks[priority];
  const [variant, lines] = whole ? ['heading', undefined] : ['strong', 1];
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Icon name={icon} tone={tone} size={sizes.iconSmall} />
        <Text variant="caption" tone="muted" numberOfLines={lines} style={styles.place}>
          <Text variant="tag" tone={tone}>
            {labelOf(priority)}
          </Text>
          {` · ${outletName}`}
        </Text>
        {corner}
      </Row>
      <Row spread align="flex-start">
        <Text variant={variant}>{ruleTitle(rule)}</Text>
        {amount > 0 && (
          <Text
            tone={corrected ? 'muted' : 'text'}
            style={[typography[variant], styles.amount, corrected && styles.struck]}
          >
            {formatRupees(amount)}
          </Text>
        )}
      </Row>
      <Text variant="small" tone="muted" numberOfLines={lines}>
        {recordTitle(observation)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
  amount: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
