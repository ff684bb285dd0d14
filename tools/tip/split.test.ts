import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { readRegion } from '@/lib/device/region';
import { createNumberFormatter } from '@/lib/numbers/format';
import { readNumber } from '@/lib/numbers/parse';
import reference from '@/test/reference/money.json';
import { numberLocales, setLocale } from '@/test/support/native/locale';
import { billRule, peopleRule, splitBill, writeShare } from './split';

const locale = { decimal: '.', group: '' };
const { money } = createNumberFormatter(locale);
const cases = reference.cases.filter((each) => each.kind === 'tip');

const split = ({ bill, tipPercent, people, rounding, step = 1 }) =>
  splitBill({
    bill: new BigNumber(bill),
    tipPercent: new BigNumber(tipPercent),
    people: Number(people),
    rounding,
    step: Number(step),
  });

test.each(cases.filter((each) => !each.error))(
  '$bill + $tipPercent% among $people, rounding $rounding $step',
  (expected) => {
    const { tip, total, share } = split(expected);
    expect([money(tip), money(total), money(share)]).toEqual([
      expected.tip,
      expected.total,
      expected.share,
    ]);
    expect(total.toFixed()).toBe(expected.totalExact);
  },
);

test.each(cases.filter((each) => each.error))(
  'refuses $error in $bill among $people',
  (refused) => {
    const rule = { bill: billRule, people: peopleRule }[refused.error];
    expect(readNumber(refused[refused.error], locale, rule)).toEqual({
      kind: 'refused',
      reason: rule.message,
    });
  },
);

test('the parts and the payments add up to the total shown, and payments differ by a cent at most', () => {
  const bills = fc.record({
    bill: fc.nat(10_000_000).map((mills) => (mills / 1000).toFixed(3)),
    tipPercent: fc.nat(300).map((tenths) => (tenths / 10).toFixed(1)),
    people: fc.integer({ min: 1, max: 50 }),
    rounding: fc.constantFrom('none', 'total', 'person'),
    step: fc.constantFrom(1, 5, 10),
  });
  fc.assert(
    fc.property(bills, (bill) => {
      const { payments, total, tip, roundedUpBy } = split(bill);
      expect(
        money(BigNumber.sum(...[bill.bill, tip, roundedUpBy].map((part) => money(part)))),
      ).toBe(money(total));
      expect(
        money(BigNumber.sum(...payments.map(({ people, amount }) => amount.times(people)))),
      ).toBe(money(total));
      expect(payments.reduce((sum, { people }) => sum + people, 0)).toBe(bill.people);
      expect(payments[0].amount.minus(payments.at(-1).amount).lte('0.01')).toBe(true);
    }),
  );
});

test.each(numberLocales)('a copied share reads back the same in %s, odd cents and all', (tag) => {
  setLocale(tag);
  const numbers = createNumberFormatter(readRegion().numbers);
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 50 }), (cents, people) => {
      const shared = split({ bill: cents / 100, tipPercent: 15, people, rounding: 'none' });
      const copied = writeShare(shared, (amount) => numbers.plain(numbers.money(amount)));
      expect(money(readNumber(copied, numbers.locale, billRule).value)).toBe(money(shared.share));
    }),
  );
});
