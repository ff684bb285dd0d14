import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { useNumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { useOptionalNumber } from '@/hooks/use-optional-number';
import { discountRule, priceOffer, priceRule, taxRule } from './price';

export function DiscountScreen(): ReactNode {
  const { money } = useNumbers();
  const price = useNumberInput('', priceRule);
  const first = useOptionalNumber(discountRule);
  const second = useOptionalNumber(discountRule);
  const tax = useOptionalNumber(taxRule);

  const sale =
    price.value &&
    first.value &&
    second.value &&
    tax.value &&
    priceOffer({
      price: price.value,
      discounts: [first.value, second.value],
      taxPercent: tax.value,
    });

  return (
    <Screen
      answer={
        <ResultCard
          caption="Final price"
          value={sale && money(sale.final)}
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
