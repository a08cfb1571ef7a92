import { formatRupees } from '#core/money.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemsOf, LinkRow } from '../../components';
import { useCommentDraft } from '../../components/thread';
import { palette, radius, space, tones } from '../../constants/tokens';
import { useUser } from '../../hooks';
import { dotted } from '../../utils';
import { observationPath, useObservationPagesInfiniteQuery } from './api';
import { useWorkList } from './useListFilters';
import { recordTitle, ruleTitle } from './wording';

/** The open observation that follows this one in the user's list, skipping none. Undefined while loading. */
function useNextInList(id) {
  const [filters] = useWorkList();
  const items = itemsOf(useObservationPagesInfiniteQuery(filters, { refetchOnMountOrArgChange: false }));
  const open = (items ?? []).filter((item) => item.status === 'open' || item.id === id);

  // An observation that is dealt with leaves the list, so its place is noted while it is still there.
  const [place, setPlace] = useState(0);
  const index = open.findIndex((item) => item.id === id);
  if (index >= 0 && index !== place) setPlace(index);

  const others = open.filter((item) => item.id !== id);
  return items && (others[place] ?? others[0] ?? null);
}

/** Offered once the user has answered or resolved this one, and is not typing again. */
export function NextObservation({ observation: { id, status, thread } }) {
  const navigation = useNavigation();
  const userId = useUser().id;
  const next = useNextInList(id);
  const typing = Boolean(useCommentDraft(observationPath(id)).text);
  const [knownEntries] = useState(thread.length);
  const dealtWith = thread.slice(knownEntries).some((entry) => entry.userId === userId);
  const resolved = status === 'resolved';
  if (!dealtWith || typing || next === undefined || (!next && !resolved)) return null;

  return (
    <View style={[styles.offer, resolved && styles.done]}>
      {next ? (
        <LinkRow
          title={`Next: ${ruleTitle(next.rule)}`}
          subtitle={dotted(recordTitle(next), next.amount && formatRupees(next.amount))}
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
    backgroundColor: palette.page,
  },
  done: { backgroundColor: tones.success.tint },
});
