import { fireEventAsync, screen } from '@testing-library/react-native';

export { screen, waitFor, within } from '@testing-library/react-native';
export { admin, otherOutlet, outlet, pc, tl } from './people';
export { renderScreen } from './renderScreen';
export { refusal } from './scriptedServer';

/** Presses a control once it shows. Of several with one name it takes the last, which is a dialog's. */
export async function press(name, role = 'button') {
  await fireEventAsync.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fill(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await fireEventAsync.changeText(input, text);
  await fireEventAsync(input, 'blur');
}
