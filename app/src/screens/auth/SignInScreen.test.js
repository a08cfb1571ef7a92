import { serverAddress } from '../../config/serverAddress';
import { fill, pc, press, renderScreen, screen, waitFor } from '../../testing';
import { SignInScreen } from './SignInScreen';

test('on a phone, the server address is checked and kept', async () => {
  const { sent, store } = await renderScreen(SignInScreen, {
    user: null,
    replies: { 'POST /auth/login': { token: 'a token', user: pc } },
  });
  await fill('Server address', 'not an address');
  await fill('E-mail', 'pc@example.com');
  await fill('Password', 'a test password');
  await press('Sign in');
  await screen.findByText(/Enter the address from your administrator/);
  expect(sent('POST /auth/login')).toEqual([]);

  await fill('Server address', 'Dealer.example.com/app/');
  await press('Sign in');
  await waitFor(() => expect(store.getState().session.user).toEqual(pc));
  expect(serverAddress()).toBe('https://dealer.example.com');
});
