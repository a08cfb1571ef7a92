import Toast from 'react-native-toast-message';

export function showToast(message, tone = 'success') {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'success' ? 3000 : 6000,
  });
}

export const showError = (error) => showToast(error.message, 'danger');
