import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { openApp, restartApp } from './support/app';
import { disk } from './support/native/sqlite';

// Every later release must open this file whole. It is never regenerated.
const versionOne = readFileSync(`${__dirname}/fixtures/version-1.db`);

const shown = {
  '': 'Favourites',
  lists: 'Errands 1',
  notes: 'Memo 1',
  countdowns: 'Event',
  stopwatch: 'Warm-up',
  timer: 'Tea',
  palettes: 'Shade',
  'world-clock': 'Tokyo',
};

test('a version 1 database, with a row in every table, opens whole', async () => {
  disk.replace(versionOne);
  const before = disk.tables();
  expect(Object.values(before)).not.toContainEqual([]);
  const { pickerEntries, stopwatchLaps, stopwatchOptions, ...unmoved } = before;

  await openApp();
  expect(disk.tables()).toMatchObject(unmoved);
  expect(
    disk.rows(
      'SELECT pick.*, options FROM pickerEntries pick JOIN pickerLists list ON list.id = listId',
    ),
  ).toMatchObject(pickerEntries);
  expect(disk.rows('SELECT runId, atMs AS splitMs, name FROM stopwatchMarks')).toEqual(
    stopwatchLaps,
  );
  expect(
    disk.rows(
      'SELECT *, rivalId AS rivalRunId FROM stopwatchOptions JOIN stopwatchSession USING (id)',
    ),
  ).toMatchObject(stopwatchOptions);
  for (const [path, text] of Object.entries(shown)) {
    await restartApp(path);
    expect(screen.queryAllByText(new RegExp(text))).not.toEqual([]);
  }
});
