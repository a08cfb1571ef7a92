import { DrawerActions } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, IconButton, Row, Text } from '../components';
import { palette, radius, sizes, space } from '../constants/tokens';
import { useUser, useWide } from '../hooks';
import { useLargeText } from '../hooks/useLargeText';
import { OfflineStrip } from './OfflineStrip';

/** A page that the drawer opens has the menu button; any other has Back. */
export function PageHeader({ navigation, title, topLevel }) {
  const { top, left, right } = useSafeAreaInsets();
  const { name } = useUser();
  const wide = useWide();
  const largeText = useLargeText();
  const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());

  return (
    <View>
      <View style={[styles.brand, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <Row gap="xs" style={styles.bar}>
          {!topLevel && (
            <IconButton icon="arrow-back" label="Back" tone="onDark" onPress={navigation.goBack} />
          )}
          {topLevel && !wide && <IconButton icon="menu" label="Open menu" tone="onDark" onPress={openMenu} />}
          <Text
            variant="heading"
            tone="onDark"
            aria-level={1}
            numberOfLines={1}
            style={[styles.title, topLevel && wide && styles.inset]}
          >
            {title}
          </Text>
          <Row style={styles.person}>
            {(wide || (topLevel && !largeText)) && (
              <Text variant="label" tone="onDark" numberOfLines={1}>
                {wide ? name : name.split(' ')[0]}
              </Text>
            )}
            <Avatar onBrand name={name} />
            <Pressable
              role="button"
              aria-label={`${name}, account`}
              onPress={wide ? () => navigation.navigate('Account') : openMenu}
              style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
            />
          </Row>
        </Row>
      </View>
      <OfflineStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { backgroundColor: palette.brand },
  bar: { minHeight: sizes.header, paddingHorizontal: space.xs },
  title: { flex: 1 },
  inset: { marginLeft: space.ms },
  person: { maxWidth: '36%', minHeight: sizes.touch, paddingLeft: space.xs, paddingRight: space.ms },
  pressed: { borderRadius: radius.round, backgroundColor: palette.onBrandWash },
});
