import { BigNumber } from 'bignumber.js';
import { breaksRule, type NumberRule } from '@/lib/numbers/parse';
import { quotient } from '@/lib/numbers/quotient';
import { accept, refuse, type Outcome } from '@/lib/outcome';

const cmPerInch = '2.54';
const kgPerPound = '0.45359237';

export const heightRule = { min: 50, max: 250, message: 'Enter a height from 50 to 250 cm' };
export const weightRule = { min: 10, max: 400, message: 'Enter a weight from 10 to 400 kg' };

// Feet are whole because "5.10" may mean 5 ft 10 in.
export const feetRule: NumberRule = {
  min: 0,
  whole: true,
  message: 'Enter whole feet, and the rest as inches',
};
export const inchesRule: NumberRule = { min: 0, message: 'Inches cannot be negative' };
export const poundsRule: NumberRule = {
  min: new BigNumber(weightRule.min).div(kgPerPound),
  max: new BigNumber(weightRule.max).div(kgPerPound),
  message: 'Enter a weight from 23 to 881 lb',
};

export function toCentimetres(feet: BigNumber, inches: BigNumber): Outcome<BigNumber> {
  const cm = feet.times(12).plus(inches).times(cmPerInch);
  return breaksRule(cm, heightRule)
    ? refuse('Enter a height from 1 ft 8 in to 8 ft 2 in')
    : accept(cm);
}

export function toKilograms(pounds: BigNumber): BigNumber {
  return pounds.times(kgPerPound);
}

function bandOf(bmi: BigNumber): string {
  if (bmi.lt('18.5')) return 'Underweight';
  if (bmi.lt(25)) return 'Normal';
  return bmi.lt(30) ? 'Overweight' : 'Obese';
}

/** The band is that of the BMI as shown, to one decimal, so 24.98 is 25.0 and overweight. */
export function assess(cm: BigNumber, kg: BigNumber): { bmi: BigNumber; band: string } {
  const metres = cm.shiftedBy(-2);
  const bmi = quotient(kg, metres.times(metres)).decimalPlaces(1, BigNumber.ROUND_HALF_UP);
  return { bmi, band: bandOf(bmi) };
}
