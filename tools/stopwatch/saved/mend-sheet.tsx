import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { useQuery } from '@/hooks/use-query';
import { DistanceFields } from '../plan/distance-fields';
import { TargetFields } from '../plan/target-fields';
import type { Plan } from '../rules/plan';
import { savedRunQuery } from '../store/queries';
import { mendPlan } from '../store/runs';

export function MendSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title="Distance and target" tall onClose={onClose}>
      <MendFields id={id} />
    </Sheet>
  );
}

function MendFields({ id }: { id: string }): ReactNode {
  const run = useQuery(savedRunQuery(id));
  if (!run) return null;
  const mend = (changes: Partial<Plan>): void => mendPlan(run, changes);
  return (
    <>
      <DistanceFields plan={run.plan} onChange={mend} />
      <TargetFields plan={run.plan} onChange={mend} />
    </>
  );
}
