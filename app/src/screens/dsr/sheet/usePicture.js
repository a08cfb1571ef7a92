import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { serverAddress } from '../../../config/serverAddress';
import { useOnline } from '../../../hooks';

/** expo-image's props for a DSR's upright photo, or for one field's crop, and whether it `failed`. */
export function usePicture({ id, imageKey, readingId }, field) {
  const store = useStore();
  const online = useOnline();
  const source = useMemo(() => {
    const uri = `${serverAddress()}/dsrs/${id}/picture${field ? `?field=${field}` : ''}`;
    const headers = { Authorization: `Bearer ${store.getState().session.token}` };
    // A retake keeps the address, so the cache goes by the photo and its reading too.
    return { uri, headers, cacheKey: `${uri} ${imageKey} ${readingId}` };
  }, [store, id, imageKey, readingId, field]);

  const attempt = `${source.cacheKey} ${online}`;
  const [failedAttempt, setFailedAttempt] = useState(null);
  return {
    source,
    onError: () => setFailedAttempt(attempt),
    failed: failedAttempt === attempt,
    retry: () => setFailedAttempt(null),
  };
}
