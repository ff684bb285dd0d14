import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fills, hues, ink } from '@/constants/palette';
import { radius, stroke } from '@/constants/tokens';
import { OnFill, TextScaleLimit } from '@/contexts/theme';

export const ranks = {
  fastest: { label: 'Fastest', icon: 'bolt', fill: fills.good },
  slowest: { label: 'Slowest', icon: 'hourglass-bottom', fill: fills.bad },
} as const;

export type Rank = keyof typeof ranks;

/** The times of the shortest and longest bars. A new record redraws the bars, and not their rows. */
export const BarScale = createContext({ fastestMs: 0, slowestMs: 0 });

/** The shortest bar still holds its word. */
const shortest = 80;

type Props = { ms: number; rank: Rank | undefined; fullWidth: number };

export function Bar({ ms, rank, fullWidth }: Props): ReactNode {
  const { fastestMs, slowestMs } = use(BarScale);
  const share = slowestMs > fastestMs ? (ms - fastestMs) / (slowestMs - fastestMs) : 0.5;
  const from = Math.min(fullWidth, Math.max(shortest, fullWidth / 3));
  const width = Math.round(from + (fullWidth - from) * Math.min(1, Math.max(0, share)));
  const look = rank && ranks[rank];
  return (
    <View
      testID="bar"
      style={[styles.bar, { width, backgroundColor: look?.fill ?? hues.violet.from }]}
    >
      {look && (
        <OnFill>
          <TextScaleLimit max={1}>
            <Icon name={look.icon} size={12} />
          </TextScaleLimit>
          <Text variant="label" size={10} style={styles.word}>
            {look.label}
          </Text>
        </OnFill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 20,
    paddingLeft: 2,
    borderWidth: stroke.thin,
    borderColor: ink,
    borderRadius: radius.badge,
  },
  word: { letterSpacing: 0.5 },
});
