import { useEffect, useState, type ReactNode } from 'react';
import { useSignal } from '@/hooks/use-signal';
import { somethingToLoseQuery } from '@/lib/backup/holdings';
import { askToKeepFile } from '@/lib/db/raw-file';
import { hideSplash } from '@/lib/device/start-up';
import { settingsQuery } from '@/lib/settings';
import { launchState } from './launch';
import { LoadAhead, neededByHome } from './load-ahead';
import { Navigator } from './navigator';
import { Providers } from './providers';
import { StorageProblem } from './storage-problem';

export function Root(): ReactNode {
  const state = useSignal(launchState);
  useEffect(() => {
    if (state !== 'launching') hideSplash();
  }, [state]);

  if (state === 'launching') return <LoadAhead loads={neededByHome} />;
  if (state === 'ready') return <App />;
  return (
    <Providers theme="system">
      <StorageProblem problem={state} />
    </Providers>
  );
}

function App(): ReactNode {
  const { value: settings, error } = useSignal(settingsQuery.state);
  // The theme holds while a restore reads the settings again, so the wrong one never flashes.
  const [theme, setTheme] = useState(settings?.theme ?? 'system');
  if (settings && settings.theme !== theme) setTheme(settings.theme);
  return (
    <Providers theme={theme}>
      {error ? <StorageProblem problem="unreadable" /> : <Navigator />}
      <LastingStorage />
    </Providers>
  );
}

/** Asks no sooner than it must, because some browsers put the question to the user. */
function LastingStorage(): ReactNode {
  const somethingToLose = useSignal(somethingToLoseQuery.state).value;
  useEffect(() => {
    if (somethingToLose) askToKeepFile();
  }, [somethingToLose]);
  return null;
}
