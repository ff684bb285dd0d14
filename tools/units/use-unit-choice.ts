import { useMemo } from 'react';
import type { Option } from '@/components/ui/segments';
import { unitCategories, type Unit, type UnitCategory } from '@/data/units';
import { useKept } from '@/hooks/use-kept';
import { useSettings } from '@/hooks/use-settings';
import { unitNamed } from '@/lib/numbers/units';
import { unitLabel } from './convert';
import { pairKeeping, type UnitNames } from './kept';

type UnitChoice = {
  category: UnitCategory;
  setCategory: (category: UnitCategory) => void;
  options: Option<string>[];
  pair: UnitNames;
  setPair: (pair: UnitNames) => void;
  from: Unit;
  to: Unit;
};

/** The chosen category and its two units. Each category keeps its own. */
export function useUnitChoice(): UnitChoice {
  const { unitSystem } = useSettings();
  const [title, setTitle] = useKept('units', 'category', unitCategories[0].title);
  const category = unitCategories.find((each) => each.title === title) ?? unitCategories[0];
  const [from, to] = category.start[unitSystem];
  const [pair, setPair] = useKept('units', category.title, { from, to }, pairKeeping(category));
  // React Compiler leaves this one out, and each key would redraw both pickers.
  const options = useMemo(
    () => category.units.map((unit) => ({ value: unit.name, label: unitLabel(unit) })),
    [category],
  );
  return {
    category,
    setCategory: (next) => setTitle(next.title),
    options,
    pair,
    setPair,
    from: unitNamed(pair.from),
    to: unitNamed(pair.to),
  };
}
