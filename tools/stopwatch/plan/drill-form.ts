import type { NumberLocale } from '@/lib/device/region';
import { readNumber } from '@/lib/numbers/parse';
import type { NumberRule } from '@/lib/numbers/rule';
import { readAs, refused, unfinished, type Reading } from '@/lib/reading';
import { readListLines } from '@/lib/text/list-lines';
import { hasTimedRest, planInForce, type Plan, type RestRule } from '../rules/plan';
import { checkLapCount, checkLineUp, checkNames, checkRest } from '../rules/plan-checks';
import { maxMarks } from '../rules/timing';
import type { Session } from '../store/queries';
import { readDuration } from '../text/read-time';
import { clockText } from '../text/time';

export type DrillKind = 'repeats' | 'group';
export type DrillField = 'names' | 'startGap' | 'restTime' | 'reps';

/** The sheet of Repeats or Group, as it was typed. */
export type DrillForm = Record<DrillField, string> & { kind: DrillKind; rest: RestRule };

const repsRule: NumberRule = {
  whole: true,
  min: 1,
  max: maxMarks,
  message: 'Enter 1 to 10,000 reps',
};

export function drillFormOf(choices: Plan, kind: DrillKind): DrillForm {
  const newToRepeats = kind === 'repeats' && choices.kind !== kind && choices.rest === 'none';
  return {
    kind,
    rest: newToRepeats ? 'tap' : choices.rest,
    names: choices.names.join('\n'),
    startGap: choices.startGapMs ? String(choices.startGapMs / 1000) : '',
    restTime: choices.restMs ? clockText(choices.restMs) : '',
    reps: String(choices.reps ?? ''),
  };
}

/** What each field means, and the plan if none in use is at fault. */
export function readDrill(
  form: DrillForm,
  session: Session,
  locale: NumberLocale,
): { readings: Record<DrillField, Reading<unknown>>; plan: Plan | undefined } {
  const group = form.kind === 'group';
  const names = readListLines(form.names).map((line) => line.text);
  const startGap = readDuration(form.startGap);
  const restTime = readDuration(form.restTime);
  const reps = readNumber(form.reps, locale, repsRule);
  const plan: Plan = {
    ...session.choices,
    kind: form.kind,
    rest: form.rest,
    reps: reps.value?.toNumber() ?? null,
    ...(hasTimedRest(form) && { restMs: restTime.value ?? 0 }),
    ...(group && { names, startGapMs: startGap.value ?? 0 }),
  };

  const namesFault =
    checkNames(names) ?? (session.marks.length > 0 && checkLineUp(session.plan.names, names));
  const restFault = !restTime.reason && checkRest(plan);
  const repsFault = checkLapCount(planInForce(plan));
  const readings = {
    names: namesFault ? refused(namesFault) : readAs(names),
    startGap,
    restTime: restFault ? unfinished(restFault) : restTime,
    reps: repsFault ? refused(repsFault) : reps,
  };
  const fault =
    readings.reps.reason ||
    (hasTimedRest(form) && readings.restTime.reason) ||
    (group && (readings.names.reason || startGap.reason));
  return { readings, plan: fault ? undefined : plan };
}
