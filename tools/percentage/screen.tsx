import type { BigNumber } from 'bignumber.js';
import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/segments';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import type { NumberRule } from '@/lib/numbers/rule';
import type { Outcome } from '@/lib/outcome';
import { modeNames, type ModeName } from './kept';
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

const modes: Record<ModeName, Mode> = {
  portion: {
    tab: '% of',
    labels: { x: 'Percent', y: 'Of' },
    solve: portion,
    percent: 'x',
    base: 'y',
    caption: () => 'Amount',
    question: (x, y) => `What is ${x}% of ${y}?`,
  },
  share: {
    tab: 'What %',
    labels: { x: 'Part', y: 'Whole' },
    solve: asPercent,
    percent: 'answer',
    base: 'y',
    caption: () => 'Share',
    question: (x, y) => `${x} is what % of ${y}?`,
  },
  change: {
    tab: '% change',
    labels: { x: 'From', y: 'To' },
    solve: percentChange,
    percent: 'answer',
    base: 'x',
    caption: (change) => (change ? directionOf(change) : 'Change'),
    question: (x, y) => `What is the % change from ${x} to ${y}?`,
  },
};

const tabs = modeNames.map((value) => ({ value, label: modes[value].tab }));
const anyPercent: NumberRule = { unit: '%', threeDigits: 'ask' };

export function PercentageScreen(): ReactNode {
  const { trimmed, exact, plain } = useNumbers();
  const { decimals } = useSettings();
  const [modeName, setModeName] = useKept<ModeName>('percentage', 'mode', 'portion', {
    among: modeNames,
  });
  const mode = modes[modeName];
  const x = useKeptNumber('percentage', 'x', '', mode.percent === 'x' ? anyPercent : undefined);
  const y = useKeptNumber('percentage', 'y');

  const outcome = x.value && y.value && mode.solve(x.value, y.value);
  const answer = outcome?.ok ? outcome.value : undefined;
  const shown = answer && trimmed(answer, decimals) + (mode.percent === 'answer' ? '%' : '');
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
