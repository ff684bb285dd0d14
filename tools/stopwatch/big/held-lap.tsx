import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { HeroCard, heroInset } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { HueScope } from '@/contexts/theme';
import { sizeToFit } from '@/lib/text/fit';
import { lapGapMs } from '../feedback/verdict';
import { useLastReached, useRunClock } from '../live/live-clock';
import type { Stopwatch } from '../live/use-stopwatch';
import { latestLap, type Lap } from '../rules/timing';
import type { Watch } from '../rules/watch';
import { lapTitle } from '../text/kinds';
import { aheadOrBehind, shortTime } from '../text/time';

const heldMs = 5000;

/** The lap that has just ended, for long enough that a runner going by can read it. */
export function useHeldLap(watch: Watch): Lap | undefined {
  // The last lap stops the clock, and is still held no longer than the others.
  const clock = useRunClock({ ...watch, stoppedAtMs: null });
  const lap = latestLap(watch);
  return useLastReached(clock, lap ? [lap.mark.atMs + heldMs] : []) === undefined ? lap : undefined;
}

type Props = { stopwatch: Stopwatch; lap: Lap; width: number; height: number };

export function HeldLap({ stopwatch: { session, rival }, lap, width, height }: Props): ReactNode {
  const { plan } = session;
  const gapMs = lapGapMs(plan, lap, rival);
  const time = shortTime(plan.kind === 'finish' ? lap.splitMs : lap.ms);
  const whole = time.slice(0, -3);
  const inner = width - heroInset;
  // The small hundredths take about as much room as a point and one digit.
  const timeSize = sizeToFit(`${whole}.0`, inner, height * 0.4);
  const verdict = gapMs === undefined ? '' : aheadOrBehind(gapMs);
  const behind = (gapMs ?? 0) > 0;
  return (
    <HueScope hue={gapMs === undefined ? 'yellow' : behind ? 'violet' : 'green'}>
      <Stack testID="held-lap" style={{ width }}>
        <HeroCard>
          <Stack gap="none" align="center">
            <Text variant="heading" size={20}>
              {lapTitle(plan, lap.number)}
            </Text>
            <Text variant="display" size={timeSize} numberOfLines={1}>
              {whole}
              <NativeText style={{ fontSize: Math.floor(timeSize * 0.55) }}>
                {time.slice(-3)}
              </NativeText>
            </Text>
            {verdict !== '' && (
              <Row>
                <Icon name={behind ? 'hourglass-bottom' : 'bolt'} size={32} />
                <Text variant="large" size={sizeToFit(verdict, inner - 56, timeSize * 0.42)}>
                  {verdict}
                </Text>
              </Row>
            )}
          </Stack>
        </HeroCard>
      </Stack>
    </HueScope>
  );
}
