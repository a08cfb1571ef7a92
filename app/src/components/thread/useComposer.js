import { limits, megabytes } from '#core/limits.js';
import { characterCount } from '#core/text.js';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useRemembered, useSubmit } from '../../hooks';
import { pickDocument } from '../../platform/pickDocument';
import { newId } from '../../utils';

/** The half-written comment of a thread. It survives leaving the screen and restarts. */
export function useCommentDraft(path) {
  const store = useStore();
  const key = `draft${path}`;
  const [text, remember] = useRemembered(key, '');
  return {
    text,
    setText: (next) => remember(next || undefined),
    /** Returns words that could not be sent, ahead of whatever has been typed since. */
    putBack: (words) => remember([words, store.getState().remembered[key]].filter(Boolean).join('\n')),
  };
}

/** `about` names the record in the Outbox. */
export function useComposer(path, about) {
  const submit = useSubmit();
  const { text, setText, putBack } = useCommentDraft(path);
  const [files, setFiles] = useState([]);
  const [problem, setProblem] = useState(null);
  const length = characterCount(text.trim());

  function attach(file) {
    const tooLarge = file.size > limits.uploadBytes;
    setProblem(tooLarge ? `A file can be at most ${megabytes(limits.uploadBytes)}` : null);
    if (!tooLarge) setFiles((earlier) => [...earlier, file]);
  }

  async function send() {
    if (length === 0 || length > limits.textLength) {
      setProblem(length === 0 ? 'Write a comment' : `Use at most ${limits.textLength} characters`);
      return;
    }
    const id = newId();
    // Cleared before the answer, so that the next comment can be typed while this one travels.
    setText('');
    setFiles([]);
    setProblem(null);
    try {
      await submit({
        label: `Comment on ${about}`,
        kind: 'comment',
        recordId: id,
        url: `${path}/comments`,
        body: { id, text: text.trim(), writtenAt: new Date().toISOString() },
        files: { attachmentKeys: files },
      });
    } catch (failure) {
      putBack(text);
      setFiles((since) => [...files, ...since]);
      setProblem(failure.message);
    }
  }

  return {
    text,
    length,
    files,
    problem,
    isFull: files.length >= limits.attachments,
    type(next) {
      setText(next);
      setProblem(null);
    },
    attach,
    attachPdf: () => pickDocument().then((file) => file && attach(file)),
    detach: (file) => setFiles(files.filter((each) => each !== file)),
    send,
  };
}
