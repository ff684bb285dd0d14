import { BigNumber } from 'bignumber.js';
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
      expect([saved.toFixed(), final.toFixed()]).toEqual([
        expected.savedExact,
        expected.finalExact,
      ]);
      expect([money(saved), money(final)]).toEqual([expected.saved, expected.final].map(local));
    },
  );

  test.each(cases.filter((each) => each.error))(
    'refuses $discount1% and $discount2%',
    (refused) => {
      expect(
        [refused.discount1, refused.discount2].map((text) => read(text, discountRule)),
      ).toContainEqual({ kind: 'error', error: discountRule.message });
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
