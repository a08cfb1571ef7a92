import { GROUPINGS } from '#core/discountReport.js';
import { formatRupees } from '#core/money.js';
import { countOf } from '#core/text.js';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Pills, Row, Section, Text } from '../../components';
import { palette, radius, sizes, space } from '../../constants/tokens';
import { useLargeText, useWide } from '../../hooks';
import { FIGURE_LOOKS, shortRupees } from './figures';
import { useFirstFew } from './useFirstFew';

const CHOICES = GROUPINGS.map(({ list, title }) => ({ value: list, label: title }));

function Group({ group, onOpen }) {
  const wide = useWide();
  const twoByTwo = useLargeText() && !wide;
  const format = wide ? formatRupees : shortRupees;
  return (
    <View style={[styles.group, wide && styles.inOneLine]}>
      <Row spread={!wide} style={wide ? styles.nameBeside : styles.nameAbove}>
        <Text variant="label">{group.name}</Text>
        <Text variant="caption" tone="muted" style={styles.count}>
          {countOf(group.bookingCount, 'booking')}
        </Text>
      </Row>
      <View style={[styles.wrapping, wide && styles.figures]}>
        {Object.entries(FIGURE_LOOKS).map(([figure, { short, tone }]) => (
          <Pressable
            key={figure}
            role="button"
            aria-label={`${group.name}, ${short} ${format(group[figure])}`}
            onPress={() => onOpen(figure)}
            style={({ pressed }) => [styles.figure, twoByTwo && styles.half, pressed && styles.pressed]}
          >
            <Text variant="caption" tone="muted">
              {short}
            </Text>
            <Text variant={group[figure] ? 'label' : 'small'} tone={group[figure] ? tone : 'muted'}>
              {format(group[figure])}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

/** The four figures by outlet, model, kind or approver, with the most at stake first. */
export function Breakdown({ report, onOpen }) {
  const [list, setList] = useState(CHOICES[0].value);
  const { filter } = GROUPINGS.find((grouping) => grouping.list === list);
  const groups = [...report[list]].sort((one, other) => other.atStakeAmount - one.atStakeAmount);
  const [shown, more] = useFirstFew(groups, 8);
  // Models and approvers are found by name, which the next screen can then show.
  const valueOf = (group) => (['model', 'approver'].includes(filter) ? group.name : group.key);

  return (
    <Section title="Where it went" hint="Most at stake first. Any figure opens its bookings.">
      <View style={styles.toCardEdge}>
        <Pills scroll label="Split by" options={CHOICES} value={list} onChange={setList} />
      </View>
      <View>
        {shown.map((group) => (
          <Group
            key={group.key}
            group={group}
            onOpen={(figure) => onOpen({ figure, [filter]: valueOf(group) })}
          />
        ))}
      </View>
      {more}
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.border },
  toCardEdge: { marginRight: -space.md },
  inOneLine: { flexDirection: 'row' },
  nameAbove: { paddingTop: space.xs },
  nameBeside: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 0,
  },
  count: { flexShrink: 0 },
  figures: { flex: 2.5 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%' },
  figure: { width: '25%', minHeight: sizes.touch, justifyContent: 'center', borderRadius: radius.xs },
  pressed: { backgroundColor: palette.pressed },
});
