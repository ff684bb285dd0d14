import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { withDraft } from '@/lib/db/schema';
import { openApp, restartApp } from './support/app';
import { disk } from './support/native/sqlite';

// Every later release must open these files whole. They are never regenerated.
function storeFixture(version) {
  disk.replace(readFileSync(`${__dirname}/fixtures/version-${version}.db`));
  expect(Object.values(disk.tables())).not.toContainEqual([]);
  return disk.tables();
}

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

async function expectShown(texts) {
  const missing = [];
  for (const [path, text] of Object.entries(texts)) {
    await restartApp(path);
    const words = new RegExp(text);
    if (!screen.queryAllByText(words)[0] && !screen.queryAllByLabelText(words)[0])
      missing.push(text);
  }
  expect(missing).toEqual([]);
}

test('a version 1 database, with a row in every table, opens whole', async () => {
  const { pickerEntries, stopwatchLaps, stopwatchOptions, ...unmoved } = storeFixture(1);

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
  await expectShown(shown);
});

test('a version 2 database, with a row in every table, opens whole', async () => {
  const before = storeFixture(2);
  await openApp();
  expect(disk.tables()).toMatchObject(before);
  await expectShown({ ...shown, tip: '46.00', 'stopwatch/runs/run-group': 'Lane 2' });
});

test('the first two migrations still make the format of the version 2 file', async () => {
  const schema = 'SELECT name, sql FROM sqlite_master ORDER BY name';
  storeFixture(2);
  expect(await withDraft(2, (draft) => draft.getAllAsync(schema))).toEqual(disk.rows(schema));
});
