import { Pressable, StyleSheet, View } from 'react-native';
import { palette, radius, shadows, space, tones } from '../constants/tokens';
import { useWide } from '../hooks/useWide';
import { Row, Stack } from './Layout';
import { IconRow } from './Rows';
import { Text } from './Text';
import { Titles } from './Titles';

export function Card({ onPress, edge, style, ...rest }) {
  const look = [
    styles.card,
    edge && { borderLeftWidth: space.xs, borderLeftColor: tones[edge].solid },
    style,
  ];
  if (!onPress) return <View style={look} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [look, pressed && styles.pressed]}
      {...rest}
    />
  );
}

export function Section({ title, hint, action, children, ...rest }) {
  return (
    <Card {...rest}>
      <Stack gap="xs">
        <Row spread>
          <Text variant="heading" style={styles.heading}>
            {title}
          </Text>
          {action}
        </Row>
        {Boolean(hint) && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <Stack gap="ms">{children}</Stack>
    </Card>
  );
}

/** A list's card: bold title, grey subtitle, a pill at top right, icon rows and more pills below. */
export function RecordCard({ title, subtitle, pill, rows = [], footer, children, ...rest }) {
  const wide = useWide();
  const facts = rows.filter((row) => row?.text);
  return (
    <Card style={styles.record} {...rest}>
      <Row spread align="flex-start">
        <Titles title={title} subtitle={subtitle} />
        {pill}
      </Row>
      {facts.length > 0 && (
        <View style={[styles.record, wide && styles.inLine]}>
          {facts.map((row) => (
            <IconRow key={row.icon + row.text} {...row} />
          ))}
        </View>
      )}
      {children}
      {Boolean(footer) && <Row wrap>{footer}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.ms,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    ...shadows.card,
  },
  pressed: { backgroundColor: palette.pressed },
  record: { gap: space.sm },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  heading: { flex: 1 },
});
