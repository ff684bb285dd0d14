import { screen } from '@testing-library/react-native';
import { sampleDatabase } from '@/bench/sample-data';
import { openApp, press, restartApp } from './support/app';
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
  const file = disk.bytes();
  expect([...Object.values(traces), 'Choice'].filter((text) => file.includes(text))).toEqual([]);
});
