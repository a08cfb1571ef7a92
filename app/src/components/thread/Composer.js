import { limits } from '#core/limits.js';
import { useState } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { CameraDialog, FieldError, IconButton, LeaveGuard, Row, Stack, Text } from '..';
import { palette, radius, sizes, space, typography } from '../../constants/tokens';
import { DraftAttachment } from './Attachments';
import { useComposer } from './useComposer';

const isSendShortcut = ({ key, ctrlKey, metaKey }) => key === 'Enter' && (ctrlKey || metaKey);

/** `action` sits beside the attach buttons, so that it stays in reach however long the thread is. */
export function Composer({ path, about, action }) {
  const { text, length, files, problem, isFull, type, attach, attachPdf, detach, send } = useComposer(
    path,
    about,
  );
  const [cameraOpen, setCameraOpen] = useState(false);
  const tooLong = length > limits.textLength;

  function sendOnShortcut(event) {
    if (!isSendShortcut(event.nativeEvent)) return;
    event.preventDefault();
    send();
  }

  const attachers = (
    <Row style={styles.attachers}>
      <IconButton
        icon="photo-camera"
        label="Attach a photo"
        disabled={isFull}
        onPress={() => setCameraOpen(true)}
      />
      <IconButton icon="attach-file" label="Attach a PDF" disabled={isFull} onPress={attachPdf} />
    </Row>
  );
  const inOneLine = !text && !action;

  return (
    <Stack gap="sm">
      {files.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.files}>
          {files.map((file, index) => (
            <DraftAttachment key={index} file={file} number={index + 1} onRemove={() => detach(file)} />
          ))}
        </ScrollView>
      )}
      <Row align="flex-end">
        {inOneLine && attachers}
        <TextInput
          multiline
          aria-label="Comment"
          aria-invalid={tooLong}
          placeholder="Write a comment"
          placeholderTextColor={palette.muted}
          value={text}
          onChangeText={type}
          onKeyPress={sendOnShortcut}
          style={[styles.input, tooLong && styles.invalid]}
        />
        <IconButton icon="send" label="Send comment" tone="onDark" style={styles.send} onPress={send} />
      </Row>
      <FieldError error={problem} />
      {!inOneLine && (
        <Row gap="xs">
          {attachers}{' '}
          <Text
            variant={tooLong ? 'tag' : 'caption'}
            tone={tooLong ? 'danger' : 'muted'}
            style={styles.counter}
          >
            {length}/{limits.textLength}
          </Text>
          {action}
        </Row>
      )}
      <CameraDialog
        visible={cameraOpen}
        title="Attach a photo"
        onPhoto={attach}
        onClose={() => setCameraOpen(false)}
      />
      <LeaveGuard
        when={files.length > 0}
        message="Your words are kept, but the attached files will be dropped."
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  files: { gap: space.sm, paddingBottom: space.xs },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: sizes.touch * 3,
    paddingHorizontal: space.ms,
    paddingVertical: (sizes.touch - typography.body.lineHeight) / 2 - 1,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: palette.inputBorder,
    color: palette.text,
    // A phone's input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  invalid: { borderColor: palette.brand },
  send: { backgroundColor: palette.charcoal },
  attachers: { gap: 0 },
  counter: { flex: 1 },
});
