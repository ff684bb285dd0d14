import { BigNumber } from 'bignumber.js';
import type { NumberLocale } from '@/lib/device/region';

export type NumberFormatter = {
  locale: NumberLocale;
  /** Exactly `places` decimals, rounded half up: 1,234.50. */
  fixed: (value: BigNumber.Value, places: number) => string;
  /** Two decimals, or as many as the currency has. */
  money: (value: BigNumber.Value, places?: number) => string;
  /** Up to `places` decimals, zeros trimmed. Below 1 it keeps three significant digits. */
  trimmed: (value: BigNumber.Value, places: number) => string;
  /** Up to `digits` significant digits, with an exponent when very large or small. */
  significant: (value: BigNumber.Value, digits: number) => string;
  /** Every digit, grouped. */
  exact: (value: BigNumber.Value) => string;
  /** Every digit, ungrouped, as text for a field. */
  editable: (value: BigNumber.Value) => string;
  /** A number as shown, in the form that other apps can read: −1,234.5 becomes -1234.5. */
  plain: (shown: string) => string;
};

const smallestPlainExponent = -7;
const largestPlainExponent = 20;

export function createNumberFormatter(locale: NumberLocale): NumberFormatter {
  const layout = {
    decimalSeparator: locale.decimal,
    groupSeparator: locale.group,
    groupSize: 3,
    secondaryGroupSize: locale.lakhGrouping ? 2 : 0,
  };
  // The sign comes from the rounded value, so nothing ever reads −0.
  const signOf = (value: BigNumber): string => (value.lt(0) ? '−' : '');
  const write = (value: BigNumber, places = value.decimalPlaces() ?? 0): string =>
    signOf(value) + value.abs().toFormat(places, layout);
  const editable = (value: BigNumber.Value): string => {
    const number = new BigNumber(value);
    return signOf(number) + number.abs().toFixed().replace('.', locale.decimal);
  };
  const fixed = (value: BigNumber.Value, places: number): string =>
    write(new BigNumber(value).decimalPlaces(places, BigNumber.ROUND_HALF_UP), places);

  function withExponentBeyond(value: BigNumber, largest: number): string {
    const exponent = value.e ?? 0;
    if (exponent >= smallestPlainExponent && exponent <= largest) return write(value);
    return `${editable(value.shiftedBy(-exponent))}e${editable(exponent)}`;
  }

  return {
    locale,
    fixed,
    editable,
    plain: (shown) => shown.replaceAll(locale.group, '').replaceAll('−', '-'),
    money: (value, places = 2) => fixed(value, places),
    exact: (value) => write(new BigNumber(value)),
    trimmed(value, places) {
      const number = new BigNumber(value);
      const exponent = number.e ?? 0;
      const kept = exponent < 0 ? Math.max(places, 2 - exponent) : places;
      return withExponentBeyond(
        number.decimalPlaces(kept, BigNumber.ROUND_HALF_UP),
        largestPlainExponent,
      );
    },
    significant: (value, digits) =>
      withExponentBeyond(
        new BigNumber(value).precision(digits, BigNumber.ROUND_HALF_UP),
        digits - 1,
      ),
  };
}
