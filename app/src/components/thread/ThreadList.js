import { countOf } from '#core/text.js';
import { memo, useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, Row, Stack, Text } from '..';
import { palette, radius, shadows, space } from '../../constants/tokens';
import { useUser } from '../../hooks';
import { CommentEntry } from './CommentEntry';
import { EventEntry } from './EventEntry';
import { useFollowEnd } from './useFollowEnd';
import { useLiveThread } from './useLiveThread';

const RECENT = 20;

const Entry = memo(function Entry({ startsNew, ...props }) {
  return (
    <Stack gap="ms" testID="thread-entry" style={styles.entry}>
      {startsNew && (
        <Row>
          <View style={styles.rule} />
          <Text variant="overline" tone="brand">
            New
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      {props.entry.kind === 'comment' ? <CommentEntry {...props} /> : <EventEntry {...props} />}
    </Stack>
  );
});

/** Entries by others that the reader has not yet scrolled to. */
function useUnseen(entries, firstNewIndex, atEnd) {
  const userId = useUser().id;
  const [seen, setSeen] = useState(null);
  if (atEnd && seen !== entries.length) setSeen(entries.length);
  const start = seen ?? firstNewIndex;
  return start < 0 ? 0 : entries.slice(start).filter((entry) => entry.userId !== userId).length;
}

/** Comments and events in order, under `header`. A long thread opens at its recent and unread entries. */
export function ThreadList({ path, record, timeZone, header, refreshControl }) {
  const { entries, firstNewId } = useLiveThread(path, record);
  const { atEnd, goToEnd, stay, listProps } = useFollowEnd(!header);
  const firstNewIndex = entries.findIndex(({ id }) => id === firstNewId);
  const unseen = useUnseen(entries, firstNewIndex, atEnd);

  const [older, setOlder] = useState(Math.max(0, entries.length - RECENT));
  const hidden = firstNewIndex < 0 ? older : Math.min(older, firstNewIndex);
  const shown = useMemo(() => entries.slice(hidden), [entries, hidden]);

  // What the user has just said or done comes into view.
  const last = entries.at(-1);
  const [openedAt] = useState(last.id);
  const ownLastId = last.userId === useUser().id && last.id !== openedAt ? last.id : null;
  const showOwn = useEffectEvent(goToEnd);
  useEffect(() => {
    if (ownLastId) showOwn();
  }, [ownLastId]);

  const renderItem = useCallback(
    ({ item }) => <Entry entry={item} path={path} timeZone={timeZone} startsNew={item.id === firstNewId} />,
    [path, timeZone, firstNewId],
  );

  function showOlder() {
    stay();
    setOlder(0);
  }
  const top = (
    <Stack style={styles.top}>
      {header}
      <Text variant="heading">Conversation</Text>
      {hidden > 0 && (
        <Button
          compact
          variant="secondary"
          label={`Show ${countOf(hidden, 'earlier entry', 'earlier entries')}`}
          onPress={showOlder}
        />
      )}
    </Stack>
  );

  return (
    <View style={styles.fill}>
      <FlatList
        {...listProps}
        testID="thread"
        tabIndex={0}
        data={shown}
        renderItem={renderItem}
        ListHeaderComponent={top}
        initialNumToRender={RECENT}
        windowSize={11}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {atEnd === false && entries.length > 1 && (
        <Button
          compact
          variant="dark"
          icon="arrow-downward"
          label={unseen > 0 ? `${unseen} new` : 'Latest'}
          style={styles.jump}
          onPress={goToEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.md, paddingBottom: space.xs },
  top: { paddingBottom: space.ms },
  entry: { paddingBottom: space.ms },
  rule: { flex: 1, height: 1, backgroundColor: palette.brand },
  jump: {
    position: 'absolute',
    right: space.ms,
    bottom: space.sm,
    borderRadius: radius.round,
    ...shadows.raised,
  },
});
