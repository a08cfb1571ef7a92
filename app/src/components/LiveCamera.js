import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, AppState, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, sizes, space } from '../constants/tokens';
import { CameraPreview } from '../platform/CameraPreview';
import { openSettings, settingsHint } from '../platform/openSettings';
import { preparePhoto } from '../platform/preparePhoto';
import { showError } from '../utils/showToast';
import { Button, IconButton } from './Button';
import { Row } from './Layout';
import { Blank, Loading } from './States';
import { Text } from './Text';

const PICTURE_SHAPE = 3 / 4;
const SHUTTER = 68;

function Viewfinder({ hint, overlay, onPhoto, onError, maxSide, disabled, left }) {
  const preview = useRef(null);
  const [ready, setReady] = useState(false);
  const [busy, setBusy] = useState(false);
  const [torch, setTorch] = useState(false);
  const [width, setWidth] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const blocked = !ready || busy || Boolean(disabled);
  const fit = ({ nativeEvent: { layout } }) =>
    setWidth(Math.min(layout.width, layout.height * PICTURE_SHAPE));

  async function takePhoto() {
    setBusy(true);
    try {
      await onPhoto(await preparePhoto(await preview.current.capture(), { maxSide }));
    } catch (error) {
      showError(error);
    }
    setBusy(false);
  }

  return (
    <View style={[styles.camera, { paddingBottom: bottom }]}>
      {Boolean(hint) && (
        <Text variant="label" tone="onDark" align="center" style={styles.hint}>
          {hint}
        </Text>
      )}
      <View style={styles.stage} onLayout={fit}>
        <View style={[styles.picture, { width, height: width / PICTURE_SHAPE }]}>
          <CameraPreview ref={preview} torch={torch} onReady={() => setReady(true)} onError={onError} />
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>
        </View>
      </View>
      <Row style={styles.controls}>
        <View style={styles.side}>{left}</View>
        <Pressable
          role="button"
          aria-label="Take photo"
          disabled={blocked}
          onPress={takePhoto}
          style={({ pressed }) => [styles.shutter, (pressed || blocked) && styles.dimmed]}
        >
          {busy && <ActivityIndicator color={palette.onDark} aria-hidden />}
        </Pressable>
        <View style={styles.side}>
          <IconButton
            tone="onDark"
            icon={torch ? 'flash-on' : 'flash-off'}
            label={torch ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setTorch(!torch)}
          />
        </View>
      </Row>
    </View>
  );
}

/** Fills its parent with the live camera, and hands `onPhoto` an upright, resized JPEG. */
export function LiveCamera(props) {
  const focused = useIsFocused();
  const [permission, ask, check] = useCameraPermissions({ request: true });
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    const backFromSettings = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => backFromSettings.remove();
  }, [check]);

  if (!permission) return <Loading label="Starting the camera…" />;
  if (!permission.granted) {
    return (
      <Blank
        icon="no-photography"
        title="Allow the camera"
        hint={settingsHint('the camera')}
        action={{ label: 'Open settings', onPress: openSettings }}
      >
        <Button compact variant="text" label="Try again" onPress={ask} />
      </Blank>
    );
  }
  if (failure) {
    const retry = { label: 'Try again', onPress: () => setFailure(null) };
    return (
      <Blank
        icon="no-photography"
        title="The camera did not start"
        hint="Close any other app that is using it."
        action={retry}
      />
    );
  }
  return focused ? <Viewfinder {...props} onError={setFailure} /> : <View style={styles.camera} />;
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: palette.black },
  hint: { flexShrink: 0, padding: space.ms },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', overflow: 'hidden' },
  overlay: { pointerEvents: 'none' },
  controls: { padding: space.ms },
  side: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: space.xs,
    borderColor: palette.onDark,
    backgroundColor: palette.brand,
  },
  dimmed: { opacity: 0.5 },
});
