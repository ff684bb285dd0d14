import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { createNumberFormatter } from '@/lib/numbers/format';
import { readNumber } from '@/lib/numbers/parse';
import reference from '@/test/reference/loan.json';
import { repay, termInMonths, termRules } from './repayment';

const { money, locale } = createNumberFormatter({ decimal: '.', group: '' });

const repayment = (principal, annualPercent, months) =>
  repay({
    principal: new BigNumber(principal),
    annualPercent: new BigNumber(annualPercent),
    months: Number(months),
  });

const shown = ({ payment, totalPaid, totalInterest }) =>
  [payment, totalPaid, totalInterest].map((amount) => money(amount));

test.each(reference.cases)('$principal at $annualRatePercent% for $months months', (expected) => {
  const found = repayment(expected.principal, expected.annualRatePercent, expected.months);
  expect(shown(found)).toEqual([expected.payment, expected.totalPaid, expected.totalInterest]);
  expect(found.payment.precision(24).toFixed()).toBe(expected.paymentUnrounded);
});

test.each([
  ['36000', '0', 36, ['1000.00', '36000.00', '0.00']],
  ['1.50', '4', 1, ['1.51', '1.51', '0.01']],
  ['100.005', '0', 7, ['14.29', '100.01', '0.00']],
  ['600000000000000', '1e-20', 600, ['1000000000000.00', '600000000000000.00', '0.00']],
  ['12', '1e14', 600, ['1000000000000.00', '600000000000000.00', '599999999999988.00']],
])('at the edges: %s at %s% for %s months', (principal, rate, months, expected) => {
  expect(shown(repayment(principal, rate, months))).toEqual(expected);
});

test('paying the payment every month clears the debt, and the totals add up', () => {
  const loans = fc.record({
    principal: fc.integer({ min: 1, max: 1e9 }),
    rate: fc.nat(3000).map((hundredths) => hundredths / 100),
    months: fc.integer({ min: 1, max: 600 }),
  });
  fc.assert(
    fc.property(loans, ({ principal, rate, months }) => {
      const { payment, totalPaid, totalInterest } = repayment(principal, rate, months);
      expect(money(BigNumber.sum(principal, money(totalInterest)))).toBe(money(totalPaid));
      let debt = new BigNumber(principal);
      for (let month = 0; month < months; month += 1)
        debt = debt.plus(debt.times(rate).div(1200)).minus(payment);
      expect(debt.abs().toNumber()).toBeLessThan(1e-9);
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['1', 'months', 1],
  ['600', 'months', 600],
  ['1.5', 'years', 18],
  ['1/3', 'years', 4],
  ['50', 'years', 600],
  ['0', 'months', undefined],
  ['601', 'months', undefined],
  ['1.5', 'months', undefined],
  ['0.1', 'years', undefined],
  ['50.25', 'years', undefined],
])('a term of %s %s is %s months', (term, unit, months) => {
  expect(termInMonths(readNumber(term, locale, termRules[unit]), unit).value?.toNumber()).toBe(
    months,
  );
});
