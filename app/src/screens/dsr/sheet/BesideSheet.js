import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, Sheet } from '../../../components';
import { palette, space, widths } from '../../../constants/tokens';
import { useWide } from '../../../hooks';
import { SheetViewer } from './SheetViewer';

/**
 * A DSR's page. On a wide screen the photo stays on the left while the rest scrolls. On a phone it goes
 * where `children({ photo, showField })` puts it, and `showField` opens it in a dialog.
 */
export function BesideSheet({ dsr, toneOf, children, ...screen }) {
  const wide = useWide();
  const [focus, setFocus] = useState(undefined);
  const showField = (field) => setFocus({ field });
  const viewer = (props) => <SheetViewer dsr={dsr} toneOf={toneOf} {...props} />;

  return (
    <View style={styles.page}>
      {wide && <View style={styles.left}>{viewer({ focus, style: styles.fill })}</View>}
      <View style={wide ? styles.right : styles.fill}>
        <Screen {...screen}>
          {children({ showField, photo: wide ? null : viewer({ style: styles.inline }) })}
        </Screen>
      </View>
      <Sheet
        visible={!wide && Boolean(focus)}
        title="The sheet"
        scroll={false}
        onClose={() => setFocus(undefined)}
      >
        {viewer({ focus, style: styles.fill })}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  left: { flex: 1, padding: space.md, borderRightWidth: 1, borderColor: palette.border },
  right: { width: '50%', minWidth: widths.drawer + space.lg, maxWidth: widths.form },
  fill: { flex: 1 },
  inline: { height: widths.drawer },
});
