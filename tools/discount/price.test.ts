import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { createNumberFormatter } from '@/lib/numbers/format';
import { readNumber } from '@/lib/numbers/parse';
import reference from '@/test/reference/money.json';
import { discountRule, priceOffer, priceRule, taxRule } from './price';

const cases = reference.cases.filter((each) => each.kind === 'discount');

describe.each([
  { decimal: '.', group: ',' },
  { decimal: ',', group: '.' },
])('with “$decimal” as the decimal mark', (locale) => {
  const { money } = createNumberFormatter(locale);
  const local = (text) => text.replace('.', locale.decimal);
  const read = (text, rule) => readNumber(local(text), locale, rule);

  test.each(cases.filter((each) => !each.error))(
    '$price less $discount1% and $discount2%, plus $taxPercent%',
    (expected) => {
      const { saved, final } = priceOffer({
        price: read(expected.price, priceRule).value,
        discounts: [expected.discount1, expected.discount2].map(
          (text) => read(text, discountRule).value,
        ),
        taxPercent: read(expected.taxPercent, taxRule).value,
      });
      expect(final.toFixed()).toBe(expected.finalExact);
      expect([money(saved), money(final)]).toEqual([expected.saved, expected.final].map(local));
    },
  );

  test.each(cases.filter((each) => each.error))(
    'refuses $discount1% and $discount2%',
    (refused) => {
      expect(
        [refused.discount1, refused.discount2].map((text) => read(text, discountRule)),
      ).toContainEqual({ kind: 'refused', reason: discountRule.message });
    },
  );
});

test('the largest price keeps its cents', () => {
  const { final } = priceOffer({
    price: new BigNumber('999999999999999.98'),
    discounts: [new BigNumber(50)],
    taxPercent: new BigNumber(0),
  });
  expect(final.toFixed()).toBe('499999999999999.99');
});

test('without tax, the saving and the final price add up to the price as shown', () => {
  const { money } = createNumberFormatter({ decimal: '.', group: '' });
  const percent = fc.nat(200).map((halves) => new BigNumber(halves / 2));
  fc.assert(
    fc.property(fc.nat(), percent, percent, (mills, ...discounts) => {
      const price = new BigNumber(mills).shiftedBy(-3);
      const { saved, final } = priceOffer({ price, discounts, taxPercent: new BigNumber(0) });
      expect(money(BigNumber.sum(money(saved), money(final)))).toBe(money(price));
    }),
  );
});
