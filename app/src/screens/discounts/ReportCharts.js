import { formatRupees } from '#core/money.js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart, PieChart } from 'react-native-gifted-charts';
import { Grid, Row, Section, Text } from '../../components';
import { palette, radius, sizes, space, typography } from '../../constants/tokens';
import { shareOf, shortRupees } from './figures';
import { formatPeriod, trendOf } from './periods';

const KIND_COLOURS = {
  sales: palette.blue,
  corporate: palette.charcoal,
  loyalty: palette.green,
  buffer: palette.amber,
  hidden: palette.brand,
};
const DONUT = { radius: 64, innerRadius: 44 };
const BARS = { height: 170, noOfSections: 4, yAxisLabelWidth: 56 };
const LABEL_WIDTH = 28;

const Dot = ({ colour }) => <View style={[styles.dot, { backgroundColor: colour }]} />;

function KindDonut({ report: { byKind, totals }, onOpen }) {
  const kinds = byKind.filter(({ givenAmount }) => givenAmount > 0);
  const opener = (kind) => () => onOpen({ kind, figure: 'givenAmount' });
  const slices = kinds.map(({ key, givenAmount }) => ({ value: givenAmount, color: KIND_COLOURS[key] }));
  return (
    <Section title="Given, by kind" style={styles.card}>
      <Row>
        <View aria-hidden inert>
          <PieChart
            donut
            {...DONUT}
            data={slices}
            centerLabelComponent={() => <Text variant="label">{shortRupees(totals.givenAmount)}</Text>}
          />
        </View>
        <View style={styles.legend}>
          {kinds.map(({ key, name, givenAmount }) => (
            <Pressable
              key={key}
              role="button"
              onPress={opener(key)}
              style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
            >
              <Dot colour={KIND_COLOURS[key]} />
              <View style={styles.legend}>
                <Text variant="label">{name}</Text>
                <Text variant="caption" tone="muted">
                  {shortRupees(givenAmount)}
                </Text>
              </View>
              <Text variant="small">{shareOf(givenAmount, totals.givenAmount)}</Text>
            </Pressable>
          ))}
        </View>
      </Row>
    </Section>
  );
}

/** The smallest round step of which the chart's sections hold `most`. */
function stepFor(most) {
  const least = Math.max(most / BARS.noOfSections, 1);
  const power = 10 ** Math.floor(Math.log10(least));
  return [1, 1.5, 2, 3, 5, 10].find((multiple) => multiple * power >= least) * power;
}

function Trend({ report, onOpen }) {
  const [width, setWidth] = useState(0);
  const { unit, spans } = trendOf(report);
  const plot = width - BARS.yAxisLabelWidth;
  const slot = plot / spans.length;
  const step = stepFor(Math.max(...spans.flatMap((span) => [span.givenAmount, span.atStakeAmount])));
  const stacks = spans.map(({ label, givenAmount, atStakeAmount }, place) => ({
    label: place % Math.ceil(LABEL_WIDTH / slot) === 0 ? label : '',
    stacks: [
      { value: atStakeAmount, color: palette.amber },
      { value: Math.max(givenAmount - atStakeAmount, 0), color: palette.blue },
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
              style={({ pressed }) => [styles.legend, pressed && styles.washed]}
            />
          ))}
        </View>
      </View>
      <Row style={styles.key}>
        <Dot colour={palette.amber} />
        <Text variant="caption">At stake</Text>
        <Dot colour={palette.blue} />
        <Text variant="caption">The rest</Text>
      </Row>
    </Section>
  );
}

export function ReportCharts(props) {
  if (props.report.totals.givenAmount === 0) return null;
  return (
    <Grid columns={1} wideColumns={2}>
      <KindDonut {...props} />
      <Trend {...props} />
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  legend: { flex: 1 },
  entry: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { backgroundColor: palette.pressed },
  washed: { backgroundColor: palette.onBrandWash },
  dot: { width: space.ms, height: space.ms, borderRadius: radius.round },
  plot: { overflow: 'hidden' },
  columns: { left: BARS.yAxisLabelWidth, flexDirection: 'row' },
  axis: { ...typography.caption, color: palette.muted },
  key: { justifyContent: 'center' },
});
