import fc from 'fast-check';
import { sampleDatabase } from '@/bench/sample-data';
import { deleteColour, paletteQuery } from '@/lib/colour/palette-store';
import { openStorage } from '@/lib/db/lifecycle';
import { save } from '@/lib/db/save';
import { addHistoryEntry, addPick, clearHistory } from '@/lib/history';
import { changeSettings, settingsQuery } from '@/lib/settings';
import { addZone, zonesQuery } from '@/lib/zones/store';
import { blankCountdown, saveCountdown } from '@/tools/countdowns/store';
import { setManualRate } from '@/tools/currency/store';
import { addItems, clearChecked, moveItem, setChecked } from '@/tools/lists/store/items';
import { createList, deleteList } from '@/tools/lists/store/lists';
import { itemsQuery, listsQuery } from '@/tools/lists/store/queries';
import { noteQuery, saveNote } from '@/tools/notes/store';
import { savedRunQuery, sessionQuery } from '@/tools/stopwatch/store/queries';
import { deleteRun } from '@/tools/stopwatch/store/runs';
import { recordMark, resetWatch, startWatch, stopWatch } from '@/tools/stopwatch/store/session';
import { startNewTimer, timersQuery } from '@/tools/timer/store';
import { disk } from './support/native/sqlite';

const item = (n) => itemsQuery('list-1').peek()[n % 5];
const savedRun = (n) => savedRunQuery(`run-${1 + (n % 2)}`);

const edits = {
  paste: (n) => addItems('list-1', `a${n}\nb\nc`),
  tick: (n) => setChecked(item(n), true),
  move: (n) => moveItem(item(n), 3),
  clearChecked: () => itemsQuery('list-1').peek().length > 12 && clearChecked('list-1'),
  newList: (n) => createList(`List ${n}`, 'todo'),
  deleteList: () => deleteList('list-2'),
  note: (n) => saveNote('note-1', `Draft ${n}`),
  start: () => startWatch(),
  lap: () => recordMark(),
  stop: () => stopWatch(),
  reset: () => resetWatch(),
  deleteRun: (n) => savedRun(n).peek() && deleteRun(savedRun(n).peek()),
  timer: (n) => startNewTimer('Tea', 60 + n),
  countdown: (n) => saveCountdown({ ...blankCountdown(), title: `Trip ${n}`, date: '2030-01-01' }),
  zone: (n) => addZone({ label: `Place ${n}`, ianaZone: 'UTC' }),
  rate: (n) =>
    setManualRate(
      { from: 'EUR', to: 'USD' },
      { fromCode: 'EUR', toCode: 'USD', rate: `${n + 1}`, rateDate: '2027-01-06' },
    ),
  sum: (n) => addHistoryEntry('calculator', `${n} + 0`, `${n}`),
  pick: (n) => addPick(['a', `${n}`], 'a'),
  clearHistory: () => clearHistory(),
  colour: () => paletteQuery.peek()[0] && deleteColour(paletteQuery.peek()[0]),
  settings: (n) => changeSettings({ decimals: n % 7 }),
};

/** Every row. New ids differ from run to run, so they are left out. */
const contents = () =>
  disk
    .rows("SELECT name FROM sqlite_master WHERE type = 'table'")
    .flatMap(({ name }) => disk.rows(`SELECT '${name}', * FROM ${name}`))
    .map((row) => JSON.stringify(row).replace(/[\da-f]{8}-[\da-f-]{27}|"id":\d+/g, ''))
    .sort();

async function launchOn(file) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 6), doNotFake: ['nextTick', 'queueMicrotask'] });
  disk.replace(file);
  await openStorage();
  const queries = [settingsQuery, listsQuery, sessionQuery, timersQuery, zonesQuery, paletteQuery];
  const keyed = [
    itemsQuery('list-1'),
    itemsQuery('list-2'),
    noteQuery('note-1'),
    savedRun(0),
    savedRun(1),
  ];
  await Promise.all([...queries, ...keyed].map((query) => query.load()));
}

/** Resolves to whether the edit, and all before it, were reported as stored. */
function make([name, n]) {
  jest.advanceTimersByTime(2000);
  edits[name](n);
  return save();
}

afterEach(() => jest.useRealTimers());

test('a kill at any point in a stream of edits leaves every finished edit, and no half-made one', async () => {
  const file = await sampleDatabase('small');
  const edit = fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat(99));
  const stream = fc.array(edit, { minLength: 25, maxLength: 25 });
  const killPoints = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 6, maxLength: 6 });
  const stoppedAt = new Set();
  await fc.assert(
    fc.asyncProperty(stream, killPoints, async (steps, kills) => {
      await launchOn(file);
      const stages = [contents()];
      for (const step of steps) {
        expect(await make(step)).toBe(true);
        stages.push(contents());
      }
      for (const calls of kills) {
        await launchOn(file);
        disk.killAfter(calls);
        // In bursts of one, two and three, so that some edits share a transaction.
        const stored = [];
        for (let burst = calls; stored.length < steps.length; burst += 1) {
          const next = steps.slice(stored.length, stored.length + 1 + (burst % 3));
          stored.push(...(await Promise.all(next.map(make))));
        }
        const finished = stored.filter(Boolean).length;
        disk.kill();
        expect(await openStorage()).toBe('ready');
        expect(contents()).toEqual(stages[finished]);
        stoppedAt.add(finished);
      }
    }),
    { numRuns: 20 },
  );
  expect(stoppedAt.size).toBeGreaterThan(15);
});
