import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { startDevice } from './device';

/** The whole app, opened at a route's `path`. It loads every screen, so it is not among index.js's exports. */
export async function renderApp({ path, ...options } = {}) {
  const device = await startDevice(options);
  Linking.getInitialURL.mockResolvedValue(path ? `salesaudit://app/${path}` : null);
  await renderAsync(<App store={device.store} />);
  return device;
}
