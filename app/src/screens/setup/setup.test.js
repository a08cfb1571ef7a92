import { getDocumentAsync } from 'expo-document-picker';
import { admin, fill, press, refusal, renderScreen, screen, waitFor } from '../../testing';
import { routes } from './routes';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const scheme = {
  id: 's1',
  kind: 'sales',
  maxAmount: 20_000,
  model: 'Aria',
  validFrom: '2026-01-01',
  validTo: null,
};
const show = (name, replies) =>
  renderScreen(routes.find((route) => route.name === name).component, { user: admin, replies });

async function chooseFile(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///s.csv', name: 's.csv', size }] });
  await press('Choose a file');
}

test('choosing a file only previews it, and shows what it would change', async () => {
  const reply = jest.fn(() => ({
    items: [{ ...scheme, replacedAmount: 2000 }],
    unchangedCount: 3,
    skipped: ['Column "Modle"'],
  }));
  await show('SchemeImport', { 'POST /schemes/import': reply });
  await chooseFile(100);
  await screen.findByText('Was ₹2,000');
  expect(screen.getByText('Column "Modle"')).toBeVisible();
  expect(reply.mock.calls.map(([{ params }]) => params)).toEqual([{ preview: true }]);
});

test('a refused file lists its bad rows, and cannot be imported', async () => {
  await show('SchemeImport', {
    'POST /schemes/import': refusal(400, 'Bad rows', { 'Row 4, Kind': 'Fill this in' }),
  });
  await chooseFile(100);
  await screen.findByText('Row 4, Kind');
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a file over the limit is refused without being sent', async () => {
  const { sent } = await show('PriceImport');
  await chooseFile(6 * 1024 * 1024);
  await screen.findByText('A file can be at most 5 MB');
  expect(sent('POST /prices/import')).toEqual([]);
});

test('withdrawing a scheme asks why', async () => {
  const items = [{ ...scheme, status: 'in_force' }];
  const { sent } = await show('SchemeList', {
    'GET /schemes': { items, next: null },
    'POST /schemes/s1/withdraw': scheme,
  });
  await press(/Aria/);
  await press(/Withdraw/);
  await fill('Reason', 'Wrong model');
  await press('Withdraw');
  await waitFor(() => expect(sent('POST /schemes/s1/withdraw')).toEqual([{ reason: 'Wrong model' }]));
});
