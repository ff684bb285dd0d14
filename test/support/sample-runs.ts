import { plainPlan, planInForce } from '@/tools/stopwatch/rules/plan';
import { lastMarkMs, timingOf } from '@/tools/stopwatch/rules/timing';

const blankMark = { person: 0, go: false, name: '', approximate: false };

/** A finished run. Each tap is a time, or the parts of a mark that matter. */
export function sampleRun(plan, taps, more = {}) {
  const marks = taps.map((tap, index) => ({
    ...blankMark,
    id: index + 1,
    ...(typeof tap === 'object' ? tap : { atMs: Number(tap) }),
  }));
  const timing = timingOf(planInForce({ ...plainPlan, ...plan }), marks);
  const startedAt = new Date(2027, 0, 5, 14, 2).getTime();
  const totalMs = lastMarkMs(timing);
  return {
    ...timing,
    id: more.name ?? 'run',
    name: '',
    startedAt,
    totalMs,
    rivalId: null,
    ...more,
  };
}

/** Two lanes, 10 s apart, that leave every 1:30. */
export const swimSet = (more) =>
  sampleRun(
    {
      kind: 'group',
      names: ['Lane 1', 'Lane 2'],
      startGapMs: 10_000,
      rest: 'every',
      restMs: 90_000,
    },
    [72_400, { atMs: 86_300, person: 1 }, 164_000, { atMs: 175_100, person: 1 }],
    more,
  );
