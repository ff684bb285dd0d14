import type { ReactNode } from 'react';
import type { ToolId } from '@/constants/routes';
import { useHasKept } from '@/hooks/use-kept';
import { clearKept } from '@/lib/kept';
import { Button } from './button';
import { showToast } from './toast';

type Props = { onClear: () => () => void; canClear?: boolean };

export function ClearButton({ onClear, canClear = true }: Props): ReactNode {
  return (
    <Button
      variant="plain"
      icon="clear-all"
      label="Clear inputs"
      disabled={!canClear}
      onPress={() => showToast('Inputs cleared', onClear())}
    />
  );
}

export function ClearKeptButton({ toolId }: { toolId: ToolId }): ReactNode {
  return <ClearButton canClear={useHasKept(toolId)} onClear={() => clearKept(toolId)} />;
}
