import { act, screen } from '@testing-library/react-native';
import { Asset } from 'expo-media-library';
import encoder from 'qrcode';
import QRCode from 'react-native-qrcode-svg';
import { captureRef } from 'react-native-view-shot';
import { control, field, openApp, press, type, wait } from '@/test/support/app';
import { files } from '@/test/support/native/files';
import { photos } from '@/test/support/native/photos';

const drawn = () => screen.UNSAFE_queryAllByType(QRCode).flatMap(({ props }) => props.value);
const toast = () => screen.queryByTestId('toast');
const sharedPng = {
  uri: 'file:///cache/shared/qr-code.png',
  mimeType: 'image/png',
  UTI: 'public.png',
  content: Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a),
};

async function exportWith(button) {
  await press(button);
  await wait(50);
}

/** Holds the next capture until the returned function is called. */
function holdCapture() {
  const capture = captureRef.getMockImplementation();
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  captureRef.mockImplementationOnce((...given) => held.then(() => capture(...given)));
  return () => act(async () => finish());
}

beforeEach(() => openApp('qr'));

test('draws short text at once, and nothing for blank text', async () => {
  await type('Text', 'https://example.com');
  expect(drawn()).toEqual(['https://example.com']);
  await type('Text', ' \n');
  expect(drawn()).toEqual([]);
  expect(control('Save to Photos')).toBeDisabled();
  expect(control('Share')).toBeDisabled();
});

test('long text is encoded once at each key, and text beyond ASCII by the other encoder', async () => {
  const encode = jest.spyOn(encoder, 'create');
  const long = 'a'.repeat(500);
  await type('Text', long);
  await type('Text', `${long}b`);
  expect(drawn()).toEqual([`${long}b`]);
  await type('Text', 'café');
  expect(drawn()).toEqual([]);
  expect(screen.getByTestId('code')).toBeOnTheScreen();
  expect(encode).toHaveBeenCalledTimes(2);

  await type('Text', 'a'.repeat(1001));
  expect(screen.getByText(/1,000 characters/)).toBeOnTheScreen();
  expect(field('Text')).toHaveDisplayValue('café');
});

test('text that does not fit is kept, with words and no code', async () => {
  const text = '안'.repeat(1000);
  await type('Text', '안녕');
  await type('Text', text);
  expect(screen.getByText(/more than a QR code can hold/)).toBeOnTheScreen();
  expect(drawn()).toEqual([]);
  expect(field('Text')).toHaveDisplayValue(text);
  expect(control('Share')).toBeDisabled();
});

test('Save asks to write only, at the tap, and saves once for a double tap', async () => {
  await type('Text', 'hello');
  expect(photos.requests).toEqual([]);
  const finishCapture = holdCapture();
  await exportWith('Save to Photos');
  await exportWith('Save to Photos');
  expect(toast()).toBeNull();
  await finishCapture();
  expect(photos.requests).toEqual([{ writeOnly: true, granular: [] }]);
  expect(photos.saved).toEqual(['file:///tmp/capture.png']);
  expect(photos.temporaryFiles.size).toBe(0);
  expect(toast()).toHaveTextContent('Saved to Photos');
  expect(files.shared).toEqual([]);
});

test('a denied Save falls back to sharing the image, and Share asks for nothing', async () => {
  photos.allowed = false;
  await type('Text', 'hello');
  await exportWith('Save to Photos');
  expect(toast()).toHaveTextContent('No access to Photos. Share the code instead.');
  await exportWith('Share');
  expect(files.shared).toEqual([sharedPng, sharedPng]);
  expect([photos.saved.length, photos.requests.length]).toEqual([0, 1]);
});

test('a failed save or capture says so, and can be tried again', async () => {
  await type('Text', 'hello');
  Asset.create.mockRejectedValueOnce(new Error('The disk is full'));
  await exportWith('Save to Photos');
  expect(toast()).toHaveTextContent("Couldn't save to Photos. Try Share.");
  expect(photos.temporaryFiles.size).toBe(0);

  captureRef.mockRejectedValueOnce(new Error('The view cannot be captured'));
  await exportWith('Share');
  expect(toast()).toHaveTextContent("Couldn't make the image");
  await exportWith('Share');
  expect(files.shared).toEqual([sharedPng]);
});
