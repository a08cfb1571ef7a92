import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import decodeJpeg from 'jpeg-js/lib/decoder';
import { useEffect, useState } from 'react';
import { CHECKED_SIDE, photoWarnings } from './photoQuality';

async function checkPhoto({ uri, width, height }) {
  const size = width > height ? { width: CHECKED_SIDE } : { height: CHECKED_SIDE };
  const small = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  const { base64 } = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return photoWarnings(decodeJpeg(bytes, { useTArray: true }));
}

/** Warnings about a photo just taken. They are only advice, so a check that fails gives none. */
export function usePhotoWarnings(photo) {
  const [checked, setChecked] = useState({});
  useEffect(() => {
    if (photo.uri)
      checkPhoto(photo).then(
        (warnings) => setChecked({ photo, warnings }),
        () => {},
      );
  }, [photo]);
  return checked.photo === photo ? checked.warnings : [];
}
