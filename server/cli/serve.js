import { parseArgs } from 'node:util';
import { openSetupCode } from '../controllers/firstRun.js';
import { showNetwork } from '../controllers/network.js';
import { callAs } from '../direct.js';
import { createReader, fixedReader } from '../recognition/index.js';
import { openServices } from '../services/index.js';
import { addressFrom, readerOptions, runServer, serverOptions } from './run.js';
import { storageFrom, storageOptions } from './storage.js';

const options = {
  ...serverOptions,
  ...storageOptions,
  memory: { type: 'boolean' },
  reader: { type: 'string' },
};

function readerFrom(values) {
  if (values.reader === undefined) return createReader(readerOptions(values));
  if (values.reader !== 'fixed') throw new Error('--reader takes only "fixed"');
  if (!values.memory) throw new Error('--reader fixed makes up its readings, so it needs --memory');
  return fixedReader;
}

/** Makes the first admin from the environment if it can. Otherwise gives the set-up code, while one is open. */
async function prepareFirstRun(services) {
  const { ADMIN_EMAIL: email, ADMIN_PASSWORD: password } = process.env;
  const code = await openSetupCode(services.contextFor());
  if (!code || !(email || password)) return code;
  const { name: networkName } = await showNetwork(services.contextFor());
  const body = { code, networkName, name: 'Administrator', email, password };
  await callAs(services, null, 'POST /auth/setup', { body }).catch((error) => {
    // Another process on the same database may have just made the admin.
    if (error.code !== 'setup_closed') throw new Error(`ADMIN_EMAIL and ADMIN_PASSWORD: ${error.message}`);
  });
  return null;
}

export async function serve(args) {
  const { values } = parseArgs({ args, options });
  if (values.memory && values.data) throw new Error('Choose --data or --memory, not both');
  const address = addressFrom(values);
  const storage = values.memory ? {} : storageFrom(values);

  const services = await openServices({ ...storage, reader: readerFrom(values) });
  const setupCode = await prepareFirstRun(services);
  const url = await runServer(services, address);
  const invitation = `\nMake the first admin with this one-time link: ${url}/app/setup?code=${setupCode}`;
  console.log(`Sales Audit is running at ${url}/${setupCode ? invitation : ''}`);
}
