import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { serverAddress } from '../config/serverAddress';
import { watchConnection } from '../platform/connection';
import { outboxOf } from '../store/outbox';
import { refreshEverything } from '../store/serverApi';
import { renewSession } from '../store/session';
import { connectionChanged } from '../store/slices';
import { useOnline, useUser } from './session';

const CATCH_UP_EVERY_MS = 5 * 60_000;

/** While someone is signed in: watches the connection, sends the queue and keeps the token and data fresh. */
export function useBackgroundWork(offlineEndpoints) {
  const dispatch = useDispatch();
  const userId = useUser().id;
  const online = useOnline();

  useEffect(() => watchConnection(serverAddress(), (now) => dispatch(connectionChanged(now))), [dispatch]);

  useEffect(() => {
    if (!online) return undefined;
    const outbox = dispatch(outboxOf(userId));
    let connected = true;
    function saveOfflineData() {
      if (!connected) return;
      for (const endpoint of offlineEndpoints) dispatch(endpoint.initiate(undefined, { subscribe: false }));
    }
    function catchUp() {
      // After the queue, so that a booking which has just left it is among the saved copies.
      outbox.resume().then(saveOfflineData);
      if (AppState.currentState === 'background') return;
      // A refusal ends the session by itself; after any other failure the next round tries again.
      dispatch(renewSession()).catch(() => {});
      dispatch(refreshEverything());
    }
    catchUp();
    const timer = setInterval(catchUp, CATCH_UP_EVERY_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    return () => {
      connected = false;
      clearInterval(timer);
      foreground.remove();
      outbox.pause();
    };
  }, [dispatch, userId, online, offlineEndpoints]);
}
