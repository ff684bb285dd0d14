import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/dialog';
import { ProgressBar } from '@/components/ui/progress';

type Props = { title: string; fraction: number };

/** Cannot be dismissed, so nothing is edited while all the data is being copied. */
export function ProgressDialog({ title, fraction }: Props): ReactNode {
  return (
    <Dialog title={title}>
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
    </Dialog>
  );
}
