import { labelOf } from '#core/labels.js';
import { StyleSheet } from 'react-native';
import { Avatar, Button, FieldError, PendingBadge, Row, Stack, Text } from '..';
import { palette, radius, space, tones } from '../../constants/tokens';
import { useOutboxActions, useUser } from '../../hooks';
import { Attachments } from './Attachments';
import { useCommentDraft } from './useComposer';
import { timeOf } from './wording';

const NOTICEABLE_DELAY_MS = 60_000;

/** A comment that was written offline shows both its times. */
function timesOf({ writtenAt, createdAt }, timeZone) {
  const written = timeOf(writtenAt, timeZone);
  const delayed = Date.parse(createdAt) - Date.parse(writtenAt) >= NOTICEABLE_DELAY_MS;
  return delayed ? `Written: ${written}\nSent: ${timeOf(createdAt, timeZone)}` : written;
}

function Unsent({ item, path }) {
  const { retry, setAside } = useOutboxActions();
  const { putBack } = useCommentDraft(path);
  function rewrite() {
    putBack(item.body.text);
    setAside(item.id);
  }
  return (
    <>
      <FieldError error={item.error?.message} />
      <Row wrap>
        <PendingBadge item={item} />
        {item.state === 'failed' && (
          <Button compact variant="outline" label="Retry" onPress={() => retry(item.id)} />
        )}
        {item.state === 'parked' && (
          <Button compact variant="outline" label="Write again" onPress={rewrite} />
        )}
      </Row>
    </>
  );
}

export function CommentEntry({ entry, path, timeZone }) {
  const own = entry.userId === useUser().id;
  return (
    <Row align="flex-start" style={own ? styles.ownRow : styles.otherRow}>
      {!own && <Avatar name={entry.userName} size={space.xl} />}
      <Stack gap="xs" style={[styles.bubble, own ? styles.own : styles.other]}>
        <Row wrap align="baseline" style={styles.author}>
          <Text variant="label">{entry.userName}</Text>
          <Text variant="caption" tone="charcoal">
            {labelOf(entry.userRole)}
          </Text>
        </Row>
        <Text selectable>{entry.text}</Text>
        <Attachments entry={entry} />
        <Text variant="caption" tone={own ? 'charcoal' : 'muted'}>
          {timesOf(entry, timeZone)}
        </Text>
        {entry.item && <Unsent item={entry.item} path={path} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  ownRow: { justifyContent: 'flex-end', paddingLeft: space.xl + space.sm },
  otherRow: { paddingRight: space.md },
  bubble: { flexShrink: 1, paddingVertical: space.sm, paddingHorizontal: space.ms, borderRadius: radius.md },
  author: { rowGap: 0 },
  own: { backgroundColor: tones.info.tint, borderTopRightRadius: radius.xs },
  other: {
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.xs,
    borderWidth: 1,
    borderColor: palette.border,
  },
});
