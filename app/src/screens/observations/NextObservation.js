import { formatRupees } from '#core/money.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemsOf, LinkRow } from '../../components';
import { radius, space, tones } from '../../constants/tokens';
import { useObservationPagesInfiniteQuery } from './api';
import { useWorkList } from './useListFilters';
import { recordTitle, ruleTitle } from './wording';

/** Once `offered`: the open observation that follows this one in the TL's list, skipping none. */
export function NextObservation({ id, offered }) {
  const navigation = useNavigation();
  const [filters] = useWorkList();
  const items = itemsOf(useObservationPagesInfiniteQuery(filters, { refetchOnMountOrArgChange: false }));
  const open = (items ?? []).filter((item) => item.status === 'open' || item.id === id);

  // A resolved observation leaves the list, so its place is noted while it is still there.
  const [place, setPlace] = useState(0);
  const index = open.findIndex((item) => item.id === id);
  if (index >= 0 && index !== place) setPlace(index);
  if (!offered || !items) return null;

  const others = open.filter((item) => item.id !== id);
  const next = others[place] ?? others[0];
  return (
    <View style={styles.offer}>
      {next ? (
        <LinkRow
          title={`Next: ${ruleTitle(next.rule)}`}
          subtitle={[recordTitle(next), next.amount && formatRupees(next.amount)].filter(Boolean).join(' · ')}
          onPress={() => navigation.replace('ObservationDetail', { id: next.id })}
        />
      ) : (
        <LinkRow
          title="That was the last one in your list"
          subtitle="Back to observations"
          onPress={() => navigation.popTo('ObservationList', undefined, { merge: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingVertical: space.xs,
    paddingHorizontal: space.ms,
    borderRadius: radius.md,
    backgroundColor: tones.success.tint,
  },
});
