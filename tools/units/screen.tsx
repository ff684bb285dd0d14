import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { PairSelect } from '@/components/pair-select';
import { ResultCard } from '@/components/result-card';
import { Button } from '@/components/ui/button';
import { Reveal } from '@/components/ui/reveal';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/segments';
import { unitCategories } from '@/data/units';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import { convert } from '@/lib/numbers/units';
import { maxDecimals } from '@/lib/settings';
import { AllUnits } from './all-units';
import { valueRule, writeMixed } from './convert';
import { useUnitChoice } from './use-unit-choice';

// Two rows of tabs leave a small phone room for both pickers.
const shortTitles: Partial<Record<string, string>> = {
  Temperature: 'Temp',
  'Data storage': 'Data',
};
const tabs = unitCategories.map((value) => ({
  value,
  label: value.title,
  title: shortTitles[value.title],
}));

export function UnitsScreen(): ReactNode {
  const numbers = useNumbers();
  const { decimals } = useSettings();
  const { category, setCategory, pair, setPair, options, from, to } = useUnitChoice();
  const input = useKeptNumber('units', 'value', '', valueRule(from, numbers));
  const [showingAll, setShowingAll] = useKept('units', 'showingAll', false);
  // A list that was left open must not scroll the answer away as the tool opens.
  const [tapped, setTapped] = useState(false);

  const { value } = input;
  const shown = value && numbers.trimmed(convert(value, from, to), decimals);
  const given = value && `${numbers.trimmed(value, maxDecimals)} ${from.symbol}`;
  const mixed = value && writeMixed(value, from, to, numbers);
  const answer = (
    <ResultCard
      caption={to.name}
      value={shown}
      copy={shown && numbers.plain(shown)}
      pinNote={to.minor !== undefined}
      hint="Enter a value to convert"
      note={given && (mixed ? `${given} is ${mixed}` : `From ${given}`)}
    />
  );
  const allUnits = <AllUnits value={value} from={from} units={category.units} />;
  return (
    <Screen clears="units" answer={answer}>
      <Tabs label="Category" options={tabs} value={category} onChange={setCategory} />
      <NumberField
        label="Value"
        unit={from.symbol}
        signed={from.absoluteZero !== undefined}
        fractions
        input={input}
      />
      <PairSelect options={options} value={pair} onChange={setPair} />
      <Button
        label="Show all"
        variant="plain"
        icon={showingAll ? 'expand-less' : 'expand-more'}
        aria-expanded={showingAll}
        onPress={() => {
          setTapped(true);
          setShowingAll(!showingAll);
        }}
      />
      {showingAll && (tapped ? <Reveal>{allUnits}</Reveal> : allUnits)}
    </Screen>
  );
}
