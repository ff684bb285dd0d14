import { Platform } from 'react-native';
import { feedback } from '@/test/support/native/feedback';
import { loadVoice, speak } from './speech';

const voice = (identifier, more = {}) => ({ identifier, language: 'en-US', ...more });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [
    'android',
    [voice('en-us-x-tpf-network'), voice('en-us-x-tpf-local')],
    { voice: 'en-us-x-tpf-local' },
  ],
  ['android', [voice('en-us-x-tpf-network'), voice('de-local', { language: 'de-DE' })], undefined],
  [
    'web',
    [
      voice('Cloud', { localService: false, isDefault: true }),
      voice('Own', { localService: true }),
    ],
    { voice: 'Own' },
  ],
  ['web', [voice('Cloud', { localService: false })], undefined],
  ['web', new Promise(() => undefined), undefined],
  ['ios', [voice('Bubbles')], { language: 'en-US', useApplicationAudioSession: false }],
])('%s speaks only with a voice on the device, case %#', async (os, voices, options) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  feedback.voices = voices;
  const found = loadVoice();
  speak('Lap 1');
  await jest.advanceTimersByTimeAsync(3000);
  platform.restore();
  expect([await found, feedback.spokenWith]).toEqual([options !== undefined, options]);
});

test('an engine that was slow to start is asked again', async () => {
  const { voices } = feedback;
  feedback.voices = new Promise(() => undefined);
  void loadVoice();
  speak('Lap 1');
  await jest.advanceTimersByTimeAsync(3000);
  feedback.voices = voices;
  speak('Lap 2');
  await jest.advanceTimersByTimeAsync(0);
  expect(feedback.spoken).toEqual(['Lap 2']);
});
