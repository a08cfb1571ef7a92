import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, shadows, sizes, space } from '../constants/tokens';
import { Icon } from './Icon';
import { steady } from './steady';
import { inkOf, Text } from './Text';

const VARIANTS = {
  primary: { fill: palette.brand, pressed: palette.brandPressed, ink: 'onDark' },
  dark: { fill: palette.charcoal, pressed: palette.night, ink: 'onDark' },
  secondary: { fill: palette.border, pressed: palette.page, ink: 'charcoal' },
  outline: { fill: palette.card, pressed: palette.brandTint, ink: 'brand', edge: palette.brand },
  text: { fill: palette.transparent, pressed: palette.brandTint, ink: 'brand' },
};

export const Button = steady(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  grow,
  style,
  ...rest
}) {
  const { fill, pressed: pressedFill, ink, edge } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={Boolean(busy)}
      disabled={Boolean(disabled || busy)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: edge ?? palette.transparent },
        compact && styles.compact,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={inkOf(ink)} aria-hidden /> : icon && <Icon name={icon} tone={ink} />}
      <Text variant={compact ? 'label' : 'strong'} tone={ink} align="center">
        {label}
      </Text>
    </Pressable>
  );
});

export const IconButton = steady(function IconButton({
  icon,
  label,
  onPress,
  tone = 'charcoal',
  disabled,
  style,
  ...rest
}) {
  const pressedFill = { backgroundColor: tone === 'onDark' ? palette.onBrandWash : palette.pressed };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, style, pressed && pressedFill, disabled && styles.disabled]}
      {...rest}
    >
      <Icon name={icon} size={sizes.iconLarge} tone={tone} />
    </Pressable>
  );
});

/** Floats at the bottom right of its parent. */
export function AddButton({ icon = 'add', ...rest }) {
  const bottom = useSafeAreaInsets().bottom + space.md;
  return <Button icon={icon} style={[styles.floating, { bottom }]} {...rest} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.ms, borderRadius: radius.sm, gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  iconButton: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  floating: {
    position: 'absolute',
    right: space.md,
    borderRadius: radius.round,
    paddingRight: space.lg,
    ...shadows.raised,
  },
});
