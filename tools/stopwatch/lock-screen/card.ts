import type { Moment } from '@/lib/clock';
import type { LockScreenCard } from '@/lib/device/lock-screen';
import { phaseOf } from '../rules/phase';
import { needsHoldToStop } from '../rules/plan';
import { latestLap } from '../rules/timing';
import { isRunning, readingMs, type Watch } from '../rules/watch';
import { kinds, lapTitle } from '../text/kinds';
import { timeText } from '../text/time';

export type ButtonId = 'mark' | 'stop' | 'resume';

type Button = { id: ButtonId; label: string };

/** A group has none, since the user always picks the person. */
function markLabel(watch: Watch, now: Moment): string | undefined {
  if (watch.plan.kind !== 'repeats')
    return { laps: 'Lap', finish: 'Finisher', group: undefined }[watch.plan.kind];
  const { kind, untilMs } = phaseOf(watch.plan, watch.lanes[0], readingMs(watch, now));
  if (kind !== 'rest') return 'Finish';
  // Nothing runs to change the label when a timed rest ends by itself.
  return untilMs === null ? 'Go' : 'Go / Finish';
}

export function buttonsOf(watch: Watch, now: Moment): Button[] {
  if (!isRunning(watch)) return watch.startedAt === null ? [] : [{ id: 'resume', label: 'Resume' }];
  const label = markLabel(watch, now);
  const buttons: Button[] = label ? [{ id: 'mark', label }] : [];
  return needsHoldToStop(watch.plan) ? buttons : [...buttons, { id: 'stop', label: 'Stop' }];
}

function lastLapText(watch: Watch): string {
  // A Go makes no lap.
  const lap = latestLap(watch) ?? watch.lanes[0].laps.at(-1);
  if (!lap) return `No ${kinds[watch.plan.kind].noun}s${isRunning(watch) ? ' yet' : ''}`;
  const time = timeText(watch.plan.kind === 'finish' ? lap.splitMs : lap.ms);
  const person = watch.lanes[lap.mark.person]?.name;
  return [person, lapTitle(watch.plan, lap.number), lap.mark.approximate ? `≈ ${time}` : time]
    .filter(Boolean)
    .join(' · ');
}

/** What both phones show of the stored run. A run that has not begun shows nothing. */
export function cardOf(watch: Watch, now: Moment): LockScreenCard | undefined {
  if (watch.startedAt === null) return undefined;
  const reading = readingMs(watch, now);
  const running = isRunning(watch);
  return {
    title: running ? 'Stopwatch' : 'Stopped',
    detail: lastLapText(watch),
    time: running ? now.wall - reading : timeText(reading),
    buttons: buttonsOf(watch, now),
  };
}
