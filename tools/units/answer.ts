import type { Unit } from '@/data/units';
import type { Answerer } from '@/lib/home/answer';
import { convert } from '@/lib/numbers/units';
import { fillIn } from './kept';
import { readConversion } from './question';

/** A third of a cup has no last digit. */
const captionDigits = 10;

export const unitsAnswer: Answerer = (question, { region, numbers, settings }) => {
  const conversion = readConversion(question, region, settings.unitSystem);
  if (!conversion) return undefined;
  const { text, value, category, from, to } = conversion;
  // There are three cups, and a caption's capitals make one of Mb and MB.
  const needsName = (unit: Unit): boolean =>
    category.units.some(
      (other) => other !== unit && other.symbol.toUpperCase() === unit.symbol.toUpperCase(),
    );
  return {
    caption: `${numbers.significant(value, captionDigits)} ${from.symbol} is`,
    figure: numbers.trimmed(convert(value, from, to), settings.decimals),
    unit: to.symbol,
    note: [from, to].some(needsName) ? `From ${from.name} to ${to.name}` : undefined,
    open: () => fillIn(text, category, from, to),
  };
};
