import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { saveServerAddress } from '../config/serverAddress';
import { createAppStore } from '../store/createAppStore';
import { serverApi } from '../store/serverApi';
import { restoreSession, startSession } from '../store/session';
import { connectionChanged } from '../store/slices';
import { newId } from '../utils/newId';
import { otherOutlet, outlet, pc } from './people';
import { scriptServer } from './scriptedServer';

const stores = [];

// The query cache's timers would outlive the test.
afterEach(() =>
  act(async () => {
    stores.splice(0).forEach((store) => store.dispatch(serverApi.util.resetApiState()));
  }),
);

/** A store signed in as `user` (nobody if null). With `restart`, it opens what the last one left on disk. */
export async function startDevice({ user = pc, replies, online = true, restart = false }) {
  const session = { token: 'a token', user };
  const server = scriptServer({
    'POST /auth/refresh': session,
    'GET /outlets': { items: [outlet, otherOutlet], next: null },
    'POST /media': () => ({ imageKey: newId() }),
    ...replies,
  });
  const store = createAppStore();
  stores.push(store);

  if (!restart) await AsyncStorage.clear();
  await saveServerAddress('https://audit.example.com');
  await store.dispatch(user && !restart ? startSession(session) : restoreSession());
  store.dispatch(connectionChanged(online));

  const setOnline = (now) => act(async () => store.dispatch(connectionChanged(now)));
  return { ...server, store, setOnline };
}
