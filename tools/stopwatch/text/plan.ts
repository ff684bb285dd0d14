import type { NumberFormatter } from '@/lib/numbers/format';
import { plural } from '@/lib/text/plural';
import { clockText } from './time';
import type { Plan } from '../rules/plan';
import { metresIn, type DistanceUnit } from '../rules/units';

export function joinFacts(facts: readonly (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function lengthText(metres: number, unit: DistanceUnit, numbers: NumberFormatter): string {
  return `${numbers.trimmed(metres / metresIn[unit], unit === 'km' ? 3 : 2)} ${unit}`;
}

/** The work itself: "8 × 400 m", "1,500 m in 400 m laps", or nothing. */
export function workText(plan: Plan, numbers: NumberFormatter): string {
  const { kind, reps, lapMetres, raceMetres } = plan;
  if (lapMetres === null) return reps === null ? '' : plural(reps, 'rep');
  const lap = lengthText(lapMetres, plan.lapUnit, numbers);
  if (reps !== null) return `${reps} × ${lap}`;
  const each = `${lap} ${kind === 'laps' ? 'laps' : 'reps'}`;
  return raceMetres === null
    ? each
    : `${lengthText(raceMetres, plan.raceUnit, numbers)} in ${each}`;
}

/** "8 × 400 m · target 1:12 · rest 1:30". Empty for a plan with nothing set. */
export function planText(plan: Plan, numbers: NumberFormatter): string {
  const { rest, restMs, startGapMs, targetMs } = plan;
  return joinFacts([
    workText(plan, numbers),
    targetMs !== null && `target ${clockText(targetMs)}`,
    startGapMs > 0 && `${numbers.exact(startGapMs / 1000)} s apart`,
    rest === 'tap' && 'rest until I tap',
    rest === 'fixed' && `rest ${clockText(restMs)}`,
    rest === 'every' && `every ${clockText(restMs)}`,
  ]);
}
