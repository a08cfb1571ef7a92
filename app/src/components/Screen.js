import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space, widths } from '../constants/tokens';
import { useRefresh } from '../hooks/useRefresh';
import { KeyboardSafe } from './KeyboardSafe';
import { Notice } from './Notice';

export const centred = (width) => ({ width: '100%', maxWidth: widths[width], alignSelf: 'center' });

export function RefreshFailed({ query }) {
  if (!query?.error || query.currentData === undefined || query.isFetching) return null;
  return (
    <Notice
      tone="warning"
      title="This may be out of date"
      message={query.error.message}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}

/** A page that scrolls, keeps clear of the keyboard and the home bar, and holds `footer` at the bottom. */
export function Screen({ children, footer, query, width = 'page', scroll = true, scrollRef }) {
  const { bottom } = useSafeAreaInsets();
  const refresh = useRefresh(query);
  return (
    <KeyboardSafe style={styles.page}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={query && <RefreshControl colors={[palette.brand]} {...refresh} />}
          contentContainerStyle={[
            styles.content,
            centred(width),
            !footer && { paddingBottom: bottom + space.lg },
          ]}
        >
          <RefreshFailed query={query} />
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={[styles.footerContent, centred(width)]}>{footer}</View>
        </View>
      )}
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: palette.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.border },
  footerContent: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.ms },
});
