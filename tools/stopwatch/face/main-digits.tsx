import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Control } from '@/components/ui/touchable';
import { size } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { now } from '@/lib/clock';
import { announce } from '@/lib/device/announce';
import { sizeToFit } from '@/lib/text/fit';
import { statusText, type Readout } from './readouts';
import { Digits } from '../live/digits';
import { phaseOf } from '../rules/phase';
import { isSolo } from '../rules/plan';
import { elapsedMs } from '../rules/watch';
import { changeOptions, currentOptions } from '../store/options';
import { sessionQuery } from '../store/queries';
import { spokenTime } from '../text/time';

type Props = Readout & { width: number; height: number; swaps?: boolean };

const labelHeight = 15;

function sayTime(): void {
  const session = sessionQuery.peek();
  if (!session) return;
  const totalMs = elapsedMs(session, now());
  const phase = phaseOf(session.plan, session.lanes[0], totalMs);
  const own = isSolo(session.plan) ? `, ${spokenTime(totalMs - phase.sinceMs)}` : '';
  announce(`Total ${spokenTime(totalMs)}. ${statusText(session, phase)}${own}.`);
}

function swapAndSay(): void {
  changeOptions({ bigFigure: currentOptions().bigFigure === 'total' ? 'lap' : 'total' });
  sayTime();
}

/** The largest time on the screen. Any but the total has its name above it. */
export function MainDigits({
  label,
  clock,
  testID,
  format = 'split',
  width,
  height,
  swaps,
}: Props): ReactNode {
  const named = testID !== 'elapsed';
  return (
    <Control
      label={clock.moving ? 'Running time' : `${label} ${spokenTime(clock.offsetMs)}`}
      accessibilityHint={
        swaps ? 'Says the time, and swaps which of total and lap is big' : 'Says the time'
      }
      accessibilityActions={[{ name: 'say', label: 'Say the time' }]}
      onAccessibilityAction={sayTime}
      onPress={swaps ? swapAndSay : sayTime}
      style={({ pressed }) => [styles.digits, { height }, pressed && styles.pressed]}
    >
      {named && (
        <Text variant="label" size={sizeToFit(label.toUpperCase(), width, 12, 1)}>
          {label}
        </Text>
      )}
      <Digits
        clock={clock}
        testID={testID}
        width={width}
        size={(height - (named ? labelHeight : 0)) / 1.12}
        format={format}
        countsIn={format === 'split'}
      />
    </Control>
  );
}

export function BigDisplayButton({ outlined }: { outlined?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="fullscreen"
      label="Big display"
      outlined={outlined}
      onPress={() => navigation.navigate('big-display')}
    />
  );
}

const styles = StyleSheet.create({
  digits: { alignItems: 'center', justifyContent: 'center', minWidth: size.target },
  pressed: { opacity: 0.6 },
});
