import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

/** Pull to refresh for a query, which is also read again whenever its screen comes back into view. */
export function useRefresh(query) {
  const [refreshing, setRefreshing] = useState(false);
  const refetch = query?.isUninitialized ? undefined : query?.refetch;
  const latest = useRef(refetch);
  const seenBefore = useRef(false);

  useEffect(() => {
    latest.current = refetch;
  });
  useFocusEffect(
    useCallback(() => {
      if (seenBefore.current) latest.current?.();
      seenBefore.current = true;
    }, []),
  );

  async function onRefresh() {
    setRefreshing(true);
    await refetch?.();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
