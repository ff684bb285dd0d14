import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { sampleDatabase } from '@/bench/sample-data';
import { noteQuery, saveNote } from '@/tools/notes/store';
import { runsQuery, savedRunQuery } from '@/tools/stopwatch/store/queries';
import { deleteRun } from '@/tools/stopwatch/store/runs';
import {
  announcements,
  choose,
  control,
  field,
  hasControl,
  killApp,
  openApp,
  press,
  restartApp,
  result,
  setActivity,
  settle,
  type,
  wait,
} from './support/app';
import { files } from './support/native/files';
import { disk } from './support/native/sqlite';

const storedSettings = () => disk.rows('SELECT theme, decimals FROM settings');

test('on a full disk a change shows, the failure is shown, nothing stored is lost, and Retry saves it all', async () => {
  await openApp('settings');
  await choose('Dark');
  disk.setFull(true);
  await choose('Light');
  await choose('2');
  expect(control('2', 'radio')).toBeChecked();
  await press('Retry');
  expect(screen.getByText(/Couldn't save your latest changes/)).toBeOnTheScreen();
  expect(storedSettings()).toEqual([{ theme: 'dark', decimals: 4 }]);
  // Android reads its live region by itself.
  const spoken = announcements().filter((text) => text.startsWith("Couldn't save"));
  expect(spoken).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

  disk.setFull(false);
  await press('Retry');
  expect(hasControl('Retry')).toBe(false);
  expect(storedSettings()).toEqual([{ theme: 'light', decimals: 2 }]);
});

test('a write to a damaged table fails alone and is named, and Erase all still works', async () => {
  disk.replace(await sampleDatabase('small'));
  await openApp('settings');
  await noteQuery('note-1').load();
  disk.damage('notes');
  act(() => saveNote('note-1', 'Rewritten'));
  await choose('Dark');
  expect(screen.getByText(/Couldn't save a change to a note/)).toBeOnTheScreen();
  expect([hasControl('Retry'), storedSettings()]).toEqual([
    false,
    [{ theme: 'dark', decimals: 4 }],
  ]);

  await press('Erase all data');
  await press('Erase');
  expect(screen.getByText('All data erased')).toBeOnTheScreen();
  expect(disk.rows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(disk.holds('Memo')).toBe(false);
});

test('an open note that cannot be saved keeps its text, to be copied', async () => {
  disk.replace(await sampleDatabase('small'));
  await openApp('notes/note-1');
  disk.damage('notes');
  await type('Note', 'Rewritten');
  await wait(500);
  expect(screen.getByText(/Couldn't save a change to a note/)).toBeOnTheScreen();
  expect(field('Note')).toHaveDisplayValue('Rewritten');
});

test('an Undo that fires twice brings a run back once, and later saves go through', async () => {
  disk.replace(await sampleDatabase('small'));
  await openApp('settings');
  const run = await savedRunQuery('run-1').load();
  act(() => {
    const undo = deleteRun(run);
    undo();
    undo();
  });
  await choose('Dark');
  expect([hasControl('Retry'), storedSettings().length]).toEqual([false, 1]);
  await restartApp();
  expect(await savedRunQuery('run-1').load()).toEqual(run);
});

test('on a full disk, a first read includes the changes that wait', async () => {
  await openApp('stopwatch');
  for (const name of ['Start', 'Lap', 'Lap', 'Stop', 'Reset']) {
    await press(name);
    await wait(1100);
  }
  expect(disk.tables().stopwatchRuns).toHaveLength(1);
  disk.setFull(true);
  await press('Undo reset');
  expect(await runsQuery.load()).toEqual([]);
});

test('leaving the app with nothing changed writes nothing', async () => {
  await openApp();
  disk.setFull(true);
  const before = disk.writesTried;
  await setActivity('background');
  await setActivity('active');
  expect([disk.writesTried, hasControl('Retry')]).toEqual([before, false]);
});

test('an Erase all that fails says so and changes nothing', async () => {
  await openApp('settings');
  await choose('Dark');
  disk.setFull(true);
  await press('Erase all data');
  await press('Erase');
  expect(screen.getByText("Couldn't erase. Nothing was changed.")).toBeOnTheScreen();
  expect(storedSettings()).toEqual([{ theme: 'dark', decimals: 4 }]);
});

test('a change that failed to save does not come back after Erase all', async () => {
  await openApp('settings');
  disk.setFull(true);
  await choose('Dark');
  disk.setFull(false);
  await press('Erase all data');
  await press('Erase');
  await press('Clear history');
  await press('Clear');
  expect([hasControl('Retry'), storedSettings()]).toEqual([false, []]);
});

test('a database from a newer version gets a clear screen and is untouched', async () => {
  await openApp('settings');
  await choose('Dark');
  await killApp();
  disk.rows('PRAGMA user_version = 99');
  const before = disk.bytes();
  await openApp();
  expect(screen.getByText('Update the app to open your data')).toBeOnTheScreen();
  expect(disk.bytes().equals(before)).toBe(true);
});

test.each([
  ['header', 0],
  ['schema', 100],
])('a database with a damaged %s gets a clear screen and is untouched', async (_part, offset) => {
  await openApp('settings');
  await choose('Dark');
  await killApp();
  const damaged = disk.bytes().fill('!', offset, offset + 64);
  disk.replace(damaged);
  await openApp();
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
  expect(disk.writesTried).toBe(0);
});

describe('with a file that cannot be opened', () => {
  let damaged;
  beforeEach(async () => {
    await openApp('settings');
    await choose('Dark');
    await press('Save a backup');
    await settle();
    await killApp();
    damaged = disk.bytes().fill('!', 0, 64);
    disk.replace(damaged);
    await openApp('settings');
  });

  test('it can be shared, and a backup restored over it', async () => {
    await press('Share the damaged file');
    expect(damaged.equals(files.shared[1].content)).toBe(true);
    files.toPick = files.shared[0].content;
    await press('Restore a backup');
    await press('Restore');
    await settle();
    expect(control('Dark', 'radio')).toBeChecked();
  });

  test('Start afresh asks first, then opens an empty app that saves', async () => {
    await press('Start afresh');
    await press('Cancel');
    expect(disk.bytes().equals(damaged)).toBe(true);
    await press('Start afresh');
    await press('Erase');
    await settle();
    await choose('Light');
    expect(storedSettings()).toEqual([{ theme: 'light', decimals: 4 }]);
  });
});

test('a read ahead that fails is made again when its tool opens', async () => {
  await openApp();
  disk.rows("INSERT INTO notes VALUES ('a', 0, 'Buy stamps')");
  disk.rows('ALTER TABLE notes RENAME TO hidden');
  await restartApp();
  disk.rows('ALTER TABLE hidden RENAME TO notes');
  await press('Notes');
  expect(screen.getByText('Buy stamps')).toBeOnTheScreen();
});

test('a crash in one tool leaves the others working', async () => {
  await openApp();
  disk.rows('ALTER TABLE stopwatchSession RENAME TO hidden');
  // React logs the crash that it caught.
  console.error.mockImplementation(() => undefined);
  await restartApp('stopwatch');
  expect(screen.getByText('This tool hit a problem')).toBeOnTheScreen();
  await press('Back');
  await press('Tip & split');
  await type('Bill', '100');
  expect(result()).toHaveTextContent('57.50');

  disk.rows('ALTER TABLE hidden RENAME TO stopwatchSession');
  await press('Back');
  await press('Stopwatch');
  expect(hasControl('Start')).toBe(true);
});
