import { plural } from '@/lib/text/plural';
import type { Turn } from '../live/dial';
import type { Format } from '../live/formats';
import { countingFrom, type LiveClock } from '../live/live-clock';
import type { Stopwatch } from '../live/use-stopwatch';
import type { Phase } from '../rules/phase';
import { plannedLaps } from '../rules/plan';
import { averageMs, cutToHundredths, type Timing } from '../rules/timing';
import { lapTitle } from '../text/kinds';
import { timeText } from '../text/time';

export type Readout = { label: string; clock: LiveClock; testID: string; format?: Format };

export type Readouts = { big: Readout; small: Readout; caption: string; turn: Turn };

const minute = 60_000;

export function totalReadout(clock: LiveClock): Readout {
  return { label: 'Total', clock, testID: 'elapsed' };
}

/** What is under way: "Lap 8", "Rep 3 of 8", "Rest", "7 finished" or "6 people". */
export function statusText({ plan, marks, lanes }: Timing, phase: Phase): string {
  if (plan.kind === 'finish') return `${marks.length} finished`;
  if (plan.kind === 'group') return plural(lanes.length, 'person', 'people');
  if (phase.kind === 'rest') return 'Rest';
  const planned = plannedLaps(plan) ?? 0;
  return lapTitle(plan, phase.number) + (phase.number <= planned ? ` of ${planned}` : '');
}

/** The times of one person's laps or reps, for the face and the big display. */
export function readouts(
  { session, options }: Stopwatch,
  phase: Phase,
  clock: LiveClock,
): Readouts {
  const [lane] = session.lanes;
  const last = lane.laps.at(-1);
  const total = totalReadout(clock);
  const since = countingFrom(
    clock,
    phase.kind === 'waiting' ? lane.startMs : cutToHundredths(phase.sinceMs),
  );
  const label = statusText(session, phase);

  if (phase.kind === 'rest') {
    const { sinceMs, untilMs } = phase;
    const next = statusText(session, { ...phase, kind: 'lap' });
    return {
      big: {
        label: untilMs === null ? `Rest · ${next} next` : `Rest · ${next} in`,
        clock: untilMs === null ? since : countingFrom(clock, untilMs),
        testID: 'rest',
        format: 'brief',
      },
      small: total,
      caption: `Average ${timeText(averageMs(lane) ?? 0)}`,
      turn: {
        clock: since,
        periodMs: untilMs === null ? minute : untilMs - sinceMs,
        swept: 'violet',
      },
    };
  }
  const lap = { label, clock: since, testID: 'current-lap' };
  const lapIsBig = session.plan.kind === 'repeats' || options.bigFigure === 'lap';
  return {
    big: lapIsBig ? lap : total,
    small: lapIsBig ? total : lap,
    caption: last ? `Last ${timeText(last.ms)}` : '',
    turn: {
      clock: since,
      periodMs: session.plan.targetMs ?? (last?.ms || minute),
      fastestMs: lane.comparableCount > 0 ? lane.fastestMs : undefined,
      swept: 'yellow',
    },
  };
}
