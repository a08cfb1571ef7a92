import { Pressable, StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Section, SideBySide, Text } from '../../components';
import { chartSizes, palette, sizes, space } from '../../constants/tokens';
import { Dot } from './Dot';
import { shareOf, shortRupees } from './figures';

const KIND_COLOURS = {
  sales: palette.blue,
  corporate: palette.charcoal,
  loyalty: palette.green,
  buffer: palette.amber,
  hidden: palette.brand,
};

export function KindDonut({ report: { byKind, totals }, onOpen }) {
  const kinds = byKind.filter(({ givenAmount }) => givenAmount > 0);
  const opener = (kind) => () => onOpen({ kind, figure: 'givenAmount' });
  const slices = kinds.map(({ key, givenAmount }) => ({ value: givenAmount, color: KIND_COLOURS[key] }));
  return (
    <Section title="Given, by kind" style={styles.card}>
      <SideBySide gap="md" align="center">
        <View aria-hidden inert>
          <PieChart
            donut
            {...chartSizes.donut}
            data={slices}
            centerLabelComponent={() => <Text variant="label">{shortRupees(totals.givenAmount)}</Text>}
          />
        </View>
        <View style={styles.fill}>
          {kinds.map(({ key, name, givenAmount }) => (
            <Pressable
              key={key}
              role="button"
              onPress={opener(key)}
              style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
            >
              <Dot colour={KIND_COLOURS[key]} />
              <View style={styles.fill}>
                <Text variant="label">{name}</Text>
                <Text variant="caption" tone="muted">
                  {shortRupees(givenAmount)}
                </Text>
              </View>
              <Text variant="small">{shareOf(givenAmount, totals.givenAmount)}</Text>
            </Pressable>
          ))}
        </View>
      </SideBySide>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  fill: { flex: 1 },
  entry: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { backgroundColor: palette.pressed },
});
