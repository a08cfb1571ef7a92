import { admin, fill, outlet, pc, press, refusal, renderScreen, screen, tl, waitFor } from '../../testing';
import { showToast } from '../../utils';
import { ObservationDetailScreen } from './ObservationDetailScreen';

jest.mock('../../utils/showToast');

const PATH = '/observations/o1';
const RAISED_AT = '2026-01-05T05:00:00.000Z';
const observation = {
  id: 'o1',
  outletId: outlet.id,
  outletName: outlet.name,
  bookingId: 'b1',
  bookingNo: 'BK-1',
  customerName: 'Asha Rao',
  rule: 'unauthorized_discount',
  priority: 'priority',
  status: 'open',
  waitingOn: 'pc',
  dueAt: RAISED_AT,
  amount: 3000,
  expected: 'Buffer up to ₹5,000',
  actual: 'Buffer ₹8,000',
  reasons: ['The buffer is over its cap.'],
  details: { limits: [{ label: 'Buffer cap', text: '₹5,000' }] },
  linked: [],
  unread: 0,
  thread: [{ id: 'e1', seq: 7, kind: 'raised', createdAt: RAISED_AT }],
};

async function openAs(user, replies) {
  const rendered = await renderScreen(ObservationDetailScreen, {
    user,
    params: { id: observation.id },
    replies: { [`GET ${PATH}`]: observation, ...replies },
  });
  await screen.findByText('Buffer cap: ₹5,000');
  return rendered;
}

test('an admin reads the facts and reaches the booking, but neither comments nor resolves', async () => {
  const { opened } = await openAs(admin);
  expect(screen.queryByLabelText('Comment')).toBeNull();
  expect(screen.queryByRole('button', { name: /Resolve|Convert/ })).toBeNull();
  await press(/Discounts of BK-1/);
  expect(opened).toEqual([{ name: 'BookingDetail', params: { id: 'b1', tab: 'Discounts' } }]);
});

test('the composer counts an emoji as one, and keeps a comment that is too long', async () => {
  const { sent } = await openAs(pc);
  await fill('Comment', '🙏'.repeat(1001));
  await press('Send comment');
  expect(screen.getByText('1001/1000')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 1000 characters')).toBeOnTheScreen();
  expect(sent(`POST ${PATH}/comments`)).toEqual([]);
});

test('a comment that the server refuses comes back to the composer', async () => {
  await openAs(pc, { [`POST ${PATH}/comments`]: refusal(403, 'Your role cannot do this') });
  await fill('Comment', 'The GM agreed.');
  await press('Send comment');
  await screen.findByText('Your role cannot do this');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('The GM agreed.');
});

test('with no signal a comment shows as pending, and resolving does not start', async () => {
  const { setOnline } = await openAs(tl);
  await setOnline(false);
  await fill('Comment', 'Who approved this?');
  await press('Send comment');
  await screen.findByText('Pending');
  await press('Resolve');
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('needs a connection'), 'warning');
  expect(screen.queryByText('Resolve observation')).toBeNull();
});

test('resolving starts from the half-typed comment, and asks for an outcome', async () => {
  const { sent } = await openAs(tl, { [`POST ${PATH}/resolve`]: observation });
  await fill('Comment', 'Paid back today.');
  await press('Resolve');
  await press('Mark resolved');
  await screen.findByText('Choose an outcome');

  await press('Recovered', 'radio');
  await press('Mark resolved');
  await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
  expect(sent(`POST ${PATH}/resolve`)).toEqual([
    { comment: 'Paid back today.', outcome: 'recovered', recoveredAmount: 3000, seenSeq: 7 },
  ]);
});
