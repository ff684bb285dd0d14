import type { BigNumber } from 'bignumber.js';

export type NumberRule = {
  min?: BigNumber.Value;
  max?: BigNumber.Value;
  /** An exclusive lower bound, for values that must not be zero. */
  above?: BigNumber.Value;
  whole?: boolean;
  /** Shown when the number breaks the bounds above. */
  message?: string;
  /**
   * What may be written beside the number: a unit's symbol or name, a currency's code, or "money"
   * for any currency. With none, any currency or a percent sign may be, unless it is a count.
   */
  unit?: string;
  /**
   * What "3.125" means where its mark is not the locale's decimal mark. Left out, the locale's
   * group mark makes thousands, and the other mark decimals where those make sense.
   */
  threeDigits?: 'thousands' | 'decimals' | 'ask';
};

export function breaksRule(value: BigNumber, rule: NumberRule): boolean {
  return (
    (rule.min !== undefined && value.lt(rule.min)) ||
    (rule.max !== undefined && value.gt(rule.max)) ||
    (rule.above !== undefined && value.lte(rule.above)) ||
    (rule.whole === true && !value.isInteger())
  );
}

/** Prices do not have three decimals. */
export const moneyRule: NumberRule = { min: 0, unit: 'money', threeDigits: 'thousands' };

/** Tips, taxes and interest do not run to thousands of percent. */
export const percentRule: NumberRule = { min: 0, unit: '%', threeDigits: 'decimals' };
