import { byField } from '#core/outbox/shelf.js';
import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { queueFiles } from '../platform/queueFiles';
import { listenForDeliveries, outboxOf } from '../store/outbox';
import { useUser } from './session';

const useOutbox = () => useDispatch()(outboxOf(useUser().id));

function matches(item, filter) {
  if (typeof filter === 'function') return filter(item);
  return Object.entries(filter).every(([key, wanted]) => [wanted].flat().includes(item[key]));
}

/** This user's unsent items, oldest first. `filter` is a test, or values such as `{ kind, recordId }`. */
export const usePending = (filter = {}) =>
  useSelector(
    (state) => state.outbox.filter((item) => item.state !== 'set_aside' && matches(item, filter)),
    shallowEqual,
  );

/** The refused item that this screen was opened to correct, if any. */
export function useCorrection() {
  const id = useContext(NavigationRouteContext)?.params?.correcting;
  const item = useSelector((state) => state.outbox.find((each) => each.id === id));
  return item && { ...item, files: byField(item.files) };
}

export function useSubmit() {
  const outbox = useOutbox();
  const correction = useCorrection();
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  return (write) =>
    outbox.submit({
      replaces: correction && correction.kind === write.kind ? correction.id : undefined,
      isPresent: () => mounted.current,
      ...write,
    });
}

export function useOutboxActions() {
  const { retry, setAside } = useOutbox();
  return { retry, setAside };
}

/** Calls `listener(item, reply)` for each queued write that the server accepts. */
export function useDelivered(listener) {
  useEffect(() => listenForDeliveries(listener), [listener]);
}

/** Where to show a file from, whether it was just taken or is waiting in the queue. */
export function useFileUri(file) {
  const storedAs = file?.storedAs;
  const [found, setFound] = useState({});
  useEffect(() => {
    if (storedAs) queueFiles.uri(storedAs).then((uri) => setFound({ storedAs, uri }));
  }, [storedAs]);
  return file?.uri ?? (found.storedAs === storedAs ? found.uri : undefined);
}
