import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, heroInset } from '@/components/ui/card';

import { Text } from '@/components/ui/text';
import { size, space } from '@/constants/tokens';
import { HueScope, TextScaleLimit } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import { plural } from '@/lib/text/plural';
import { BigDisplayButton, MainDigits } from './main-digits';
import { readouts, statusText, totalReadout, type Readouts } from './readouts';
import { RestFace } from './rest-face';
import { faceSizes, type Fit } from './sizes';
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
  fit: Fit;
};

/** It keeps one height from Start to Reset, so that nothing under it moves. */
export function Face({ stopwatch, run, phase, clock, freshStop, width, fit }: Props): ReactNode {
  const { kind } = run.plan;
  const running = clock.moving;
  const scale = faceSizes[fit];
  const inner = width - heroInset;
  const times = readouts(stopwatch, phase, clock);
  const lapping = running && kind !== 'finish';
  const resting = lapping && phase.kind === 'rest';
  const dialShown = lapping || unfinishedMs(run) > 0;
  const beside = dialShown && fit !== 'tall';

  const below = lapping ? (
    <SmallTimes {...times} fit={fit} width={beside ? inner - scale.below - size.target : inner} />
  ) : (
    <TextScaleLimit max={1.1}>
      {freshStop ? (
        <UndoStop />
      ) : (
        <Summary run={run} status={running ? statusText(run, phase) : undefined} />
      )}
    </TextScaleLimit>
  );
  return (
    <HueScope hue={kind === 'finish' ? 'violet' : resting ? 'blue' : 'pink'}>
      <HeroCard compact={fit === 'compact'}>
        {resting ? (
          <RestFace {...times} width={inner} fit={fit} />
        ) : (
          <View>
            <MainDigits
              {...(lapping ? times.big : totalReadout(clock))}
              width={inner}
              height={scale.big}
              swaps={running && kind === 'laps'}
            />
            <View
              style={[
                styles.below,
                beside && styles.beside,
                { height: kind === 'finish' ? size.control : scale.below },
              ]}
            >
              {dialShown && <Dial {...times.turn} size={scale.dial} />}
              <View style={beside ? styles.words : styles.centred}>{below}</View>
            </View>
          </View>
        )}
        <View style={styles.corner}>
          <BigDisplayButton />
        </View>
      </HeroCard>
    </HueScope>
  );
}

function SmallTimes({
  small,
  caption,
  fit,
  width,
}: Readouts & { fit: Fit; width: number }): ReactNode {
  const scale = faceSizes[fit];
  return (
    <>
      <Text variant="label" size={scale.label}>
        {small.label}
      </Text>
      <Digits clock={small.clock} testID={small.testID} width={width} size={scale.small} />
      {caption !== '' && (
        <Text variant="strong" size={scale.caption}>
          {caption}
        </Text>
      )}
    </>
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
  below: { alignItems: 'center', justifyContent: 'center', gap: space.md },
  beside: { flexDirection: 'row', paddingRight: space.xl },
  words: { flexShrink: 1 },
  centred: { alignItems: 'center' },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
