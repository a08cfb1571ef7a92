import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { palette, space } from '../constants/tokens';
import { IconButton } from './Button';
import { Row } from './Layout';
import { LiveCamera } from './LiveCamera';
import { Text } from './Text';

/** The camera over the whole screen, for one photo. */
export function CameraDialog({ visible, title = 'Take a photo', onPhoto, onClose, ...rest }) {
  if (!visible) return null;
  async function finish(photo) {
    await onPhoto(photo);
    onClose();
  }
  return (
    <Modal aria-label={title} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={styles.page}>
          <Row style={styles.head}>
            <IconButton icon="close" label="Close camera" onPress={onClose} />
            <Text variant="heading">{title}</Text>
          </Row>
          <LiveCamera onPhoto={finish} {...rest} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.card },
  head: { padding: space.xs },
});
