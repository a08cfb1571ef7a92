import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../constants/tokens';
import { Text } from './Text';

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

export function Avatar({ name = '', size = 36, onBrand }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }, onBrand && styles.onBrand]}>
      <Text variant="tag" tone="onDark" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.charcoal,
  },
  onBrand: { backgroundColor: palette.brandPressed, borderWidth: 2, borderColor: palette.onDark },
});
