import fc from 'fast-check';
import reference from '@/test/reference/laps.json';
import { sampleRun, swimSet } from '@/test/support/sample-runs';
import { compareRuns, gapsLapByLap } from '../rules/comparison';
import { comingStarts } from '../rules/phase';
import { plainPlan, plannedLaps } from '../rules/plan';
import { gapsToTarget, raceProgress, unfinishedMs } from '../rules/run';
import { chartBars, summarise } from '../rules/statistics';
import { meaningOfTap } from '../rules/tap';
import { averageMs, rankOf, withNewMark } from '../rules/timing';
import { findBestRuns, findTrends, summaryOf } from '../rules/trend';
import { metresIn } from '../rules/units';
import { elapsedMs, newWatch, readAtPress, start, stop } from '../rules/watch';
import { paceOver, raceText } from '../text/figures';
import { readDuration } from '../text/read-time';
import { clockText, paceText, signedTime, timeText } from '../text/time';

const moment = (ms) => ({ wall: 1_800_000_000_000 + ms, mono: 500 + ms, stay: 1 });
const pressAt = (ms, delayMs = 0) => ({ now: moment(ms), delayMs });
const ready = newWatch('run', plainPlan, moment(0));
const after = (watch, change, press) => ({ ...watch, ...change(watch, press) });
const timesOf = (run) => run.lanes.map(({ laps }) => laps.map((lap) => clockText(lap.ms)));
const ranksOf = (run) => run.lanes[0].laps.map((lap) => rankOf(run, lap));

describe.each(reference.cases)('$name', (race) => {
  const run = sampleRun({}, race.splitsMs);

  test('marks every fastest and slowest lap', () => {
    const marked = (rank) =>
      ranksOf(run).flatMap((each, index) => (each === rank ? [String(index + 1)] : []));
    const allEqual = race.fastestMs === race.slowestMs;
    expect(marked('fastest')).toEqual(allEqual ? [] : race.fastestLaps);
    expect(marked('slowest')).toEqual(allEqual ? [] : race.slowestLaps);
  });

  test('gives its statistics', () => {
    const { fastest, slowest, meanMs, medianMs, spreadMs } = summarise(run);
    expect([fastest.ms, slowest.ms, medianMs].map(String)).toEqual([
      race.fastestMs,
      race.slowestMs,
      race.medianMs,
    ]);
    expect(meanMs).toBeCloseTo(Number(race.meanMs), 5);
    expect(spreadMs).toEqual(
      race.sampleStdDevMs === null ? undefined : expect.closeTo(Number(race.sampleStdDevMs), 5),
    );
  });
});

test('figures and marks come from the laps as shown', () => {
  expect(timeText(averageMs(...sampleRun({}, [12_346]).lanes))).toBe('00:12.34');
  expect(ranksOf(sampleRun({}, [10_001, 20_009, 32_000]))).toEqual([
    'fastest',
    'fastest',
    'slowest',
  ]);
  expect(timesOf(sampleRun({}, [1006, 2012, 3018]))).toEqual([['0:01', '0:01.01', '0:01']]);
});

test.each([
  [3_661_000, '1:01:01.00'],
  [65_030, '01:05.03'],
  [999, '00:00.99'],
  [3_599_999, '59:59.99'],
  [90_000_000, '25:00:00.00'],
])('%d ms reads %s', (ms, text) => expect(timeText(ms)).toBe(text));

test('writes changes and paces', () => {
  expect([4740, -5530, 0, -2, 64_740, 600_000, 3_600_000].map(signedTime)).toEqual([
    '+4.74',
    '−5.53',
    '±0.00',
    '±0.00',
    '+1:04.74',
    '+10:00.00',
    '+1:00:00.00',
  ]);
  expect([176_870, 59_600, 20_000].map(paceText)).toEqual(['2:57', '1:00', '0:20']);
});

test('paused time is not counted', () => {
  const stopped = after(after(ready, start, pressAt(0)), stop, pressAt(5000));
  const resumed = after(stopped, start, pressAt(15_000));
  expect([15_000, 16_000].map((ms) => elapsedMs(resumed, moment(ms)))).toEqual([5000, 6000]);
});

test('a press counts from when the finger landed', () => {
  expect(readAtPress(after(ready, start, pressAt(200, 200)), pressAt(10_150, 150))).toBe(10_000);
});

