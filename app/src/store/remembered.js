import { storageFull } from '#core/failures.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { showError } from '../utils/showToast';
import { rememberedLoaded, valueRemembered } from './slices';

const prefixOf = (userId) => `remembered/${userId}/`;

export const loadRemembered = (userId) => async (dispatch) => {
  const prefix = prefixOf(userId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  dispatch(
    rememberedLoaded(
      Object.fromEntries(pairs.map(([key, text]) => [key.slice(prefix.length), JSON.parse(text)])),
    ),
  );
};

/** Keeps `value` for this user across restarts; `undefined` forgets it. */
export const remember = (userId, key, value) => (dispatch, getState) => {
  if (getState().session.user?.id === userId) dispatch(valueRemembered({ key, value }));
  const storageKey = prefixOf(userId) + key;
  const saving =
    value === undefined
      ? AsyncStorage.removeItem(storageKey)
      : AsyncStorage.setItem(storageKey, JSON.stringify(value));
  return saving.catch(() => showError(storageFull()));
};
