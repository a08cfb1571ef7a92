import { renderScreen, screen } from '../../testing';
import { OutboxScreen } from './OutboxScreen';

test('an empty outbox says what it is for', async () => {
  await renderScreen(OutboxScreen);
  expect(screen.getByText(/What you save with no signal waits here/)).toBeOnTheScreen();
});
