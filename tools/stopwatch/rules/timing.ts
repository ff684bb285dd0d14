import { lapsCovered, plannedLaps, type Plan } from './plan';

/** A tap: its time on the run's clock, in whole milliseconds, and whose it is. */
export type Mark = {
  /** Rises in the order that a run's marks were made. */
  id: number;
  atMs: number;
  person: number;
  /** It cut a timed rest short, and finished nothing. */
  go: boolean;
  name: string;
  /** The press had to start the app, so it was heard late. */
  approximate: boolean;
};

/** A lap, rep or place. Its times are as shown: cut to hundredths before they are subtracted. */
export type Lap = {
  mark: Mark;
  number: number;
  ms: number;
  /** From the person's own start, rests included. */
  splitMs: number;
  /** Of the person's laps so far, without rests. */
  sumMs: number;
  /** The rest before it. */
  restMs: number | null;
  changeMs: number | null;
  /** How much of a full lap it is. */
  share: number;
  /** It ended before it was due to start, so it counts from the finish before, or from zero. */
  early: boolean;
};

/** One person's part of a run. */
export type Lane = {
  person: number;
  name: string;
  startMs: number;
  laps: readonly Lap[];
  /** When the next lap starts, or started. Null until Go is tapped. */
  nextStartMs: number | null;
  lastMarkMs: number;
  // Running figures of the comparable laps, so that a tap never has to look through them.
  fastestMs: number;
  slowestMs: number;
  comparableCount: number;
  comparableMs: number;
};

/** Only the plan and the marks are stored. The lanes follow from them. */
export type Timing = { plan: Plan; marks: readonly Mark[]; lanes: readonly [Lane, ...Lane[]] };

export type Rank = 'fastest' | 'slowest';

export const maxMarks = 10_000;

/** Hundredths are cut, not rounded. */
export function cutToHundredths(ms: number): number {
  return Math.floor(ms / 10) * 10;
}

/** For averages and targets, which are worked out rather than timed. */
export function roundToHundredths(ms: number): number {
  return Math.round(ms / 10) * 10;
}

/** A race's short first lap, and a rep with no true start, are in no statistic. */
export function isComparable(lap: Lap): boolean {
  return lap.share === 1 && !lap.early;
}

function startAfter(plan: Plan, lane: Lane, finishMs: number): number | null {
  switch (plan.rest) {
    case 'none':
      return finishMs;
    case 'tap':
      return null;
    case 'fixed':
      return finishMs + plan.restMs;
    case 'every':
      return Math.max(finishMs, lane.startMs + lane.laps.length * plan.restMs);
  }
}

function lapEndedBy(mark: Mark, plan: Plan, lane: Lane, dueMs: number): Lap {
  const previous = lane.laps.at(-1);
  const previousEndMs = cutToHundredths(previous?.mark.atMs ?? 0);
  const early = mark.atMs < dueMs;
  const startMs = early ? previousEndMs : cutToHundredths(dueMs);
  const endMs = cutToHundredths(mark.atMs);
  const ms = endMs - startMs;
  const share = previous ? 1 : lapsCovered(plan, 1);
  return {
    mark,
    number: lane.laps.length + 1,
    ms,
    splitMs: endMs < lane.startMs ? endMs : endMs - lane.startMs,
    sumMs: (previous?.sumMs ?? 0) + ms,
    restMs: previous && plan.rest !== 'none' ? startMs - previousEndMs : null,
    changeMs: previous && isComparable(previous) && !early ? ms - previous.ms : null,
    share,
    early,
  };
}

/** The marks are in order of time, and none is earlier than the lane's last. */
function extendLane(plan: Plan, from: Lane, marks: readonly Mark[]): Lane {
  const laps = from.laps.slice();
  const lane = { ...from, laps };
  for (const mark of marks) {
    lane.lastMarkMs = mark.atMs;
    // Under Until I tap, taps alternate, so moving a wrong one puts both people's right.
    if (lane.nextStartMs === null || mark.go) {
      lane.nextStartMs = Math.min(lane.nextStartMs ?? Infinity, mark.atMs);
      continue;
    }
    const lap = lapEndedBy(mark, plan, lane, lane.nextStartMs);
    laps.push(lap);
    lane.nextStartMs = startAfter(plan, lane, mark.atMs);
    if (isComparable(lap)) {
      lane.fastestMs = Math.min(lane.fastestMs, lap.ms);
      lane.slowestMs = Math.max(lane.slowestMs, lap.ms);
      lane.comparableCount += 1;
      lane.comparableMs += lap.ms;
    }
  }
  return lane;
}

