import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/segments';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import { modeNames, type ModeName } from './kept';
import { modes, ruleForX, writeAnswer } from './modes';

const tabs = modeNames.map((value) => ({ value, label: modes[value].tab }));

export function PercentageScreen(): ReactNode {
  const numbers = useNumbers();
  const { exact, plain } = numbers;
  const { decimals } = useSettings();
  const [modeName, setModeName] = useKept<ModeName>('percentage', 'mode', 'portion', {
    among: modeNames,
  });
  const mode = modes[modeName];
  const x = useKeptNumber('percentage', 'x', '', ruleForX(mode));
  const y = useKeptNumber('percentage', 'y');

  const outcome = x.value && y.value && mode.solve(x.value, y.value);
  const answer = outcome?.ok ? outcome.value : undefined;
  const shown = answer && writeAnswer(mode, answer, numbers, decimals);
  const error = outcome?.ok === false ? outcome.error : undefined;
  const question = mode.question(x.value ? exact(x.value) : 'X', y.value ? exact(y.value) : 'Y');

  return (
    <Screen
      clears="percentage"
      answer={
        <ResultCard
          caption={mode.caption(answer)}
          value={shown}
          copy={shown && plain(shown)}
          hint={question}
          note={question}
        />
      }
    >
      <Tabs label="Mode" options={tabs} value={modeName} onChange={setModeName} />
      <NumberField
        label={mode.labels.x}
        placeholder="X"
        unit={mode.percent === 'x' ? '%' : undefined}
        signed
        input={x}
        note={x.reading.reason}
        error={mode.base === 'x' ? error : undefined}
      />
      <NumberField
        label={mode.labels.y}
        placeholder="Y"
        signed
        input={y}
        error={mode.base === 'y' ? error : undefined}
      />
    </Screen>
  );
}
