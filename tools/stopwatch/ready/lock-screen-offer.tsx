import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextScaleLimit } from '@/contexts/theme';
import { useLockScreenOffer } from '../lock-screen/offer';
import { changeOptions } from '../store/options';

/** Shown after the first Reset, and never again. */
export function LockScreenOffer({ offered }: { offered: boolean }): ReactNode {
  const ask = useLockScreenOffer();
  const [open, setOpen] = useState(!offered);
  const shown = open && ask !== undefined;
  useEffect(() => {
    if (shown) changeOptions({ lockScreenOffered: true });
  }, [shown]);
  if (!shown) return null;
  return (
    <TextScaleLimit max={1.2}>
      <Banner
        icon="screen-lock-portrait"
        message="See your next run on the lock screen?"
        action={
          <>
            <Button
              variant="plain"
              label="Show on the lock screen"
              title="Show"
              onPress={() => {
                setOpen(false);
                ask();
              }}
            />
            <IconButton icon="close" label="Not now" onPress={() => setOpen(false)} />
          </>
        }
      />
    </TextScaleLimit>
  );
}
