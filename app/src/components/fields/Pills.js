import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { palette, radius, sizes, space } from '../../constants/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function Pill({ label, icon, chosen, onPress, role = 'radio' }) {
  const tone = chosen ? 'onDark' : 'charcoal';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, chosen && styles.chosen, pressed && styles.pressed]}>
          {icon && <Icon name={icon} tone={tone} size={sizes.iconSmall} />}
          <Text variant="label" tone={tone}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** One choice among a few. They wrap, or with `scroll` stay on one line. */
export function Pills({ label, options, value = '', onChange, scroll }) {
  const pills = options.map((option) => (
    <Pill
      key={option.value}
      label={option.label}
      icon={option.icon}
      chosen={option.value === value}
      onPress={() => onChange(option.value)}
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
  target: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm - 1,
    paddingHorizontal: space.ms,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  chosen: { backgroundColor: palette.brand, borderColor: palette.brand },
  pressed: { opacity: 0.7 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 1 },
});
