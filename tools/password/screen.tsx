import { useState, type ReactNode } from 'react';
import { ResultCard } from '@/components/result-card';
import { Stepper } from '@/components/stepper';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Checkbox, Switch } from '@/components/ui/toggle';
import { useNumberInput } from '@/hooks/use-number-input';
import { announce } from '@/lib/device/announce';
import { lengthRange, lengthRule, recipeFor, type SetName } from './recipe';
import { entropyBits, strengthLabel } from './strength';
import { usePassword } from './use-password';

const sets: { name: SetName; label: string }[] = [
  { name: 'upper', label: 'Upper case' },
  { name: 'lower', label: 'Lower case' },
  { name: 'digits', label: 'Digits' },
  { name: 'symbols', label: 'Symbols' },
];

export function PasswordScreen(): ReactNode {
  const length = useNumberInput('16', lengthRule);
  const [chosen, setChosen] = useState(() => sets.map(({ name }) => name));
  const [avoidLookAlikes, setAvoidLookAlikes] = useState(false);
  const recipe = length.value && recipeFor(length.value.toNumber(), chosen, avoidLookAlikes);
  const { password, regenerate } = usePassword(recipe);
  const bits = recipe && entropyBits(recipe);

  const answer = (
    <ResultCard
      caption="Your password"
      value={password}
      wrap
      silent
      details={[
        { label: 'Strength', value: bits === undefined ? undefined : strengthLabel(bits) },
        { label: 'Entropy', value: bits === undefined ? undefined : `${Math.floor(bits)} bits` },
      ]}
    />
  );
  const footer = (
    <Button
      label="Regenerate"
      icon="refresh"
      disabled={!recipe}
      onPress={() => {
        regenerate();
        announce('New password ready');
      }}
    />
  );
  return (
    <Screen answer={answer} footer={footer}>
      <Stepper
        label="Length"
        input={length}
        note={length.reading.kind === 'empty' ? lengthRule.message : undefined}
        {...lengthRange}
      />
      <Field label="Include" error={chosen.length === 0 ? 'Choose at least one set' : undefined}>
        <Stack gap="none">
          {sets.map(({ name, label }) => (
            <Checkbox
              key={name}
              label={label}
              value={chosen.includes(name)}
              onChange={(on) =>
                setChosen(on ? [...chosen, name] : chosen.filter((other) => other !== name))
              }
            />
          ))}
        </Stack>
      </Field>
      <Switch label="Avoid look-alikes" value={avoidLookAlikes} onChange={setAvoidLookAlikes} />
    </Screen>
  );
}
