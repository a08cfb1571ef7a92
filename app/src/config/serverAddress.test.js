import { expo } from '../../app.json';
import { loadServerAddress, readServerAddress, saveServerAddress, serverAddress } from './serverAddress';

afterEach(() => (globalThis.__DEV__ = true));

test.each([
  [' Audit.Example.com ', 'https://audit.example.com'],
  ['https://audit.example.com:8443/app/bookings', 'https://audit.example.com:8443'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['https://audit.example.com@example.org', undefined],
  ['ftp://audit.example.com', undefined],
  ['', undefined],
])('a development build reads "%s" as %s', (typed, address) => {
  expect(readServerAddress(typed).address).toBe(address);
});

test('a release build refuses plain HTTP, whether typed or found saved', async () => {
  globalThis.__DEV__ = false;
  expect(readServerAddress('HTTP://audit.example.com').error).toMatch('https://');

  await saveServerAddress('http://audit.example.com');
  await loadServerAddress();
  expect(serverAddress()).toBe('');
  expect(expo.ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
