import { formatInstant } from '#core/days.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, sizes, space } from '../../constants/tokens';
import { useRefresh } from '../../hooks/useRefresh';
import { AddButton } from '../Button';
import { RecordCard } from '../Card';
import { Stack } from '../Layout';
import { centred, RefreshFailed } from '../Screen';
import { Blank, Failure, Loading } from '../States';
import { PendingBadge } from '../StatusPill';

export function PendingCard({ item, onPress }) {
  const navigation = useNavigation();
  return (
    <RecordCard
      title={item.label}
      subtitle={`Saved on this device, ${formatInstant(item.createdAt)}`}
      footer={<PendingBadge item={item} />}
      onPress={onPress ?? (() => navigation.navigate('Outbox'))}
    />
  );
}

/** The items of a paged or whole list's query; undefined until it has answered. */
export const itemsOf = ({ currentData }) => currentData?.pages?.flatMap((page) => page.items) ?? currentData;

const pendingCard = (item) => <PendingCard item={item} />;

// The list draws its cells again whenever it adds a batch; the cards in them need not follow.
const Item = memo(function Item({ item, index, renderItem }) {
  return renderItem(item, index);
});

export function PagedList({
  query,
  items = itemsOf(query),
  renderItem,
  keyOf = (item) => item.id,
  filters,
  header,
  empty,
  add,
  pending = [],
  renderPending = pendingCard,
  width = 'list',
}) {
  const refresh = useRefresh(query);
  const paddingBottom = useSafeAreaInsets().bottom + space.lg + (add ? sizes.input + space.sm : 0);
  const loadMore = () => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage();

  function placeholder() {
    if (items) return pending.length > 0 ? null : <Blank title="Nothing here yet" {...empty} />;
    return query.error && !query.isFetching ? (
      <Failure error={query.error} onRetry={query.refetch} />
    ) : (
      <Loading />
    );
  }
  const top = (header || pending.length > 0) && (
    <Stack gap="ms">
      {header}
      {pending.map((item) => (
        <View key={item.id}>{renderPending(item)}</View>
      ))}
    </Stack>
  );

  return (
    <View style={styles.page}>
      {filters}
      <View style={styles.page}>
        <FlatList
          data={items ?? []}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => <Item {...{ item, index, renderItem }} />}
          ListHeaderComponent={top || null}
          ListEmptyComponent={placeholder()}
          ListFooterComponent={query.isFetchingNextPage ? <Loading /> : <RefreshFailed query={query} />}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          windowSize={11}
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl colors={[palette.brand]} {...refresh} />}
          contentContainerStyle={[styles.content, centred(width), { paddingBottom }]}
        />
      </View>
      {add && <AddButton {...add} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, gap: space.ms, padding: space.md },
});
