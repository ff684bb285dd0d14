import type { BigNumber } from 'bignumber.js';
import type { NumberRule } from '@/lib/numbers/parse';
import { percentOf } from '@/lib/numbers/percent-of';

export const priceRule: NumberRule = { min: 0, message: 'The price cannot be negative' };
export const discountRule: NumberRule = {
  min: 0,
  max: 100,
  message: 'Enter a discount from 0 to 100',
};
export const taxRule: NumberRule = { min: 0, message: 'The tax cannot be negative' };

export type Offer = { price: BigNumber; discounts: readonly BigNumber[]; taxPercent: BigNumber };

export type Sale = {
  /** Measured before tax. */
  saved: BigNumber;
  final: BigNumber;
};

/** Each discount comes off what the one before left, and tax goes on last. */
export function priceOffer({ price, discounts, taxPercent }: Offer): Sale {
  const reduced = discounts.reduce(
    (left, discount) => left.minus(percentOf(left, discount)),
    price,
  );
  return { saved: price.minus(reduced), final: reduced.plus(percentOf(reduced, taxPercent)) };
}
