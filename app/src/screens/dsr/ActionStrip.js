import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text } from '../../components';
import { radius, sizes, space, tones } from '../../constants/tokens';

/** A notice with its action on the same line, which leaves room for the camera or all four values. */
export function ActionStrip({ tone, icon = tones[tone].icon, message, action, children, style }) {
  return (
    <Row style={[styles.strip, { backgroundColor: tones[tone].tint }, style]}>
      <Icon name={icon} tone={tone} />
      <Text variant="small" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && <Button compact variant="text" style={styles.action} {...action} />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: sizes.touch, padding: space.xs, paddingLeft: space.ms, borderRadius: radius.md },
  message: { flex: 1, paddingVertical: space.xs },
  action: { maxWidth: '50%' },
});
