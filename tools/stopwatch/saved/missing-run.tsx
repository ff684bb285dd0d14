import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { useInView } from '@/hooks/use-in-view';

export function MissingRun(): ReactNode {
  // A run that is deleted or continued is gone before its screen has slid away.
  if (!useInView()) return null;
  return (
    <EmptyState
      icon="history"
      title="Run not found"
      message="It has been deleted. Go back to see the other runs."
    />
  );
}
