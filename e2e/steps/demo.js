import { pino } from 'pino';
import { createApp } from '../../server/app.js';
import { addSampleNetwork } from '../../server/demo/index.js';
import { listen } from '../../server/listen.js';
import { openServices } from '../../server/services/index.js';
import { signedIn } from '../../server/testing/installation.js';
import { launchBrowser, webFolder } from '../support/index.js';

/** The demo's network and a browser. Gives `pc`, `tl` and `admin`, who can call the server or be passed to `open`. */
export async function startDemo({ reader, camera, days }) {
  const services = await openServices({ reader, passwordCost: 4 });
  const { signIns } = await addSampleNetwork(services, { days });
  const app = createApp(services, { log: pino(pino.destination(2)), webFolder });
  const server = await listen(app, { port: 0, host: '127.0.0.1' });
  const browser = await launchBrowser({ url: server.url, camera });

  const people = {};
  for (const { role, ...signIn } of signIns)
    people[role] = { ...(await signedIn(server.url, signIn)), ...signIn };
  const close = () => browser.close().finally(server.close).finally(services.close);
  return { ...people, open: browser.open, close };
}

/** Waits until a page has its heading and its data. */
export async function loaded(page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.getByRole('progressbar', { name: /…$/ }).first().waitFor({ state: 'hidden' });
}
