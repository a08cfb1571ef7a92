import { StyleSheet } from 'react-native';
import { palette, sizes, space } from '../constants/tokens';
import { usePending } from '../hooks/outbox';
import { useOnline } from '../hooks/session';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineStrip() {
  const online = useOnline();
  const waiting = usePending().length;
  if (online) return null;
  return (
    <Row role="status" style={styles.strip}>
      <Icon name="cloud-off" tone="onDark" size={sizes.iconSmall} />
      <Text variant="tag" tone="onDark">
        Offline · {waiting > 0 ? `${waiting} waiting to send` : 'showing saved copies'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', padding: space.sm, backgroundColor: palette.night },
});
