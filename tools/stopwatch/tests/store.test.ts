import fc from 'fast-check';
import { now, watchClock } from '@/lib/clock';
import { enqueue } from '@/lib/db/connection';
import { eraseAllData, openStorage } from '@/lib/db/lifecycle';
import { versionOne } from '@/lib/db/migrations/version-1';
import { lastRefused, save, saveFailed } from '@/lib/db/save';
import { moveClocks, setActivity } from '@/test/support/app';
import { IdealStopwatch, tableOf } from '@/test/support/ideal-stopwatch';
import { disk } from '@/test/support/native/sqlite';
import { sampleRun } from '@/test/support/sample-runs';
import { maxMarks, timingOf } from '../rules/timing';
import { summaryOf } from '../rules/trend';
import { canUndoStop, elapsedMs, isRunning } from '../rules/watch';
import { stopwatchBackup } from '../store/backup';
import { countLastLap, insertMark, moveMark, removeMark, undoMark } from '../store/marks';
import { currentOptions } from '../store/options';
import { changePlan, continueRun } from '../store/plan';
import { runsQuery, savedRunQuery, sessionQuery } from '../store/queries';
import { deleteRun } from '../store/runs';
import {
  loadStopwatch,
  recordMark,
  renewAnchor,
  resetWatch,
  startWatch,
  stopWatch,
  undoReset,
  undoStop,
} from '../store/session';

const written = () => enqueue(async () => undefined);
const session = () => sessionQuery.peek();
const elapsed = () => elapsedMs(session(), now());
const timesOf = ({ lanes }) => lanes.map(({ laps }) => laps.map((lap) => lap.ms));
const pass = (ms, uptime = ms) => moveClocks({ wall: ms, uptime });

let stopWatching;
afterEach(() => stopWatching?.());

async function launch() {
  stopWatching?.();
  await openStorage();
  await loadStopwatch();
  stopWatching = watchClock(renewAnchor);
}

async function kill(meanwhile?) {
  await written();
  disk.kill();
  meanwhile?.();
  await launch();
}

function runLaps(...lapsMs) {
  startWatch();
  for (const ms of lapsMs) {
    pass(ms);
    recordMark();
  }
}

function fileRun() {
  const { runId } = session();
  stopWatch();
  pass(1000);
  resetWatch();
  return savedRunQuery(runId).load();
}

const inBoth = (action, name) => (ideal) => {
  action();
  ideal[name]();
};

/** Each of these lets `ms` pass. */
const delays = {
  wait: (ms) => pass(ms),
  async sleep(ms) {
    await setActivity('background');
    pass(ms, 0);
    await setActivity('active');
  },
  kill: (ms) => kill(() => pass(ms)),
  reboot: (ms) => kill(() => pass(ms, -performance.now())),
};

const events = {
  start: inBoth(startWatch, 'start'),
  stop: inBoth(stopWatch, 'stop'),
  undoStop: inBoth(undoStop, 'undoStop'),
  undoStopAndRegret: () => undoStop()?.(),
  reset: inBoth(resetWatch, 'reset'),
  undoReset: inBoth(undoReset, 'undoReset'),
  tap(ideal, pick) {
    const person = pick % session().lanes.length;
    const insist = pick % 5 === 0;
    const { recordAnyway } = recordMark({ person });
    if (insist) recordAnyway?.();
    ideal.tap(person, insist);
  },
  undoMark(ideal, pick) {
    const { taps } = ideal.run;
    const redo = undoMark();
    ideal.setTaps(taps.slice(0, -1));
    if (pick % 3 > 0) return;
    redo?.();
    ideal.setTaps(taps);
  },
  /** A group's mark is moved, and a lap or place is removed. */
  mend(ideal, pick) {
    const { runId, marks, lanes, plan } = session();
    const { taps } = ideal.run;
    const [index, person] = [pick % marks.length, (pick >> 4) % lanes.length];
    if (marks.length === 0 || plan.kind === 'repeats') return;
    const moves = plan.kind === 'group';
    const undo = moves ? moveMark(runId, marks[index], person) : removeMark(runId, marks[index]);
    ideal.setTaps(
      taps.flatMap((tap, at) => (at !== index ? tap : moves ? { ...tap, person } : [])),
    );
    if (pick % 3 > 0) return;
    undo();
    ideal.setTaps(taps);
  },
  async continueRun(ideal, pick) {
    const index = pick % ideal.filed.length;
    if (ideal.filed.length === 0) return;
    continueRun(await savedRunQuery(ideal.filed[index].id).load());
    ideal.continueRun(index);
  },
  changeClock(_ideal, ms) {
    moveClocks({ wall: (ms + 1000) * (ms % 2 ? 1 : -1) });
    renewAnchor();
  },
};

