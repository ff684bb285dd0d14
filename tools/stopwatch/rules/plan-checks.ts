import { checkName } from '@/lib/text/short-name';
import { hasTimedRest, maxPeople, plannedLaps, type Plan } from './plan';
import { maxMarks, type Timing } from './timing';

// A check returns what is wrong, if anything. The sheets show it, and the store enforces it.

export function checkNames(names: readonly string[]): string | undefined {
  if (names.length === 0) return 'Enter at least one name';
  if (names.length > maxPeople) return `That is ${names.length} names. Use at most ${maxPeople}.`;
  return names.flatMap((name, index) => {
    const fault = checkName(name);
    return fault ? [`Name ${index + 1} is too long. ${fault}.`] : [];
  })[0];
}

export function checkRest(plan: Pick<Plan, 'rest' | 'restMs'>): string | undefined {
  return hasTimedRest(plan) && plan.restMs < 1000 ? 'Enter 1 s or more' : undefined;
}

export function checkLapCount(plan: Plan): string | undefined {
  return (plannedLaps(plan) ?? 0) * Math.max(1, plan.names.length) > maxMarks
    ? `That makes more than the 10,000 ${plan.kind === 'laps' ? 'laps' : 'reps'} that a run holds`
    : undefined;
}

export function isSound(plan: Plan): boolean {
  return !(checkRest(plan) || (plan.kind === 'group' && checkNames(plan.names)));
}

/** Marks are read by the kind, the rests and the start gap, and each belongs to a line of the names. */
export function keepsMarks({ plan, marks }: Timing, next: Plan): boolean {
  const fixed = ['kind', 'rest', 'restMs', 'startGapMs'] as const;
  return (
    marks.length === 0 ||
    (fixed.every((key) => next[key] === plan[key]) && !checkLineUp(plan.names, next.names))
  );
}

/** Once times are taken, a name can be put right or added, but none can go or change places. */
export function checkLineUp(
  before: readonly string[],
  after: readonly string[],
): string | undefined {
  const moved = before.some((name, line) => after[line] !== name && after.includes(name));
  return moved || after.length < before.length
    ? 'Times have been taken, so keep everyone in the same order. Add new names at the end.'
    : undefined;
}
