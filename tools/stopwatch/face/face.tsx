import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, heroInset } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { size, space } from '@/constants/tokens';
import { HueScope, TextScaleLimit } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import { plural } from '@/lib/text/plural';
import { BigDisplayButton, MainDigits } from './main-digits';
import { readouts, statusText, totalReadout, type Readouts } from './readouts';
import { UndoStop } from '../controls/undo-buttons';
import { Dial } from '../live/dial';
import { Digits } from '../live/digits';
import type { LiveClock } from '../live/live-clock';
import type { Stopwatch } from '../live/use-stopwatch';
import type { Phase } from '../rules/phase';
import { unfinishedMs, type Run } from '../rules/run';
import { distanceText } from '../text/figures';
import { kinds } from '../text/kinds';
import { joinFacts } from '../text/plan';

type Props = {
  stopwatch: Stopwatch;
  run: Run;
  phase: Phase;
  clock: LiveClock;
  freshStop: boolean;
  width: number;
  compact: boolean;
};

const sizes = {
  roomy: { big: 84, below: 76, small: 32, label: 12, caption: 15 },
  compact: { big: 56, below: 50, small: 20, label: 10, caption: 12 },
};

type Sizes = typeof sizes.roomy;

/** It keeps one height from Start to Reset, so that nothing under it moves. */
export function Face({
  stopwatch,
  run,
  phase,
  clock,
  freshStop,
  width,
  compact,
}: Props): ReactNode {
  const { kind } = run.plan;
  const running = clock.moving;
  const scale = sizes[compact ? 'compact' : 'roomy'];
  const inner = width - heroInset;
  const times = readouts(stopwatch, phase, clock);
  const lapping = running && kind !== 'finish';

  const dialShown = lapping || unfinishedMs(run) > 0;

  if (lapping && phase.kind === 'rest')
    return <RestFace {...times} width={inner} compact={compact} />;
  return (
    <HueScope hue={kind === 'finish' ? 'violet' : 'pink'}>
      <HeroCard compact={compact}>
        <View>
          <MainDigits
            {...(lapping ? times.big : totalReadout(clock))}
            width={inner}
            height={scale.big}
            swaps={running && kind === 'laps'}
          />
          <View style={[styles.below, { height: kind === 'finish' ? size.control : scale.below }]}>
            {dialShown && <Dial {...times.turn} size={scale.below - space.xs} />}
            {lapping ? (
              <SmallTimes {...times} scale={scale} width={inner - scale.below - size.target} />
            ) : (
              <TextScaleLimit max={1.1}>
                <View style={[styles.words, !dialShown && styles.centred]}>
                  {freshStop ? (
                    <UndoStop />
                  ) : (
                    <Summary run={run} status={running ? statusText(run, phase) : undefined} />
                  )}
                </View>
              </TextScaleLimit>
            )}
            <View style={styles.corner}>
              <BigDisplayButton />
            </View>
          </View>
        </View>
      </HeroCard>
    </HueScope>
  );
}

function RestFace({
  big,
  small,
  caption,
  turn,
  width,
  compact,
}: Readouts & { width: number; compact: boolean }): ReactNode {
  const scale = sizes[compact ? 'compact' : 'roomy'];
  const height = scale.big + scale.below;
  const dialSize = 2 * Math.round(Math.min(height * 0.4, width * 0.16));
  const rest = width - dialSize - space.sm;
  return (
    <HueScope hue="blue">
      <HeroCard compact={compact}>
        <Row style={{ height }}>
          <Dial {...turn} size={dialSize} />
          <Stack gap="none" grow>
            <MainDigits {...big} width={rest} height={height - 3 * scale.caption} />
            <Row gap="xs" style={styles.indented}>
              <Text variant="strong" size={scale.caption}>
                {small.label}
              </Text>
              <Digits
                clock={small.clock}
                testID={small.testID}
                width={rest / 2}
                size={scale.caption}
              />
            </Row>
            <Text variant="strong" size={scale.caption} style={styles.indented}>
              {caption}
            </Text>
          </Stack>
          <View style={[styles.corner, styles.low]}>
            <BigDisplayButton />
          </View>
        </Row>
      </HeroCard>
    </HueScope>
  );
}

function SmallTimes({
  small,
  caption,
  scale,
  width,
}: Readouts & { scale: Sizes; width: number }): ReactNode {
  return (
    <View style={styles.words}>
      <Text variant="label" size={scale.label}>
        {small.label}
      </Text>
      <Digits clock={small.clock} testID={small.testID} width={width} size={scale.small} />
      {caption !== '' && (
        <Text variant="strong" size={scale.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

function Summary({ run, status }: { run: Run; status: string | undefined }): ReactNode {
  const numbers = useNumbers();
  const count = run.lanes[0].laps.length;
  const covered = joinFacts([plural(count, kinds[run.plan.kind].noun), distanceText(run, numbers)]);
  return (
    <>
      <Text variant="heading" align="center">
        {status ?? 'Stopped'}
      </Text>
      {!status && count > 0 && (
        <Text variant="strong" align="center">
          {covered}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  below: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingRight: space.xxl,
  },
  words: { flexShrink: 1 },
  indented: { marginLeft: space.md },
  low: { bottom: -space.xs },
  centred: { marginLeft: space.xxl },
  corner: { position: 'absolute', right: -space.md },
});
