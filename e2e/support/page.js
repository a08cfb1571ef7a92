import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';

const MENU_STAYS_OPEN_FROM = 900;

// Pages lower in the stack stay in the document, hidden, so these look only at what shows.
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, wanted) => page.getByText(wanted).filter({ visible: true }).first();

export async function signIn(page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await button(page, 'Sign in').waitFor({ state: 'detached' });
}

export async function openFromMenu(page, label) {
  if (page.viewportSize().width < MENU_STAYS_OPEN_FROM) await button(page, /, account$/).click();
  await page
    .getByRole('navigation')
    .getByRole('button', { name: new RegExp(`^${label}(,|$)`) })
    .click();
}

/** Cuts the connection, once the app has saved the reference data that it fetches after sign-in. */
export async function loseSignal(page) {
  await page.waitForFunction(() =>
    ['/outlets?', '/policy?'].every((path) => Object.keys(localStorage).some((key) => key.includes(path))),
  );
  await page.context().setOffline(true);
}

export async function screenshot(page, name) {
  const path = fileURLToPath(new URL(`../output/${name}.png`, import.meta.url));
  await page.screenshot({ path });
  return path;
}

/** Fails on any breach of WCAG 2.1 AA that axe can find. */
export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`),
  );
  assert.deepEqual(found, []);
}
