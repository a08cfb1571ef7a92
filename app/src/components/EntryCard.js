import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, shadows, space, widths } from '../constants/tokens';
import { KeyboardSafe } from './KeyboardSafe';
import { Stack } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

/** The page of a signed-out screen: one card on a dark backdrop. */
export function EntryCard({ title, subtitle, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardSafe style={styles.backdrop}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + space.md, paddingBottom: bottom + space.md },
        ]}
      >
        <Stack role="main" style={styles.card}>
          <Stack gap="xs" style={styles.head}>
            <Logo size={space.xxl + space.md} />
            <Text variant="display" tone="brand" align="center" aria-level={1}>
              {title}
            </Text>
            <Text variant="small" tone="muted" align="center">
              {subtitle}
            </Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.night },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
  card: {
    width: '100%',
    maxWidth: widths.dialog - space.xxl,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadows.raised,
  },
  head: { alignItems: 'center', marginBottom: space.sm },
});
