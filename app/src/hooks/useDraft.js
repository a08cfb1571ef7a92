import { useEffect, useMemo } from 'react';
import { useStore } from 'react-redux';
import { remember } from '../store/remembered';

const TYPING_PAUSE_MS = 400;

function openDraft(store, name) {
  const { session, remembered } = store.getState();
  const key = `draft/${name}`;
  let timer;
  let unwritten;

  function write(values) {
    clearTimeout(timer);
    unwritten = undefined;
    store.dispatch(remember(session.user.id, key, values));
  }
  return {
    found: remembered[key],
    keep(values) {
      clearTimeout(timer);
      unwritten = values;
      timer = setTimeout(write, TYPING_PAUSE_MS, values);
    },
    forget: () => write(undefined),
    close: () => unwritten && write(unwritten),
  };
}

/** A form's unsaved values, written to disk when typing pauses or the form closes. Null without a `name`. */
export function useDraft(name) {
  const store = useStore();
  const draft = useMemo(() => (name ? openDraft(store, name) : null), [store, name]);
  useEffect(() => draft?.close, [draft]);
  return draft;
}
