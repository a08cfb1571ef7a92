import { button, field } from '../support/index.js';

export const choose = (page, name) => page.getByRole('radio', { name }).click();

/** The comments and events on screen, or those of them that hold some text. */
export const entries = (page, hasText) => page.getByTestId('thread-entry').filter({ hasText, visible: true });

export async function comment(page, words) {
  await field(page, 'Comment').fill(words);
  await button(page, 'Send comment').click();
}

export async function fillResolution(page, outcome, words) {
  await button(page, 'Resolve').click();
  await choose(page, outcome);
  await field(page, 'Resolving comment').fill(words);
}

/** Options for `open` that start at a record made by the server's test factories. */
export const at = ({ path }, more) => ({ path: path.slice(1), ...more });
