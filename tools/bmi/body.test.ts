import { BigNumber } from 'bignumber.js';
import { breaksRule } from '@/lib/numbers/rule';
import { readAs } from '@/lib/reading';
import { assess, poundsRule, toCentimetres } from './body';

test.each([
  ['175', '70', '22.9', 'Normal'],
  ['200', '73.79', '18.4', 'Underweight'],
  ['200', '73.8', '18.5', 'Normal'],
  ['200', '99.79', '24.9', 'Normal'],
  ['200', '99.92', '25.0', 'Overweight'],
  ['200', '119.79', '29.9', 'Overweight'],
  ['200', '119.8', '30.0', 'Obese'],
  ['50', '400', '1600.0', 'Obese'],
  ['250', '10', '1.6', 'Underweight'],
])('%s cm and %s kg is %s, %s', (cm, kg, shown, band) => {
  const body = assess(new BigNumber(cm), new BigNumber(kg));
  expect([body.bmi.toFixed(1), body.band]).toEqual([shown, band]);
});

test.each([
  [5, 10, '177.8'],
  [0, 70, '177.8'],
  [1, 8, '50.8'],
  [8, 2, '248.92'],
  [1, 7, undefined],
  [8, 2.42, '249.9868'],
  [8, 2.43, undefined],
  [8, 3, undefined],
])('%s ft %s in is %s cm', (feet, inches, cm) => {
  expect(
    toCentimetres(readAs(new BigNumber(feet)), readAs(new BigNumber(inches))).value?.toFixed(),
  ).toBe(cm);
});

test('the limits in pounds are those in kilograms', () => {
  const refused = ['22.04', '22.05', '881.84', '881.85'].filter((pounds) =>
    breaksRule(new BigNumber(pounds), poundsRule),
  );
  expect(refused).toEqual(['22.04', '881.85']);
});
