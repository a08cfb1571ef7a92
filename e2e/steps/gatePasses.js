import { readFileSync } from 'node:fs';
import { button, fixture, openFromMenu } from '../support/index.js';

const truths = JSON.parse(readFileSync(fixture('gatepass/truth.json')));

/** The `vin`, `chassisNo`, `gateOutAt` and `customerName` on a PDF in fixtures/gatepass. */
export const printedOn = (name) => truths.find(({ file }) => file === name);

/** From any page, adds a PDF of fixtures/gatepass as a gate pass. */
export async function uploadGatePass(page, name) {
  await openFromMenu(page, 'Gate passes');
  await page.waitForURL(/gate-passes/);
  await button(page, 'Add gate pass').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose PDF').click()]);
  await chooser.setFiles(fixture(`gatepass/${name}`));
}

export async function confirmGatePass(page) {
  await button(page, 'Confirm').click();
  await button(page, 'Confirm').waitFor({ state: 'hidden' });
}
