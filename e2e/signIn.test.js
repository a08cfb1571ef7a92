import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadGatePass } from './steps/gatePasses.js';
import {
  assertAccessible,
  button,
  field,
  loseSignal,
  openFromMenu,
  screenshot,
  signIn,
  startApp,
  text,
} from './support/index.js';

const HOUR_MS = 3_600_000;

test('a wrong password and an unreachable server each say so, and keep the form', async (t) => {
  const { pc, open } = await startApp(t);
  const page = await open(null);
  await field(page, 'E-mail').fill(pc.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await text(page, 'Wrong e-mail or password').waitFor();
  await assertAccessible(page);
  await screenshot(page, 'sign-in');

  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await field(page, 'Password').fill(pc.password);
  await button(page, 'Sign in').click();
  await text(page, 'Cannot reach server').waitFor();

  await button(page, 'Sign in').click();
  await text(page, 'DSRs pending review').waitFor();
});

test('an expired token leads back to sign-in, and what was queued goes afterwards', async (t) => {
  const { pc, open, advanceClock } = await startApp(t);
  const page = await open(pc);
  await text(page, 'Unmatched gate passes').waitFor();
  await loseSignal(page);
  await uploadGatePass(page, 'ruled-table.pdf');
  await text(page, 'Gate pass ruled-table.pdf').waitFor();

  advanceClock(2 * HOUR_MS);
  await page.context().setOffline(false);
  await text(page, 'Your session has ended').waitFor();
  assert.deepEqual((await pc.get('/gatepasses')).items, []);

  await signIn(page, pc);
  await text(page, 'Sample Customer').waitFor();
  assert.equal((await pc.get('/gatepasses')).items.length, 1);
});

test('anyone changes their own password, and stays signed in', async (t) => {
  const { pc, anonymous, open } = await startApp(t);
  const page = await open(pc);
  await openFromMenu(page, 'My account');
  await text(page, 'North Showroom').waitFor();
  await button(page, 'Change password').click({ trial: true });
  await assertAccessible(page);
  await screenshot(page, 'account');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a better password');
  await button(page, 'Save').click();
  await text(page, 'This is not your current password').waitFor();

  await field(page, 'Current password').fill(pc.password);
  await button(page, 'Save').click();
  await text(page, 'Password changed').waitFor();
  await openFromMenu(page, 'Home');
  await text(page, 'DSRs pending review').waitFor();
  await anonymous.refused(401, 'POST', '/auth/login', { email: pc.email, password: pc.password });
  await anonymous.post('/auth/login', { email: pc.email, password: 'a better password' });
});
