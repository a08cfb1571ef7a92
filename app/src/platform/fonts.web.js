// scripts/build-web.mjs writes the glyph list and these files, cut down to what the app uses.
import createIconSet from '@expo/vector-icons/createIconSet';

const fileOf = (name) => `/app/fonts/${name}.woff2`;
const TEXT_FONTS = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold'];

export const Glyph = createIconSet(
  require('../../generated/glyphs.json'),
  'material',
  fileOf('MaterialIcons'),
);
export const fontFiles = {
  ...Object.fromEntries(TEXT_FONTS.map((name) => [name, fileOf(name)])),
  ...Glyph.font,
};

/** A name or a comment in another script falls back to the system's font. */
export const familyOf = (name) => `${name}, system-ui, sans-serif`;
