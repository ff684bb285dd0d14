import { keep, type Check, type Keeping } from '@/lib/kept';
import { shapedLike } from '@/lib/shape';
import type { Pair } from './exchange';

export const pairKeeping: Check<Pair> & Keeping = {
  follows: 'currencyPair',
  valid: (stored) =>
    shapedLike({ from: '', to: '' }, stored) &&
    [stored.from, stored.to].every((code) => /^[A-Z]{3}$/.test(code)),
};

export function fillIn(amount: string, pair: Pair): void {
  keep('currency', 'amount', amount);
  keep('currency', 'pair', pair, pairKeeping);
}
