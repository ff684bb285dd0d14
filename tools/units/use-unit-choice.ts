import { useState } from 'react';
import type { Option } from '@/components/ui/segments';
import { unitCategories, type Unit, type UnitCategory } from '@/data/units';
import { useSettings } from '@/hooks/use-settings';
import { unitLabel, unitNamed } from './convert';

type UnitNames = { from: string; to: string };

type UnitChoice = {
  category: UnitCategory;
  setCategory: (category: UnitCategory) => void;
  options: Option<string>[];
  pair: UnitNames;
  setPair: (pair: UnitNames) => void;
  from: Unit;
  to: Unit;
};

/** The chosen category and its two units. Each category keeps its own while the screen is open. */
export function useUnitChoice(): UnitChoice {
  const { unitSystem } = useSettings();
  const [category, setCategory] = useState(unitCategories[0]);
  const [pairs, setPairs] = useState<Record<string, UnitNames>>({});
  const [from, to] = category.start[unitSystem];
  const pair = pairs[category.title] ?? { from, to };
  return {
    category,
    setCategory,
    options: category.units.map((unit) => ({ value: unit.name, label: unitLabel(unit) })),
    pair,
    setPair: (next) => setPairs({ ...pairs, [category.title]: next }),
    from: unitNamed(category, pair.from),
    to: unitNamed(category, pair.to),
  };
}
