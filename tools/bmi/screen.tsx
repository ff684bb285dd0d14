import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Segments, type Option } from '@/components/ui/segments';
import { useNumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useOptionalNumber } from '@/hooks/use-optional-number';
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

const disclaimer = 'Estimate only, not medical advice';

export function BmiScreen(): ReactNode {
  const { fixed } = useNumbers();
  const [system, setSystem] = useState(useSettings().unitSystem);
  // Each system has its own fields, so 70 kg is never read as 70 lb.
  const centimetres = useNumberInput('', heightRule);
  const kilograms = useNumberInput('', weightRule);
  const feet = useNumberInput('', feetRule);
  const inches = useOptionalNumber(inchesRule);
  const pounds = useNumberInput('', poundsRule);

  const metric = system === 'metric';
  const converted = feet.value && inches.value && toCentimetres(feet.value, inches.value);
  const cm = metric ? centimetres.value : converted?.ok ? converted.value : undefined;
  const kg = metric ? kilograms.value : pounds.value && toKilograms(pounds.value);
  const body = cm && kg && assess(cm, kg);

  return (
    <Screen
      answer={
        <ResultCard
          // In the caption, the band stays in sight above the keyboard and is read aloud.
          caption={body ? `BMI · ${body.band}` : 'BMI'}
          value={body && fixed(body.bmi, 1)}
          hint={disclaimer}
          note={disclaimer}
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
              input={feet}
              error={converted?.ok === false ? converted.error : undefined}
            />
          </Column>
          <Column>
            <NumberField label="Inches" unit="in" input={inches} />
          </Column>
        </Row>
      )}
      <NumberField label="Weight" unit={metric ? 'kg' : 'lb'} input={metric ? kilograms : pounds} />
    </Screen>
  );
}
