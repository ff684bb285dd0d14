import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlexStyle,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, stroke, type Space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

type Props = ViewProps & { gap?: Space | 'none'; grow?: boolean; align?: FlexStyle['alignItems'] };

const gapOf = (gap: Space | 'none'): number => (gap === 'none' ? 0 : space[gap]);

export function Stack({ gap = 'lg', grow, align, style, ...props }: Props): ReactNode {
  return (
    <View style={[{ gap: gapOf(gap), alignItems: align }, grow && styles.grow, style]} {...props} />
  );
}

export function Row({
  gap = 'sm',
  grow,
  align = 'center',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: gapOf(gap), alignItems: align },
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

/** A column of a wrapping Row. It drops to the next line rather than go below `minWidth`. */
export function Column({
  minWidth = 120,
  children,
}: {
  minWidth?: number;
  children: ReactNode;
}): ReactNode {
  const { textScale } = useTheme();
  return <View style={[styles.column, { flexBasis: minWidth * textScale }]}>{children}</View>;
}

export function Rule(): ReactNode {
  return <View style={{ height: stroke.thin, backgroundColor: useTheme().colours.outline }} />;
}

/** The most that content may take: a readable column, one pane, or both. */
export const ContentWidth = createContext<number>(size.readableWidth);

/** The width that a screen's content gets, and the margin on each side of it. */
export function useContentWidth(widest?: number): {
  width: number;
  margin: number;
} {
  const allowed = use(ContentWidth);
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(window.width - 2 * (Math.max(left, right) + space.lg), widest ?? allowed);
  return { width, margin: (window.width - width) / 2 };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  column: { flexGrow: 1, flexShrink: 1 },
});
