import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { Loaded, Screen, Text } from '../components';
import { watchConnection } from '../platform/connection';
import { pc, press, refusal, renderScreen, screen, tl } from '../testing';
import { startDevice } from '../testing/device';
import { callServer } from './http';
import { MAX_CHARACTERS, MAX_COPIES, savedCopies } from './savedCopies';
import { endSession, oneRecord, serverApi, startSession } from '.';

const { useNoteQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({ note: oneRecord(build, '/note') }),
});

function NoteScreen() {
  const query = useNoteQuery();
  return (
    <Screen query={query}>
      <Loaded query={query}>{({ text }) => <Text>{text}</Text>}</Loaded>
    </Screen>
  );
}

async function reopenNote(options) {
  await renderScreen(NoteScreen, { replies: { 'GET /note': { text: 'Earlier' } } });
  await screen.findByText('Earlier');
  await screen.unmountAsync();
  return renderScreen(NoteScreen, { restart: true, ...options });
}

test('a record that was opened before is readable after a restart with no signal', async () => {
  const { requests } = await reopenNote({ online: false });
  await screen.findByText('Earlier');
  expect(requests).toEqual([]);
});

test('a revisited screen shows its saved copy before the server answers, then the answer', async () => {
  let answer;
  await reopenNote({ replies: { 'GET /note': new Promise((resolve) => (answer = resolve)) } });
  await screen.findByText('Earlier');
  await act(async () => answer({ text: 'Later' }));
  expect(await screen.findByText('Later')).toBeOnTheScreen();
});

test('a server fault is retried three times, and then shows Retry', async () => {
  const { replies, sent } = await renderScreen(NoteScreen, {
    replies: { 'GET /note': refusal(503, 'Busy') },
  });
  await screen.findByText('Busy');
  expect(sent('GET /note')).toHaveLength(4);

  replies['GET /note'] = { text: 'Here' };
  await press('Retry');
  await screen.findByText('Here');
});

test("a Wi-Fi sign-in page does not pass for the server's answer", async () => {
  await startDevice({ replies: { 'POST /bookings': '<html>Accept the terms</html>' } });
  await expect(callServer({ method: 'POST', url: '/bookings' })).rejects.toMatchObject({ status: 0 });
});

test('a check that is still under way does not count as a connection', () => {
  const heard = [];
  watchConnection('https://audit.example.com', (online) => heard.push(online));
  const [report] = NetInfo.addEventListener.mock.lastCall;
  for (const isInternetReachable of [false, null, true]) report({ isConnected: true, isInternetReachable });
  expect(heard).toEqual([false, true]);
});

test.each([
  ['an expired token keeps', () => endSession({ expired: true }), { text: 'Saved' }],
  ['signing out erases', () => endSession(), null],
  ["another user's sign-in erases", () => startSession({ token: 'theirs', user: tl }), null],
])('%s the saved copies', async (_, action, left) => {
  const { store } = await startDevice({});
  await savedCopies.write(pc.id, 'note', { text: 'Saved' });
  await store.dispatch(action());
  expect(await savedCopies.read(pc.id, 'note')).toEqual(left);
});

test.each([
  ['number', MAX_COPIES + 20, 10],
  ['size', 12, MAX_CHARACTERS / 10],
])('saved copies are bounded in %s, and reference data goes last', async (_, count, size) => {
  await AsyncStorage.clear();
  await savedCopies.write(pc.id, 'outlets', 'kept', { reference: true });
  for (let name = 1; name <= count; name += 1) await savedCopies.write(pc.id, name, 'x'.repeat(size));

  expect(await savedCopies.read(pc.id, 'outlets')).toBe('kept');
  expect(await savedCopies.read(pc.id, 1)).toBeNull();
  expect(await savedCopies.read(pc.id, count)).toHaveLength(size);
});
