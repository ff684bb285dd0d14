import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';

export function MissingRun(): ReactNode {
  return (
    <EmptyState
      icon="history"
      title="Run not found"
      message="It has been deleted. Go back to see the other runs."
    />
  );
}
