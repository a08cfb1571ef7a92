import Toast from 'react-native-toast-message';

export function showToast(message, tone = 'success', { onPress } = {}) {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone, onPress },
    visibilityTime: tone === 'success' && !onPress ? 3000 : 6000,
  });
}

export const showError = (error) => showToast(error.message, 'danger');

/** Says `done` of a write that the server has, and otherwise that it waits. */
export const showSaved = (sent, done) => showToast(sent ? done : 'Saved on this device');