function deriveLane(plan: Plan, marks: readonly Mark[], person: number): Lane {
  const startMs = person * plan.startGapMs;
  return extendLane(
    plan,
    {
      person,
      name: plan.names[person] ?? '',
      startMs,
      laps: [],
      nextStartMs: startMs,
      lastMarkMs: 0,
      fastestMs: Infinity,
      slowestMs: -Infinity,
      comparableCount: 0,
      comparableMs: 0,
    },
    marks
      .filter((mark) => mark.person === person)
      .sort((first, second) => first.atMs - second.atMs || first.id - second.id),
  );
}

function eachLane(plan: Plan, make: (person: number) => Lane): Timing['lanes'] {
  return [make(0), ...plan.names.slice(1).map((_, index) => make(index + 1))];
}

export function timingOf(plan: Plan, marks: readonly Mark[]): Timing {
  return { plan, marks, lanes: eachLane(plan, (person) => deriveLane(plan, marks, person)) };
}

function laneOf({ lanes }: Timing, person: number): Lane {
  return lanes[person] ?? lanes[0];
}

/** Works out only the new mark, unless it comes out of order. Other lanes are left as they are. */
export function withNewMark(timing: Timing, mark: Mark): Timing {
  const { plan } = timing;
  const marks = timing.marks.concat(mark);
  const own = laneOf(timing, mark.person);
  const lane =
    mark.atMs < own.lastMarkMs
      ? deriveLane(plan, marks, mark.person)
      : extendLane(plan, own, [mark]);
  const lanes = eachLane(plan, (person) => (person === own.person ? lane : laneOf(timing, person)));
  return { plan, marks, lanes };
}

export function lastMarkMs({ lanes }: Timing): number {
  return Math.max(...lanes.map((lane) => lane.lastMarkMs));
}

/** The lap that the newest mark ended. A Go ends none. */
export function latestLap(timing: Timing): Lap | undefined {
  const mark = timing.marks.at(-1);
  const lap =
    mark && laneOf(timing, mark.person).laps.findLast((each) => each.mark.atMs <= mark.atMs);
  return lap?.mark === mark ? lap : undefined;
}

/** A finish, and the Go that ended the rest after it. They are removed together. */
export function withItsGo(timing: Timing, mark: Mark): Mark[] {
  const { laps } = laneOf(timing, mark.person);
  const index = laps.findIndex((lap) => lap.mark.id === mark.id);
  const nextMs = index < 0 ? mark.atMs : (laps[index + 1]?.mark.atMs ?? Infinity);
  return timing.marks.filter(
    ({ id, person, atMs }) =>
      id === mark.id || (person === mark.person && atMs > mark.atMs && atMs < nextMs),
  );
}

export function isDone(plan: Plan, lane: Lane): boolean {
  return lane.laps.length >= (plannedLaps(plan) ?? Infinity);
}

export function isComplete({ plan, lanes }: Timing): boolean {
  return lanes.every((lane) => isDone(plan, lane));
}

export function countLaps({ lanes }: Timing): number {
  return lanes.reduce((count, lane) => count + lane.laps.length, 0);
}

/** Among the person's own laps. Every tied lap is marked, and none is when all are equal. */
export function rankOf(timing: Timing, lap: Lap): Rank | undefined {
  const { fastestMs, slowestMs } = laneOf(timing, lap.mark.person);
  const rank = lap.ms === fastestMs ? 'fastest' : lap.ms === slowestMs ? 'slowest' : undefined;
  return rank && fastestMs < slowestMs && timing.plan.kind !== 'finish' && isComparable(lap)
    ? rank
    : undefined;
}

/** To the nearest hundredth. */
export function averageMs(...lanes: readonly Lane[]): number | undefined {
  const count = lanes.reduce((sum, lane) => sum + lane.comparableCount, 0);
  const totalMs = lanes.reduce((sum, lane) => sum + lane.comparableMs, 0);
  return count > 0 ? roundToHundredths(totalMs / count) : undefined;
}

export function gapToWinner({ laps }: Lane, place: Lap): number {
  return place.splitMs - (laps[0] ?? place).splitMs;
}
