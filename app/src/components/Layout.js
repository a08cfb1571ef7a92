import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '../constants/tokens';
import { useLargeText } from '../hooks/useLargeText';
import { useWide } from '../hooks/useWide';

export function Stack({ gap = 'md', grow, style, ...rest }) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, grow, style, ...rest }) {
  const layout = { flexDirection: 'row', alignItems: align, gap: space[gap] };
  return (
    <View
      style={[layout, spread && styles.spread, wrap && styles.wrap, grow && styles.grow, style]}
      {...rest}
    />
  );
}

/** Side by side on a wide screen, one above the other on a phone. */
export function TwoColumns({ left, right, ratio = 1 }) {
  const wide = useWide();
  return (
    <View style={[styles.columns, wide && styles.sideBySide]}>
      <Stack style={wide && { flex: ratio }}>{left}</Stack>
      <Stack grow={wide}>{right}</Stack>
    </View>
  );
}

/** A row whose parts go one above the other in large text. */
export function SideBySide({ gap = 'ms', align = 'flex-start', children }) {
  if (!useLargeText()) return <Row {...{ gap, align }}>{children}</Row>;
  return (
    <Stack gap={gap}>
      {Children.map(children, (child) => child && <Row style={styles.centred}>{child}</Row>)}
    </Stack>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  grow: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  centred: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  columns: { gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  divider: { height: 1, backgroundColor: palette.border },
});
