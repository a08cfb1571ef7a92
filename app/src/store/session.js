import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadServerAddress, serverAddress } from '../config/serverAddress';
import { resetPath } from '../platform/addressBar';
import { tokenStore } from '../platform/tokenStore';
import { callAs, callServer } from './http';
import { openOutbox, outboxOf } from './outbox';
import { loadRemembered } from './remembered';
import { savedCopies } from './savedCopies';
import { serverApi } from './serverApi';
import { connectionChanged, outboxChanged, sessionEnded, sessionStarted } from './slices';

const USER_KEY = 'user';

// On a full disk the session still works until the app closes.
const saveSession = ({ token, user }) =>
  Promise.allSettled([tokenStore.write(token), AsyncStorage.setItem(USER_KEY, JSON.stringify(user))]);

const enter = (session) => async (dispatch) => {
  const userId = session.user.id;
  const [outbox] = await Promise.all([dispatch(openOutbox(userId)), dispatch(loadRemembered(userId))]);
  dispatch(serverApi.util.resetApiState());
  dispatch(outboxChanged(outbox.list()));
  dispatch(sessionStarted(session));
};

/** Starts the session that the server's `{ token, user }` stands for. */
export const startSession = (session) => async (dispatch) => {
  await savedCopies.clear({ exceptUserId: session.user.id });
  await saveSession(session);
  dispatch(connectionChanged(true));
  await dispatch(enter(session));
};

export const signIn = (credentials) => async (dispatch) => {
  const { data } = await callServer({ method: 'POST', url: '/auth/login', body: credentials });
  await dispatch(startSession(data));
};

/** The token's age is not checked here: with no signal, work must go on until the server can refuse it. */
export const restoreSession = () => async (dispatch) => {
  await loadServerAddress();
  const [token, user] = await Promise.all([
    tokenStore.read().catch(() => null),
    AsyncStorage.getItem(USER_KEY),
  ]);
  await dispatch(
    token && user && serverAddress() ? enter({ token, user: JSON.parse(user) }) : sessionEnded(),
  );
};

export const renewSession = () => async (dispatch, getState) => {
  const { token, user } = getState().session;
  const { data } = await callAs(user.id, { method: 'POST', url: '/auth/refresh' }, { dispatch, getState });
  if (getState().session.token !== token) return;
  dispatch(sessionStarted(data));
  await saveSession(data);
};

/** Queued items and drafts stay on the device for their author. */
export const endSession =
  ({ expired = false } = {}) =>
  async (dispatch, getState) => {
    const { user } = getState().session;
    if (!user) return;
    dispatch(outboxOf(user.id)).pause();
    if (!expired) resetPath();
    dispatch(sessionEnded({ expiredFor: expired ? user.email : null }));
    await Promise.all([
      tokenStore.clear(),
      AsyncStorage.removeItem(USER_KEY),
      expired || savedCopies.clear(),
    ]);
  };
