import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Stack } from '..';
import { palette, space } from '../../constants/tokens';
import { useCan, useTimeZone, useWide } from '../../hooks';
import { useRefresh } from '../../hooks/useRefresh';
import { RefreshFailed } from '../Screen';
import { Composer } from './Composer';
import { ThreadList } from './ThreadList';

/**
 * The record that `query` read from `path`, with its thread and the composer. Its `facts` scroll above the
 * thread on a phone, and stand beside it on a wide screen. `banner` and `action` stay with the composer.
 */
export function ThreadScreen({ query, path, outletId, about, facts, banner, action }) {
  const wide = useWide();
  const canComment = useCan('record');
  const refresh = useRefresh(query);
  const timeZone = useTimeZone(outletId);
  const { bottom } = useSafeAreaInsets();
  const details = (
    <>
      <RefreshFailed query={query} />
      {facts}
    </>
  );

  return (
    <Screen scroll={false}>
      <View style={styles.columns}>
        {wide && (
          <ScrollView tabIndex={0} style={styles.side} contentContainerStyle={styles.facts}>
            {details}
          </ScrollView>
        )}
        <View style={[styles.thread, !canComment && { paddingBottom: bottom }]}>
          <ThreadList
            path={path}
            record={query.currentData}
            timeZone={timeZone}
            header={!wide && details}
            refreshControl={<RefreshControl colors={[palette.brand]} {...refresh} />}
          />
          {canComment && (
            <Stack gap="sm" style={[styles.footer, { paddingBottom: bottom + space.sm }]}>
              {banner}
              <Composer path={path} about={about} action={action} />
            </Stack>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  side: { flex: 1, borderRightWidth: 1, borderColor: palette.border },
  facts: { gap: space.md, padding: space.md },
  thread: { flex: 1.25 },
  footer: {
    paddingTop: space.sm,
    paddingHorizontal: space.ms,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
});
