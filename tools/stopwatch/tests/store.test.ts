import fc from 'fast-check';
import { now } from '@/lib/clock';
import { enqueue } from '@/lib/db/connection';
import { openStorage } from '@/lib/db/lifecycle';
import { moveClocks } from '@/test/support/app';
import { disk } from '@/test/support/native/sqlite';
import { cutToHundredths, lastSplit, shownLapMs } from '../rules/laps';
import { elapsedMs, settleMs } from '../rules/watch';
import { runsQuery, savedRunQuery, sessionQuery } from '../store/queries';
import { removeLap } from '../store/runs';
import {
  noteActivity,
  noteClockChange,
  recordLap,
  resetWatch,
  startWatch,
  stopWatch,
  undoReset,
  undoStop,
} from '../store/session';

const written = () => enqueue(async () => undefined);
const elapsed = () => elapsedMs(sessionQuery.peek(), now());

async function relaunch() {
  await openStorage();
  await sessionQuery.load();
}

/** A stopwatch on a clock that nothing can disturb. */
class Ideal {
  time = 0;
  run = { zeroAt: 0, stoppedAt: 0, begun: false, splits: [] };
  lastStop = -Infinity;
  filed = [];
  undoable = undefined;
  get elapsed() {
    return this.run.stoppedAt ?? this.time - this.run.zeroAt;
  }
  get atRest() {
    return this.run.stoppedAt !== null && this.time - this.lastStop >= settleMs;
  }
}

function pass(ideal, ms, uptime = ms) {
  ideal.time += ms;
  moveClocks({ wall: ms, uptime });
}

async function kill(ideal, away) {
  await written();
  disk.kill();
  away();
  ideal.undoable = undefined;
  await relaunch();
}

const events = {
  wait: (ideal, ms) => pass(ideal, ms),
  tinyWait: (ideal, ms) => pass(ideal, ms % 700),
  start(ideal) {
    startWatch();
    if (!ideal.atRest) return;
    ideal.run = { ...ideal.run, zeroAt: ideal.time - ideal.elapsed, stoppedAt: null, begun: true };
    ideal.undoable = undefined;
  },
  stop(ideal) {
    stopWatch();
    if (ideal.run.stoppedAt !== null) return;
    ideal.run.stoppedAt = ideal.elapsed;
    ideal.lastStop = ideal.time;
  },
  lap(ideal) {
    recordLap();
    if (ideal.elapsed > (ideal.run.splits.at(-1) ?? 0)) ideal.run.splits.push(ideal.elapsed);
  },
  undoStop(ideal) {
    undoStop();
    if (ideal.run.begun) ideal.run.stoppedAt = null;
  },
  reset(ideal) {
    resetWatch();
    if (!ideal.run.begun || !ideal.atRest) return;
    ideal.filed.push(ideal.run);
    ideal.undoable = ideal.run;
    ideal.run = new Ideal().run;
  },
  undoReset(ideal) {
    undoReset();
    if (ideal.undoable) ideal.run = ideal.filed.pop();
    ideal.undoable = undefined;
  },
  merge(ideal, pick) {
    const { runId, laps } = sessionQuery.peek();
    if (laps.length === 0) return;
    const undo = removeLap(runId, laps[pick % laps.length]);
    if (pick % 3 === 0) undo();
    else ideal.run.splits.splice(pick % laps.length, 1);
  },
  sleep(ideal, ms) {
    noteActivity(false);
    pass(ideal, ms, 0);
    noteActivity(true);
  },
  changeClock(_ideal, ms) {
    moveClocks({ wall: (ms + 1000) * (ms % 2 ? 1 : -1) });
    noteClockChange();
  },
  kill: (ideal, ms) => kill(ideal, () => pass(ideal, ms)),
  reboot: (ideal, ms) => kill(ideal, () => pass(ideal, ms, -performance.now())),
};

const stories = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(events), 'start', 'lap', 'lap', 'wait', 'wait'),
    fc.nat(4_000_000),
  ),
  { minLength: 20, maxLength: 80 },
);

test('through any presses, undos, merges, sleeps, kills and clock changes, it agrees with an ideal stopwatch', async () => {
  await fc.assert(
    fc.asyncProperty(stories, async (story) => {
      await written();
      disk.replace();
      await relaunch();
      const ideal = new Ideal();
      for (const [event, amount] of story) {
        const before = elapsed();
        await events[event](ideal, amount);
        const { laps } = sessionQuery.peek();
        expect(elapsed()).toBe(ideal.elapsed);
        if (event !== 'reset') expect(elapsed()).toBeGreaterThanOrEqual(before);
        expect(laps.map((lap) => lap.splitMs)).toEqual(ideal.run.splits);
        expect(laps.reduce((sum, _, index) => sum + shownLapMs(laps, index), 0)).toBe(
          cutToHundredths(lastSplit(laps)),
        );
      }

      await events.kill(ideal, 0);
      const saved = await Promise.all(
        (await runsQuery.load()).map(({ id }) => savedRunQuery(id).load()),
      );
      const texts = (runs) => runs.map(String).sort();
      expect(
        texts(saved.map(({ totalMs, laps }) => [totalMs, laps.map((lap) => lap.splitMs)])),
      ).toEqual(texts(ideal.filed.map(({ stoppedAt, splits }) => [stoppedAt, splits])));
    }),
    { numRuns: 150 },
  );
});

test('a clock set back while the app is away never takes time off', async () => {
  await relaunch();
  startWatch();
  moveClocks({ wall: 10_000, uptime: 10_000 });
  noteActivity(false);
  moveClocks({ wall: -3_600_000, uptime: 4000 });
  noteActivity(true);
  expect(elapsed()).toBe(14_000);

  await kill({}, () => moveClocks({ wall: -3_600_000, uptime: -performance.now() }));
  expect(elapsed()).toBe(14_000);
});
