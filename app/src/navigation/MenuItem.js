import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../components';
import { palette, radius, sizes, space } from '../constants/tokens';

export function MenuItem({ icon, label, count, active, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label}, ${count} waiting` : label}
      aria-current={active ? 'page' : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.item, active && styles.active, pressed && styles.pressed]}
    >
      <Icon name={icon} tone="onDark" size={sizes.iconLarge} />
      <Text variant="strong" tone="onDark" style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tag" tone="brand">
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.ms,
    borderRadius: radius.sm,
    borderLeftWidth: space.xs,
    borderColor: palette.transparent,
  },
  active: { backgroundColor: palette.brand, borderColor: palette.onDark },
  pressed: { backgroundColor: palette.onBrandWash },
  label: { flex: 1 },
  count: {
    minWidth: sizes.iconLarge,
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
});
