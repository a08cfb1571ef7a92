import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space, widths } from '../constants/tokens';
import { useWide } from '../hooks/useWide';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** Rises from the bottom on a phone, and is a centred dialog on a wide screen. */
export function Sheet({ visible, title, onClose, children, footer, scroll = true, closeOnBackdrop = true }) {
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: top + space.lg }, wide && styles.centred]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => closeOnBackdrop && onClose()}
        />
        <View
          style={[
            styles.sheet,
            { paddingBottom: bottom + space.md },
            wide && styles.dialog,
            !scroll && styles.tall,
          ]}
        >
          <Row spread style={styles.head}>
            <Text variant="heading">{title}</Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fill]}>{children}</View>
          )}
          {Boolean(footer) && (
            <Row gap="ms" align="stretch" style={styles.footer}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: widths.form,
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  dialog: { maxWidth: widths.dialog, marginBottom: space.lg, borderRadius: radius.lg },
  tall: { height: widths.dialog + space.xxl },
  head: { paddingLeft: space.md, padding: space.sm },
  body: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.xs },
  fill: { flex: 1 },
  footer: { paddingHorizontal: space.md, paddingTop: space.md },
});
