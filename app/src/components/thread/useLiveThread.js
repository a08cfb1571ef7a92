import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useDelivered, useOnline, usePending, useUser } from '../../hooks';
import { refreshEverything } from '../../store';
import { callAs } from '../../store/http';
import { useMarkThreadReadMutation } from './api';

const POLL_MS = 4000;

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether someone may be looking at this screen, with a connection. */
function useWatched() {
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const focused = useIsFocused();
  return useOnline() && focused && inFront;
}

/** Asks only whether anything came after `lastSeq`, so a quiet thread costs the same however long it is. */
function usePolling(path, lastSeq, watched) {
  const store = useStore();
  const userId = useUser().id;
  useEffect(() => {
    if (!watched) return undefined;
    let asking = false;
    async function poll() {
      if (asking) return;
      asking = true;
      const request = { url: `${path}/thread`, params: { since: lastSeq, limit: 1 } };
      // A poll that fails is simply made again.
      const answer = await callAs(userId, request, store).catch(() => null);
      if (answer?.data.items.length) store.dispatch(refreshEverything());
      asking = false;
    }
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [store, userId, path, lastSeq, watched]);
}

/** The user's comments that the record does not hold yet: those just accepted, then those still queued. */
function useOwnComments(path) {
  const { id: userId, name: userName, role: userRole } = useUser();
  const url = `${path}/comments`;
  const queued = usePending({ url });
  const [accepted, setAccepted] = useState([]);
  useDelivered(
    useCallback((item, reply) => item.url === url && setAccepted((earlier) => [...earlier, reply]), [url]),
  );
  return useMemo(() => {
    const asEntry = (item) => ({ ...item.body, kind: 'comment', userId, userName, userRole, item });
    return [...accepted, ...queued.map(asEntry)];
  }, [accepted, queued, userId, userName, userRole]);
}

/** A record's thread, kept current and marked as read. `firstNewId` is where the unread entries began. */
export function useLiveThread(path, { thread, unread }) {
  const userId = useUser().id;
  const watched = useWatched();
  const lastSeq = thread.at(-1).seq;
  usePolling(path, lastSeq, watched);

  const [markRead] = useMarkThreadReadMutation();
  useEffect(() => {
    if (watched && unread > 0) markRead({ path, seq: lastSeq });
  }, [markRead, path, lastSeq, unread, watched]);

  const [firstNewId, setFirstNewId] = useState(null);
  const firstUnread = unread > 0 && thread.filter((entry) => entry.userId !== userId).at(-unread);
  if (firstUnread && !firstNewId) setFirstNewId(firstUnread.id);

  const own = useOwnComments(path);
  const entries = useMemo(() => {
    const known = new Set(thread.map(({ id }) => id));
    return [...thread, ...own.filter(({ id }) => !known.has(id) && known.add(id))];
  }, [thread, own]);
  return { entries, firstNewId };
}
