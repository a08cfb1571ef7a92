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
import { scratchDatabase } from './postgres.js';

export { clientFor, fileForm } from './client.js';

export const PASSWORD = 'a test password';

export const fixture = (name) => fileURLToPath(new URL(`../../fixtures/${name}`, import.meta.url));

/** A client whose token is always fresh, with the user's `id`, `name`, `email` and `password` on it. */
function actorFor(services, url, user) {
  async function getToken() {
    const context = services.contextFor();
    return (await sessionFor(context, await users.get(context, user.id))).token;
  }
  return { ...user, password: PASSWORD, getToken, ...clientFor(url, getToken) };
}

async function addPeople(services, url) {
  const code = await openSetupCode(services.contextFor());
  const first = {
    code,
    networkName: 'Test Motors',
    name: 'Admin',
    email: 'admin@example.com',
    password: PASSWORD,
  };
  const admin = actorFor(services, url, (await clientFor(url).post('/auth/setup', first)).user);
  const outlet = await admin.post('/outlets', { name: 'North Showroom', code: 'N1' });
  const otherOutlet = await admin.post('/outlets', { name: 'South Showroom', code: 'S1' });

  async function addUser(name, role, outletIds) {
    const email = `${name.toLowerCase().replaceAll(' ', '.')}@example.com`;
    return actorFor(
      services,
      url,
      await admin.post('/users', { name, email, password: PASSWORD, role, outletIds }),
    );
  }

  return {
    admin,
    outlet,
    otherOutlet,
    addUser,
    pc: await addUser('North PC', 'pc', [outlet.id]),
    tl: await addUser('North TL', 'tl', [outlet.id]),
    otherPc: await addUser('South PC', 'pc', [otherOutlet.id]),
    otherTl: await addUser('South TL', 'tl', [otherOutlet.id]),
  };
}

/**
 * The real server on an empty database (PostgreSQL with TEST_DATABASE_URL), with two outlets, an `admin`,
 * a `pc` and `tl` of `outlet`, and an `otherPc` and `otherTl` of `otherOutlet`.
 * Pass the test's `t` to have it closed afterwards.
 */
export async function startTestServer({ t, reader = fixedReader, webFolder, dataFolder } = {}) {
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
  const app = createApp(services, { log: pino(pino.destination(2)), webFolder });
  const server = await listen(app, { port: 0, host: '127.0.0.1' });

  async function close() {
    await server.close();
    await services.close();
    await database?.drop();
  }
  t?.after(close);

  return {
    url: server.url,
    services,
    close,
    anonymous: clientFor(server.url),
    today: () => dayOf(clock()),
    advanceClock: (ms) => (skew += ms),
    setClock: (instant) => (skew = Date.parse(instant) - Date.now()),
    ...(await addPeople(services, server.url)),
  };
}
