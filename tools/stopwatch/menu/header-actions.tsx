import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Menu } from '@/components/ui/menu';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { pressLateUndoStop } from '../controls/presses';
import { useStopwatch } from '../live/use-stopwatch';
import { useLockScreenOffer } from '../lock-screen/offer';
import { RunPicker } from '../picker/run-picker';
import { SetupSheet } from '../plan/setup-sheet';
import { isSolo } from '../rules/plan';
import { canUndoStop, runOf } from '../rules/watch';
import { ShareMenu } from '../sharing/share-menu';
import { raceAgainst } from '../store/plan';

type Opened = 'menu' | 'setup' | 'race' | 'share' | undefined;

export function HeaderActions(): ReactNode {
  const navigation = useAppNavigation();
  const [opened, setOpened] = useState<Opened>();
  const askForLockScreen = useLockScreenOffer();
  return (
    <>
      <IconButton
        icon="history"
        label="Saved runs"
        onPress={() => navigation.navigate('saved-runs')}
      />
      <IconButton icon="more-vert" label="More" onPress={() => setOpened('menu')} />
      {opened && <More opened={opened} onOpen={setOpened} askForLockScreen={askForLockScreen} />}
    </>
  );
}

type Props = {
  opened: Opened;
  onOpen: (next: Opened) => void;
  askForLockScreen: (() => void) | undefined;
};

function More({ opened, onOpen, askForLockScreen }: Props): ReactNode {
  const navigation = useAppNavigation();
  const stopwatch = useStopwatch();
  if (!stopwatch) return null;
  const { session, rival } = stopwatch;
  const begun = session.startedAt !== null;
  const close = (): void => onOpen(undefined);

  if (opened === 'setup') return <SetupSheet onClose={close} />;
  if (opened === 'race')
    return <RunPicker title="Race against" onPick={raceAgainst} onClose={close} />;
  if (opened === 'share') return <ShareMenu run={runOf(session)} onClose={close} />;
  return (
    <Menu
      title="Stopwatch"
      onClose={close}
      items={[
        canUndoStop(session) && { label: 'Undo stop', icon: 'undo', onPress: pressLateUndoStop },
        !begun && {
          label: 'Big display',
          icon: 'fullscreen',
          onPress: () => navigation.navigate('big-display'),
        },
        { label: 'Pace, target and sound', icon: 'tune', onPress: () => onOpen('setup') },
        isSolo(session.plan) && {
          label: 'Race a saved run',
          icon: 'sports-score',
          onPress: () => onOpen('race'),
        },
        rival !== undefined && {
          label: 'End the race',
          icon: 'close',
          onPress: () => raceAgainst(null),
        },
        begun && { label: 'Share', icon: 'share', onPress: () => onOpen('share') },
        askForLockScreen !== undefined && {
          label: 'Show on the lock screen',
          icon: 'screen-lock-portrait',
          onPress: askForLockScreen,
        },
      ]}
    />
  );
}
