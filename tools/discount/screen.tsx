import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { useKeptNumber, zeroIfEmpty } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { discountRule, priceOffer, priceRule, taxRule } from './price';

export function DiscountScreen(): ReactNode {
  const { money, plain } = useNumbers();
  const price = useKeptNumber('discount', 'price', '', priceRule);
  const first = useKeptNumber('discount', 'first', '', discountRule);
  const second = useKeptNumber('discount', 'second', '', discountRule);
  const tax = useKeptNumber('discount', 'tax', '', taxRule);

  const [firstOff, secondOff, taxPercent] = [first, second, tax].map(zeroIfEmpty);
  const sale =
    price.value &&
    firstOff &&
    secondOff &&
    taxPercent &&
    priceOffer({ price: price.value, discounts: [firstOff, secondOff], taxPercent });
  const final = sale && money(sale.final);

  return (
    <Screen
      clears="discount"
      answer={
        <ResultCard
          caption="Final price"
          value={final}
          copy={final && plain(final)}
          hint={price.value ? 'Check the percentages' : 'Enter the price'}
          details={[{ label: 'Saved', value: sale && money(sale.saved) }]}
        />
      }
    >
      <NumberField label="Price" input={price} />
      <NumberField label="Discount" unit="%" input={first} />
      <NumberField
        label="Second discount"
        unit="%"
        placeholder="Optional"
        note="Comes off the reduced price."
        input={second}
      />
      <NumberField
        label="Tax"
        unit="%"
        placeholder="Optional"
        note="Added last. The saving is measured before tax."
        input={tax}
      />
    </Screen>
  );
}
