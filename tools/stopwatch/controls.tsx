import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, MainButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { pressLap, pressReset, pressStartOrStop, pressUndoLap } from './presses';
import type { Session } from './store/queries';
import { undoReset, undoStop } from './store/session';
import { useLandingPress } from './use-landing-press';

type Props = { running: boolean; begun: boolean; width: number };

/** Each side stays one button as its job changes, so that a press is never counted twice. */
export function MainButtons({ running, begun, width }: Props): ReactNode {
  const resets = begun && !running;
  const left = useLandingPress(resets ? pressReset : pressLap);
  const right = useLandingPress(pressStartOrStop);
  const each = (width - space.md) / 2;
  return (
    <Row gap="md">
      <MainButton
        width={each}
        label={resets ? 'Reset' : 'Lap'}
        icon={resets ? 'restart-alt' : 'flag'}
        look={resets ? 'surface' : 'yellow'}
        disabled={!begun}
        {...left}
      />
      <MainButton
        width={each}
        label={running ? 'Stop' : 'Start'}
        icon={running ? 'pause' : 'play-arrow'}
        look={running ? 'pink' : 'green'}
        {...right}
      />
    </Row>
  );
}

/** It keeps its height when empty, so the laps above it never jump. */
export function UndoButtons({ session, width }: { session: Session; width: number }): ReactNode {
  const icon = width / useTheme().textScale > 320 ? 'undo' : undefined;
  const stopped = session.startedAt !== null && session.stoppedAtMs !== null;
  return (
    <Row gap="md" align="stretch" style={styles.undo}>
      {session.marks.length > 0 && (
        <Button
          variant="plain"
          icon={icon}
          grow={stopped}
          label="Undo lap"
          onPress={pressUndoLap}
        />
      )}
      {stopped && (
        <Button variant="plain" icon={icon} grow label="Undo stop" onPress={() => undoStop()} />
      )}
      {session.beforeReset && (
        <Button variant="plain" icon={icon} grow label="Undo reset" onPress={() => undoReset()} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ undo: { minHeight: size.control } });
