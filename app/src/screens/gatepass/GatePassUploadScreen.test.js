import { limits } from '#core/limits.js';
import { getDocumentAsync } from 'expo-document-picker';
import { outlet, press, renderScreen, screen, waitFor } from '../../testing';
import { GatePassUploadScreen } from './GatePassUploadScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function choose(size) {
  const asset = { uri: 'file:///cache/pass.pdf', name: 'pass.pdf', mimeType: 'application/pdf', size };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  const device = await renderScreen(GatePassUploadScreen, {
    replies: { 'POST /media': { fileKey: 'f1' }, 'POST /gatepasses': { id: 'earlier' } },
  });
  await press('Choose PDF');
  return device;
}

test('a PDF past the limit is refused before it is queued', async () => {
  const { store } = await choose(limits.uploadBytes + 1);
  await screen.findByText('pass.pdf is too large. The limit is 15 MB.');
  expect(store.getState().outbox).toEqual([]);
});

test('a file that was added before opens its earlier gate pass', async () => {
  const { sent, opened } = await choose(limits.uploadBytes);
  await waitFor(() => expect(opened).toEqual([{ name: 'GatePassDetail', params: { id: 'earlier' } }]));
  expect(sent('POST /gatepasses')).toMatchObject([{ outletId: outlet.id, fileKey: 'f1' }]);
});
