import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';
import { REGULAR } from '../../server/printing/fonts.js';

const { resolve } = createRequire(import.meta.url);

/** A canvas font family for a Fontsource package. Its Latin files lack ₹, which the fallback has. */
export function family(name, weight = 400, fallback = REGULAR) {
  const alias = `${name}-${weight}`;
  if (!GlobalFonts.has(alias)) {
    GlobalFonts.registerFromPath(
      resolve(`@fontsource/${name}/files/${name}-latin-${weight}-normal.woff2`),
      alias,
    );
  }
  return `"${alias}", ${fallback}`;
}
