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
  const tables = disk
    .rows("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(({ name }) => name);
  const readAll = () => tables.map((table) => disk.rows(`SELECT * FROM ${table}`));
  const before = readAll();
  expect(before.filter((rows) => rows.length === 0)).toEqual([]);

  await openApp();
  expect(readAll()).toMatchObject(before);
  for (const [path, text] of Object.entries(shown)) {
    await restartApp(path);
    expect(screen.queryAllByText(new RegExp(text))).not.toEqual([]);
  }
});
