import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { HueScope, TextScaleLimit } from '@/contexts/theme';
import { useSettings } from '@/hooks/use-settings';
import { useSignal } from '@/hooks/use-signal';
import { somethingToLoseQuery } from '@/lib/backup/holdings';
import { changeSettings } from '@/lib/settings';

/** Shown once there is something to lose, until it is dismissed or a backup is made. */
export function OnlyCopyNote(): ReactNode {
  const { backupHintSeen, lastBackupAt } = useSettings();
  const somethingToLose = useSignal(somethingToLoseQuery.state).value;
  if (!somethingToLose || backupHintSeen || lastBackupAt !== null) return null;
  return (
    <HueScope hue="violet">
      <TextScaleLimit max={1.3}>
        <Banner
          icon="save-alt"
          message="This device has the only copy of your data. Save a backup in Settings."
          action={
            <IconButton
              icon="close"
              label="Got it"
              onPress={() => changeSettings({ backupHintSeen: true })}
            />
          }
        />
      </TextScaleLimit>
    </HueScope>
  );
}
