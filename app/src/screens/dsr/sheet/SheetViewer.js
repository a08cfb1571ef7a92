import { DSR_FIELDS } from '#core/dsr.js';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, IconButton, Row, Text } from '../../../components';
import { palette, radius, space, tones } from '../../../constants/tokens';
import { usePicture } from './usePicture';
import {
  centredOn,
  draggedBy,
  MOST_ZOOM,
  photoStyle,
  tappedAt,
  turned,
  WHOLE_SHEET,
  zoomedBy,
} from './viewport';

const ZOOM_STEP = 1.6;
const OUTLINE = space.xs / 2;
const USUAL_SHAPE = 3 / 4;

const percent = (fraction) => `${fraction * 100}%`;

/** Drawn just outside the box, so that it never hides the ink, and as thin at any zoom. */
function Outline({ box: [x0, y0, x1, y1], tone, zoom }) {
  const place = { left: percent(x0), top: percent(y0), right: percent(1 - x1), bottom: percent(1 - y1) };
  const line = { borderColor: tones[tone].solid, borderWidth: OUTLINE / zoom, margin: -OUTLINE };
  return <View testID="field-outline" style={[styles.outline, place, line]} />;
}

function Controls({ view, setView }) {
  const zoom = (factor) => () => setView(zoomedBy(view, factor));
  return (
    <Row gap="md" style={styles.controls}>
      <IconButton
        tone="onDark"
        icon="zoom-out"
        label="Zoom out"
        disabled={view.zoom === 1}
        onPress={zoom(1 / ZOOM_STEP)}
      />
      <IconButton
        tone="onDark"
        icon="zoom-in"
        label="Zoom in"
        disabled={view.zoom === MOST_ZOOM}
        onPress={zoom(ZOOM_STEP)}
      />
      <IconButton tone="onDark" icon="rotate-right" label="Rotate" onPress={() => setView(turned)} />
      <IconButton
        tone="onDark"
        icon="fit-screen"
        label="Show the whole sheet"
        onPress={() => setView(WHOLE_SHEET)}
      />
    </Row>
  );
}

/** The photo with each field outlined in `toneOf(field)`. A new `focus`, `{ field }`, zooms to that field. */
export function SheetViewer({ dsr, focus, toneOf, style }) {
  const { source, onError, failed, retry } = usePicture(dsr);
  const boxOf = (field) => dsr.reading?.fields[field]?.box;
  const [stage, setStage] = useState(null);
  const [shape, setShape] = useState(null);
  const [view, setView] = useState(WHOLE_SHEET);
  const [followed, setFollowed] = useState(undefined);
  if (focus !== followed) {
    setFollowed(focus);
    setView(centredOn(boxOf(focus?.field)));
  }

  const zoomed = view.zoom > 1;
  const frame = useMemo(() => ({ stage, shape: shape ?? USUAL_SHAPE }), [stage, shape]);
  // Until the photo is zoomed, a drag belongs to the page that scrolls around it.
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Tap()
          .runOnJS(true)
          .numberOfTaps(2)
          .maxDistance(space.xl)
          .onStart((tap) => setView((now) => tappedAt(now, frame, tap))),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => setView((now) => zoomedBy(now, scaleChange))),
        Gesture.Pan()
          .runOnJS(true)
          .enabled(zoomed)
          .onChange((drag) => setView((now) => draggedBy(now, frame, drag))),
      ),
    [frame, zoomed],
  );

  return (
    // A dialog on Android lies outside the app's own gesture root.
    <GestureHandlerRootView style={[styles.viewer, style]}>
      <GestureDetector gesture={gesture} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View
          collapsable={false}
          style={styles.stage}
          onLayout={(event) => setStage(event.nativeEvent.layout)}
        >
          {failed && (
            <>
              <Text variant="small" tone="onDark">
                The photo could not be loaded.
              </Text>
              <Button compact variant="secondary" label="Load the photo" onPress={retry} />
            </>
          )}
          {!failed && stage?.width > 0 && (
            <View testID="sheet-photo" style={[styles.photo, photoStyle(view, frame)]}>
              <Image
                source={source}
                accessibilityLabel="Photo of the DSR sheet"
                allowDownscaling={false}
                contentFit="fill"
                style={StyleSheet.absoluteFill}
                onLoad={({ source: { width, height } }) => setShape(width / height)}
                onError={onError}
              />
              {shape &&
                DSR_FIELDS.filter(boxOf).map((field) => (
                  <Outline key={field} box={boxOf(field)} tone={toneOf(field)} zoom={view.zoom} />
                ))}
            </View>
          )}
        </View>
      </GestureDetector>
      <Controls view={view} setView={setView} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: palette.night },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, overflow: 'hidden' },
  photo: { position: 'absolute', pointerEvents: 'none' },
  outline: { position: 'absolute', borderRadius: OUTLINE },
  controls: { justifyContent: 'center', backgroundColor: palette.charcoal },
});
