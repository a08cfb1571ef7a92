import { StyleSheet, View } from 'react-native';
import { palette, radius, space, tones } from '../constants/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export function Notice({
  tone = 'info',
  icon = tones[tone].icon,
  title,
  message,
  action,
  right,
  children,
  style,
  ...rest
}) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
      {...rest}
    >
      <Icon name={icon} tone={tone} />
      <Stack gap="xs" grow>
        {Boolean(title) && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        )}
        {children}
        {action && <Button compact variant="outline" style={styles.action} {...action} />}
      </Stack>
      {right}
    </View>
  );
}

export function ProgressBar({ fraction, label }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.ms,
    borderRadius: radius.md,
  },
  action: { alignSelf: 'flex-start', marginTop: space.xs },
  track: { height: space.sm, borderRadius: radius.xs, backgroundColor: palette.border, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: palette.brand },
});
