import { useNavigation, useRoute } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Text } from '../components';
import { palette, sizes, space } from '../constants/tokens';
import { useOnline } from '../hooks';

const useCount = (...states) =>
  useSelector(({ outbox }) => outbox.filter((item) => states.includes(item.state)).length);

/** Says when there is no signal, or when work is stuck, and leads to the Outbox. */
export function OfflineStrip() {
  const navigation = useNavigation();
  const onOutbox = useRoute().name === 'Outbox';
  const online = useOnline();
  const stuck = useCount('failed', 'parked');
  const unsent = stuck + useCount('pending', 'held');
  if (online && (stuck === 0 || onOutbox)) return null;

  const offline = `Offline · ${unsent > 0 ? `${unsent} waiting to send` : 'showing saved copies'}`;
  const message = (
    <>
      <Icon name={online ? 'error-outline' : 'cloud-off'} tone="onDark" size={sizes.iconSmall} />
      <Text variant="tag" tone="onDark">
        {online ? `${stuck} not sent · open the Outbox` : offline}
      </Text>
    </>
  );
  if (unsent === 0 || onOutbox)
    return (
      <View role="status" style={styles.strip}>
        {message}
      </View>
    );
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Outbox')}
      style={({ pressed }) => [styles.strip, styles.link, pressed && styles.pressed]}
    >
      {message}
      <Icon name="chevron-right" tone="onDark" size={sizes.iconSmall} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: palette.night,
  },
  link: { minHeight: sizes.touch },
  pressed: { backgroundColor: palette.charcoal },
});
