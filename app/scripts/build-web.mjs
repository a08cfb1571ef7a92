/** Builds ../web: Expo's export, cut-down fonts, a service worker, and a Brotli copy of each script. */
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { cutFonts, usedGlyphs } from './web-fonts.mjs';

const WEB = '../web';
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

function write(path, content) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

write('generated/glyphs.json', JSON.stringify(usedGlyphs));
execSync(`npx expo export --platform web --output-dir ${WEB}`, { stdio: 'inherit' });

for (const [name, bytes] of Object.entries(await cutFonts()))
  write(join(WEB, 'fonts', `${name}.woff2`), bytes);

await generateSW({
  globDirectory: WEB,
  globPatterns: ['**/*.{html,js,woff2,ico}'],
  dontCacheBustURLsMatching: /-[0-9a-f]{32}\./,
  modifyURLPrefix: { '': '/app/' },
  navigateFallback: '/app/index.html',
  navigateFallbackAllowlist: [/^\/(app(\/.*)?)?$/],
  swDest: join(WEB, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
});

for (const name of readdirSync(WEB, { recursive: true }).filter((each) => each.endsWith('.js'))) {
  write(join(WEB, `${name}.br`), brotliCompressSync(readFileSync(join(WEB, name)), BROTLI));
}