const plans = fc.record({
  rest: fc.constantFrom('none', 'tap', 'fixed', 'every'),
  restMs: fc.constantFrom(1000, 30_000),
  reps: fc.constantFrom(null, 1, 3),
  names: fc.constantFrom(['Ana', 'Bo'], ['Ana', 'Bo', 'Cy']),
  startGapMs: fc.constantFrom(0, 10_000),
  lapMetres: fc.constant(400),
  raceMetres: fc.constantFrom(null, 1500),
});

const stories = fc.array(
  fc.record({
    event: fc.constantFrom(...Object.keys(events), 'start', 'start', ...Array(10).fill('tap')),
    pick: fc.nat(4_000_000),
    delay: fc.constantFrom(...Object.keys(delays), ...Array(16).fill('wait')),
    ms: fc.oneof(fc.nat(700), fc.nat(40_000), fc.nat(40_000), fc.nat(4_000_000)),
  }),
  { minLength: 30, maxLength: 70 },
);

test.each(['laps', 'repeats', 'group', 'finish'])(
  'as "%s", through any taps, undos, moves, sleeps, kills and clock changes, it agrees with an ideal stopwatch',
  async (kind) => {
    let mostMarks = 0;
    await fc.assert(
      fc.asyncProperty(plans, stories, async (plan, story) => {
        await kill(() => disk.replace());
        const ideal = new IdealStopwatch(changePlan({ ...plan, kind }).plan);
        for (const { event, pick, delay, ms } of story) {
          ideal.run.id = session().runId;
          await events[event](ideal, pick);
          await delays[delay](ms);
          ideal.time += ms;
          ideal.undoable &&= delay === 'wait' || delay === 'sleep';
          expect([elapsed(), timesOf(session())]).toEqual([ideal.elapsed, tableOf(ideal.run)]);
          expect(session().lanes).toEqual(timingOf(session().plan, session().marks).lanes);
          mostMarks = Math.max(mostMarks, session().marks.length);
        }

        await kill();
        const listed = await runsQuery.load();
        expect(listed).toHaveLength(ideal.filed.length);
        for (const filed of ideal.filed) {
          const saved = await savedRunQuery(filed.id).load();
          expect([saved.totalMs, timesOf(saved)]).toEqual([filed.stoppedAt, tableOf(filed)]);
          expect(listed).toContainEqual(summaryOf(saved));
        }
      }),
      { numRuns: 40, seed: 15, endOnFailure: true },
    );
    expect(mostMarks).toBeGreaterThan(8);
  },
);

describe('a version 1 stopwatch', () => {
  async function upgrade(rows) {
    disk.replace();
    disk.rows(`${versionOne} PRAGMA user_version = 1; ${rows}`);
    await launch();
  }

  test('opens whole as Laps, and is still running', async () => {
    await upgrade(`
      INSERT INTO stopwatchSession VALUES (1, 'live', 5, 30000, ${Date.now() - 60_000}, 1e12, NULL);
      INSERT INTO stopwatchOptions VALUES (1, 'lap', 1, 3, 1609.344, 'mile', 72000, 'old');
      INSERT INTO stopwatchRuns VALUES ('old', 'Tuesday', 2, 25000, 400, 'km', 11000), ('bare', '', 1, 900, NULL, 'km', NULL);
      INSERT INTO stopwatchLaps VALUES ('live', 20000, ''), ('live', 9000, 'Hill'), ('old', 10009, 'Out'), ('old', 22019, '');`);
    expect([elapsed(), isRunning(session()), timesOf(session())]).toEqual([
      90_000,
      true,
      [[9000, 11_000]],
    ]);
    expect(session()).toMatchObject({
      rivalId: 'old',
      marks: [{ name: 'Hill' }, { name: '' }],
      plan: {
        kind: 'laps',
        lapMetres: 1609.344,
        lapUnit: 'mi',
        paceUnit: 'mile',
        targetMs: 72_000,
      },
    });
    expect(currentOptions()).toMatchObject({
      bigFigure: 'lap',
      beep: true,
      countInSec: 3,
      speak: false,
    });

    const old = sampleRun(
      { lapMetres: 400, targetMs: 11_000 },
      [{ atMs: 10_009, name: 'Out' }, 22_019],
      {
        id: 'old',
        name: 'Tuesday',
        startedAt: 2,
        totalMs: 25_000,
      },
    );
    const bare = sampleRun({}, [], { id: 'bare', startedAt: 1, totalMs: 900 });
    expect(await savedRunQuery('old').load()).toEqual(old);
    expect(await runsQuery.load()).toEqual([old, bare].map(summaryOf));
  });

  test('keeps a target that was set before any run', async () => {
    await upgrade(
      "INSERT INTO stopwatchOptions VALUES (1, 'total', 0, 0, NULL, 'km', 72000, NULL)",
    );
    runLaps(5000);
    expect([session().plan.targetMs, timesOf(session())]).toEqual([72_000, [[5000]]]);
  });
});

