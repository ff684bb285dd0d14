import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress';
import { Sheet } from '@/components/ui/sheet';

type Props = { title: string; fraction: number };

/** Cannot be dismissed, so nothing is edited while all the data is being copied. */
export function ProgressSheet({ title, fraction }: Props): ReactNode {
  return (
    <Sheet title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      >
        <ProgressBar fraction={fraction} />
      </View>
    </Sheet>
  );
}
