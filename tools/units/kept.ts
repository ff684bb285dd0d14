import type { Unit, UnitCategory } from '@/data/units';
import { keep, type Check, type Keeping } from '@/lib/kept';
import { shapedLike } from '@/lib/shape';

export type UnitNames = { from: string; to: string };

export function pairKeeping({ units }: UnitCategory): Check<UnitNames> & Keeping {
  return {
    follows: 'unitSystem',
    valid: (stored) =>
      shapedLike({ from: '', to: '' }, stored) &&
      [stored.from, stored.to].every((name) => units.some((unit) => unit.name === name)),
  };
}

export function fillIn(text: string, category: UnitCategory, from: Unit, to: Unit): void {
  keep('units', 'value', text);
  keep('units', 'category', category.title);
  keep('units', category.title, { from: from.name, to: to.name }, pairKeeping(category));
}
