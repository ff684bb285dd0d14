import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Appearance } from 'react-native';
import { schemes } from '@/constants/palette';
import { settingsQuery } from '@/lib/settings';
import {
  choose,
  control,
  moveClocks,
  openApp,
  press,
  restartApp,
  select,
  settle,
} from '@/test/support/app';
import { files } from '@/test/support/native/files';
import { setLocale } from '@/test/support/native/locale';
import { notifications } from '@/test/support/native/notifications';
import { disk } from '@/test/support/native/sqlite';
import { createList } from '@/tools/lists/store/lists';
import { sessionQuery } from '@/tools/stopwatch/store/queries';
import { startWatch } from '@/tools/stopwatch/store/session';
import { startTimer } from '@/tools/timer/actions';

test.each([
  ['en-US', 'Imperial'],
  ['de-DE', 'Metric'],
])('in %s it starts with %s units and 4 decimal places', async (locale, system) => {
  setLocale(locale);
  await openApp('settings');
  expect(control(system, 'radio')).toBeChecked();
  expect(control('4', 'radio')).toBeChecked();
});

test('every setting is kept, and the theme changes at once', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openApp('settings');
  await choose('Dark');
  expect(screen.getByText('Your data')).toHaveStyle({ color: schemes.dark.text });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await choose('Imperial');
  await choose('0');
  await select('Currency from', 'Pound sterling (GBP)');
  await select('Currency to', 'Japanese yen (JPY)');

  await restartApp('settings');
  expect(control('Dark', 'radio')).toBeChecked();
  expect(disk.rows('SELECT * FROM settings')).toMatchObject([
    { theme: 'dark', unitSystem: 'imperial', decimals: 0, defaultFrom: 'GBP', defaultTo: 'JPY' },
  ]);
});

test('Erase all asks first, then leaves no stale setting on screen', async () => {
  await openApp('settings');
  await choose('Dark');
  await press('Erase all data');
  await press('Cancel');
  expect(control('Dark', 'radio')).toBeChecked();
  await press('Erase all data');
  await press('Erase');
  expect(control('System', 'radio')).toBeChecked();
  expect(screen.getByText('All data erased')).toBeOnTheScreen();
});

const pair = () => [settingsQuery.peek().defaultFrom, settingsQuery.peek().defaultTo];

test.each([
  ['de-DE', 'USD'],
  ['en-US', 'USD'],
  ['en-IN', 'INR'],
])('in %s the currency pair starts as EUR to %s', async (locale, code) => {
  setLocale(locale);
  await openApp('settings');
  expect(pair()).toEqual(['EUR', code]);
});

test('choosing one currency for both sides swaps them', async () => {
  setLocale('en-US');
  await openApp('settings');
  await select('Currency from', 'US dollar (USD)');
  expect(pair()).toEqual(['USD', 'EUR']);
});

test('a full database survives backup, erase and restore unchanged, and open screens follow', async () => {
  disk.replace(readFileSync(`${__dirname}/../../test/fixtures/version-2.db`));
  await openApp('lists');
  await press('Settings', 'tab');
  await press('Save a backup');
  await settle();
  const before = disk.tables();
  await press('Erase all data');
  await press('Erase');
  files.toPick = files.shared[0].content;
  expect(files.shared[0].uri).toMatch(/everyday-backup-2027-01-06\.json$/);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();

  await press('Restore a backup');
  expect(screen.getByText(/6 Jan 2027.* holds 3 lists, 20 notes, 5 saved runs/)).toHaveTextContent(
    /replace all the data in this app, which is now only history and settings/,
  );
  await press('Cancel');
  expect(disk.tables().notes).toEqual([]);

  await press('Restore a backup');
  await press('Restore');
  await settle();
  expect(disk.tables()).toEqual(before);
  expect(screen.getByText(/Last backup: 6 Jan 2027/)).toBeOnTheScreen();
  expect(control('Dark', 'radio')).toBeChecked();
  await press('Lists', 'tab');
  expect(screen.getByText('Errands 2')).toBeOnTheScreen();
});

test('a restore names the run on the stopwatch, in the backup and in what it replaces', async () => {
  await openApp('settings');
  act(() => void startWatch());
  await press('Save a backup');
  await settle();
  files.toPick = files.shared[0].content;
  await press('Restore a backup');
  expect(screen.getByText(/holds 1 run on the stopwatch, history/)).toHaveTextContent(
    /which is now 1 run on the stopwatch, history/,
  );
});

test('running clocks come back paused at their backed-up reading, and alerts follow', async () => {
  await openApp('settings');
  act(() => void [startWatch(), startTimer(600)]);
  await settle();
  moveClocks({ wall: 65_000, uptime: 65_000 });
  await press('Save a backup');
  await settle();
  expect(notifications.pending.size).toBe(1);

  moveClocks({ wall: 100_000, uptime: 100_000 });
  files.toPick = files.shared[0].content;
  await press('Restore a backup');
  await press('Restore');
  await settle();
  expect(notifications.pending.size).toBe(0);
  expect(sessionQuery.peek()).toMatchObject({ stoppedAtMs: 65_000 });
  expect(disk.tables().timers).toMatchObject([{ state: 'paused', remainingSec: 535 }]);
});

test('Home says that the device has the only copy once there is something to lose, and not again', async () => {
  const note = () => screen.queryByText(/only copy of your data/);
  await openApp();
  expect(note()).toBeNull();
  act(() => void createList('Packing', 'packing'));
  await settle();
  expect(note()).toBeOnTheScreen();
  await press('Got it');
  await restartApp();
  expect(note()).toBeNull();
});
