import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows, space, widths } from '../constants/tokens';
import { Icon } from './Icon';
import { Notice } from './Notice';

function Message({ text, tone, onPress }) {
  if (!onPress)
    return <Notice role="alert" tone={tone} title={text} style={[styles.toast, shadows.raised]} />;
  function follow() {
    Toast.hide();
    onPress();
  }
  return (
    <Pressable
      role="button"
      onPress={follow}
      style={({ pressed }) => [styles.toast, pressed && styles.pressed]}
    >
      <Notice
        role="alert"
        tone={tone}
        title={text}
        right={<Icon name="chevron-right" tone={tone} />}
        style={shadows.raised}
      />
    </Pressable>
  );
}

const layouts = {
  notice: ({ text1, props, isVisible }) => (isVisible ? <Message text={text1} {...props} /> : null),
};

/** Toasts lie over the header's title, where they hide no field and no button. */
export function Toasts() {
  return (
    <Toast config={layouts} type="notice" swipeable={false} topOffset={useSafeAreaInsets().top + space.xs} />
  );
}

const styles = StyleSheet.create({
  toast: { width: '72%', maxWidth: widths.dialog },
  pressed: { opacity: 0.85 },
});
