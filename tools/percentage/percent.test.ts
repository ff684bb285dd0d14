import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { asPercent, directionOf, percentChange, portion } from './percent';

const solvers = { portion, asPercent, percentChange };
const solve = (name, x, y) => solvers[name](new BigNumber(x), new BigNumber(y));

test.each([
  ['portion', '15', '80', '12'],
  ['portion', '0.1', '-0.3', '-0.0003'],
  ['asPercent', '30', '120', '25'],
  ['asPercent', '0', '5', '0'],
  ['asPercent', '1e-20', '1e14', '1e-32'],
  ['percentChange', '80', '100', '25'],
  ['percentChange', '100', '0', '-100'],
  ['percentChange', '-50', '-25', '50'],
  ['percentChange', '-50', '50', '200'],
])('%s(%s, %s) is %s', (name, x, y, expected) => {
  expect(solve(name, x, y).value.toString()).toBe(expected);
});

test('the direction of a change follows the numbers, whatever their signs', () => {
  const number = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(number.filter(Boolean), number, (from, to) => {
      expect(directionOf(solve('percentChange', from, to).value)).toBe(
        ['Decrease', 'No change', 'Increase'][Math.sign(to - from) + 1],
      );
    }),
  );
});
