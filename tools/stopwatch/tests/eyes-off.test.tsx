import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  activate,
  announcements,
  choose,
  control,
  hasControl,
  hold,
  openApp,
  press,
  restartApp,
  setActivity,
  settle,
  type,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { notifications } from '@/test/support/native/notifications';
import { disk } from '@/test/support/native/sqlite';
import { pressVolumeKey, system } from '@/test/support/native/system';
import {
  fromMenu,
  landSecond,
  markAt,
  pass,
  row,
  rowCount,
  runLaps,
  shown,
  stopAndReset,
  touch,
} from '@/test/support/stopwatch';
import { land } from '@/test/support/touch';

beforeEach(() => openApp('stopwatch'));

describe('the big display', () => {
  async function lapsMade() {
    await press('Close big display');
    return screen
      .queryAllByTestId(/^lap-\d/)
      .map(({ props }) => /[\d.]+(?= seconds)/.exec(props.accessibilityLabel)[0])
      .reverse();
  }

  beforeEach(async () => {
    await touch('Start');
    await press('Big display');
    pass(2000);
  });

  test('a lap has the time of landing, and a bounce, a swipe or a resting finger makes none', async () => {
    const tap = land(control('Lap'));
    pass(200);
    expect(screen.queryByTestId('held-lap')).toBeNull();
    tap.lift();
    pass(50);
    await touch('Lap');
    pass(1000);
    land(control('Lap')).cancel();
    const grip = land(control('Lap'));
    pass(1500);
    landSecond(control('Lap'), control('Lap')).lift();
    pass(500);
    grip.lift();
    expect(await lapsMade()).toEqual(['2.00', '2.75']);
  });

  test('Hold to stop is a lap when tapped, and stops at the moment of landing when held', async () => {
    await touch('Hold to stop');
    pass(1000);
    await hold('Hold to stop', 700);
    expect([await shown(), hasControl('Resume')]).toEqual(['00:03.00', true]);
    await press('Undo stop');
    pass(1300);
    await touch('Lap');
    expect(await lapsMade()).toEqual(['2.00', '3.00']);
  });

  test('the lock stops every touch, and stays released when the holding finger lifts', async () => {
    await press('Lock');
    for (const name of ['Lap', 'Close big display', 'Hold to unlock']) await touch(name);
    await hold('Hold to stop', 700);
    expect([hasControl('Hold to stop'), hasControl('Hold to unlock')]).toEqual([true, true]);
    await hold('Hold to unlock', 900);
    expect(hasControl('Lock')).toBe(true);
    expect(await lapsMade()).toEqual([]);
  });

  test('Undo lap works beside a gripping finger, and makes no lap itself', async () => {
    await markAt([
      [0, 'Lap'],
      [1000, 'Lap'],
    ]);
    const grip = land(control('Lap'));
    pass(2000);
    landSecond(control('Undo lap'), control('Lap')).lift();
    grip.lift();
    await settle();
    expect([hasControl('Undo'), screen.queryByTestId('toast')]).toEqual([true, null]);
    expect(await lapsMade()).toEqual(['2.00']);
  });
});

test('a lap is spoken when asked, and held large for a few seconds, with ahead or behind', async () => {
  await runLaps([5000]);
  expect(feedback.spoken).toEqual([]);
  await fromMenu('Pace, target and sound');
  await type('Target seconds', '72');
  await press('Speak laps', 'switch');
  await press('Close');
  await press('Big display');
  await markAt([[71_400, 'Lap']]);
  expect(feedback.spoken.at(-1)).toBe('Lap 2, 1 minute 11.40 seconds, 0.60 ahead');
  expect(screen.getByTestId('held-lap')).toHaveTextContent(/Lap 21:11\.40.*0\.60 ahead/);
  await wait(5000);
  expect(screen.queryByTestId('held-lap')).toBeNull();
});

test('the volume keys work on Android once switched on, in view, and stop no locked display', async () => {
  const key = async (...how) => {
    let taken;
    act(() => void (taken = pressVolumeKey(...how)));
    await settle();
    return taken;
  };
  system.installed = true;
  await restartApp('stopwatch');
  expect(await key('up')).toBe(false);
  await fromMenu('Pace, target and sound');
  expect(hasControl('Volume keys', 'switch')).toBe(Platform.OS === 'android');
  if (Platform.OS !== 'android') return;
  await press('Volume keys', 'switch');
  await press('Close');
  await key('up');
  pass(5200);
  await key('down', { msAgo: 200, repeats: 3 });
  expect(rowCount()).toBe(1);
  expect(row(1)).toHaveTextContent(/^100:05\.00/);
  await press('Big display');
  await press('Lock');
  await key('up');
  await key('down');
  await activate('Hold to unlock');
  await press('Close big display');
  expect([rowCount(), hasControl('Stop')]).toEqual([2, true]);
  await key('up');
  expect(hasControl('Resume')).toBe(true);
  await press('Saved runs');
  expect(await key('up')).toBe(false);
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
  await markAt([
    [0, 'Resume'],
    [1000, 'Lap'],
  ]);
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

test('Android is offered the lock screen once after the first Reset, and under More until it has it', async () => {
  const offer = 'Show on the lock screen';
  const android = Platform.OS === 'android';
  for (const offered of [android, false]) {
    await runLaps([1000]);
    expect(hasControl(offer)).toBe(false);
    await stopAndReset();
    expect([hasControl(offer), notifications.timesAsked]).toEqual([offered, 0]);
  }
  if (android) await fromMenu(offer);
  await press('More');
  expect([hasControl(offer), notifications.timesAsked]).toEqual([false, Number(android)]);
});
