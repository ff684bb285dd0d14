import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { Switch } from '@/components/ui/toggle';
import { useQuery } from '@/hooks/use-query';
import { loadVoice } from '@/lib/device/speech';
import { hasVolumeKeys } from '@/lib/device/volume-keys';
import { DistanceFields } from './distance-fields';
import { TargetFields } from './target-fields';
import { changeOptions, optionsQuery } from '../store/options';
import { changePlan, raceAgainst } from '../store/plan';
import { savedRunQuery, sessionQuery } from '../store/queries';

export const setupTitle = 'Pace, target and sound';

const countIns = [0, 3, 5, 10].map((value) => ({ value, label: value ? `${value} s` : 'Off' }));

async function switchSpeech(speak: boolean): Promise<void> {
  changeOptions({ speak });
  if (speak && !(await loadVoice()))
    showToast('This device has no English voice that works offline');
}

export function SetupSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title={setupTitle} tall onClose={onClose}>
      <SetupFields />
    </Sheet>
  );
}

function SetupFields(): ReactNode {
  const session = useQuery(sessionQuery);
  const options = useQuery(optionsQuery);
  const rival = useQuery(savedRunQuery(session?.rivalId ?? ''));
  if (!session || !options) return null;
  return (
    <>
      {session.plan.kind !== 'finish' && (
        <>
          <DistanceFields plan={session.choices} onChange={changePlan} />
          <TargetFields plan={session.choices} onChange={changePlan} />
        </>
      )}
      <Segments
        label="Count-in"
        options={countIns}
        value={options.countInSec}
        onChange={(countInSec) => changeOptions({ countInSec })}
      />
      <Switch
        label="Beep on each press"
        value={options.beep}
        onChange={(beep) => changeOptions({ beep })}
      />
      <Switch
        label="Speak laps"
        value={options.speak}
        onChange={(speak) => void switchSpeech(speak)}
      />
      {hasVolumeKeys() && (
        <Switch
          label="Volume keys"
          value={options.volumeKeys}
          onChange={(volumeKeys) => changeOptions({ volumeKeys })}
        />
      )}
      {rival && (
        <Button
          variant="plain"
          icon="close"
          label="End the race"
          onPress={() => raceAgainst(null)}
        />
      )}
    </>
  );
}
