import { Children } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { palette, radius, sizes, space, typography } from '../constants/tokens';
import { useLargeText } from '../hooks/useLargeText';
import { useWide } from '../hooks/useWide';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Equal cells: `columns` to a row on a phone and `wideColumns` on a wide screen; half as many with large text. */
export function Grid({ columns = 2, wideColumns = 4, children }) {
  const usual = useWide() ? wideColumns : columns;
  const across = useLargeText() ? Math.ceil(usual / 2) : usual;
  const flexBasis = `${Math.floor(1000 / across) / 10}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function Tile({ value, caption, note, icon, dark, onPress }) {
  const [fill, pressedFill] = dark
    ? [palette.charcoal, palette.night]
    : [palette.brand, palette.brandPressed];
  return (
    <Pressable
      role="button"
      aria-label={[`${value} ${caption}`, note].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, { backgroundColor: pressed ? pressedFill : fill }]}
    >
      <Row spread>
        <Text variant="figure" tone="onDark">
          {value}
        </Text>
        {icon && <Icon name={icon} tone="onDark" size={sizes.iconLarge} />}
      </Row>
      <Text variant="label" tone="onDark">
        {caption}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" tone="onDark" style={styles.note}>
          {note}
        </Text>
      )}
    </Pressable>
  );
}

export function FigureCard({ label, value, note, tone = 'neutral', onPress }) {
  return (
    <Card edge={tone} onPress={onPress} style={styles.figure}>
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <Text variant="strong" style={styles.value}>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}

const GUTTER = space.ms / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  cell: { flexGrow: 1, padding: GUTTER },
  tile: { flexGrow: 1, padding: space.md, paddingTop: space.ms, borderRadius: radius.lg },
  note: { marginTop: 'auto', paddingTop: space.xs },
  figure: { flexGrow: 1, gap: space.xs, padding: space.ms },
  value: typography.title,
});
