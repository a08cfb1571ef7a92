import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clientFor } from './client.js';
import { addPeople, ADMIN_EMAIL, PASSWORD } from './people.js';
import { scratchDatabase } from './postgres.js';

const COMMAND = join(import.meta.dirname, '../cli/main.js');

/** Signs in. `at(url)` gives the same session's client for another process. */
export async function signedIn(url, { email, password = PASSWORD }) {
  const { token, user } = await clientFor(url).post('/auth/login', { email, password });
  const at = (address) => ({ ...user, token, at, ...clientFor(address, () => token) });
  return at(url);
}

export const peopleAt = async (url) =>
  addPeople(await signedIn(url, { email: ADMIN_EMAIL }), (user) => signedIn(url, user));

async function startProcess(args, options) {
  const child = spawn(process.execPath, [...args, '--port', '0'], options);
  const exited = once(child, 'close').then(([code]) => code);
  const server = { pid: child.pid, output: '', stop: (signal) => (child.kill(signal), exited) };
  await new Promise((resolve, reject) => {
    function hear(text) {
      server.output += text;
      server.url ??= /running at (\S+)\//.exec(server.output)?.[1];
      if (server.url) resolve();
    }
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    exited.then(() => reject(new Error(server.output)));
  });
  return server;
}

/**
 * An empty folder in which to `run` commands and `serve` as real processes, all cleared when the test ends.
 * Its database is PostgreSQL with TEST_DATABASE_URL. `env` overrides the environment.
 */
export async function newInstallation(t, env, command = COMMAND) {
  const folder = await fs.mkdtemp(join(tmpdir(), 'sales-audit-test-'));
  const database = await scratchDatabase();
  const own = { ...process.env, ADMIN_EMAIL, ADMIN_PASSWORD: PASSWORD, DATABASE_URL: database?.url, ...env };
  const optionsWith = (more) => ({ cwd: folder, env: { ...own, ...more } });
  const servers = [];

  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([fs.rm(folder, { recursive: true }), database?.drop()]);
  });

  async function start(args, more) {
    const server = await startProcess([command, ...args], optionsWith(more));
    servers.push(server);
    return server;
  }

  return {
    folder,
    databaseUrl: database?.url,
    start,
    serve: (args = [], more) => start(['serve', '--threads', '1', ...args], more),
    run: (args, more) =>
      new Promise((resolve) =>
        execFile(process.execPath, [command, ...args], optionsWith(more), (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, output: stdout + stderr }),
        ),
      ),
  };
}
