import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  choose,
  detail,
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  type,
  wait,
} from '@/test/support/app';
import { disk } from '@/test/support/native/sqlite';
import {
  fromMenu,
  markAt,
  pass,
  row,
  rowCount,
  runLaps,
  says,
  shown,
  stopAndReset,
  touch,
} from '@/test/support/stopwatch';
import { LiveTurn } from '../live/painters';

beforeEach(() => openApp('stopwatch'));

const sixLaps = [71_420, 69_880, 67_310, 72_050, 74_680, 69_150];
const dialPeriod = () => screen.UNSAFE_getAllByType(LiveTurn)[0].props.periodMs;

describe('the face', () => {
  test('is the digits alone before Start, and Start then Stop gives a finished time', async () => {
    expect(screen.queryByTestId(/^(dial|current-lap)$/)).toBeNull();
    await touch('Start');
    pass(9580);
    await touch('Stop');
    expect(await shown()).toBe('00:09.58');
    expect(screen.queryByText(/Unfinished|Count it/)).toBeNull();
    pass(5000);
    await touch('Resume');
    pass(420);
    expect(await shown()).toBe('00:10.00');
  });

  test('shows the total, this lap and the last, and a tap swaps which is big', async () => {
    await runLaps([10_000]);
    pass(2500);
    expect([await shown(), await shown('current-lap')]).toEqual(['00:12.50', '00:02.50']);
    expect(screen.getByText('Last 00:10.00')).toBeOnTheScreen();
    const order = () =>
      screen.getAllByTestId(/^(elapsed|current-lap)$/).map((each) => each.props.testID);
    expect(order()).toEqual(['elapsed', 'current-lap']);
    await press('Running time');
    await restartApp('stopwatch');
    expect(order()).toEqual(['current-lap', 'elapsed']);
  });

  test('turns the dial once per target, or previous lap, or minute, with a mark at the fastest', async () => {
    await touch('Start');
    expect(dialPeriod()).toBe(60_000);
    await markAt([
      [10_000, 'Lap'],
      [50_000, 'Lap'],
    ]);
    expect(dialPeriod()).toBe(40_000);
    expect(screen.getByTestId('fastest-mark')).toHaveStyle({ transform: [{ rotate: '90deg' }] });
    await fromMenu('Pace, target and sound');
    await type('Target seconds', '20');
    await press('Close');
    expect(dialPeriod()).toBe(20_000);
  });
});

test('the rows run from the newest lap down, none remounted, as laps are added and undone', async () => {
  const views = new Set();
  const listed = () => screen.getAllByTestId(/^lap-\d+$/).map(({ props }) => props.testID);
  const newest = (count) => [0, 1, 2, 3, 4, 5, 6].map((at) => `lap-${count - at}`).slice(0, count);
  await touch('Start');
  for (let count = 1; count <= 12; count += 1) {
    pass(1000 * count);
    await touch('Lap');
    expect(listed().slice(0, 7)).toEqual(newest(count));
    views.add(row(1).parent.instance);
  }
  expect(views.size).toBe(1);
  for (let count = 11; count >= 4; count -= 1) {
    await press('Undo lap');
    expect(listed().slice(0, 7)).toEqual(newest(count));
    expect(row(count)).toHaveTextContent(/Slowest/);
  }
  expect(row(1)).toHaveTextContent(/Fastest/);
});

test('a slower lap has a longer bar', async () => {
  await runLaps([10_000, 15_000, 12_000]);
  const [first, second, third] = [1, 2, 3].map(
    (number) => StyleSheet.flatten(within(row(number)).getByTestId('bar').props.style).width,
  );
  expect(first).toBeLessThan(third);
  expect(third).toBeLessThan(second);
});

describe('no wrong tap costs anything', () => {
  test('Undo lap gives its time back, and can itself be undone', async () => {
    await runLaps([10_000, 3000]);
    await press('Undo lap');
    expect([rowCount(), await shown('current-lap')]).toEqual([1, '00:03.00']);
    await press('Undo');
    await restartApp('stopwatch');
    expect(rowCount()).toBe(2);
  });

  test('Undo stop carries on as if Stop had never been pressed, even after a kill', async () => {
    await runLaps([5000]);
    await touch('Stop');
    pass(7000);
    await restartApp('stopwatch');
    await press('Undo stop');
    expect(await shown()).toBe('00:12.00');
  });

  test('after 10 s Undo stop is only under More, where it can itself be undone', async () => {
    await runLaps([5000]);
    await touch('Stop');
    await wait(9900);
    expect(hasControl('Undo stop')).toBe(true);
    await wait(100);
    expect(hasControl('Undo stop')).toBe(false);
    await fromMenu('Undo stop');
    expect(await shown()).toBe('00:15.00');
    await press('Undo');
    expect([await shown(), hasControl('Resume')]).toEqual(['00:05.00', true]);
  });

  test('Reset files the run, and Undo reset brings it back', async () => {
    await runLaps([5000, 6000]);
    await stopAndReset();
    expect([rowCount(), await shown(), disk.rows('SELECT totalMs FROM stopwatchRuns')]).toEqual([
      0,
      '00:00.00',
      [{ totalMs: 11_000 }],
    ]);
    await press('Undo reset');
    expect([rowCount(), await shown(), disk.rows('SELECT * FROM stopwatchRuns')]).toEqual([
      2,
      '00:11.00',
      [],
    ]);
  });

  test('a double tap on Stop does not restart, and a late Lap does not reset', async () => {
    await runLaps([5000]);
    await touch('Stop');
    pass(150);
    await touch('Resume');
    pass(300);
    await touch('Reset');
    pass(5000);
    expect([rowCount(), await shown(), hasControl('Resume')]).toEqual([1, '00:05.00', true]);
  });

  test('a lap can be named, up to 80 characters as people count them', async () => {
    await runLaps([5000]);
    await press(/^Lap 1,/);
    await type('Lap name', 'x'.repeat(81));
    await press('Save');
    expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
    await press('Close');
    await press('Keep editing');
    expect(field('Lap name')).toHaveDisplayValue('x'.repeat(81));
    await type('Lap name', '🇳🇴'.repeat(80));
    await press('Save');
    await restartApp('stopwatch');
    expect(row(1)).toHaveTextContent(says('🇳🇴'.repeat(80)));
  });

  test('a lap merges into the next', async () => {
    await runLaps([5000, 1000, 4000]);
    await press(/^Lap 2,/);
    await press('Merge into next lap');
    expect(rowCount()).toBe(2);
    expect(row(2)).toHaveTextContent('200:05.0000:10.00±0.00');
  });
});

