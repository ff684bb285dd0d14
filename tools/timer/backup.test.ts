import { withDatabase } from '@/lib/db/connection';
import { openStorage } from '@/lib/db/lifecycle';
import { save } from '@/lib/db/save';
import { disk } from '@/test/support/native/sqlite';
import { system } from '@/test/support/native/system';
import { timerBackup } from './backup';
import { startNewTimer, timersQuery } from './store';

afterEach(() => jest.useRealTimers());

test('a backup’s running timers are paused at their reading, whatever the clocks did', async () => {
  jest.useFakeTimers({ now: 1.8e12, doNotFake: ['nextTick', 'queueMicrotask'] });
  system.installed = true;
  await openStorage();
  await timersQuery.load();
  startNewTimer('Tea', 5);
  startNewTimer('Rice', 600);
  jest.advanceTimersByTime(10_500);
  jest.setSystemTime(Date.now() + 3_600_000);
  timerBackup.bank();
  const savedAt = Date.now();
  jest.advanceTimersByTime(86_400_000);

  await save(...(await withDatabase(async (db) => timerBackup.pauseAt(savedAt, db))));
  expect(disk.rows('SELECT state, remainingSec, anchorBootId FROM timers')).toEqual([
    { state: 'done', remainingSec: 0, anchorBootId: null },
    { state: 'paused', remainingSec: 589.5, anchorBootId: null },
  ]);
});
