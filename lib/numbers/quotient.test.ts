import { BigNumber } from 'bignumber.js';
import { quotient } from './quotient';

const divide = (a, b) => quotient(new BigNumber(a), new BigNumber(b));

test('keeps its digits however small or large the answer', () => {
  expect(divide('1e-20', '4e15').toString()).toBe('2.5e-36');
  expect(divide('-1e300', '8e-300').toString()).toBe('-1.25e+599');
  expect(divide('1e-90', 3).precision()).toBeGreaterThanOrEqual(60);
});

test('an answer just under a half is not rounded up to it', () => {
  expect(divide(`4.4${'9'.repeat(90)}`, 3).toFixed(0, BigNumber.ROUND_HALF_UP)).toBe('1');
});
