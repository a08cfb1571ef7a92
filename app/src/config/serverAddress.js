import AsyncStorage from '@react-native-async-storage/async-storage';
import { fixedServerAddress } from '../platform/addressBar';

const STORAGE_KEY = 'serverAddress';
let address = fixedServerAddress() ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const serverAddress = () => address;
export const canChooseServer = () => fixedServerAddress() === null;

/** Turns what someone typed into `{ address }`, or `{ error }` saying what is wrong with it. */
export function readServerAddress(typed) {
  const parts = /^(?:(https?):\/\/)?([a-z0-9.-]+(?::\d{1,5})?)(?:\/app(?:\/.*)?|\/)?$/i.exec(typed.trim());
  if (!parts) return { error: 'Enter the address from your administrator, such as audit.example.com' };
  const scheme = (parts[1] ?? 'https').toLowerCase();
  if (scheme === 'http' && !__DEV__) {
    return { error: 'Use an https:// address, so that your data is encrypted on its way' };
  }
  return { address: `${scheme}://${parts[2].toLowerCase()}` };
}

export async function loadServerAddress() {
  if (!canChooseServer()) return;
  // Checked again, since it may have been built in, or saved by a development build.
  address = readServerAddress((await AsyncStorage.getItem(STORAGE_KEY)) ?? address).address ?? '';
}

export async function saveServerAddress(chosen) {
  address = chosen;
  await AsyncStorage.setItem(STORAGE_KEY, chosen);
}
