import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../../constants/tokens';

const A4_SHAPE = 210 / 297;

const CORNERS = [
  { top: 0, left: 0, borderTopWidth: space.xs, borderLeftWidth: space.xs },
  { top: 0, right: 0, borderTopWidth: space.xs, borderRightWidth: space.xs },
  { bottom: 0, left: 0, borderBottomWidth: space.xs, borderLeftWidth: space.xs },
  { bottom: 0, right: 0, borderBottomWidth: space.xs, borderRightWidth: space.xs },
];

/** An A4 outline over the camera. The shade around it keeps it visible on a white desk. */
export function PageFrame() {
  return (
    <View style={styles.centre}>
      <View style={styles.page}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { height: '92%', aspectRatio: A4_SHAPE, boxShadow: `0 0 0 ${2 * space.xxl}px ${palette.scrim}` },
  corner: { position: 'absolute', width: space.xl, height: space.xl, borderColor: palette.onDark },
});
