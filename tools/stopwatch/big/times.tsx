import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { hues } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { HeldLap, useHeldLap } from './held-lap';
import { readouts, statusText, totalReadout, type Readout, type Readouts } from '../face/readouts';
import { Dial } from '../live/dial';
import { Digits } from '../live/digits';
import type { LiveClock } from '../live/live-clock';
import type { Stopwatch } from '../live/use-stopwatch';
import { PeopleGrid } from '../people/people-grid';
import type { Phase } from '../rules/phase';

type Room = { width: number; height: number };

/** The face, as large as the space allows, upright or on its side. */
export function BigTimes({
  stopwatch,
  phase,
  clock,
  width,
  height,
}: Room & { stopwatch: Stopwatch; phase: Phase; clock: LiveClock }): ReactNode {
  const { session } = stopwatch;
  const held = useHeldLap(session);
  const times = readouts(stopwatch, phase, clock);
  const lapping = clock.moving && session.plan.kind !== 'finish';
  const wide = width > 1.6 * height;
  const first = wide
    ? { width: width * 0.56, height: height * 0.75 }
    : { width, height: height * 0.3 };
  const second = wide ? { width: width * 0.42, height } : { width, height: height * 0.62 };
  return (
    <View style={[styles.both, { width }, wide && styles.beside]}>
      <BigDigits {...(lapping ? times.big : totalReadout(clock))} {...first} />
      <View style={[styles.centred, second]}>
        {held ? (
          <HeldLap stopwatch={stopwatch} lap={held} {...second} />
        ) : lapping ? (
          <LapUnderWay {...times} {...second} />
        ) : (
          session.plan.kind === 'finish' && (
            <Text variant="title" size={32}>
              {statusText(session, phase)}
            </Text>
          )
        )}
      </View>
    </View>
  );
}

/** A pace clock that the whole group can read, over their buttons. */
export function BigGroup({ height, ...grid }: Room & ComponentProps<typeof PeopleGrid>): ReactNode {
  const { clock, width } = grid;
  return (
    <Stack gap="sm" grow style={[styles.group, { width }]}>
      <BigDigits {...totalReadout(clock)} width={width} height={height * 0.25} />
      <PeopleGrid {...grid} />
    </Stack>
  );
}

function BigDigits({ label, clock, testID, format, width, height }: Readout & Room): ReactNode {
  const { scheme, hue } = useTheme();
  const glow = testID === 'rest' ? hues.blue : hue;
  return (
    <View style={[styles.centred, { width, height }]}>
      {testID !== 'elapsed' && (
        <Text variant="heading" size={18}>
          {label}
        </Text>
      )}
      <Digits
        clock={clock}
        testID={testID}
        width={width}
        size={height * 0.85}
        format={format ?? (clock.moving ? 'seconds' : 'split')}
        colour={scheme === 'dark' ? glow.from : undefined}
        countsIn={!format}
      />
    </View>
  );
}

function LapUnderWay({ small, caption, turn, width, height }: Readouts & Room): ReactNode {
  const textSize = Math.round(Math.min(24, Math.max(14, height * 0.07)));
  return (
    <Stack gap="sm" align="center">
      <Dial {...turn} size={2 * Math.round(Math.min(width * 0.3, height * 0.22))} />
      <View style={styles.centred}>
        <Text variant="heading" size={textSize - 2}>
          {small.label}
        </Text>
        <Digits clock={small.clock} testID={small.testID} width={width} size={height * 0.18} />
        <Text variant="large" size={textSize}>
          {caption}
        </Text>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  beside: { flexDirection: 'row', justifyContent: 'space-between' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  group: { paddingBottom: space.sm },
});
