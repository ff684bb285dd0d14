import { currencies, type Currency } from '@/data/currencies';
import type { Unit } from '@/data/units';
import { splitAmount, toPlainMarks } from './typed-text';
import { allUnits, categoryOf } from './units';

/** The units of fields that the converter does not have. */
const otherUnits = [
  ['%', 'percent', 'pct', '% p.a.', '% APR'],
  ['°', 'deg', 'degree'],
  ['s', 'sec', 'second'],
  ['min', 'minute'],
  ['h', 'hr', 'hour'],
  ['months', 'mo', 'mth'],
  ['years', 'y', 'yr'],
  ['people', 'person'],
];

/** One form for a word whatever its case, number or spelling: "Sq. Meters" is "squaremetre". */
function fold(word: string): string {
  return word
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^(°|deg(rees?)?\b) ?(?=\w)/, '')
    .replace(/(met|lit)er/g, '$1re')
    .replace('feet', 'foot')
    .replace(/(inch)es|([a-z]{2})s\b/g, '$1$2')
    .replace(/^sq(?!uare)/, 'square')
    .replace(/^cu\b/, 'cubic')
    .replace(/^(uk|imp)\b/, 'imperial')
    .replace(/[ .^]/g, '');
}

export function familyOf({ name }: Unit): string {
  return /^(US|imperial|metric) /.exec(name)?.[1] ?? '';
}

const spellingsByUnit = new Map<Unit, string[]>();

function spellingsOf(unit: Unit): string[] {
  const known = spellingsByUnit.get(unit);
  if (known) return known;
  const { name, symbol, also = [] } = unit;
  const family = familyOf(unit);
  const spelledPower = symbol.replace(/(.+)²/, 'square $1').replace(/(.+)³/, 'cubic $1');
  const spellings = [name.slice(family.length), symbol, spelledPower, ...also]
    .flatMap((word) => [word, `${family} ${word}`])
    .map((word) => fold(word.trim()));
  spellingsByUnit.set(unit, spellings);
  return spellings;
}

/** Every unit that a word can mean. Capitals count only where they tell symbols apart: Mb and MB. */
export function unitsCalled(word: string): Unit[] {
  const exact = word === word.toLowerCase() ? [] : allUnits.filter(({ symbol }) => symbol === word);
  const folded = fold(word);
  return exact.length > 0 ? exact : allUnits.filter((unit) => spellingsOf(unit).includes(folded));
}

let currencyWords: { currency: Currency; words: string[] }[] | undefined;

/** Every currency that a code, sign or name can mean: "usd", "US$", "$US", "Rs." or "euros". */
export function currenciesCalled(word: string): Currency[] {
  currencyWords ??= currencies.map((currency) => {
    const { code, name, signs = [] } = currency;
    const withCountry = signs
      .map((sign) => sign.slice(-1))
      .filter((sign) => '$£¥'.includes(sign))
      .flatMap((sign) =>
        [1, 2, 3].flatMap((length) => [code.slice(0, length) + sign, sign + code.slice(0, length)]),
      );
    const names = [name, name.slice(name.lastIndexOf(' ') + 1)];
    // Codes and abbreviations have no plural: "pens" are not PEN.
    const plurals = [...names, ...signs.filter((sign) => /^[a-z]{4,}$/.test(sign))].map(
      (each) => `${each}s`,
    );
    const words = [code, ...names, ...plurals, ...signs, ...withCountry];
    return { currency, words: words.map(tidy) };
  });
  const form = tidy(word);
  return currencyWords.filter(({ words }) => words.includes(form)).map(({ currency }) => currency);
}

/** Whether no one currency fits all of the amounts. "$5" goes with "3 usd" or "3", but not "€3". */
export function mixesCurrencies(amounts: readonly string[]): boolean {
  const [first, ...others] = [
    ...new Set(amounts.flatMap((text) => splitAmount(toPlainMarks(text).trim()).words)),
  ]
    .map(currenciesCalled)
    .filter((named) => named.length > 0);
  return first?.every((currency) => others.some((named) => !named.includes(currency))) ?? false;
}

function tidy(word: string): string {
  return word.toLowerCase().replace(/ |\.$/g, '');
}

/** The converter's unit that a rule's `unit` stands for, if any. */
export function measureOf(unit: string | undefined): Unit | undefined {
  return allUnits.find(({ name, symbol }) => unit === name || unit === symbol);
}

function wordsFor(unit: string): string[] {
  const measure = measureOf(unit);
  return measure
    ? spellingsOf(measure)
    : (otherUnits.find(([first]) => first === unit) ?? [unit]).map(fold);
}

export function namesUnit(word: string, unit: string): boolean {
  // "5 ft" and "1 cup" are not forints and Cuban pesos.
  if (unit === 'money') return !/^(ft|cup)$/.test(word) && currenciesCalled(word).length > 0;
  const measure = measureOf(unit);
  if (measure) {
    return word === '°' ? measure.symbol.startsWith('°') : unitsCalled(word).includes(measure);
  }
  return (
    wordsFor(unit).includes(fold(word)) || currenciesCalled(word).some(({ code }) => code === unit)
  );
}

/** "k" is on its way to "kg". "m" is not on its way to "mi", since it is a length already. */
export function beginsUnit(word: string, unit = 'money'): boolean {
  if (unit === 'money') return false;
  const measure = measureOf(unit);
  const rival =
    measure && unitsCalled(word).some((each) => categoryOf(each) === categoryOf(measure));
  const start = fold(word);
  return !rival && wordsFor(unit).some((each) => each !== start && each.startsWith(start));
}
