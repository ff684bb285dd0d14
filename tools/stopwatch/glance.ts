import type { Glance, GlanceSource } from '@/lib/home/glance';
import { plural } from '@/lib/text/plural';
import { countLaps } from './rules/timing';
import type { RunSummary } from './rules/trend';
import { runsQuery, sessionQuery } from './store/queries';
import { kinds } from './text/kinds';
import { timeText } from './text/time';

function describe({
  totalMs,
  lapCount,
  plan,
}: Pick<RunSummary, 'totalMs' | 'lapCount' | 'plan'>): Glance {
  const laps = lapCount > 0 ? ` · ${plural(lapCount, kinds[plan.kind].noun)}` : '';
  return { figure: timeText(totalMs), caption: `Last run${laps}` };
}

/** A stopped run counts before Reset has saved it. One that is running has the strip. */
export const stopwatchGlance: GlanceSource = {
  follows: [sessionQuery.state.subscribe, runsQuery.state.subscribe],
  read() {
    const watch = sessionQuery.peek();
    const last = watch?.stoppedAtMs
      ? { totalMs: watch.stoppedAtMs, lapCount: countLaps(watch), plan: watch.plan }
      : runsQuery.peek()?.[0];
    return last && describe(last);
  },
};
