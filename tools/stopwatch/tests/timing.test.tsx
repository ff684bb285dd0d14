import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import reference from '@/test/reference/laps.json';
import {
  activate,
  control,
  hasControl,
  killApp,
  moveClocks,
  openApp,
  press,
  restartApp,
  setActivity,
  settle,
  setWindow,
  wait,
} from '@/test/support/app';
import { pass, row, rowCount, runLaps, says, shown, touch } from '@/test/support/stopwatch';
import { land } from '@/test/support/touch';

beforeEach(() => openApp('stopwatch'));

test('acceptance 6: three laps are listed, newest first, with the fastest and slowest marked', async () => {
  await runLaps([10_000, 15_000, 12_000]);
  expect(screen.getAllByTestId(/^lap-/).map((each) => each.props.testID)).toEqual([
    'lap-3',
    'lap-2',
    'lap-1',
  ]);
  expect(row(1)).toHaveTextContent(/00:10\.00.*Fastest/);
  expect(row(2)).toHaveTextContent(/00:15\.00.*Slowest00:25\.00\+5\.00/);
  expect(row(3)).toHaveTextContent('300:12.0000:37.00−3.00');
});

test('a published race gives its laps, splits and marks on the screen', async () => {
  const race = reference.cases.find(({ name }) => name.includes('800 m'));
  await runLaps(race.lapsMs);
  await touch('Stop');
  expect(await shown()).toBe(`0${race.finalTime}`);
  expect(row(1)).toHaveTextContent(/00:58\.82.*Fastest/);
  expect(row(3)).toHaveTextContent(/01:01\.60.*Slowest03:01\.80/);
  expect(row(8)).toHaveTextContent('800:59.3108:06.68−2.06');
});

test('the digits move on the UI thread, and are plain text once stopped', async () => {
  await touch('Start');
  await wait(1230);
  expect(await shown()).toBe('00:01.23');
  await touch('Stop');
  await wait(500);
  expect(screen.getByTestId('elapsed')).toHaveTextContent('00:01.23');
  expect(screen.getByTestId('elapsed').findAllByType('TextInput')).toEqual([]);
});

test('a run killed at 10 s reads 30 s when reopened 20 s later, with its laps', async () => {
  await runLaps([4000]);
  pass(6000);
  await killApp();
  pass(20_000);
  await openApp('stopwatch');
  expect(await shown()).toBe('00:30.00');
  expect(hasControl('Stop')).toBe(true);
  expect(row(1)).toHaveTextContent(says('00:04.00'));
});

test('sleep is counted', async () => {
  await touch('Start');
  pass(60_000);
  await setActivity('background');
  moveClocks({ wall: 600_000 });
  await setActivity('active');
  expect(await shown()).toBe('11:00.00');
});

test('changing the clock moves nothing, even if the app is then killed', async () => {
  await touch('Start');
  pass(10_000);
  moveClocks({ wall: 3_600_000 });
  expect(await shown()).toBe('00:10.00');
  await wait(2000);
  await restartApp('stopwatch');
  expect(await shown()).toBe('00:12.00');
});

test('turning the phone does not stop it', async () => {
  await touch('Start');
  pass(5000);
  act(() => setWindow({ width: 844, height: 390 }));
  pass(5000);
  expect(await shown()).toBe('00:10.00');
  expect(hasControl('Stop')).toBe(true);
});

test('at the hour the digits shrink to stay on one line of a small phone', async () => {
  act(() => setWindow({ width: 320, height: 568 }));
  await touch('Start');
  pass(3_599_900);
  await restartApp('stopwatch');
  await wait(100);
  expect(await shown()).toBe('1:00:00.00');
  const widths = screen
    .getByTestId('elapsed')
    .findAllByType('TextInput')
    .map((input) => StyleSheet.flatten(input.props.style).width);
  expect(widths[0]).toBeGreaterThan(3 * widths[1]);
  expect(widths[0] + widths[1]).toBeLessThanOrEqual(240);
});

test('a lap is taken when the finger lands, once, however late JavaScript hears of it', async () => {
  await touch('Start');
  pass(10_200);
  await touch('Lap', 200);
  pass(100);
  await touch('Lap', 200);
  expect(rowCount()).toBe(2);
  expect(row(1)).toHaveTextContent(says('00:10.00'));
  expect(row(2)).toHaveTextContent(says('00:00.10'));
});

test('sliding off Start or Lap and back on is one press', async () => {
  for (const name of ['Start', 'Lap']) {
    const finger = land(control(name));
    await settle();
    pass(1000);
    finger.slideOff();
    finger.slideBack();
    finger.lift();
    await settle();
  }
  expect([hasControl('Stop'), rowCount()]).toEqual([true, 1]);
});

test('a screen reader, which sends no touch, can start, lap, stop and reset', async () => {
  await activate('Start');
  pass(1000);
  await activate('Lap');
  expect(rowCount()).toBe(1);
  await activate('Stop');
  pass(1000);
  await activate('Reset');
  expect(await shown()).toBe('00:00.00');
});

test('Home shows a running stopwatch, with Lap and Stop', async () => {
  await touch('Start');
  await press('Back');
  pass(5000);
  await touch('Lap');
  pass(120);
  await touch('Lap');
  expect(hasControl('Open stopwatch, Lap 2')).toBe(true);
  await touch('Stop');
  await wait(3000);
  expect(hasControl(/Open stopwatch/)).toBe(false);
  await press(/^Stopwatch/);
  expect(await shown()).toBe('00:05.12');
});
