import type { BigNumber } from 'bignumber.js';
import { useState, type ReactNode } from 'react';
import { ReadField } from '@/components/read-field';
import { Segments, type Option } from '@/components/ui/segments';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import { useStoredInput } from '@/hooks/use-stored-input';
import { readNumber } from '@/lib/numbers/parse';
import type { NumberRule } from '@/lib/numbers/rule';
import { refused } from '@/lib/reading';
import { planInForce, type Plan } from '../rules/plan';
import { checkLapCount } from '../rules/plan-checks';
import { metresIn, paceUnits, type DistanceUnit, type PaceUnit } from '../rules/units';

export type PlanFieldProps = { plan: Plan; onChange: (changes: Partial<Plan>) => void };

type Preset = { label: string; lapMetres: number; lapUnit: DistanceUnit; poolPace?: PaceUnit };

const presets: readonly Preset[] = [
  { label: '25 yd', lapMetres: 25 * metresIn.yd, lapUnit: 'yd', poolPace: '100yd' },
  { label: '25 m', lapMetres: 25, lapUnit: 'm', poolPace: '100m' },
  { label: '50 m', lapMetres: 50, lapUnit: 'm', poolPace: '100m' },
  { label: '400 m', lapMetres: 400, lapUnit: 'm' },
  { label: '1 km', lapMetres: metresIn.km, lapUnit: 'km' },
  { label: '1 mile', lapMetres: metresIn.mi, lapUnit: 'mi' },
];

const unitNames: Record<DistanceUnit, string> = {
  m: 'Metres',
  km: 'Kilometres',
  yd: 'Yards',
  mi: 'Miles',
};

const rules: Record<DistanceUnit, NumberRule> = {
  m: { unit: 'm', min: 1, max: 100_000, message: 'Enter 1 to 100,000 metres' },
  km: { unit: 'km', min: 0.01, max: 100, message: 'Enter 0.01 to 100 kilometres' },
  yd: { unit: 'yd', min: 1, max: 100_000, message: 'Enter 1 to 100,000 yards' },
  mi: { unit: 'mi', min: 0.01, max: 100, message: 'Enter 0.01 to 100 miles' },
};

export function DistanceFields({ plan, onChange }: PlanFieldProps): ReactNode {
  const imperial = useSettings().unitSystem === 'imperial';
  const roadPace = imperial ? 'mile' : 'km';
  const yards = imperial || plan.lapUnit === 'yd' || plan.paceUnit === '100yd';
  const offered = presets.filter(({ lapUnit }) => yards || lapUnit !== 'yd');
  const paces = Object.entries(paceUnits)
    .map(([value, { label }]) => ({ value, label }) as Option<PaceUnit>)
    .filter(({ value }) => yards || value !== '100yd');
  const [choice, setChoice] = useState(
    plan.lapMetres === null
      ? 'None'
      : (offered.find(({ lapMetres }) => lapMetres === plan.lapMetres)?.label ?? 'Other'),
  );

  function choose(label: string): void {
    if (label === choice) return;
    setChoice(label);
    const preset = offered.find((each) => each.label === label);
    const lapUnit = preset?.lapUnit ?? (imperial ? 'yd' : 'm');
    onChange({
      lapMetres: preset?.lapMetres ?? null,
      lapUnit,
      paceUnit: preset?.poolPace ?? roadPace,
      ...(plan.raceMetres === null && { raceUnit: lapUnit }),
    });
  }
  return (
    <>
      <Segments
        label="Lap distance"
        options={['None', ...offered.map(({ label }) => label), 'Other'].map((label) => ({
          label,
          value: label,
        }))}
        value={choice}
        onChange={choose}
      />
      {choice === 'Other' && (
        <LengthField
          of="lap"
          label={`${unitNames[plan.lapUnit]} in a lap`}
          plan={plan}
          onChange={onChange}
        />
      )}
      {choice !== 'None' && (
        <Segments
          label="Pace per"
          options={paces}
          value={plan.paceUnit}
          onChange={(paceUnit) => onChange({ paceUnit })}
        />
      )}
      {plan.kind === 'laps' && (
        <LengthField
          of="race"
          label="Race distance"
          note={
            plan.lapMetres === null ? 'It needs a lap distance too' : 'The last Lap stops the clock'
          }
          plan={plan}
          onChange={onChange}
        />
      )}
    </>
  );
}

type LengthProps = PlanFieldProps & { of: 'lap' | 'race'; label: string; note?: string };

function LengthField({ of, label, note, plan, onChange }: LengthProps): ReactNode {
  const numbers = useNumbers();
  const imperial = useSettings().unitSystem === 'imperial';
  const [metresKey, unitKey] = [`${of}Metres`, `${of}Unit`] as const;
  const [metres, unit] = [plan[metresKey], plan[unitKey]];
  const amount = metres && Number((metres / metresIn[unit]).toFixed(6));
  const inMetres = (typed?: BigNumber): number | null =>
    typed ? typed.toNumber() * metresIn[unit] : null;
  const input = useStoredInput({
    stored: metres,
    store: (next) => onChange({ [metresKey]: next }),
    write: () => (amount === null ? '' : numbers.editable(amount)),
    read(text) {
      const reading = readNumber(text, numbers.locale, rules[unit]);
      const raced = { ...plan, raceMetres: inMetres(reading.value) };
      const fault = of === 'race' && checkLapCount(planInForce(raced));
      return fault ? refused(fault) : reading;
    },
    toStored: inMetres,
  });
  const units = [...new Set<DistanceUnit>(['yd', 'mi', 'm', unit])];
  return (
    <>
      {imperial && (
        <Segments
          label={of === 'lap' ? 'Lap measured in' : 'Race measured in'}
          options={units.map((value) => ({ value, label: unitNames[value] }))}
          value={unit}
          onChange={(next) =>
            onChange({ [unitKey]: next, [metresKey]: amount && amount * metresIn[next] })
          }
        />
      )}
      <ReadField label={label} unit={unit} note={note} inputMode="decimal" input={input} />
    </>
  );
}
