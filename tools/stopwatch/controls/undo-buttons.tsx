import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { MakeOffer } from './offers';
import { pressUndoMark } from './presses';
import { useLastReached, useRunClock } from '../live/live-clock';
import { canUndoStop, type Watch } from '../rules/watch';
import { undoStop } from '../store/session';
import { useGripProofPress } from '../touch/finger-controls';

const freshStopMs = 10_000;

/** Whether Stop was pressed so lately that it may have been a slip. */
export function useFreshStop(watch: Watch): boolean {
  const asIfRunning = useRunClock({ ...watch, stoppedAtMs: null });
  const undoable = canUndoStop(watch);
  const staleAtMs = (watch.stoppedAtMs ?? 0) + freshStopMs;
  return useLastReached(asIfRunning, undoable ? [staleAtMs] : []) === undefined && undoable;
}

export function UndoStop({ disabled }: { disabled?: boolean }): ReactNode {
  const press = useGripProofPress(undoStop, disabled);
  return <Button variant="plain" icon="undo" label="Undo stop" {...press} />;
}

export function UndoMark({
  disabled,
  outlined,
  offer,
}: {
  disabled: boolean;
  outlined?: boolean;
  offer: MakeOffer;
}): ReactNode {
  const press = useGripProofPress(() => pressUndoMark(offer), disabled);
  return <IconButton icon="undo" label="Undo lap" outlined={outlined} {...press} />;
}