test('the unfinished lap stays out of the statistics until one tap counts it', async () => {
  await runLaps([10_000, 20_000]);
  pass(3000);
  await touch('Stop');
  expect(screen.getByTestId('unfinished-lap')).toHaveTextContent(/00:03\.00Unfinished/);
  await press('Stats', 'tab');
  expect(detail('Average')).toHaveTextContent('00:15.00');
  await press('Laps', 'tab');
  await press('Count as final lap');
  expect(row(3)).toHaveTextContent(/00:03\.00.*Fastest/);
  expect(screen.queryByTestId('unfinished-lap')).toBeNull();
});

test('Stats gives the figures, and the chart has a text alternative', async () => {
  await runLaps(sixLaps);
  await press('Stats', 'tab');
  const figures = {
    Fastest: '01:07.31',
    Average: '01:10.75',
    Slowest: '01:14.68',
    Median: '01:10.65',
    Spread: '±2.56',
  };
  for (const [label, value] of Object.entries(figures))
    expect(detail(label)).toHaveTextContent(value);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Chart of 6 laps against the average. 3 quicker than average. Fastest is lap 3 at −3.44, slowest is lap 5 at +3.93.',
  );
});

test('a lap distance gives pace, and a target gives ahead or behind', async () => {
  await fromMenu('Pace, target and sound');
  await choose('400 m');
  await type('Target minutes', '1');
  await type('Target seconds', '10,5');
  await press('Close');
  await runLaps(sixLaps);
  expect(row(6)).toHaveTextContent(/2:53 \/km · 1\.35 ahead, total 1\.49 behind/);
  expect(screen.getByText('Target 1.49 behind')).toBeOnTheScreen();
  await press('Stats', 'tab');
  expect(detail('Pace /km')).toHaveTextContent('2:57');
  expect(detail('Distance')).toHaveTextContent('2.4 km');

  await fromMenu('Pace, target and sound');
  await choose('Other');
  await type('Metres in a lap', '804.672');
  await choose('mile');
  await press('Close');
  expect(detail('Pace /mile')).toHaveTextContent('2:21');
  expect(detail('Distance')).toHaveTextContent('3 mi');
});

test('a race distance gives laps to go and a projection, and its last Lap stops the clock', async () => {
  await fromMenu('Pace, target and sound');
  await choose('400 m');
  await type('Race distance', '1500');
  await type('Target seconds', '72');
  await press('Close');
  await runLaps([54_000, 72_000]);
  expect(row(1)).toHaveTextContent(/3:00 \/km · level, total level/);
  expect(row(1)).not.toHaveTextContent(/Fastest/);
  expect(screen.getByText(/^2 laps to go · Projected\s4:30\.00$/)).toBeOnTheScreen();
  await markAt([
    [72_000, 'Lap'],
    [144_000, 'Lap'],
  ]);
  pass(3000);
  expect([await shown(), hasControl('Resume')]).toEqual(['04:30.00', true]);
  await press('Undo lap');
  expect(await shown()).toBe('04:33.00');
});

test('at 10,000 laps it says so and the clock runs on, with few rows drawn, each in its place', async () => {
  await touch('Start');
  disk.rows(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 9999)
    INSERT INTO stopwatchMarks (runId, id, atMs) SELECT (SELECT runId FROM stopwatchSession), i, i * 10 FROM n`);
  pass(100_000);
  await restartApp('stopwatch');
  await touch('Lap');
  pass(1000);
  await touch('Lap');
  expect(screen.getAllByText('A run holds 10,000 laps. The clock is still running.')).toHaveLength(
    2,
  );
  expect(disk.rows('SELECT count(*) AS laps FROM stopwatchMarks')).toEqual([{ laps: 10_000 }]);
  expect(await shown()).toBe('01:41.00');
  for (const lap of [10_000, 7001, 12]) {
    const { height } = StyleSheet.flatten(screen.getAllByTestId(/^lap-\d/)[0].props.style);
    const y = (10_000 - lap) * height;
    fireEvent.scroll(screen.getByTestId('rows'), { nativeEvent: { contentOffset: { y } } });
    const { style } = screen
      .getByTestId('rows')
      .find(({ props }) => props.style?.paddingTop >= 0).props;
    const above = screen.getAllByTestId(/^lap-\d/).indexOf(row(lap));
    expect([style.paddingTop + above * height, style.height]).toEqual([y, 10_000 * height]);
    expect(rowCount()).toBeLessThan(30);
  }
  await press('Stats', 'tab');
  expect(screen.getAllByTestId('chart-bar').length).toBeLessThan(60);
});
