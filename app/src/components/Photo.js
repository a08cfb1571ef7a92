import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { serverAddress } from '../config/serverAddress';
import { palette, radius, sizes } from '../constants/tokens';
import { useFileUri } from '../hooks/outbox';
import { useOnline } from '../hooks/session';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

/** An expo-image source for a stored photo. It stays the same object, or expo-image would fetch at every render. */
function useMediaSource(imageKey, width) {
  const store = useStore();
  return useMemo(() => {
    if (!imageKey) return undefined;
    const uri = `${serverAddress()}/media/${imageKey}${width ? `?width=${width}` : ''}`;
    return { uri, cacheKey: uri, headers: { Authorization: `Bearer ${store.getState().session.token}` } };
  }, [store, imageKey, width]);
}

/** A photo on the server (`imageKey`, at a `width` of 160, 480 or 1280) or on this device (`file`). */
export function Photo({ imageKey, file, width, label, fit = 'cover', style, onLoad }) {
  const stored = useMediaSource(imageKey, width);
  const uri = useFileUri(file);
  const source = useMemo(() => (uri ? { uri } : stored), [uri, stored]);
  // A photo that failed is tried again when the connection changes.
  const attempt = `${source?.uri} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState(null);
  return (
    <View role="img" accessible aria-label={label} style={[styles.frame, style]}>
      {failedAttempt === attempt ? (
        <Icon name="broken-image" size={sizes.iconLarge} />
      ) : (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
          onLoad={onLoad}
          onError={() => setFailedAttempt(attempt)}
        />
      )}
    </View>
  );
}

/** A small square that opens the whole photo. */
export function Thumbnail({ imageKey, file, label, size = sizes.thumbnail }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Open ${label}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo
          {...{ imageKey, file, label }}
          width={size > sizes.thumbnail ? 480 : 160}
          style={{ width: size, height: size }}
        />
      </Pressable>
      <Sheet visible={open} title={label} scroll={false} onClose={() => setOpen(false)}>
        <Photo {...{ imageKey, file, label }} width={1280} fit="contain" style={styles.whole} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: palette.border,
  },
  pressed: { opacity: 0.7 },
  whole: { flex: 1 },
});
