import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { isRunning } from '../rules/watch';
import { sessionQuery } from '../store/queries';

/** Puts something else on the stopwatch and opens it. A clock that is running is asked about first. */
export function useTakeOver(load: () => void): { takeOver: () => void; question: ReactNode } {
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);

  function goAhead(): void {
    if (sessionQuery.peek()?.startedAt) showToast('The run that was on the stopwatch is saved');
    navigation.popTo('stopwatch');
    load();
  }
  return {
    takeOver() {
      const session = sessionQuery.peek();
      if (session && isRunning(session)) setAsking(true);
      else goAhead();
    },
    question: asking && (
      <ConfirmDialog
        title="The stopwatch is running"
        message="Its run will be stopped and put under Saved runs."
        confirmLabel="Stop and save"
        onConfirm={goAhead}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
