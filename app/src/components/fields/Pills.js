import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { dimmed, palette, radius, sizes, space } from '../../constants/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function Pill({ label, icon, chosen, onPress, onLayout, role = 'radio' }) {
  const tone = chosen ? 'onDark' : 'charcoal';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-label={label}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, chosen && styles.chosen, pressed && dimmed]}>
          {icon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
          <Text variant="label" tone={tone}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** One choice among a few. They wrap, or with `scroll` stay on one line, where the chosen one comes into view. */
export function Pills({ label, options, value = '', onChange, scroll }) {
  const line = useRef(null);
  const [starts, setStarts] = useState({});
  const noteStart =
    (choice) =>
    ({ nativeEvent: { layout } }) =>
      setStarts((known) => ({ ...known, [choice]: layout.x }));
  const start = starts[value];
  useEffect(() => {
    if (start !== undefined)
      line.current.scrollTo({ x: Math.max(0, start - 2 * sizes.touch), animated: false });
  }, [start]);

  const pills = options.map((option) => (
    <Pill
      key={option.value}
      label={option.label}
      icon={option.icon}
      chosen={option.value === value}
      onPress={() => onChange(option.value)}
      onLayout={scroll ? noteStart(option.value) : undefined}
    />
  ));
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {pills}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm - 1,
    paddingHorizontal: space.ms,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.pillBorder,
    backgroundColor: palette.card,
  },
  chosen: { backgroundColor: palette.brand, borderColor: palette.brand },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 1 },
});
