import { useEffect, useRef, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

const firstDelayMs = 500;
const longestDelayMs = 30_000;

/**
 * Mounts its content again after a crash, for parts that have no screen to offer Try again on.
 * The wait doubles for as long as crashes follow each other, so a lasting fault costs no battery.
 */
export function SelfHealing({ children }: { children: ReactNode }): ReactNode {
  const boundary = useRef<ErrorBoundary>(null);
  const delayMs = useRef(firstDelayMs);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeout.current), []);

  function restart(): void {
    timeout.current = setTimeout(() => (delayMs.current = firstDelayMs), longestDelayMs);
    boundary.current?.resetErrorBoundary();
  }
  function restartLater(): void {
    clearTimeout(timeout.current);
    timeout.current = setTimeout(restart, delayMs.current);
    delayMs.current = Math.min(2 * delayMs.current, longestDelayMs);
  }
  return (
    <ErrorBoundary ref={boundary} fallback={null} onError={restartLater}>
      {children}
    </ErrorBoundary>
  );
}
