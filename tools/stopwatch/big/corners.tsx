import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { size } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { vibrate } from '@/lib/device/haptics';
import type { MakeOffer } from '../controls/offers';
import { UndoMark } from '../controls/undo-buttons';
import { useFingerControl, useGripProofPress } from '../touch/finger-controls';
import { onHold, onTap } from '../touch/gestures';

type Props = {
  locked: boolean;
  canUndo: boolean;
  offer: MakeOffer;
  onLocked: (locked: boolean) => void;
};

const unlockHoldMs = 800;

export function Corners({ locked, canUndo, offer, onLocked }: Props): ReactNode {
  const navigation = useAppNavigation();
  function toggleLock(): void {
    vibrate('pick');
    onLocked(!locked);
  }
  // What a finger will do is settled as it lands, so lifting it after a hold cannot lock again.
  const lock = useFingerControl(
    locked ? onHold({ holdMs: unlockHoldMs, onHeld: toggleLock }) : onTap(toggleLock),
    toggleLock,
  );
  const close = useGripProofPress(() => navigation.goBack(), locked);
  return (
    <Row gap="xl" style={styles.row}>
      <IconButton
        icon="fullscreen-exit"
        label="Close big display"
        {...close}
        style={styles.close}
      />
      <UndoMark offer={offer} disabled={locked || !canUndo} />
      <IconButton
        icon={locked ? 'lock' : 'lock-open'}
        label={locked ? 'Hold to unlock' : 'Lock'}
        outlined={locked}
        {...lock}
        style={styles.lock}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: size.control, pointerEvents: 'box-none' },
  close: { marginRight: 'auto' },
  lock: { width: size.control, height: size.control },
});
