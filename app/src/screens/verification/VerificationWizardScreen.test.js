import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { outlet, press, refusal, renderScreen, screen, waitFor } from '../../testing';
import { VerificationWizardScreen } from './VerificationWizardScreen';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const ADD_PHOTO = 'POST /verifications/v1/photos';
const booking = { id: 'b1', bookingNo: 'BK-1', outletId: outlet.id, status: 'delivered' };

const locatedTo = (accuracy) =>
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 18.5, longitude: 73.8, accuracy },
  });

function openWizard({ permission, switchedOn = true, photoReply = {} } = {}) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...permission });
  Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  return renderScreen(VerificationWizardScreen, {
    params: { id: booking.id },
    replies: {
      'GET /bookings/b1': booking,
      'GET /verifications': { items: [{ id: 'v1', status: 'in_progress', photos: [] }] },
      [ADD_PHOTO]: photoReply,
    },
  });
}

test.each([
  ['denied', { permission: { status: 'denied' } }, 'Location is required'],
  ['reduced on iOS', { permission: { ios: { accuracy: 'reduced' } } }, 'Precise location is required'],
  ['coarse on Android', { permission: { android: { accuracy: 'coarse' } } }, 'Precise location is required'],
  ['switched off', { switchedOn: false }, 'Location is switched off'],
])('with location %s, the wizard blocks and opens Settings', async (_, phone, title) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  await openWizard(phone);
  await screen.findByText(title);
  expect(screen.queryByLabelText('Take photo')).toBeNull();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [null, 'The accuracy of your location is unknown'],
  [-1, 'The accuracy of your location is unknown'],
  [100.5, 'Your location is only accurate to 101 m'],
])(
  'an accuracy of %s asks for a retry, and the photo is tagged with the better fix',
  async (accuracy, problem) => {
    locatedTo(accuracy);
    const { sent } = await openWizard();
    await press('Take photo');
    await screen.findByText(problem);
    expect(screen.queryByText('Use photo')).toBeNull();

    locatedTo(9);
    await press('Retry');
    await press('Use photo');
    await screen.findByText('Step 2 of 7');
    await waitFor(() =>
      expect(sent(ADD_PHOTO)).toMatchObject([{ step: 'front', lat: 18.5, lng: 73.8, accuracyM: 9 }]),
    );
  },
);

test('a photo that the server refuses is asked for again, and the new one takes its place in the outbox', async () => {
  locatedTo(9);
  const { replies, sent, store } = await openWizard({ photoReply: refusal(400, 'This photo is damaged') });
  await press('Take photo');
  await press('Use photo');
  await waitFor(() => expect(store.getState().outbox).toMatchObject([{ state: 'parked' }]));
  await screen.findByText('Step 1 of 7');

  replies[ADD_PHOTO] = {};
  await press('Take photo');
  await press('Use photo');
  await waitFor(() => expect([sent(ADD_PHOTO).length, store.getState().outbox]).toEqual([2, []]));
  await screen.findByText('Step 2 of 7');
});
