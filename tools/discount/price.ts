import type { BigNumber } from 'bignumber.js';
import { toCents } from '@/lib/numbers/cents';
import { percentOf } from '@/lib/numbers/percent-of';
import { moneyRule, percentRule, type NumberRule } from '@/lib/numbers/rule';

export const priceRule: NumberRule = { ...moneyRule, message: 'The price cannot be negative' };
export const discountRule: NumberRule = {
  ...percentRule,
  max: 100,
  message: 'Enter a discount from 0 to 100',
};
export const taxRule: NumberRule = { ...percentRule, message: 'The tax cannot be negative' };

export type Offer = { price: BigNumber; discounts: readonly BigNumber[]; taxPercent: BigNumber };

export type Sale = {
  /** The price less the reduced price, both in cents and before tax. */
  saved: BigNumber;
  final: BigNumber;
};

/** Each discount comes off what the one before left, and tax goes on last. */
export function priceOffer({ price, discounts, taxPercent }: Offer): Sale {
  const reduced = discounts.reduce(
    (left, discount) => left.minus(percentOf(left, discount)),
    price,
  );
  return {
    saved: toCents(price).minus(toCents(reduced)),
    final: reduced.plus(percentOf(reduced, taxPercent)),
  };
}
