import type { BigNumber } from 'bignumber.js';
import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import type { Unit } from '@/data/units';
import { useNumbers } from '@/hooks/use-numbers';
import { useSettings } from '@/hooks/use-settings';
import { convert } from '@/lib/numbers/units';
import { unitLabel } from './convert';

type Props = { value: BigNumber | undefined; from: Unit; units: readonly Unit[] };

/** The value in every unit. */
export function AllUnits({ value, from, units }: Props): ReactNode {
  const { trimmed } = useNumbers();
  const { decimals } = useSettings();
  return (
    <Stack gap="none">
      {units.map((unit) => (
        <ListRow
          key={unit.name}
          testID={`unit-${unit.name}`}
          title={unitLabel(unit)}
          value={value && trimmed(convert(value, from, unit), decimals)}
        />
      ))}
    </Stack>
  );
}
