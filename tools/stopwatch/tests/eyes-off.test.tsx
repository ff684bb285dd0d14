import { fireEvent } from '@testing-library/react-native';
import {
  announcements,
  choose,
  control,
  hasControl,
  openApp,
  press,
  setActivity,
  settle,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { disk } from '@/test/support/native/sqlite';
import { fromMenu, pass, rowCount, runLaps, shown, touch } from '@/test/support/stopwatch';

beforeEach(() => openApp('stopwatch'));

test('on the big display a tap anywhere is a lap, until it is locked; a long press releases it', async () => {
  await touch('Start');
  await press('Big display');
  pass(2000);
  await touch('Lap');
  await press('Lock');
  pass(2000);
  for (const name of ['Lap', 'Stop', 'Close big display', 'Hold to unlock']) await touch(name);
  expect([hasControl('Stop'), hasControl('Hold to unlock'), await shown()]).toEqual([
    true,
    true,
    '00:04',
  ]);

  fireEvent(control('Hold to unlock'), 'longPress');
  await settle();
  await press('Close big display');
  expect(rowCount()).toBe(1);
});

test('the screen stays awake only while a running stopwatch is in view', async () => {
  const awake = () => feedback.awakeHolds.size > 0;
  expect(awake()).toBe(false);
  await touch('Start');
  expect(awake()).toBe(true);
  await setActivity('background');
  expect(awake()).toBe(false);
  await setActivity('active');
  await press('Big display');
  expect(awake()).toBe(true);
  await press('Close big display');
  await press('Saved runs');
  expect(awake()).toBe(false);
});

test('start, lap and stop each feel different, are spoken, and are silent unless asked', async () => {
  await runLaps([67_310]);
  await touch('Stop');
  expect(feedback.haptics).toEqual(['success', 'heavy', 'error']);
  expect(announcements()).toEqual([
    'Started',
    'Lap 1, 1 minute 7.31 seconds',
    'Stopped at 1 minute 7.31 seconds',
  ]);
  expect(feedback.sounds).toEqual([]);

  await fromMenu('Pace, target and sound');
  await press('Beep on each press', 'switch');
  await press('Close');
  pass(1000);
  await runLaps([1000]);
  expect(feedback.sounds.map(({ name }) => name)).toEqual(['go', 'beep']);
});

describe('with a count-in', () => {
  beforeEach(async () => {
    await fromMenu('Pace, target and sound');
    await choose('3 s');
    await press('Close');
  });

  test('the clock starts exactly on the last beep', async () => {
    const pressedAt = Date.now();
    await touch('Start');
    await wait(1500);
    await touch('Lap');
    await wait(2500);
    expect(feedback.sounds.map(({ name, at }) => [name, at - pressedAt])).toEqual([
      ['beep', 0],
      ['beep', 1000],
      ['beep', 2000],
      ['go', 3000],
    ]);
    expect([await shown(), rowCount()]).toEqual(['00:01.00', 0]);
  });

  test('it shows the seconds to go, and Stop calls it off', async () => {
    await touch('Start');
    await wait(1200);
    expect(await shown()).toBe('2');
    await touch('Stop');
    await wait(3000);
    expect(feedback.sounds.map(({ name }) => name)).not.toContain('go');
    expect([await shown(), disk.rows('SELECT startedAt FROM stopwatchSession')]).toEqual([
      '00:00.00',
      [{ startedAt: null }],
    ]);
  });
});
