import { feedback } from '@/test/support/native/feedback';
import { loadSound } from './sound';

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('a replayed beep waits for its seek, and one refused in a call harms nothing', async () => {
  const beep = loadSound('beep');
  for (const inCall of [false, true, false, false]) {
    feedback.inCall = inCall;
    beep.play();
    await settle();
  }
  expect(feedback.sounds).toHaveLength(3);
});

test('a sound released before it has loaded stays silent, and is freed', async () => {
  const alarm = loadSound('alarm', { loop: true });
  alarm.play();
  alarm.release();
  await settle();
  expect([feedback.sounds, feedback.players]).toEqual([[], []]);
});
