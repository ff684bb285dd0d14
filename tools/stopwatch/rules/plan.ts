import type { DistanceUnit, PaceUnit } from './units';

export type Kind = 'laps' | 'repeats' | 'group' | 'finish';

/** When the next rep starts: at once, at Go, after a fixed rest, or on a fixed interval. */
export type RestRule = 'none' | 'tap' | 'fixed' | 'every';

export type Plan = {
  kind: Kind;
  rest: RestRule;
  /** The fixed rest, or the interval. */
  restMs: number;
  reps: number | null;
  names: readonly string[];
  startGapMs: number;
  lapMetres: number | null;
  /** The unit that the distance was given in, and is shown in. */
  lapUnit: DistanceUnit;
  raceMetres: number | null;
  raceUnit: DistanceUnit;
  paceUnit: PaceUnit;
  /** For one full lap or rep. */
  targetMs: number | null;
};

export const maxPeople = 30;

export const plainPlan: Plan = {
  kind: 'laps',
  rest: 'none',
  restMs: 0,
  reps: null,
  names: [],
  startGapMs: 0,
  lapMetres: null,
  lapUnit: 'm',
  raceMetres: null,
  raceUnit: 'm',
  paceUnit: 'km',
  targetMs: null,
};

/** The parts of a plan that its kind uses. */
export function partsInUse(plan: Plan): Partial<Plan> {
  const { kind, rest, reps, names, startGapMs, lapMetres, lapUnit, paceUnit, targetMs } = plan;
  const course = { kind, lapMetres, lapUnit, paceUnit, targetMs };
  const drill = { ...course, rest, reps, ...(hasTimedRest(plan) && { restMs: plan.restMs }) };
  switch (kind) {
    case 'laps':
      return { ...course, raceMetres: plan.raceMetres, raceUnit: plan.raceUnit };
    case 'repeats':
      return drill;
    case 'group':
      return { ...drill, names, startGapMs };
    case 'finish':
      return { kind };
  }
}

/** Whatever the kind does not use is made neutral, so that one set of rules serves every kind. */
export function planInForce(choices: Plan): Plan {
  return { ...plainPlan, ...partsInUse(choices) };
}

export function hasTimedRest({ rest }: Pick<Plan, 'rest'>): boolean {
  return rest === 'fixed' || rest === 'every';
}

/** One person's effort, which can be raced and compared. */
export function isSolo({ kind }: Plan): boolean {
  return kind === 'laps' || kind === 'repeats';
}

/** A stray Stop would cost many people their times. */
export function needsHoldToStop(plan: Plan): boolean {
  return !isSolo(plan);
}

/** 3.75 for 1,500 m on a 400 m track. Rounding drops the dust of converting yards. */
export function lapsInRace({ raceMetres, lapMetres }: Plan): number | null {
  return raceMetres && lapMetres && Math.round((raceMetres / lapMetres) * 1e9) / 1e9;
}

/** How many reps each person does, or how many times Lap is pressed in a race. */
export function plannedLaps(plan: Plan): number | null {
  const inRace = lapsInRace(plan);
  return inRace === null ? plan.reps : Math.ceil(inRace);
}

/** The full laps' worth of distance in the first `count`. A race's odd part comes first. */
export function lapsCovered(plan: Plan, count: number): number {
  const inRace = lapsInRace(plan);
  return inRace === null || count === 0 ? count : count - (Math.ceil(inRace) - inRace);
}
