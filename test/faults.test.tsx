import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  announcements,
  choose,
  control,
  hasControl,
  killApp,
  openApp,
  press,
  restartApp,
  result,
  type,
} from './support/app';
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
