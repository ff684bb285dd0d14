import { useEffect, useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { Column, Row } from '@/components/ui/layout';
import { Segments, type Option } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { Switch } from '@/components/ui/toggle';
import { useNumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import {
  distanceRule,
  minutesRule,
  paceUnits,
  secondsRule,
  targetFrom,
  type PaceUnit,
} from './rules/run';
import { changeOptions, type Options } from './store/options';

const presets = [
  { label: '25 m', lapMetres: 25, paceUnit: '100m' },
  { label: '50 m', lapMetres: 50, paceUnit: '100m' },
  { label: '400 m', lapMetres: 400, paceUnit: 'km' },
  { label: '1 km', lapMetres: 1000, paceUnit: 'km' },
  { label: '1 mile', lapMetres: paceUnits.mile.metres, paceUnit: 'mile' },
] as const;
const presetFor = (label: string): (typeof presets)[number] | undefined =>
  presets.find((each) => each.label === label);
const distances = ['None', ...presets.map(({ label }) => label), 'Other'].map((label) => ({
  label,
  value: label,
}));
const paces = Object.entries(paceUnits).map(([value, { label }]) => ({
  value,
  label,
})) as Option<PaceUnit>[];
const countIns = [0, 3, 5, 10].map((value) => ({ value, label: value ? `${value} s` : 'Off' }));

type Props = { options: Options };

export function SetupSheet({ options, onClose }: Props & { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Pace, target and sound" onClose={onClose}>
      <DistanceFields options={options} />
      <TargetFields options={options} />
      <Segments
        label="Count-in"
        options={countIns}
        value={options.countInSec}
        onChange={(countInSec) => changeOptions({ countInSec })}
      />
      <Switch
        label="Beep on each press"
        value={options.beep}
        onChange={(beep) => changeOptions({ beep })}
      />
    </Sheet>
  );
}

function DistanceFields({ options: { lapMetres, paceUnit } }: Props): ReactNode {
  const numbers = useNumbers();
  const [choice, setChoice] = useState(
    lapMetres === null
      ? 'None'
      : (presets.find((each) => each.lapMetres === lapMetres)?.label ?? 'Other'),
  );
  const metres = useNumberInput(
    choice === 'Other' && lapMetres ? numbers.editable(lapMetres) : '',
    distanceRule,
  );
  const chosenMetres =
    (choice === 'Other' ? metres.value?.toNumber() : presetFor(choice)?.lapMetres) ?? null;
  useEffect(() => changeOptions({ lapMetres: chosenMetres }), [chosenMetres]);

  function choose(label: string): void {
    setChoice(label);
    changeOptions({ paceUnit: presetFor(label)?.paceUnit ?? paceUnit });
  }
  return (
    <>
      <Segments label="Lap distance" options={distances} value={choice} onChange={choose} />
      {choice === 'Other' && <NumberField label="Metres in a lap" unit="m" input={metres} />}
      {choice !== 'None' && (
        <Segments
          label="Pace per"
          options={paces}
          value={paceUnit}
          onChange={(unit) => changeOptions({ paceUnit: unit })}
        />
      )}
    </>
  );
}

/** Two fields, since a phone's number pad has no colon. */
function TargetFields({ options: { targetMs } }: Props): ReactNode {
  const numbers = useNumbers();
  const minutes = useNumberInput(
    targetMs ? String(Math.floor(targetMs / 60_000)) : '',
    minutesRule,
  );
  const seconds = useNumberInput(
    targetMs ? numbers.editable((targetMs % 60_000) / 1000) : '',
    secondsRule,
  );
  const typedMs = targetFrom(minutes.reading, seconds.reading);
  useEffect(() => changeOptions({ targetMs: typedMs }), [typedMs]);
  return (
    <Row wrap gap="md" align="flex-start">
      <Column>
        <NumberField label="Target minutes" unit="min" inputMode="numeric" input={minutes} />
      </Column>
      <Column>
        <NumberField label="Target seconds" unit="s" input={seconds} />
      </Column>
    </Row>
  );
}
