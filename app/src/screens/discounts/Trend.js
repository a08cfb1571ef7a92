import { formatRupees } from '#core/money.js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Row, Section, Text } from '../../components';
import { chartSizes, palette, typography } from '../../constants/tokens';
import { Dot } from './Dot';
import { shortRupees } from './figures';
import { formatPeriod, trendOf } from './periods';

const BARS = { height: chartSizes.height, noOfSections: 4, yAxisLabelWidth: chartSizes.axis };

/** The smallest round step of which the chart's sections hold `most`. */
function stepFor(most) {
  const least = Math.max(most / BARS.noOfSections, 1);
  const power = 10 ** Math.floor(Math.log10(least));
  return [1, 1.5, 2, 3, 5, 10].find((multiple) => multiple * power >= least) * power;
}

export function Trend({ report, onOpen }) {
  const [width, setWidth] = useState(0);
  const { unit, spans } = trendOf(report);
  const plot = width - BARS.yAxisLabelWidth;
  const slot = plot / spans.length;
  const step = stepFor(Math.max(...spans.flatMap((span) => [span.givenAmount, span.atStakeAmount])));
  const stacks = spans.map(({ label, givenAmount, atStakeAmount }, place) => ({
    label: (spans.length - 1 - place) % Math.ceil(chartSizes.label / slot) === 0 ? label : '',
    stacks: [
      { value: atStakeAmount, color: palette.amber },
      { value: Math.max(givenAmount - atStakeAmount, 0), color: palette.charcoal },
    ],
  }));

  return (
    <Section title={`Given, by ${unit}`} style={styles.card}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View aria-hidden inert style={styles.plot}>
          {plot > 0 && (
            <BarChart
              {...BARS}
              disablePress
              disableScroll
              stackData={stacks}
              width={plot}
              barWidth={slot * 0.6}
              spacing={slot * 0.4}
              initialSpacing={slot * 0.2}
              endSpacing={0}
              maxValue={step * BARS.noOfSections}
              formatYLabel={(amount) => shortRupees(Number(amount))}
              yAxisThickness={0}
              xAxisColor={palette.inputBorder}
              rulesType="solid"
              rulesColor={palette.border}
              yAxisTextStyle={styles.axis}
              xAxisLabelTextStyle={styles.axis}
            />
          )}
        </View>
        {/* Whole columns are pressed, since a short bar is too small for a thumb. */}
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {spans.map(({ from, to, givenAmount }) => (
            <Pressable
              key={from}
              role="button"
              aria-label={`${formatPeriod({ from, to })}: ${formatRupees(givenAmount)}`}
              onPress={() => onOpen({ from, to, figure: 'givenAmount' })}
              style={({ pressed }) => [styles.column, pressed && styles.washed]}
            />
          ))}
        </View>
      </View>
      <Row style={styles.key}>
        <Dot colour={palette.amber} />
        <Text variant="caption">At stake</Text>
        <Dot colour={palette.charcoal} />
        <Text variant="caption">The rest</Text>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  plot: { overflow: 'hidden' },
  columns: { left: BARS.yAxisLabelWidth, flexDirection: 'row' },
  column: { flex: 1 },
  washed: { backgroundColor: palette.onBrandWash },
  axis: { ...typography.caption, color: palette.muted },
  key: { justifyContent: 'center' },
});
