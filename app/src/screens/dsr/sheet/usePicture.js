import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { serverAddress } from '../../../config/serverAddress';
import { useOnline } from '../../../hooks';

/** expo-image's props for a DSR's upright photo, or for one field's crop, and whether it `failed`. */
export function usePicture({ id, imageKey, readingId }, field) {
  const latestToken = useSelector((state) => state.session.token);
  // A retake keeps the path, so the photo and its reading are named too, for the image cache.
  const uri = `${serverAddress()}/dsrs/${id}/picture?of=${readingId ?? imageKey}${field ? `&field=${field}` : ''}`;
  const online = useOnline();
  const afresh = { uri, token: latestToken, failed: false };
  // A picture that has loaded keeps its token, or each renewal would fetch it again.
  const [attempt, setAttempt] = useState(afresh);
  if (attempt.uri !== uri || (attempt.failed && attempt.online !== online)) setAttempt(afresh);

  return {
    source: useMemo(
      () => ({ uri, cacheKey: uri, headers: { Authorization: `Bearer ${attempt.token}` } }),
      [uri, attempt.token],
    ),
    failed: attempt.failed,
    onError: () => setAttempt({ ...attempt, failed: true, online }),
    retry: () => setAttempt(afresh),
  };
}
