import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows, space, widths } from '../constants/tokens';
import { Notice } from './Notice';

const layouts = {
  notice: ({ text1, props, isVisible }) =>
    isVisible ? <Notice role="alert" tone={props.tone} title={text1} style={styles.toast} /> : null,
};

/** Toasts lie over the header's title, where they hide no field and no button. */
export function Toasts() {
  return (
    <Toast config={layouts} type="notice" swipeable={false} topOffset={useSafeAreaInsets().top + space.xs} />
  );
}

const styles = StyleSheet.create({
  toast: { width: '72%', maxWidth: widths.dialog, ...shadows.raised },
});
