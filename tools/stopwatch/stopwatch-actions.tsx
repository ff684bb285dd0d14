import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { MenuButton } from '@/components/ui/menu';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { RunPicker } from './picker/run-picker';
import { SetupSheet } from './plan/setup-sheet';
import { ShareMenu } from './sharing/share-menu';
import { raceAgainst } from './store/plan';
import type { Stopwatch } from './use-stopwatch';

/** The header's buttons, and the sheets that they open. */
export function StopwatchActions({
  stopwatch: { session, run },
  racing,
}: {
  stopwatch: Stopwatch;
  racing: boolean;
}): ReactNode {
  const [sheet, setSheet] = useState<'setup' | 'race' | 'share'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Buttons begun={session.startedAt !== null} racing={racing} onOpen={setSheet} />
      {sheet === 'setup' && <SetupSheet onClose={close} />}
      {sheet === 'race' && <RunPicker title="Race against" onPick={raceAgainst} onClose={close} />}
      {sheet === 'share' && <ShareMenu run={run} onClose={close} />}
    </>
  );
}

type Props = {
  begun: boolean;
  racing: boolean;
  onOpen: (sheet: 'setup' | 'race' | 'share') => void;
};

function Buttons({ begun, racing, onOpen }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        icon="history"
        label="Saved runs"
        onPress={() => navigation.navigate('saved-runs')}
      />
      <MenuButton
        title="Stopwatch"
        items={[
          { label: 'Pace, target and sound', icon: 'tune', onPress: () => onOpen('setup') },
          { label: 'Race a saved run', icon: 'sports-score', onPress: () => onOpen('race') },
          racing && {
            label: 'End the race',
            icon: 'close',
            onPress: () => raceAgainst(null),
          },
          begun && { label: 'Share', icon: 'share', onPress: () => onOpen('share') },
        ]}
      />
    </>
  );
}