test('the chart of 1,000 laps keeps its one outlier', () => {
  const run = sampleRun(
    {},
    Array.from({ length: 1000 }, (_, index) => (index + 1) * 1000 + (index >= 613 ? 9000 : 0)),
  );
  const { bars, lapsPerBar } = chartBars(run, summarise(run), 50);
  expect([bars.length, lapsPerBar]).toEqual([50, 20]);
  expect(bars.filter((bar) => bar.overMs > 0)).toEqual([
    expect.objectContaining({ firstLap: 601, overMs: 8990 }),
  ]);
});

test.each([
  ['tap', 0, [70_000, 200_000, 271_000], ['1:10', '1:11']],
  ['fixed', 90_000, [71_200, 231_000], ['1:11.20', '1:09.80']],
  ['fixed', 90_000, [70_000, { atMs: 100_000, go: true }, 171_000], ['1:10', '1:11']],
  ['every', 60_000, [65_000, 115_000, 172_000], ['1:05', '0:50', '0:52']],
])('under the rest rule "%s", no rest is in a rep', (rest, restMs, taps, reps) => {
  expect(timesOf(sampleRun({ kind: 'repeats', rest, restMs }, taps))).toEqual([reps]);
});

test('for 0.6 s after Finish, and after a rest ends, the button does nothing', () => {
  const watch = sampleRun({ kind: 'repeats', rest: 'fixed', restMs: 30_000 }, [10_000], {
    stoppedAtMs: null,
  });
  expect(
    [10_599, 10_600, 39_999, 40_000, 40_599, 40_600].map((ms) => meaningOfTap(watch, 0, ms)),
  ).toEqual(['ignored', 'go', 'go', 'ignored', 'ignored', 'mark']);
});

test('only a lap that Stop cut off is unfinished', () => {
  const fixed = { kind: 'repeats', rest: 'fixed', restMs: 30_000 };
  const runs = [
    [{}, []],
    [{}, [10_000]],
    [fixed, [10_000]],
    [fixed, [20_000]],
    [{ kind: 'finish' }, [10_000]],
  ];
  expect(
    runs.map(([plan, taps]) => unfinishedMs(sampleRun(plan, taps, { totalMs: 45_000 }))),
  ).toEqual([0, 35_000, 5000, 0, 0]);
});

test('in a group, all times count from each one’s own start', () => {
  expect(timesOf(swimSet())).toEqual([
    ['1:12.40', '1:14'],
    ['1:16.30', '1:15.10'],
  ]);
  expect(comingStarts(swimSet(), 176_000)).toEqual([
    { person: 0, number: 3, atMs: 180_000 },
    { person: 1, number: 3, atMs: 190_000 },
  ]);
});

test('a time recorded before its start is shown, and is nobody’s best', () => {
  const run = swimSet();
  const [lane] = withNewMark(run, { ...run.marks[0], id: 5, atMs: 170_000 }).lanes;
  expect([lane.laps[2].ms, lane.fastestMs, averageMs(lane)]).toEqual([6000, 72_400, 73_200]);
});

test('a new mark works out no earlier lap again', () => {
  const run = swimSet();
  const { lanes } = withNewMark(run, { ...run.marks[0], id: 5, atMs: 250_000 });
  expect(lanes[1]).toBe(run.lanes[1]);
  expect(lanes[0].laps[1]).toBe(run.lanes[0].laps[1]);
});

test('a finish line has no fastest or slowest', () => {
  expect(ranksOf(sampleRun({ kind: 'finish' }, [60_000, 60_000, 61_000])).filter(Boolean)).toEqual(
    [],
  );
});

describe('1,500 m on a 400 m track', () => {
  const race = { lapMetres: 400, raceMetres: 1500, targetMs: 72_000 };

  test('starts with a short lap, at the same pace and never the fastest', () => {
    const run = sampleRun(race, [54_000, 126_000, 198_000, 270_000]);
    for (const lap of run.lanes[0].laps) {
      expect(gapsToTarget(run.plan, lap)).toEqual({ lapMs: 0, totalMs: 0 });
      expect([paceOver(run.plan, lap.ms, lap.share), rankOf(run, lap)]).toEqual([
        '3:00',
        undefined,
      ]);
    }
  });

  test('gives laps to go and a projected finish', () => {
    expect(
      [[], [60_000], [60_000, 133_000]].map((taps) => raceProgress(sampleRun(race, taps))),
    ).toEqual([
      { lapsToGo: 4, projectedMs: 270_000 },
      { lapsToGo: 3, projectedMs: 300_000 },
      { lapsToGo: 2, projectedMs: 285_000 },
    ]);
  });
});

