// Stand-ins for what needs a phone. A test file may replace any of them with its own jest.mock.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-secure-store', () => {
  const kept = new Map();
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => kept.set(key, value),
    deleteItemAsync: async (key) => kept.delete(key),
  };
});

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = jest.requireActual('react');
  const allowed = [{ granted: true }, jest.fn(), jest.fn()];
  return {
    useCameraPermissions: jest.fn(() => allowed),
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/shot.jpg' }) }));
      useEffect(() => void onCameraReady(), [onCameraReady]);
      return null;
    },
  };
});
jest.mock('../platform/preparePhoto', () => ({
  preparePhoto: async (uri) => ({ uri, width: 1500, height: 2000, name: 'photo.jpg', type: 'image/jpeg' }),
}));
jest.mock('../platform/queueFiles', () => {
  const kept = new Set();
  return {
    queueFiles: {
      keep: async (name) => kept.add(name),
      uri: async (name) => (kept.has(name) ? `file:///documents/outbox/${name}` : null),
      discard: async (name) => kept.delete(name),
    },
  };
});

// The real toast's spring would go on drawing after its test has ended.
jest.mock('react-native-toast-message', () => {
  const { useEffect, useState } = jest.requireActual('react');
  let show;
  function Toast({ config }) {
    const [toast, setToast] = useState(null);
    useEffect(() => void (show = setToast), []);
    return toast && config[toast.type]({ ...toast, isVisible: true });
  }
  return Object.assign(Toast, { show: (toast) => show?.(toast), hide: () => show?.(null) });
});
