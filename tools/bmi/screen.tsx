import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Segments, type Option } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber, type NumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import type { UnitSystem } from '@/lib/device/region';
import {
  assess,
  feetRule,
  heightRule,
  inchesRule,
  poundsRule,
  toCentimetres,
  toKilograms,
  weightRule,
} from './body';

const systems: Option<UnitSystem>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function BmiScreen(): ReactNode {
  const { fixed, plain } = useNumbers();
  const [system, setSystem] = useKept<UnitSystem>('bmi', 'system', useSettings().unitSystem, {
    among: ['metric', 'imperial'],
    follows: 'unitSystem',
  });
  // Each system has its own fields, so 70 kg is never read as 70 lb.
  const centimetres = useKeptNumber('bmi', 'centimetres', '', heightRule);
  const kilograms = useKeptNumber('bmi', 'kilograms', '', weightRule);
  const feet = useKeptNumber('bmi', 'feet', '', feetRule);
  const inches = useKeptNumber('bmi', 'inches', '', inchesRule);
  const pounds = useKeptNumber('bmi', 'pounds', '', poundsRule);

  const metric = system === 'metric';
  const converted = toCentimetres(feet.reading, inches.reading);
  // A fault of the two together is told under the last that is filled in.
  const lastFilled = inches.value ? inches : feet;
  const heightPart = (input: NumberInput): NumberInput =>
    converted.reason && input === lastFilled ? { ...input, reading: converted } : input;
  const cm = metric ? centimetres.value : converted.value;
  const kg = metric ? kilograms.value : pounds.value && toKilograms(pounds.value);
  const body = cm && kg && assess(cm, kg);
  const bmi = body && fixed(body.bmi, 1);

  return (
    <Screen
      clears="bmi"
      aside={
        <Text variant="caption" tone="quiet">
          Estimate only, not medical advice
        </Text>
      }
      answer={
        <ResultCard
          // In the caption, the band stays in sight above the keyboard and is read aloud.
          caption={body ? `BMI · ${body.band}` : 'BMI'}
          value={bmi}
          copy={bmi && plain(bmi)}
          hint="Enter your height and weight"
        />
      }
    >
      <Segments label="Units" options={systems} value={system} onChange={setSystem} />
      {metric ? (
        <NumberField label="Height" unit="cm" input={centimetres} />
      ) : (
        <Row wrap gap="lg" align="flex-start">
          <Column>
            <NumberField
              label="Height"
              unit="ft"
              inputMode="numeric"
              input={heightPart(feet)}
              messageLines={2}
            />
          </Column>
          <Column>
            <NumberField label="Inches" unit="in" input={heightPart(inches)} messageLines={2} />
          </Column>
        </Row>
      )}
      <NumberField label="Weight" unit={metric ? 'kg' : 'lb'} input={metric ? kilograms : pounds} />
    </Screen>
  );
}