describe('once open', () => {
  beforeEach(launch);

  test('a clock set back while the app is away never takes time off', async () => {
    runLaps(10_000);
    await setActivity('background');
    pass(-3_600_000, 4000);
    await setActivity('active');
    expect(elapsed()).toBe(14_000);

    await kill(() => pass(-3_600_000, -performance.now()));
    expect(elapsed()).toBe(14_000);
  });

  test('sleep counts when the screens are rebuilt and the return is never heard', () => {
    runLaps(75_000);
    stopWatching();
    pass(29 * 60_000, 0);
    stopWatching = watchClock(renewAnchor);
    expect(elapsed()).toBe(30 * 60_000 + 15_000);
  });

  test('leaving with a stopped stopwatch writes nothing', async () => {
    runLaps(1000);
    stopWatch();
    await written();
    disk.setFull(true);
    const { writesTried } = disk;
    await delays.sleep(5000);
    expect([disk.writesTried, saveFailed.get()]).toEqual([writesTried, false]);
    disk.setFull(false);
    undoStop();
    expect(elapsed()).toBe(6000);
  });

  test('a running stopwatch outlives no Erase, at whatever moment the app leaves', async () => {
    runLaps(1000);
    const erasing = eraseAllData();
    for (let turn = 0; turn < 200; turn += 1) {
      renewAnchor();
      await new Promise(process.nextTick);
    }
    expect(await erasing).toBe('erased');
    await kill();
    expect([session().startedAt, disk.rows('SELECT * FROM stopwatchSession')]).toEqual([null, []]);
  });

  test('an Undo fired twice acts once', async () => {
    runLaps(1000, 2000);
    const run = await fileRun();
    for (const remove of [() => deleteRun(run), () => removeMark(run.id, run.marks[0])]) {
      const undo = remove();
      undo();
      undo();
    }
    await written();
    expect([saveFailed.get(), lastRefused.get()]).toEqual([false, undefined]);
    await kill();
    expect(await savedRunQuery(run.id).load()).toEqual(run);
  });

  test('on a full disk, a run whose Reset was undone is neither listed nor deleted', async () => {
    runLaps(1000, 2000);
    const run = await fileRun();
    disk.setFull(true);
    undoReset();
    expect(await runsQuery.load()).toEqual([]);
    deleteRun(run);
    disk.setFull(false);
    await save();
    await kill();
    expect(timesOf(session())).toEqual([[1000, 2000]]);
  });

  test('a late Undo makes no lap of no time, and reaches a run that was reset meanwhile', async () => {
    runLaps(1000, 2000, 500);
    const { runId: id } = stopWatch();
    const [redoLast, redoSecond] = [undoMark(), undoMark()];
    countLastLap({ id, totalMs: 3500 });
    redoLast();
    pass(1000);
    resetWatch();
    redoSecond();
    await savedRunQuery(id).load();
    await kill();
    expect(timesOf(await savedRunQuery(id).load())).toEqual([[1000, 2000, 500]]);
  });

  test('a false Finish is removed with its Go', () => {
    changePlan({ kind: 'repeats', rest: 'tap' });
    runLaps(5000, 1000, 64_000, 30_000, 71_000);
    removeMark(session().runId, session().marks[0]);
    expect(timesOf(session())).toEqual([[70_000, 71_000]]);
  });

  test('a plan that is unsound, or would spoil the times taken, is refused', () => {
    const names = ['Ana', 'Bo'];
    for (const bad of [{ kind: 'group' }, { kind: 'repeats', rest: 'every', restMs: 0 }])
      expect(changePlan(bad)).toBeUndefined();
    changePlan({ kind: 'group', names });
    runLaps(5000);
    for (const bad of [
      { kind: 'laps' },
      { rest: 'tap' },
      { names: ['Bo', 'Ana'] },
      { names: ['Ana'] },
    ])
      expect(changePlan(bad)).toBeUndefined();
    expect(timesOf(changePlan({ names: ['Anna', 'Bo', 'Cy'] }))).toEqual([[5000], [], []]);
  });

  test('a full run takes no more marks, and runs on', () => {
    continueRun(sampleRun({ kind: 'finish' }, Array(maxMarks - 1).fill(1000)));
    startWatch();
    expect([recordMark().kind, recordMark().kind]).toEqual(['lap', 'full']);
    insertMark(session().runId, 500);
    expect([session().marks.length, isRunning(session())]).toEqual([maxMarks, true]);
  });

  test('a running clock comes back from a backup paused at its reading', async () => {
    runLaps(1000);
    pass(4000);
    stopwatchBackup.bank();
    const pausing = stopwatchBackup.pauseAt(Date.now());
    await kill(() => {
      pass(86_400_000);
      pausing.forEach(([sql, ...values]) => disk.rows(sql, values));
    });
    expect([elapsed(), isRunning(session()), canUndoStop(session())]).toEqual([5000, false, false]);
    runLaps(1000);
    expect(timesOf(session())).toEqual([[1000, 5000]]);
  });
});