test('a whole number of lengths in yards never gains a sliver of a lap', () => {
  for (let lengths = 1; lengths <= 400; lengths += 1) {
    const [lapMetres, raceMetres] = [25, 25 * lengths].map((yards) => yards * metresIn.yd);
    expect(plannedLaps({ ...plainPlan, lapMetres, raceMetres })).toBe(lengths);
  }
});

test('the run that led at its last Lap and finished later is the slower', () => {
  const first = sampleRun({}, [9000], { totalMs: 25_000 });
  const second = sampleRun({}, [10_000], { totalMs: 22_600 });
  expect(gapsLapByLap(compareRuns(first, second))).toEqual([0, -1000, 2400]);
  expect(gapsLapByLap(compareRuns(sampleRun({}, [9000]), second))).toEqual([0, -1000, -13_600]);
  expect([false, true].map((finished) => raceText(first, second, finished))).toEqual([
    '1.00 ahead',
    '2.40 slower',
  ]);
});

test('a race that was stopped short says so beside its verdict', () => {
  const rival = sampleRun({}, [10_000, 20_000, 30_000]);
  expect(raceText(sampleRun({}, [9000], { totalMs: 12_000 }), rival, true)).toBe(
    '18.00 faster, 1 of 3 laps',
  );
});

test('a trend holds the runs of one plan, and one given up is not its best', () => {
  const plan = { kind: 'repeats', rest: 'fixed', restMs: 10_000, reps: 2 };
  const runs = [
    sampleRun(plan, [5000], { id: 'given up' }),
    sampleRun({ ...plan, targetMs: 70_000 }, [72_000, 154_000], { id: 'newest' }),
    sampleRun({ ...plan, reps: 1 }, [60_000], { id: 'another plan' }),
    sampleRun(plan, [70_000, 152_000], { id: 'best' }),
    sampleRun(plan, [75_000, 160_000], { id: 'first' }),
  ].map(summaryOf);
  const [trend, ...others] = findTrends(runs);
  expect([trend.runs.map(({ ms }) => ms), trend.changeMs, others]).toEqual([
    [75_000, 71_000, 72_000],
    -3000,
    [],
  ]);
  expect([...findBestRuns(runs)]).toEqual(['best']);
});

describe('a typed time', () => {
  test.each([
    '90',
    '1:30',
    ' 01 : 30 ',
    '0:01:30',
    '90 S',
    '90,0',
    '1:30.00',
    '1m30',
    '1 min 30 sec',
    `1'30"`,
    '１：３０',
  ])('"%s" is a minute and a half', (text) => expect(readDuration(text).value).toBe(90_000));

  test.each([
    '-5',
    '1:75',
    '1:3',
    '1:',
    '1 30',
    'soon',
    '1.5 min',
    '1h30',
    '1..5',
    '1:2:3:4',
    '999999',
  ])('"%s" gets a message', (text) =>
    expect(readDuration(text)).toEqual({ kind: expect.any(String), reason: expect.any(String) }),
  );

  test('reads back whatever the stopwatch writes', () => {
    fc.assert(
      fc.property(fc.nat(35_999_999), (hundredths) => {
        const ms = hundredths * 10;
        expect([timeText(ms), clockText(ms)].map((text) => readDuration(text).value)).toEqual([
          ms,
          ms,
        ]);
      }),
      { seed: 15 },
    );
  });
});

test('the lap that a rival ended with Stop is raced like its others', () => {
  const rival = sampleRun({}, [72_000, 144_000, 216_000], { totalMs: 288_000 });
  const abandoned = sampleRun({}, [80_000, 160_000], { totalMs: 200_000 });
  expect(raceText(abandoned, rival, true)).toBe('1:28.00 faster, 2 of 4 laps');
  expect(raceText(sampleRun({}, [70_000, 140_000, 210_000, 280_000]), rival, false)).toBe(
    '8.00 ahead',
  );
});

test('a rep that Stop ended counts when Repeats are compared', () => {
  const plan = { kind: 'repeats', rest: 'fixed', restMs: 90_000 };
  const slower = sampleRun(plan, [69_000], { totalMs: 259_000 });
  expect(compareRuns(slower, sampleRun(plan, [70_000], { totalMs: 230_000 })).gapMs).toBe(29_000);
});
