import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { exchange, findQuote, unitRate } from './exchange';

const daily = { date: '2027-01-05', rates: { EUR: '1', USD: '1.2', GBP: '0.9', IDR: '21000.55' } };
const manual = [{ fromCode: 'EUR', toCode: 'USD', rate: '3', rateDate: '2027-01-06' }];

const exchanged = (amount, from, to, known = { daily, manual: [] }) =>
  exchange(new BigNumber(amount), findQuote(known, { from, to })).toFixed();

test('a cross rate goes through the euro without being rounded', () => {
  expect(exchanged('100', 'USD', 'GBP')).toBe('75');
  expect(exchanged('900000000000', 'GBP', 'USD')).toBe('1200000000000');
});

test('a manual rate covers its pair both ways, and no other pair', () => {
  const known = { daily, manual };
  expect(exchanged('10', 'EUR', 'USD', known)).toBe('30');
  expect(exchanged('30000000', 'USD', 'EUR', known)).toBe('10000000');
  expect(exchanged('100', 'USD', 'GBP', known)).toBe('75');
});

test('a currency needs no rate to become itself', () => {
  expect(exchanged('12.5', 'USD', 'USD', { daily: undefined, manual: [] })).toBe('12.5');
});

test('a given rate is shown whole, and one worked out to seven digits', () => {
  expect(unitRate({ pay: '1', get: '1.23456789' }).toFixed()).toBe('1.23456789');
  expect(unitRate({ pay: '21000.55', get: '1' }).toFixed()).toBe('0.0000476178');
});

test('there and back returns the amount to the cent', () => {
  const code = fc.constantFrom(...Object.keys(daily.rates));
  fc.assert(
    fc.property(fc.maxSafeNat(), code, code, (cents, from, to) => {
      const amount = new BigNumber(cents).shiftedBy(-2);
      const back = exchanged(exchanged(amount, from, to, { daily, manual }), to, from, {
        daily,
        manual,
      });
      expect(new BigNumber(back).toFixed(2)).toBe(amount.toFixed(2));
    }),
  );
});
