import type { NumberFormatter } from '@/lib/numbers/format';
import { searchWords } from '@/lib/text/search';
import { kinds } from './kinds';
import { workText } from './plan';
import { isSolo, lapsCovered } from '../rules/plan';
import type { RunSummary } from '../rules/trend';
import { metresIn, type DistanceUnit } from '../rules/units';

const unitWords: Record<DistanceUnit, string> = {
  m: 'metres meters',
  km: 'km kilometres kilometers',
  yd: 'yds yards',
  mi: 'miles',
};

/** "8x400m" is 8, 400 and m, and "1,500" is 1500. */
function wordsOf(text: string): string[] {
  return searchWords(
    text
      .replace(/(\d)[.,'\u00a0\u202f](?=\d{3})/g, '$1')
      .replace(/(\d) ?x ?(?=\d)/gi, '$1 ')
      .replace(/\d+/g, ' $& '),
  );
}

function describe(
  { name, plan, lapCount, markNames }: RunSummary,
  numbers: NumberFormatter,
): string {
  const metres = isSolo(plan) ? lapsCovered(plan, lapCount) * (plan.lapMetres ?? 0) : 0;
  const units = plan.lapMetres === null ? [] : [plan.lapUnit, plan.raceUnit];
  if (metres > 0 && metres % metresIn.km === 0) units.push('km');
  const totals = units.map((unit) => `${Math.round(metres / metresIn[unit])} ${unitWords[unit]}`);
  const { label } = kinds[plan.kind];
  return [name, label, ...plan.names, markNames, workText(plan, numbers), ...totals].join(' ');
}

const spacedWords = new WeakMap<RunSummary, string>();

function withWords(
  runs: readonly RunSummary[],
  wanted: readonly string[],
  numbers: NumberFormatter,
): RunSummary[] {
  return runs.filter((run) => {
    const words = spacedWords.get(run) ?? ` ${wordsOf(describe(run, numbers)).join(' ')} `;
    spacedWords.set(run, words);
    return wanted.every((word) => words.includes(` ${word}`));
  });
}

/** Every word typed must begin a word of the run's name, kind, people or distances. */
export function searchRuns(
  runs: readonly RunSummary[],
  search: string,
  numbers: NumberFormatter,
): readonly RunSummary[] {
  const wanted = wordsOf(search);
  if (wanted.length === 0) return runs.filter((run) => run.name.includes(search.trim()));
  // 100 finds 1000 only where no run has 100 itself.
  const exact = withWords(
    runs,
    wanted.map((word) => word.replace(/\d$/, '$& ')),
    numbers,
  );
  return exact.length > 0 ? exact : withWords(runs, wanted, numbers);
}
