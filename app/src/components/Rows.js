import { Pressable, StyleSheet } from 'react-native';
import { palette, radius, sizes, space } from '../constants/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Titles } from './Titles';

export function IconRow({ icon, text, tone, lines }) {
  return (
    <Row align="flex-start" style={styles.fact}>
      <Icon name={icon} size={sizes.iconSmall} tone={tone} style={styles.icon} />
      <Text variant="small" tone={tone ?? 'charcoal'} numberOfLines={lines}>
        {text}
      </Text>
    </Row>
  );
}

export function KeyValue({ label, value, tone, strong, children }) {
  return (
    <Row spread gap="md" align="flex-start">
      <Text variant={strong ? 'strong' : 'small'} tone={strong ? 'text' : 'muted'} style={styles.key}>
        {label}
      </Text>
      {children ?? (
        <Text variant={strong ? 'strong' : 'label'} tone={tone} align="right" selectable>
          {value === '' ? '—' : (value ?? '—')}
        </Text>
      )}
    </Row>
  );
}

/** A row that leads somewhere. */
export function LinkRow({ icon, title, subtitle, right, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      {icon && <Icon name={icon} tone="brand" size={sizes.iconLarge} />}
      <Titles title={title} subtitle={subtitle} />
      {right}
      <Icon name="chevron-right" size={sizes.iconLarge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
  icon: { marginTop: space.xs / 2 },
  key: { flexShrink: 0, maxWidth: '55%' },
  link: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    borderRadius: radius.sm,
  },
  pressed: { backgroundColor: palette.pressed },
});
