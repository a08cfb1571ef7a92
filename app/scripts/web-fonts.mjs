import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
const LATIN = String.fromCodePoint(...Array.from({ length: 0xe0 }, (_, index) => 0x20 + index));

const sources = ['src', '../core']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((path) => /(?<!\.test)\.js$/.test(path))
  .map((path) => readFileSync(path, 'utf8'))
  .join('');
const quotedWords = new Set(sources.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));

/** The icons whose whole name stands in quotes somewhere in the app. */
export const usedGlyphs = Object.fromEntries(
  Object.entries(require(`${ICONS}/glyphmaps/MaterialIcons.json`)).filter(([name]) => quotedWords.has(name)),
);

const cut = (font, characters) =>
  subsetFont(readFileSync(require.resolve(font)), characters, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });

/** `{ name: bytes }`, holding Latin letters and whatever else the app itself writes, such as ₹. */
export async function cutFonts() {
  const characters = [...new Set(LATIN + sources)].join('');
  const icons = String.fromCodePoint(...Object.values(usedGlyphs));
  const fonts = { MaterialIcons: await cut(`${ICONS}/Fonts/MaterialIcons.ttf`, icons) };
  for (const weight of WEIGHTS) {
    fonts[`Inter_${weight}`] = await cut(
      `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
      characters,
    );
  }
  return fonts;
}
