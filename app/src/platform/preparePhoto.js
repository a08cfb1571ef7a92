import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Settles the photo's rotation, fits it within `maxSide` pixels and saves it as a JPEG. */
export async function preparePhoto(uri, { maxSide = 2000, quality = 0.85 } = {}) {
  let image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) > maxSide) {
    const size = image.width > image.height ? { width: maxSide } : { height: maxSide };
    image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return { uri: saved.uri, width: saved.width, height: saved.height, name: 'photo.jpg', type: 'image/jpeg' };
}
