import { useEffect, type ReactNode } from 'react';
import { useSettings } from '@/hooks/use-settings';
import { useSignal } from '@/hooks/use-signal';
import { hideSplash } from '@/lib/device/start-up';
import { launchState } from './launch';
import { Navigator } from './navigator';
import { Providers } from './providers';
import { StorageProblem } from './storage-problem';

export function Root(): ReactNode {
  const state = useSignal(launchState);
  useEffect(() => {
    if (state !== 'launching') hideSplash();
  }, [state]);

  if (state === 'launching') return null;
  if (state === 'ready') return <App />;
  return (
    <Providers theme="system">
      <StorageProblem problem={state} />
    </Providers>
  );
}

function App(): ReactNode {
  return (
    <Providers theme={useSettings().theme}>
      <Navigator />
    </Providers>
  );
}
