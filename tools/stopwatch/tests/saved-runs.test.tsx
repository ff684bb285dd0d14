import { act, screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { changeSettings } from '@/lib/settings';
import {
  choose,
  control,
  field,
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
import { sampleRun, swimSet } from '@/test/support/sample-runs';
import {
  fromMenu,
  markAt,
  pass,
  planDrill,
  row,
  rowCount,
  runLaps,
  says,
  shown,
  stopAndReset,
  touch,
} from '@/test/support/stopwatch';
import { insertMarks } from '../store/rows';
import { saveChangedRun } from '../store/runs';

function saveRun(name, day, plan, taps, more?) {
  const startedAt = new Date(2027, 0, day, 14, 2).getTime();
  const run = sampleRun(plan, taps, { id: `${name} ${day}`, name, startedAt, ...more });
  return act(async () => saveChangedRun(run, ...insertMarks(run.id, run.marks)));
}

async function openRun(name) {
  await press('Saved runs');
  await press(new RegExp(`^${name}`));
}

const planLine = () => screen.getByTestId('plan');
const onScreen = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

beforeEach(async () => {
  await openApp('stopwatch');
  await saveRun('Tuesday', 5, {}, [10_000, 22_000]);
});

test('a saved run keeps its date when named, and its deletion can be undone', async () => {
  await openRun('Tuesday, 2 laps · Laps · 5 Jan 2027');
  await fromMenu('Rename');
  await type('Run name', 'Tuesday hills');
  await press('Save');
  onScreen(/^Tuesday hills · 5 Jan 2027/);
  expect(result()).toHaveTextContent('00:22.00');
  await fromMenu('Delete');
  expect(screen.getByText('No saved runs')).toBeOnTheScreen();
  expect(disk.rows('SELECT * FROM stopwatchMarks')).toEqual([]);
  await press('Undo');
  await restartApp('stopwatch');
  await openRun('Tuesday');
  expect(row(2)).toHaveTextContent(says('00:12.00'));
});

test('a saved run’s distance, target and laps can be mended', async () => {
  await saveRun('Track', 4, {}, [70_000, 141_000], { totalMs: 214_000 });
  await openRun('Track');
  await fromMenu('Distance and target');
  await choose('400 m');
  await type('Target seconds', '72');
  await press('Close');
  await fromMenu('Drop the unfinished time');
  expect(result()).toHaveTextContent('02:21.00');
  await press('Undo');
  await press('Count as final lap');
  expect(row(3)).toHaveTextContent(/01:13\.00.*3:03/);
  await press(/^Lap 1,/);
  await press('Merge into next lap');
  await restartApp('stopwatch');
  await openRun('Track, 2 laps .*400 m laps · average 1:47.00');
  onScreen('Laps · 400 m laps · target 1:12');
  expect(rowCount()).toBe(2);
});

test('a saved run is continued, and a running one is saved first after asking', async () => {
  await runLaps([5000]);
  await openRun('Tuesday');
  await fromMenu('Continue');
  await press('Stop and save');
  expect([await shown(), hasControl('Undo stop')]).toEqual(['00:22.00', false]);
  await touch('Resume');
  await markAt([[9000, 'Lap']]);
  await stopAndReset();
  expect(disk.rows('SELECT name, lapCount FROM stopwatchRuns ORDER BY startedAt')).toEqual([
    { name: 'Tuesday', lapCount: 3 },
    { name: '', lapCount: 1 },
  ]);
});

test('Compare opens with its verdict, says how the runs differ, and can be shared', async () => {
  await saveRun('Friday', 1, { lapMetres: 50 }, [11_000, 18_500], { totalMs: 24_400 });
  await openRun('Friday');
  await fromMenu('Compare');
  await press(/^Tuesday/);
  expect(result()).toHaveTextContent('2.40 slower');
  expect(screen.getByTestId('compared-2')).toHaveTextContent('200:07.504.50 faster00:12.00');
  expect(screen.getByLabelText(/at best 3.50 ahead, .* 2.40 behind at the end/)).toBeOnTheScreen();
  onScreen(/^These runs differ/);
  await press('Share');
  await press('Share as text');
  expect(sharedTexts()[0].split('\n').slice(1)).toEqual([
    '2.40 slower: 00:24.40 against 00:22.00',
    'These runs differ: 3 laps against 2, and 50 m a lap against no distance.',
    '',
    'Lap 1  00:11.00 against 00:10.00  1.00 slower, total 1.00 behind',
    'Lap 2  00:07.50 against 00:12.00  4.50 faster, total 3.50 ahead',
    'Lap 3  00:05.90 against –',
  ]);
});

test('the live run races a saved one split by split, and ends with its verdict', async () => {
  await fromMenu('Race a saved run');
  await press(/^Tuesday/);
  await runLaps([9000]);
  expect(row(1)).toHaveTextContent(/1\.00 ahead/);
  await markAt([[15_400, 'Stop']]);
  onScreen('Race 2.40 slower');
  await fromMenu('End the race');
  expect(row(1)).not.toHaveTextContent(/ahead/);
});

test('a search shows its runs’ trend and best, and exports them as one CSV', async () => {
  const plan = { kind: 'repeats', rest: 'fixed', restMs: 90_000, reps: 2, lapMetres: 400 };
  await saveRun('Track', 1, plan, [74_800, 239_600]);
  await saveRun('Track', 3, plan, [71_200, 232_400]);
  await press('Saved runs');
  await type('Search runs', '400m');
  expect(screen.getByTestId('trend')).toHaveTextContent('3.60 faster');
  expect([
    hasControl(/^Track, 2 reps · Repeats · 3 Jan 2027.*2 × 400 m · rest 1:30.*03:52.40, Best$/),
    hasControl(/1 Jan.*Best$/),
    hasControl(/^Tuesday/),
  ]).toEqual([true, false, false]);
  await press('Export CSV');
  const { data } = parse(files.shared[0].content, { header: true });
  expect(data.map((each) => each['Rep (s)'])).toEqual(['71.20', '71.20', '74.80', '74.80']);
});

test('a group is found by a name, shared whole or by person, and run again', async () => {
  const { plan, marks } = swimSet();
  await saveRun('Swim', 2, plan, marks);
  await press('Saved runs');
  await type('Search runs', 'lane 2');
  await press(/^Swim, 2 people/);
  expect(screen.getByTestId('results-2')).toHaveTextContent(/Best 01:15.10 Average 01:15.70/);
  expect(screen.getByTestId('results-1-2')).toHaveTextContent(/01:14.00/);
  for (const whose of ['Share all', /^Share times of Lane 2/]) {
    await press(whose);
    await press('Share as text');
  }
  expect(sharedTexts().map((text) => text.match(/Lane \d|\S+(?=  \(.*fastest)/g))).toEqual([
    ['Lane 1', '01:12.40', 'Lane 2', '01:15.10'],
    ['Lane 2', '01:15.10'],
  ]);
  await press('Run again');
  expect(planLine()).toHaveTextContent(/Swim · 2 people · 10\ss apart · every 1:30/);
});

describe('the plan', () => {
  test('is shown when it carries over, and is cleared with Undo', async () => {
    await press('Pace, target and sound');
    await choose('400 m');
    await type('Target seconds', '72');
    await type('Target seconds', '-5');
    onScreen('Enter 0 to 9,999 seconds');
    await choose('3 s');
    await press('Close');
    await openRun('Tuesday');
    await fromMenu('Race this run');
    await restartApp('stopwatch');
    const set = 'Plan: 400 m laps · target 1:12 · 3 s count-in · racing Tuesday';
    expect(hasControl(set)).toBe(true);
    await press('Clear plan');
    expect(planLine()).toHaveTextContent(/Pace, target and sound/);
    await press('Undo');
    await touch('Start');
    expect([hasControl(set), hasControl('Clear plan')]).toEqual([true, false]);
  });

  test('gets a message under each bad field, and keeps what was typed', async () => {
    await planDrill('Group', {
      rest: 'Leave every',
      'Rest time': '0',
      Reps: '2.5',
      'Start gap': '-1',
    });
    for (const fault of [/one name/, /1 s or more/, /1 to 10,000 reps/, /cannot be negative/])
      onScreen(fault);
    expect(field('Rest time').props.value).toBe('0');
    await type('Names', 'Ana\n'.repeat(31));
    onScreen('That is 31 names. Use at most 30.');
    await type('Names', '1. Ana \r\n\r\n2. Bo\r\n');
    await type('Reps', '5001');
    onScreen(/more than the 10,000 reps/);
    await type('Reps', '6');
    await type('Rest time', '90');
    await type('Start gap', '');
    await press('Done');
    expect(hasControl('Plan: 2 people · 6 reps · every 1:30')).toBe(true);
  });

  test('is in yards and miles with Imperial chosen', async () => {
    act(() => changeSettings({ unitSystem: 'imperial' }));
    await press('Pace, target and sound');
    await choose('Other');
    expect(control('mile', 'radio')).toBeChecked();
    await type('Yards in a lap', '440');
    await choose('25 yd');
    await type('Race distance', '100');
    await press('Close');
    expect(hasControl('Plan: 100 yd in 25 yd laps')).toBe(true);
    await runLaps([20_000]);
    expect(row(1)).toHaveTextContent(/1:20.\/100.yd/);
  });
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
    'Lap 2  00:12.34  (00:22.34)  slowest  Ana, "the wall" 🏃  Change +2.34',
    'Lap 3  00:00.50  (00:22.84)  unfinished',
    '',
    'Fastest: 00:10.00',
  ]);
  expect(feedback.clipboard).toEqual(sharedTexts());
  expect(files.shared).toEqual([
    expect.objectContaining({ mimeType: 'text/csv', uri: expect.stringMatching(/\.csv$/) }),
  ]);
  expect(files.shared[0].content.split('\r\n')).toEqual(
    [
      '\ufeffLap,Name,Lap time,Split,Lap (s),Split (s),Note,Change (s),Run,Date,Kind,Plan,Total',
      `1,"'=1+1",0:00:10.00,0:00:10.00,10.00,10.00,fastest,,`,
      '2,"Ana, ""the wall"" 🏃",0:00:12.34,0:00:22.34,12.34,22.34,slowest,2.34,',
      '3,,0:00:00.50,0:00:22.84,0.50,22.84,unfinished,,',
    ].map((start) => expect.stringContaining(start)),
  );
});
