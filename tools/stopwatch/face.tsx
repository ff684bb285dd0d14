import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard, heroInset } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Control } from '@/components/ui/touchable';
import { size, space } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useNumbers } from '@/hooks/use-numbers';
import { now } from '@/lib/clock';
import { announce } from '@/lib/device/announce';
import { plural } from '@/lib/text/plural';
import { Dial } from './live/dial';
import { Digits } from './live/digits';
import { readouts } from './readouts';
import { lastMarkMs } from './rules/timing';
import { elapsedMs } from './rules/watch';
import { changeOptions } from './store/options';
import { distanceText } from './text/figures';
import { spokenTime } from './text/time';
import type { Stopwatch } from './use-stopwatch';

type Props = { stopwatch: Stopwatch; width: number; compact: boolean; summary: boolean };

const sizes = {
  roomy: { big: 88, small: 34, dial: 92, label: 12, last: 16 },
  compact: { big: 52, small: 22, dial: 48, label: 12, last: 13 },
};

/** `summary` swaps the dial for one line, to leave a stopped run's statistics more room. */
export function Face({ stopwatch, width, compact, summary }: Props): ReactNode {
  const { session, options, running, run } = stopwatch;
  const navigation = useAppNavigation();
  const numbers = useNumbers();
  const { big, small, lastLap } = readouts(session, summary ? 'total' : options.bigFigure);
  const scale = sizes[compact ? 'compact' : 'roomy'];
  const inner = width - heroInset;

  function sayTime(): void {
    const totalMs = elapsedMs(session, now());
    announce(
      `Total ${spokenTime(totalMs)}. This lap ${spokenTime(totalMs - lastMarkMs(session))}.`,
    );
  }
  function swap(): void {
    if (!summary) changeOptions({ bigFigure: options.bigFigure === 'total' ? 'lap' : 'total' });
    sayTime();
  }

  return (
    <HeroCard compact={compact}>
      <Control
        label={running ? 'Running time' : `Total ${spokenTime(run.totalMs)}`}
        accessibilityHint="Says the time, and swaps which of total and lap is big"
        accessibilityActions={[{ name: 'say', label: 'Say the time' }]}
        onAccessibilityAction={sayTime}
        onPress={swap}
        style={({ pressed }) => [styles.digits, pressed && styles.pressed]}
      >
        {big.isLap && (
          <Text variant="label" size={scale.label}>
            {big.label}
          </Text>
        )}
        <Digits
          clock={big.clock}
          testID={big.testID}
          width={inner}
          size={summary ? 64 : scale.big}
          fraction="small"
          countsIn
        />
      </Control>
      {summary ? (
        <Text variant="label" align="center" style={styles.summary}>
          {['Stopped', plural(run.marks.length, 'lap'), distanceText(run, numbers)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ) : (
        <Row gap={compact ? 'md' : 'lg'} style={styles.below}>
          <Dial watch={session} targetMs={session.plan.targetMs} size={scale.dial} />
          <Stack gap="none">
            <Text variant="label" size={scale.label}>
              {small.label}
            </Text>
            <Digits
              clock={small.clock}
              testID={small.testID}
              width={inner - scale.dial - size.target}
              size={scale.small}
            />
            <Text variant="strong" size={scale.last}>
              {lastLap}
            </Text>
          </Stack>
        </Row>
      )}
      <IconButton
        icon="fullscreen"
        label="Big display"
        onPress={() => navigation.navigate('big-display')}
        style={styles.corner}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  digits: { alignItems: 'center', justifyContent: 'center', minHeight: size.target },
  pressed: { opacity: 0.6 },
  below: { justifyContent: 'center', paddingRight: space.md, paddingBottom: space.xs },
  summary: { paddingHorizontal: space.xl, paddingVertical: space.sm },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
