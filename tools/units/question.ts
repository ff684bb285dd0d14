import type { BigNumber } from 'bignumber.js';
import type { Unit, UnitCategory } from '@/data/units';
import type { Region, UnitSystem } from '@/lib/device/region';
import { createNumberFormatter } from '@/lib/numbers/format';
import { leadingUnits } from '@/lib/numbers/mixed-units';
import { readNumber } from '@/lib/numbers/parse';
import { sidesOf } from '@/lib/numbers/question';
import { splitAmount } from '@/lib/numbers/typed-text';
import { familyOf, unitsCalled } from '@/lib/numbers/unit-words';
import { categoryOf, unitNamed } from '@/lib/numbers/units';
import { valueRule } from './convert';

/** `text` is what the Value field needs to give the same answer. */
export type Conversion = {
  text: string;
  value: BigNumber;
  category: UnitCategory;
  from: Unit;
  to: Unit;
};

/** Whose cup, pint or ton is meant where the text does not say, the likeliest first. */
function familiesFor({ country }: Region, system: UnitSystem): string[] {
  if (country === 'GB' || country === 'IE') return ['', 'metric', 'imperial', 'US'];
  return system === 'imperial'
    ? ['', 'US', 'imperial', 'metric']
    : ['', 'metric', 'US', 'imperial'];
}

function readSides(given: string, wanted: string | undefined, { numbers }: Region): Conversion[] {
  const [word = ''] = splitAmount(given).words;
  const bare = given.slice(0, -word.length).trim();
  const single = given.endsWith(word) && readNumber(bare, numbers).value ? unitsCalled(word) : [];
  const sources = [
    ...single.map((from) => ({ from, text: bare })),
    ...leadingUnits(given).map((from) => ({ from, text: given })),
  ];

  return sources.flatMap(({ from, text }) => {
    const category = categoryOf(from);
    const { value } = readNumber(text, numbers, valueRule(from, createNumberFormatter(numbers)));
    const usual = from.counterpart ? [unitNamed(from.counterpart)] : [];
    return (wanted ? unitsCalled(wanted) : usual)
      .filter((to) => categoryOf(to) === category)
      .flatMap((to) => (value ? { text, value, category, from, to } : []));
  });
}

/** Reads "5 km in miles", "350 f" or "1 1/2 cups to ml". Anything else gives nothing. */
export function readConversion(
  question: string,
  region: Region,
  system: UnitSystem,
): Conversion | undefined {
  const families = familiesFor(region, system);
  function unlikeliness({ from, to }: Conversion): number {
    const [first = 0, second = 0] = [from, to].map((unit) => families.indexOf(familyOf(unit)));
    // The cups in a gallon are that gallon's own.
    const mismatch = first && second && first !== second ? 2 * families.length : 0;
    return first + second + mismatch;
  }
  return sidesOf(question)
    .flatMap(({ given, wanted }) => readSides(given, wanted, region))
    .reduce<Conversion | undefined>(
      (best, each) => (best && unlikeliness(best) <= unlikeliness(each) ? best : each),
      undefined,
    );
}
