import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { fills, hues, ink } from '@/constants/palette';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';
import { plural } from '@/lib/text/plural';
import { chartBars, type Statistics } from '../rules/statistics';
import { roundToHundredths, type Lap, type Timing } from '../rules/timing';
import { kinds, lapTitle } from '../text/kinds';
import { signedTime } from '../text/time';

type Props = { run: Timing; statistics: Statistics; width: number };

const reach = 48;
const labelSize = 12;
const labelHeight = 16;
const narrowestBar = 6;

function describe(noun: string, { laps, fastest, slowest, meanMs }: Statistics): string {
  const shownMeanMs = roundToHundredths(meanMs);
  const quicker = laps.filter((lap) => lap.ms < shownMeanMs).length;
  const against = (lap: Lap): string =>
    `${noun} ${lap.number} at ${signedTime(lap.ms - shownMeanMs)}`;
  return `Chart of ${plural(laps.length, noun)} against the average. ${quicker} quicker than average. Fastest is ${against(fastest)}, slowest is ${against(slowest)}.`;
}

/** Each lap against the average: slower laps rise above the line, quicker ones hang below it. */
export function Chart({ run, statistics, width }: Props): ReactNode {
  const { colours } = useTheme();
  const { noun } = kinds[run.plan.kind];
  const plotWidth = width - 2 * (space.md + stroke.thin);
  const { bars, lapsPerBar } = chartBars(run, statistics, Math.floor(plotWidth / narrowestBar));
  const highestMs = Math.max(...bars.map((bar) => bar.overMs));
  const lowestMs = Math.max(...bars.map((bar) => bar.underMs));
  const pixelsPerMs = (2 * reach) / Math.max(1, highestMs + lowestMs);
  const slot = plotWidth / bars.length;
  const labelled = widthInEms(signedTime(Math.max(highestMs, lowestMs))) * labelSize < slot;
  const axis = labelHeight + highestMs * pixelsPerMs;
  const small = { variant: 'strong', size: labelSize } as const;

  return (
    <Card accessible role="img" aria-label={describe(noun, statistics)}>
      <Text variant="label" tone="quiet">
        Seconds from the average
      </Text>
      <View style={{ height: 2 * (reach + labelHeight) }}>
        {bars.map(({ firstLap, overMs, underMs, ranks }, index) => {
          const over = overMs * pixelsPerMs;
          const under = underMs * pixelsPerMs;
          const fill = ranks.includes('slowest')
            ? fills.bad
            : ranks.includes('fastest')
              ? fills.good
              : hues.violet.to;
          return (
            <View
              key={firstLap}
              testID="chart-bar"
              style={[styles.slot, { left: index * slot, width: slot }]}
            >
              <View
                style={[
                  styles.bar,
                  slot > 12 && styles.outlined,
                  { top: axis - over, height: over + under + stroke.thin, backgroundColor: fill },
                ]}
              />
              {labelled && (
                <Text
                  {...small}
                  style={[
                    styles.free,
                    { top: underMs > 0 ? axis + under + 3 : axis - over - labelHeight },
                  ]}
                >
                  {signedTime(overMs - underMs)}
                </Text>
              )}
            </View>
          );
        })}
        <View style={[styles.axis, { top: axis, backgroundColor: colours.outline }]} />
        {!labelled && (
          <>
            <Text {...small} style={styles.free}>
              {signedTime(highestMs)}
            </Text>
            <Text {...small} style={[styles.free, styles.lowest]}>
              {signedTime(-lowestMs)}
            </Text>
          </>
        )}
      </View>
      <View style={[styles.ticks, labelled && styles.underBars]}>
        {(labelled
          ? bars.map((bar) => bar.firstLap)
          : [
              lapTitle(run.plan, bars[0]?.firstLap ?? 1),
              lapsPerBar > 1 ? `${plural(lapsPerBar, noun)} a bar` : '',
              run.lanes[0].laps.length,
            ]
        ).map((tick) => (
          <Text key={tick} {...small} tone="quiet">
            {tick}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
  bar: { position: 'absolute', width: '76%', maxWidth: 56 },
  outlined: { borderWidth: stroke.thin, borderColor: ink },
  axis: { position: 'absolute', width: '100%', height: stroke.thin },
  free: { position: 'absolute' },
  lowest: { bottom: -stroke.thin },
  ticks: { flexDirection: 'row', justifyContent: 'space-between' },
  underBars: { justifyContent: 'space-around' },
});
