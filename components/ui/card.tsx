import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ink } from '@/constants/palette';
import { depth, radius, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Fill } from './fill';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { colours } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colours.surface, borderColor: colours.outline },
        style,
      ]}
      {...props}
    />
  );
}

/** How much narrower a hero card's content is than the card's place on screen. */
export const heroInset = depth.hero + 2 * (stroke.thick + space.lg);

type HeroProps = {
  /** A plain colour in place of the hue's gradient. */
  fill?: string;
  compact?: boolean;
  children: ReactNode;
};

/** The one card of a screen that holds its answer. */
export function HeroCard({ fill, compact, children }: HeroProps): ReactNode {
  const { hue } = useTheme();
  const face = [styles.heroFill, compact && styles.compact];
  return (
    <View style={[styles.hero, { boxShadow: `${depth.hero}px ${depth.hero}px 0 ${hue.shadow}` }]}>
      {fill ? (
        <View testID="swatch" style={[face, { backgroundColor: fill }]}>
          {children}
        </View>
      ) : (
        <Fill style={face}>{children}</Fill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: stroke.thin,
    borderRadius: radius.control,
    padding: space.md,
    gap: space.sm,
  },
  hero: {
    borderWidth: stroke.thick,
    borderColor: ink,
    borderRadius: radius.card,
    backgroundColor: ink,
    marginRight: depth.hero,
    marginBottom: depth.hero,
  },
  heroFill: {
    borderRadius: radius.card - stroke.thick,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.xs,
  },
  compact: { paddingVertical: space.xs, gap: 0 },
});
