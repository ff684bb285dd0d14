import type { ReactNode } from 'react';
import { ResultCard } from '@/components/result-card';
import { copyWithNotice } from '@/components/share';
import { Stepper } from '@/components/stepper';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Checkbox, Switch } from '@/components/ui/toggle';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { announce } from '@/lib/device/announce';
import { PasswordText } from './password-text';
import { lengthRange, lengthRule, recipeFor, type SetName } from './recipe';
import { entropyBits, strengthLabel } from './strength';
import { usePassword } from './use-password';

const sets: { name: SetName; label: string }[] = [
  { name: 'upper', label: 'Upper case' },
  { name: 'lower', label: 'Lower case' },
  { name: 'digits', label: 'Digits' },
  { name: 'symbols', label: 'Symbols' },
];

const setNames = sets.map(({ name }) => name);
const areSetNames = (kept: unknown): boolean =>
  Array.isArray(kept) && kept.length === setNames.filter((name) => kept.includes(name)).length;

export function PasswordScreen(): ReactNode {
  const length = useKeptNumber('password', 'length', '16', lengthRule);
  const [chosen, setChosen] = useKept('password', 'sets', setNames, { valid: areSetNames });
  const [avoidLookAlikes, setAvoidLookAlikes] = useKept('password', 'avoidLookAlikes', false);
  const recipe = length.value && recipeFor(length.value.toNumber(), chosen, avoidLookAlikes);
  const { password, regenerate } = usePassword(recipe);
  const bits = recipe && entropyBits(recipe);

  const answer = (
    <ResultCard
      caption="Your password"
      value={password}
      hint={chosen.length === 0 ? 'Choose what to include' : 'Enter a length'}
      onCopy={() => password && void copyWithNotice(password, { secret: true })}
      silent
      details={[
        { label: 'Strength', value: bits === undefined ? undefined : strengthLabel(bits) },
        { label: 'Entropy', value: bits === undefined ? undefined : `${Math.floor(bits)} bits` },
      ]}
    >
      {password && <PasswordText password={password} />}
    </ResultCard>
  );
  const footer = (
    <Button
      label="Regenerate"
      icon="refresh"
      repeatable
      disabled={!recipe}
      onPress={() => {
        regenerate();
        announce('New password ready');
      }}
    />
  );
  return (
    <Screen answer={answer} footer={footer} clears="password">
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
