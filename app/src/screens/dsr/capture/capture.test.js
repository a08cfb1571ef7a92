import { today } from '#core/days.js';
import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { outlet, press, refusal, renderScreen, screen, waitFor } from '../../../testing';
import { DsrCaptureScreen } from './DsrCaptureScreen';
import { photoWarnings } from './photoQuality';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** A ruled table on paper, `margin` pixels in from the photo's sides. */
function ruledSheet({ paper = 220, margin = 60, softness = 0.6 } = {}) {
  const [width, height] = [480, 640];
  const data = new Uint8Array(width * height * 4).fill(paper);
  const ink = (at) => Math.exp(-((((at % 40) - 20) / softness) ** 2));
  for (let y = margin; y < height - margin; y += 1) {
    for (let x = margin; x < width - margin; x += 1) {
      const start = (y * width + x) * 4;
      data.fill(paper * (1 - 0.7 * Math.max(ink(x), ink(y))), start, start + 3);
    }
  }
  return { data, width, height };
}

async function photograph(sheet, options) {
  const small = {
    saveAsync: async () => ({ base64: encode(ruledSheet(sheet), 90).data.toString('base64') }),
  };
  ImageManipulator.manipulate.mockReturnValue({ resize: () => ({ renderAsync: async () => small }) });
  const device = await renderScreen(DsrCaptureScreen, {
    replies: { 'POST /dsrs/capture': { id: 'draft' } },
    ...options,
  });
  await press('Take photo');
  return device;
}

test.each([
  [{}, []],
  [{ paper: 60 }, ['dark']],
  [{ softness: 6, margin: 0 }, ['blurred']],
  [{ margin: 0 }, ['cut_off']],
])('a sheet with %j is warned of as %j', (sheet, warnings) => {
  expect(photoWarnings(ruledSheet(sheet))).toEqual(warnings);
});

test('the photo is uploaded for today, and its draft opens', async () => {
  const { sent, opened } = await photograph();
  await press('Use photo');
  await waitFor(() => expect(opened).toEqual([{ name: 'DsrDetail', params: { id: 'draft' } }]));
  expect(sent('POST /dsrs/capture')).toEqual([
    { outletId: outlet.id, reportDate: today(), imageKey: expect.any(String) },
  ]);
});

test('with no signal a dark photo is warned of, may still be used, and goes when the signal returns', async () => {
  const { sent, setOnline } = await photograph({ paper: 60 }, { online: false });
  await screen.findByText('The photo is dark');
  await press('Use photo');
  await screen.findByText(/Photo saved/);
  expect(sent('POST /media')).toEqual([]);

  await setOnline(true);
  await waitFor(() => expect(sent('POST /dsrs/capture')).toHaveLength(1));
});

test('a refusal is shown, and the photo is kept', async () => {
  await photograph({}, { replies: { 'POST /dsrs/capture': refusal(409, 'This day is already approved') } });
  await press('Use photo');
  await screen.findByText('This day is already approved');
  expect(screen.getByRole('button', { name: 'Use photo' })).toBeEnabled();
});
