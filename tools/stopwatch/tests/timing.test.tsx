import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import reference from '@/test/reference/laps.json';
import {
  control,
  hasControl,
  killApp,
  moveClocks,
  openApp,
  press,
  restartApp,
  setActivity,
  setWindow,
  wait,
} from '@/test/support/app';
import { pass, row, rowCount, runLaps, says, shown, touch } from '@/test/support/stopwatch';

beforeEach(() => openApp('stopwatch'));

test('acceptance 6: three laps are listed, newest first, with the fastest and slowest marked', async () => {
  await runLaps([10_000, 15_000, 12_000]);
  expect(screen.getAllByTestId(/^lap-/).map((each) => each.props.testID)).toEqual([
    'lap-3',
    'lap-2',
    'lap-1',
  ]);
  expect(row(1)).toHaveTextContent(/00:10\.00.*Fastest/);
  expect(row(2)).toHaveTextContent(/00:15\.00\+5\.0000:25\.00.*Slowest/);
  expect(row(3)).toHaveTextContent('300:12.00−3.0000:37.00');
});

test('a published race gives its laps, splits and marks on the screen', async () => {
  const race = reference.cases.find(({ name }) => name.includes('800 m'));
  await runLaps(race.lapsMs);
  await touch('Stop');
  expect(await shown()).toBe(`0${race.finalTime}`);
  expect(row(1)).toHaveTextContent(/00:58\.82.*Fastest/);
  expect(row(3)).toHaveTextContent(/01:01\.60.*03:01\.80.*Slowest/);
  expect(row(8)).toHaveTextContent('800:59.31−2.0608:06.68');
});

test('early rows keep their values once the list is long', async () => {
  await runLaps(Array.from({ length: 12 }, (_, index) => (index + 1) * 1000));
  await touch('Stop');
  const list = screen.root.findAllByType('RCTScrollView').at(-1);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 358, height: 300 } } });
  fireEvent(list, 'contentSizeChange', 358, 640);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { y: 340 },
      contentSize: { height: 640 },
      layoutMeasurement: { height: 300 },
    },
  });
  await wait(200);
  expect(row(1)).toHaveTextContent(says('00:01.00'));
  expect(await shown()).toBe('01:18.00');
});

test('the digits move on the UI thread, and stand still once stopped', async () => {
  await touch('Start');
  await wait(1230);
  expect(await shown()).toBe('00:01.23');
  await touch('Stop');
  await wait(500);
  expect(await shown()).toBe('00:01.23');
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
  await touch('Lap');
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

test('a screen reader, which sends no touch, can start, lap, stop and reset', async () => {
  await press('Start');
  fireEvent(control('Lap'), 'pressIn', { nativeEvent: {} });
  fireEvent(control('Lap'), 'pressOut');
  await wait(1000);
  await press('Lap');
  expect(rowCount()).toBe(1);
  await press('Stop');
  pass(1000);
  await press('Reset');
  expect(await shown()).toBe('00:00.00');
});

test('Home shows a running stopwatch, with Lap and Stop', async () => {
  await touch('Start');
  await press('Back');
  pass(5000);
  await touch('Lap');
  expect(hasControl('Open stopwatch, Lap 2')).toBe(true);
  await touch('Stop');
  await wait(3000);
  expect(hasControl(/Open stopwatch/)).toBe(false);
  await press('Stopwatch');
  expect(await shown()).toBe('00:05.00');
});
