import fc from 'fast-check';
import { parse } from 'papaparse';
import { delaySince } from '@/lib/clock';
import reference from '@/test/reference/laps.json';
import { findExtremes, lapMs, markOf, shownLapMs } from '../rules/laps';
import { chartBars, summarise } from '../rules/statistics';
import { elapsedMs, lap, newWatch, start, stop } from '../rules/watch';
import { runAsCsv } from '../text/export';
import { paceText, signedTime, timeText } from '../text/time';

const moment = (ms) => ({ wall: 1_800_000_000_000 + ms, mono: 500 + ms });
const pressAt = (ms, delayMs = 0) => ({ now: moment(ms), delayMs });
const started = () => start(newWatch('run', moment(0)), pressAt(0));
const lapsAt = (splits) =>
  splits.reduce((watch, ms) => lap(watch, pressAt(Number(ms))), started()).laps;

describe.each(reference.cases)('$name', (race) => {
  const laps = lapsAt(race.splitsMs);

  test('gives its laps, splits and marks', () => {
    const marked = (mark) =>
      laps.flatMap((_, index) =>
        markOf(laps, index, findExtremes(laps)) === mark ? [String(index + 1)] : [],
      );
    const allEqual = race.fastestMs === race.slowestMs;
    expect(laps.map((each) => String(each.splitMs))).toEqual(race.splitsMs);
    expect(laps.map((_, index) => String(lapMs(laps, index)))).toEqual(race.lapsMs);
    expect(marked('fastest')).toEqual(allEqual ? [] : race.fastestLaps);
    expect(marked('slowest')).toEqual(allEqual ? [] : race.slowestLaps);
  });

  test('gives its statistics', () => {
    const { fastestIndex, slowestIndex, meanMs, medianMs, spreadMs } = summarise(laps);
    expect([lapMs(laps, fastestIndex), lapMs(laps, slowestIndex), medianMs].map(String)).toEqual([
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

test('the laps shown add up to the split shown', () => {
  const laps = lapsAt([1006, 2012, 3018]);
  expect(laps.map((_, index) => timeText(shownLapMs(laps, index)))).toEqual([
    '00:01.00',
    '00:01.01',
    '00:01.00',
  ]);
  expect(timeText(laps[2].splitMs)).toBe('00:03.01');
});

test('paused time is not counted', () => {
  const resumed = start(stop(started(), pressAt(5000)), pressAt(15_000));
  expect([elapsedMs(resumed, moment(15_000)), elapsedMs(resumed, moment(16_000))]).toEqual([
    5000, 6000,
  ]);
});

test('a press counts from when the finger landed, if its timestamp is believable', () => {
  const late = start(newWatch('run', moment(0)), pressAt(200, 200));
  expect(lap(late, pressAt(10_150, 150)).laps[0].splitMs).toBe(10_000);
  const now = moment(5000);
  expect(
    [now.mono - 200, now.mono + 1, now.mono - 1001, now.wall, NaN, undefined].map((stamp) =>
      delaySince(stamp, now),
    ),
  ).toEqual([200, 0, 0, 0, 0, 0]);
});

test('the chart of 1,000 laps keeps its one outlier', () => {
  const laps = lapsAt(
    Array.from({ length: 1000 }, (_, index) => (index + 1) * 1000 + (index >= 613 ? 9000 : 0)),
  );
  const { bars, lapsPerBar } = chartBars(laps, 50);
  expect([bars.length, lapsPerBar]).toEqual([50, 20]);
  expect(bars.filter((bar) => bar.overMs > 0)).toEqual([
    expect.objectContaining({ firstLap: 601, overMs: 8991 }),
  ]);
});

test.each(['.', ','])(
  'with decimal mark "%s", any lap name comes back from the CSV as text',
  (decimal) => {
    const names = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('=1+1', '+1', '-1', '@A1', 'a,"b";c', '🏃‍♀️'),
    );
    fc.assert(
      fc.property(names, (name) => {
        const csv = runAsCsv({ laps: [{ splitMs: 65_039, name }], totalMs: 65_039 }, decimal);
        const [, row] = parse(csv, { delimiter: decimal === ',' ? ';' : ',' }).data;
        expect(row[1]).toBe(/^[=+\-@]/.test(name) ? `'${name}` : name);
        expect([row[2], row[4]]).toEqual([`0:01:05${decimal}03`, `65${decimal}03`]);
      }),
    );
  },
);
