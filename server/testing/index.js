import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { dayOf } from '#core/days.js';
import { createApp } from '../app.js';
import { openSetupCode } from '../controllers/firstRun.js';
import { sessionFor } from '../controllers/sessions.js';
import { listen } from '../listen.js';
import { users } from '../models/users.js';
import { fixedReader } from '../recognition/index.js';
import { openServices } from '../services/index.js';
import { clientFor } from './client.js';
import { addPeople, ADMIN_EMAIL, PASSWORD } from './people.js';
import { scratchDatabase } from './postgres.js';

export { clientFor, fileForm } from './client.js';
export { PASSWORD };

export const fixture = (name) => fileURLToPath(new URL(`../../fixtures/${name}`, import.meta.url));

/** A client whose token is always fresh, with the user's `id`, `name`, `email` and `password` on it. */
function actorFor(services, url, user) {
  async function getToken() {
    const context = services.contextFor();
    return (await sessionFor(context, await users.get(context, user.id))).token;
  }
  return { ...user, password: PASSWORD, getToken, ...clientFor(url, getToken) };
}

async function addAdmin(services, url) {
  const code = await openSetupCode(services.contextFor());
  const first = { code, networkName: 'Test Motors', name: 'Admin', email: ADMIN_EMAIL, password: PASSWORD };
  return (await clientFor(url).post('/auth/setup', first)).user;
}

/**
 * The real server on an empty database (PostgreSQL with TEST_DATABASE_URL), with an `admin` and `addPeople`'s.
 * Pass the test's `t` to have it closed afterwards.
 */
export async function startTestServer({
  t,
  reader = fixedReader,
  webFolder,
  dataFolder,
  log = pino(pino.destination(2)),
} = {}) {
  let skew = 0;
  const clock = () => Date.now() + skew;
  const database = await scratchDatabase();
  const services = await openServices({
    databaseUrl: database?.url,
    dataFolder,
    reader,
    clock,
    passwordCost: 4,
  });
  const app = createApp(services, { log, webFolder });
  const server = await listen(app, { port: 0, host: '127.0.0.1' });

  async function close() {
    await server.close();
    await services.close();
    await database?.drop();
  }
  t?.after(close);
  const actor = (user) => actorFor(services, server.url, user);

  return {
    url: server.url,
    services,
    close,
    anonymous: clientFor(server.url),
    today: () => dayOf(clock()),
    advanceClock: (ms) => (skew += ms),
    setClock: (instant) => (skew = Date.parse(instant) - Date.now()),
    ...(await addPeople(actor(await addAdmin(services, server.url)), actor)),
  };
}
