import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startTestServer } from '../../server/testing/index.js';
import { launchBrowser } from './browser.js';

export { fixture, PASSWORD } from '../../server/testing/index.js';
export { DESKTOP, launchBrowser, PHONE } from './browser.js';
export {
  assertAccessible,
  button,
  field,
  loseSignal,
  openFromMenu,
  screenshot,
  signIn,
  text,
} from './page.js';

export const webFolder = resolve(process.env.WEB_DIR ?? fileURLToPath(new URL('../../web', import.meta.url)));

/**
 * The real server with the web build, and a browser; both close when the test `t` ends.
 * Gives all that startTestServer does, and `open(user, options)` for a signed-in page.
 */
export async function startApp(t, { camera, ...serverOptions } = {}) {
  const server = await startTestServer({ webFolder, ...serverOptions });
  const browser = await launchBrowser({ url: server.url, camera });
  t.after(() => browser.close().finally(server.close));
  return { ...server, open: browser.open };
}
