import { useState, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { PairSelect } from '@/components/pair-select';
import { ResultCard } from '@/components/result-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/segments';
import { unitCategories } from '@/data/units';
import { useNumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import { AllUnits } from './all-units';
import { convert, valueRule } from './convert';
import { useUnitChoice } from './use-unit-choice';

const tabs = unitCategories.map((value) => ({ value, label: value.title }));

export function UnitsScreen(): ReactNode {
  const numbers = useNumbers();
  const { decimals } = useSettings();
  const { category, setCategory, pair, setPair, options, from, to } = useUnitChoice();
  const input = useNumberInput('', valueRule(from, numbers));
  const [showingAll, setShowingAll] = useState(false);

  const { value } = input;
  const answer = (
    <ResultCard
      caption={to.name}
      value={value && numbers.trimmed(convert(value, from, to), decimals)}
      hint="Enter a value to convert"
      note={value && `From ${numbers.exact(value)} ${from.symbol}`}
    />
  );
  return (
    <Screen answer={answer}>
      <Tabs label="Category" options={tabs} value={category} onChange={setCategory} />
      <NumberField
        label="Value"
        unit={from.symbol}
        signed={from.absoluteZero !== undefined}
        input={input}
      />
      <PairSelect options={options} value={pair} onChange={setPair} />
      <Button
        label="Show all"
        variant="plain"
        icon={showingAll ? 'expand-less' : 'expand-more'}
        aria-expanded={showingAll}
        onPress={() => setShowingAll(!showingAll)}
      />
      {showingAll && <AllUnits value={value} from={from} units={category.units} />}
    </Screen>
  );
}
