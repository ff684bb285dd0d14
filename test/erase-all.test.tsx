import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { sampleDatabase } from '@/bench/sample-data';
import { enqueue } from '@/lib/db/connection';
import { eraseAllData, onErase } from '@/lib/db/lifecycle';
import { addPick } from '@/lib/history';
import { renewAnchor } from '@/tools/stopwatch/store/session';
import { hasControl, openApp, press, restartApp, setActivity, settle } from './support/app';
import { disk } from './support/native/sqlite';

let filled;
beforeAll(async () => {
  filled = await sampleDatabase('small');
});

const traces = { lists: 'Errands', notes: 'Memo', countdowns: 'Event 1' };

test('acceptance 12: after Erase all and a restart, lists, notes, countdowns and history are empty', async () => {
  disk.replace(filled);
  await openApp();
  for (const [tool, text] of Object.entries(traces)) {
    await restartApp(tool);
    expect(screen.queryAllByText(new RegExp(text))).not.toEqual([]);
  }
  await restartApp('settings');
  await press('Erase all data');
  await press('Erase');
  for (const [tool, text] of Object.entries(traces)) {
    await restartApp(tool);
    expect(screen.queryAllByText(new RegExp(text))).toEqual([]);
  }
  expect(disk.rows('SELECT id FROM historyEntries UNION ALL SELECT id FROM pickerEntries')).toEqual(
    [],
  );
  expect([...Object.values(traces), 'Choice'].filter(disk.holds)).toEqual([]);
});

test('a running stopwatch that is saved at any point of an erase does not outlive it', async () => {
  await openApp('stopwatch');
  await press('Start');
  const stopListening = onErase(renewAnchor);
  await act(async () => {
    const erasing = eraseAllData();
    for (let job = 0; job < 30; job += 1) await enqueue(async () => renewAnchor());
    expect(await Promise.race([erasing, 'still erasing'])).toBe('erased');
  });
  stopListening();
  await setActivity('background');
  expect(disk.tables().stopwatchSession).toEqual([]);
  await restartApp('stopwatch');
  expect(hasControl('Start')).toBe(true);
});

test('picks store their list once, and Clear history gives its space back, in an upgraded file too', async () => {
  disk.replace(readFileSync(`${__dirname}/fixtures/version-1.db`));
  await openApp('settings');
  const fileSize = () =>
    disk.rows('SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size')[0]
      .size;
  const before = fileSize();
  const options = Array.from({ length: 5000 }, (_, at) => `Raffle ticket ${at}`);
  act(() => options.slice(0, 20).forEach((option) => addPick(options, option)));
  await settle();
  expect((fileSize() - before) / JSON.stringify(options).length).toBeCloseTo(1, 0);

  await press('Clear history');
  await press('Clear');
  expect(fileSize()).toBeLessThanOrEqual(before);
  expect(disk.holds('Raffle')).toBe(false);
});
