import { BigNumber } from 'bignumber.js';
import { quotient } from '@/lib/numbers/quotient';
import type { NumberRule } from '@/lib/numbers/rule';
import { convert, unitNamed } from '@/lib/numbers/units';
import { empty, readAs, refused, unfinished, type Reading } from '@/lib/reading';

const pound = unitNamed('pound');
const kilogram = unitNamed('kilogram');

export const heightRule = {
  min: 50,
  max: 250,
  unit: 'cm',
  message: 'Enter a height from 50 to 250 cm',
};
export const weightRule = {
  min: 10,
  max: 400,
  unit: 'kg',
  message: 'Enter a weight from 10 to 400 kg',
};

// Feet are whole because "5.10" may mean 5 ft 10 in.
export const feetRule: NumberRule = {
  min: 0,
  whole: true,
  unit: 'ft',
  message: 'Enter whole feet, and the rest as inches',
};
export const inchesRule: NumberRule = {
  min: 0,
  unit: 'in',
  threeDigits: 'decimals',
  message: 'Inches cannot be negative',
};
export const poundsRule: NumberRule = {
  min: convert(weightRule.min, kilogram, pound),
  max: convert(weightRule.max, kilogram, pound),
  unit: 'lb',
  message: 'Enter a weight from 23 to 881 lb',
};

const imperialRange = 'Enter a height from 1 ft 8 in to 8 ft 2 in';

/** Either field may be empty. The height is empty too while one has a fault of its own. */
export function toCentimetres(
  feet: Reading<BigNumber>,
  inches: Reading<BigNumber>,
): Reading<BigNumber> {
  if (feet.reason || inches.reason || !(feet.value ?? inches.value)) return empty;
  if (feet.value?.isInteger() === false && inches.value?.gt(0))
    return refused('Height has its inches already');
  const inInches = BigNumber.sum(feet.value?.times(12) ?? 0, inches.value ?? 0);
  const cm = convert(inInches, unitNamed('inch'), unitNamed('centimetre'));
  if (cm.gt(heightRule.max)) return refused(imperialRange);
  return cm.lt(heightRule.min) ? unfinished(imperialRange) : readAs(cm);
}

export function toKilograms(pounds: BigNumber): BigNumber {
  return convert(pounds, pound, kilogram);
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
