import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import {
  assertAccessible,
  button,
  DESKTOP,
  field,
  launchBrowser,
  openFromMenu,
  PASSWORD,
  screenshot,
  startApp,
  text,
} from './support/index.js';

const COMMAND = fileURLToPath(new URL('../server/cli/main.js', import.meta.url));

/** Starts the command on an empty database, and gives the set-up link that it prints. */
async function printedLink(t) {
  const server = spawn(process.execPath, [COMMAND, ...'serve --memory --reader fixed --port 0'.split(' ')], {
    env: {},
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  t.after(() => server.kill());
  for await (const line of createInterface(server.stdout)) {
    const [link] = /http\S+\?code=\S+/.exec(line) ?? [];
    if (link) return new URL(link);
  }
  return assert.fail('The server printed no set-up link');
}

async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('a new server is set up from its link, once, and its first outlet and PC are added', async (t) => {
  const link = await printedLink(t);
  const { open, close } = await launchBrowser({ url: link.origin });
  t.after(close);
  const first = {
    'Network name': 'Deccan Motors',
    'Your name': 'Owner',
    'E-mail': 'owner@example.com',
    Password: PASSWORD,
  };

  const page = await open(null, { path: link.href });
  await fillIn(page, first);
  await assertAccessible(page);
  await screenshot(page, 'first-run');
  await button(page, 'Finish set-up').click();

  await openFromMenu(page, 'Outlets');
  await text(page, 'Deccan Motors').waitFor();
  await button(page, 'Add outlet').click();
  await fillIn(page, { Name: 'Baner Road', Code: 'BNR' });
  await screenshot(page, 'outlet-form');
  await button(page, 'Save').click();
  await text(page, 'BNR · Asia/Kolkata').waitFor();
  await screenshot(page, 'outlets');

  await openFromMenu(page, 'Users');
  await button(page, 'Add user').click();
  await fillIn(page, { Name: 'Baner PC', 'E-mail': 'pc@example.com', Password: PASSWORD });
  await button(page, 'Save').click();
  await text(page, 'Choose an outlet').waitFor();
  await screenshot(page, 'user-form');
  await button(page, 'Outlet').click();
  await page.getByRole('radio', { name: 'Baner Road' }).click();
  await button(page, 'Save').click();
  await text(page, 'pc@example.com').waitFor();
  await screenshot(page, 'users');

  await text(await open({ email: 'pc@example.com', password: PASSWORD }), 'Baner Road').waitFor();

  const again = await open(null, { path: link.href });
  await fillIn(again, first);
  await button(again, 'Finish set-up').click();
  await text(again, 'This set-up link is wrong or has been used').waitFor();
});

test('an admin renames the network and edits an outlet, whose code must be its own', async (t) => {
  const { admin, open } = await startApp(t);
  const page = await open(admin, { path: 'outlets' });
  await text(page, 'Test Motors').waitFor();
  await assertAccessible(page);
  await button(page, 'Rename').click();
  await field(page, 'Network name').fill('Western Motors');
  await button(page, 'Save').click();
  await text(page, 'Western Motors').waitFor();

  await button(page, /^North Showroom/).click();
  await field(page, 'Code').fill('s1');
  await button(page, 'Save').click();
  await text(page, 'Another outlet has this code').waitFor();
  await field(page, 'Code').fill('N2');
  await button(page, 'Save').click();
  await text(page, 'N2 · Asia/Kolkata').waitFor();
});

test("an admin changes a user's role, resets their password and deactivates them", async (t) => {
  const { admin, pc, outlet, otherOutlet, anonymous, open } = await startApp(t);
  const page = await open(admin, { path: 'users', viewport: DESKTOP });
  await text(page, pc.email).waitFor();
  await assertAccessible(page);
  await button(page, /^North PC/).click();
  await page.getByRole('radiogroup', { name: 'Role' }).getByRole('radio', { name: 'Team Leader' }).click();
  await assertAccessible(page);
  await screenshot(page, 'user-detail');
  await button(page, /^Outlets:/).click();
  await page.getByRole('checkbox', { name: otherOutlet.name }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, /^North PC.*Team Leader/).click();
  const { role, outletIds } = await admin.get(`/users/${pc.id}`);
  assert.deepEqual([role, outletIds], ['tl', [outlet.id, otherOutlet.id]]);

  const credentials = { email: pc.email, password: 'a fresh password' };
  await button(page, 'Reset password').click();
  await field(page, 'New password').fill(credentials.password);
  await button(page, 'Reset').click();
  await text(page, 'Password reset').waitFor();
  await anonymous.post('/auth/login', credentials);

  await button(page, 'Deactivate user').click();
  await button(page, 'Deactivate').click();
  await button(page, 'Reactivate user').waitFor();
  assert.match((await anonymous.refused(401, 'POST', '/auth/login', credentials)).message, /deactivated/);
});
