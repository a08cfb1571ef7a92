import { byField } from '#core/dsr.js';
import { fill, outlet, pc, press, refusal, renderScreen, screen, tl, waitFor } from '../../testing';
import { DsrDetailScreen } from './DsrDetailScreen';

const values = { dmsBookings: 3, cashTally: 125000, deliveries: 5, ndcCount: 2 };
const draft = {
  id: 'd1',
  outletId: outlet.id,
  reportDate: '2025-11-05',
  status: 'draft',
  imageKey: 'photo',
  reading: {
    ...values,
    fields: byField((field) => ({ confidence: field === 'ndcCount' ? 0.6 : 0.9, box: [0.1, 0.1, 0.3, 0.2] })),
  },
  ...Object.fromEntries(
    [
      'warnings',
      'samePhoto',
      'differences',
      'edited',
      'otherVersions',
      'earlierReadings',
      'changesSinceSubmission',
    ].map((list) => [list, []]),
  ),
};
const waiting = {
  ...draft,
  status: 'pending_review',
  submittedAt: '2025-11-05T14:00:00Z',
  extracted: values,
  readingOutcomes: byField(() => 'kept'),
  system: { ...values, deliveries: 4 },
  differences: ['deliveries'],
};

const show = (dsr, user, replies) =>
  renderScreen(DsrDetailScreen, { user, params: { id: 'd1' }, replies: { 'GET /dsrs/d1': dsr, ...replies } });

test('values confirmed after the signal drops wait on the phone, and go once', async () => {
  const { sent, setOnline } = await show(draft, pc, { 'POST /dsrs/d1/submit': waiting });
  await fill('NDC count', '7');
  await setOnline(false);
  await press('Submit');
  await screen.findByText('Confirmed on this device');

  await setOnline(true);
  await waitFor(() =>
    expect(sent('POST /dsrs/d1/submit')).toEqual([
      { extracted: { ...values, ndcCount: 7 }, confirmed: ['ndcCount'], imageKey: 'photo' },
    ]),
  );
});

test('approval names what it raises, sends the system values seen, and opens the next DSR', async () => {
  const { sent, opened } = await show(waiting, tl, {
    'POST /dsrs/d1/approve': {},
    'GET /dsrs': { items: [{ id: 'd2' }] },
  });
  await press('Approve');
  await screen.findByText('Deliveries: the sheet says 5, the system has 4.');
  await press('Approve and raise');
  await waitFor(() => expect(opened).toEqual([{ name: 'DsrDetail', params: { id: 'd2' } }]));
  expect(sent('POST /dsrs/d1/approve')).toEqual([{ system: waiting.system }]);
});

test('a refused approval says why and stays on the DSR', async () => {
  const { opened } = await show(waiting, tl, {
    'POST /dsrs/d1/approve': refusal(409, 'The system values have just changed'),
  });
  await press('Approve');
  await press('Approve and raise');
  await screen.findByText('The system values have just changed');
  expect(opened).toEqual([]);
});

test('deciding needs a connection', async () => {
  const { setOnline } = await show(waiting, tl);
  await screen.findByText('Deliveries 1 over');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('a PC sees the comparison but cannot decide', async () => {
  await show(waiting, pc);
  await screen.findByText('Deliveries 1 over');
  expect(screen.queryByRole('button', { name: /Approve|Reject/ })).toBeNull();
});
