import { screen } from '@testing-library/react-native';
import {
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  sharedTexts,
  type,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { files } from '@/test/support/native/files';
import { disk } from '@/test/support/native/sqlite';
import {
  fromMenu,
  pass,
  row,
  rowCount,
  runLaps,
  says,
  stopAndReset,
  touch,
} from '@/test/support/stopwatch';

async function saveRun(name, lapsMs) {
  await runLaps(lapsMs);
  await stopAndReset();
  await press('Saved runs');
  await press(/^6 Jan 2027|^7 Jan 2027/);
  await fromMenu('Rename');
  await type('Run name', name);
  await press('Save');
  await press('Back');
  await press('Back');
}

async function openRun(name) {
  await press('Saved runs');
  await press(new RegExp(`^${name}`));
}

beforeEach(async () => {
  await openApp('stopwatch');
  await saveRun('Tuesday', [10_000, 12_000]);
});

test('a saved run opens after a restart, and its deletion can be undone', async () => {
  await restartApp('stopwatch');
  await openRun('Tuesday, 2 laps');
  expect(result()).toHaveTextContent('00:22.00');
  await fromMenu('Delete');
  expect(screen.getByText('No saved runs')).toBeOnTheScreen();
  expect(disk.rows('SELECT * FROM stopwatchLaps')).toEqual([]);
  await press('Undo');
  await restartApp('stopwatch');
  await openRun('Tuesday');
  expect(row(2)).toHaveTextContent(says('00:12.00'));
});

test('merging a saved run’s lap shows in the list', async () => {
  await openRun('Tuesday');
  await press(/^Lap 1,/);
  await press('Merge into next lap');
  expect(rowCount()).toBe(1);
  await press('Back');
  expect(hasControl(/^Tuesday, 1 lap /)).toBe(true);
});

test('two runs compare lap by lap', async () => {
  await saveRun('Friday', [11_000, 9500, 8000]);
  await openRun('Friday');
  await fromMenu('Compare');
  await press(/^Tuesday/);
  expect(screen.getByTestId('compared-1')).toHaveTextContent(
    '100:11.00+1.0000:10.00A is 1.00 behind at this split',
  );
  expect(screen.getByTestId('compared-2')).toHaveTextContent(
    '200:09.50−2.5000:12.00A is 1.50 ahead at this split',
  );
  expect(screen.getByTestId('compared-3')).toHaveTextContent('300:08.00–');
});

test('the live run races a saved one, split by split', async () => {
  await fromMenu('Race a saved run');
  await press(/^Tuesday/);
  await runLaps([9000, 14_000]);
  expect(row(1)).toHaveTextContent(/Race: 1\.00 ahead/);
  expect(row(2)).toHaveTextContent(/Race: 1\.00 behind/);
  await fromMenu('End the race');
  expect(row(2)).not.toHaveTextContent(/Race/);
});

test('Clear history leaves saved runs, and Erase all removes them and stops a running watch', async () => {
  await runLaps([1000]);
  await fromMenu('Share');
  await press('Export CSV');
  await press('Back');
  await press('Settings', 'tab');
  await press('Clear history');
  await press('Clear');
  expect(disk.rows('SELECT name FROM stopwatchRuns')).toEqual([{ name: 'Tuesday' }]);
  await press('Erase all data');
  await press('Erase');
  expect(hasControl(/Open stopwatch/)).toBe(false);
  expect(files.written.size).toBe(0);
  expect(disk.bytes().includes('Tuesday')).toBe(false);
  await restartApp('stopwatch');
  expect([hasControl('Start'), rowCount()]).toEqual([true, 0]);
});

test('a run is shared as text, copied, and exported as CSV with names kept as text', async () => {
  await runLaps([10_000, 12_340]);
  await press(/^Lap 1,/);
  await type('Lap name', '=1+1');
  await press('Save');
  await press(/^Lap 2,/);
  await type('Lap name', 'Ana, "the wall" 🏃');
  await press('Save');
  pass(500);
  await touch('Stop');
  for (const way of ['Share as text', 'Copy', 'Export CSV']) {
    await fromMenu('Share');
    await press(way);
  }

  expect(sharedTexts()[0].split('\n').slice(1, 8)).toEqual([
    'Total: 00:22.84',
    '',
    'Lap 1  00:10.00  (00:10.00)  fastest  =1+1',
    'Lap 2  00:12.34  (00:22.34)  slowest  Ana, "the wall" 🏃',
    'Lap 3  00:00.50  (00:22.84)  unfinished',
    '',
    'Fastest: 00:10.00',
  ]);
  expect(feedback.clipboard).toEqual(sharedTexts());
  expect(files.shared).toEqual([
    expect.objectContaining({ mimeType: 'text/csv', uri: expect.stringMatching(/\.csv$/) }),
  ]);
  expect(files.shared[0].content.split('\r\n')).toEqual([
    '\ufeffLap,Name,Lap time,Split,Lap (s),Split (s),Note',
    `1,"'=1+1",0:00:10.00,0:00:10.00,10.00,10.00,fastest`,
    '2,"Ana, ""the wall"" 🏃",0:00:12.34,0:00:22.34,12.34,22.34,slowest',
    '3,,0:00:00.50,0:00:22.84,0.50,22.84,unfinished',
  ]);
});
