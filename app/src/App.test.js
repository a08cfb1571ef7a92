import { fill, pc, press, refusal, screen } from './testing';
import { renderApp } from './testing/renderApp';

test('a link opens its screen', async () => {
  await renderApp({ path: 'outbox' });
  await screen.findByText('Nothing is waiting');
});

test('an expired token leads back to sign-in, with the address filled in', async () => {
  const { replies, sent } = await renderApp({ replies: { 'POST /auth/refresh': refusal(401, 'Expired') } });
  await screen.findByText('Your session has ended');

  replies['POST /auth/login'] = replies['POST /auth/refresh'] = { token: 'a new token', user: pc };
  await fill('Password', 'a test password');
  await press('Sign in');
  await screen.findByRole('button', { name: 'Open menu' });
  expect(sent('POST /auth/login')).toEqual([{ email: pc.email, password: 'a test password' }]);
});
