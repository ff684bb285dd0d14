import type { BigNumber } from 'bignumber.js';
import type { NumberFormatter } from '@/lib/numbers/format';
import type { NumberRule } from '@/lib/numbers/rule';
import type { Outcome } from '@/lib/outcome';
import type { ModeName } from './kept';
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

export const modes: Record<ModeName, Mode> = {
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

const anyPercent: NumberRule = { unit: '%', threeDigits: 'ask' };

export function ruleForX({ percent }: Mode): NumberRule | undefined {
  return percent === 'x' ? anyPercent : undefined;
}

export function writeAnswer(
  { percent }: Mode,
  answer: BigNumber,
  { trimmed }: NumberFormatter,
  decimals: number,
): string {
  return trimmed(answer, decimals) + (percent === 'answer' ? '%' : '');
}
