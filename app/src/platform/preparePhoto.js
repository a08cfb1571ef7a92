import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Settles the photo's rotation, fits it within `maxSide` pixels and saves it as a JPEG. */
export async function preparePhoto(uri, { maxSide = 2000, quality = 0.85 } = {}) {
  const held = [];
  async function render(context) {
    held.push(context, await context.renderAsync());
    return held.at(-1);
  }
  try {
    let image = await render(ImageManipulator.manipulate(uri));
    if (Math.max(image.width, image.height) > maxSide) {
      const size = image.width > image.height ? { width: maxSide } : { height: maxSide };
      image = await render(ImageManipulator.manipulate(uri).resize(size));
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return {
      uri: saved.uri,
      width: saved.width,
      height: saved.height,
      name: 'photo.jpg',
      type: 'image/jpeg',
    };
  } finally {
    // A full-size photo holds some 50 MB that the garbage collector cannot see, and seven come in a row.
    held.forEach((each) => each.release());
  }
}
