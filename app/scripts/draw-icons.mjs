// Draws the app icon, splash mark and favicon from the logo's paths: node app/scripts/draw-icons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BRAND = '#DC2626';
const LOGO_SIDE = 64;
const logo = JSON.parse(await readFile(new URL('../src/constants/logo.json', import.meta.url), 'utf8'));

const pictures = [
  { name: 'icon.png', pixels: 1024, margin: 14, ground: BRAND },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark.png', pixels: 1024, margin: 30, ground: 'none' },
  { name: 'favicon.png', pixels: 96, margin: 6, ground: BRAND, corner: 16 },
];

for (const { name, pixels, margin, ground, corner = 0 } of pictures) {
  const side = LOGO_SIDE + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" rx="${corner}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})">
      <path d="${logo.sheet}" fill="white"/>
      <path d="${logo.marks}" fill="none" stroke="${BRAND}" stroke-width="${logo.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(fileURLToPath(new URL(`../assets/${name}`, import.meta.url)));
}
