import type { BigNumber } from 'bignumber.js';
import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/segments';
import { useNumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import type { Outcome } from '@/lib/outcome';
import { asPercent, directionOf, percentChange, portion } from './percent';

type Mode = {
  tab: string;
  labels: { x: string; y: string };
  solve: (x: BigNumber, y: BigNumber) => Outcome<BigNumber>;
  /** Which of the three numbers is the percentage. */
  percent: 'x' | 'answer';
  /** The field that the percentage is measured against. */
  base: 'x' | 'y';
  caption: (answer?: BigNumber) => string;
  /** The question in words, with the numbers or their letters. */
  question: (x: string, y: string) => string;
};

const modes = [
  {
    tab: '% of',
    labels: { x: 'Percent', y: 'Of' },
    solve: portion,
    percent: 'x',
    base: 'y',
    caption: () => 'Amount',
    question: (x, y) => `What is ${x}% of ${y}?`,
  },
  {
    tab: 'What %',
    labels: { x: 'Part', y: 'Whole' },
    solve: asPercent,
    percent: 'answer',
    base: 'y',
    caption: () => 'Share',
    question: (x, y) => `${x} is what % of ${y}?`,
  },
  {
    tab: '% change',
    labels: { x: 'From', y: 'To' },
    solve: percentChange,
    percent: 'answer',
    base: 'x',
    caption: (change) => (change ? directionOf(change) : 'Change'),
    question: (x, y) => `What is the % change from ${x} to ${y}?`,
  },
] as const satisfies Mode[];

const tabs = modes.map((mode: Mode) => ({ value: mode, label: mode.tab }));

export function PercentageScreen(): ReactNode {
  const { trimmed, exact } = useNumbers();
  const { decimals } = useSettings();
  const [mode, setMode] = useState<Mode>(modes[0]);
  const x = useNumberInput();
  const y = useNumberInput();

  const outcome = x.value && y.value && mode.solve(x.value, y.value);
  const answer = outcome?.ok ? outcome.value : undefined;
  const error = outcome?.ok === false ? outcome.error : undefined;
  const question = mode.question(x.value ? exact(x.value) : 'X', y.value ? exact(y.value) : 'Y');

  return (
    <Screen
      answer={
        <ResultCard
          caption={mode.caption(answer)}
          value={answer && trimmed(answer, decimals) + (mode.percent === 'answer' ? '%' : '')}
          hint={question}
          note={question}
        />
      }
    >
      <Tabs label="Mode" options={tabs} value={mode} onChange={setMode} />
      <NumberField
        label={mode.labels.x}
        placeholder="X"
        unit={mode.percent === 'x' ? '%' : undefined}
        signed
        input={x}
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
