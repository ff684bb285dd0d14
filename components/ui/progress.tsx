import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

type Props = {
  /** From 0 to 1. The words beside the shape say the same. */
  fraction: number;
};

// Faint enough that white text over it keeps its contrast.
const darkFillOpacity = 0.4;

function Share({
  fraction,
  colour,
  opacity,
}: Props & { colour: string; opacity?: number }): ReactNode {
  const width = `${100 * Math.min(1, Math.max(0, fraction))}%` as const;
  return (
    <View testID="progress" style={[styles.share, { width, backgroundColor: colour, opacity }]} />
  );
}

/** Covers that share of a card, from the left. Put it first, in a card that hides its overflow. */
export function ProgressFill({ fraction }: Props): ReactNode {
  const { hue, scheme } = useTheme();
  const look =
    scheme === 'dark' ? { colour: hue.shadow, opacity: darkFillOpacity } : { colour: hue.from };
  return (
    <View style={styles.behind}>
      <Share fraction={fraction} {...look} />
    </View>
  );
}

export function ProgressBar({ fraction }: Props): ReactNode {
  const { colours, hue } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colours.outline, backgroundColor: colours.surface }]}>
      <Share fraction={fraction} colour={hue.to} />
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  share: { height: '100%' },
  bar: { height: space.md, borderWidth: stroke.thin, borderRadius: radius.badge },
});
