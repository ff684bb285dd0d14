import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/constants/tokens';
import { ContentWidth, useContentWidth } from './layout';

const twoPanesWidth = 700;
const phoneSideHeight = 520;
const roomyHeight = 720;

export const paneGap = space.xl;

type PaneLayout = {
  /** True on a tablet, and on a phone on its side. */
  twoPanes: boolean;
  /** Of one pane. */
  width: number;
  /** The window's height over the height that full-size parts need. Below 1 they must be compact. */
  room: number;
};

export function usePanes(): PaneLayout {
  const window = useWindowDimensions();
  const twoPanes =
    window.width >= twoPanesWidth ||
    // A browser's keyboard leaves an upright phone short too, but not wide.
    (window.height < phoneSideHeight && window.width > phoneSideHeight);
  const { width } = useContentWidth(twoPanes ? size.gridWidth : size.readableWidth);
  return {
    twoPanes,
    width: twoPanes ? (width - paneGap) / 2 : width,
    room: window.height / roomyHeight,
  };
}

/** Makes `useContentWidth` give the width of one pane. */
export function InPane({ children }: { children: ReactNode }): ReactNode {
  return <ContentWidth value={usePanes().width}>{children}</ContentWidth>;
}

/** Fills a `wide` Screen: side by side where there is room, and otherwise `first` above the rest. */
export function Panes({ first, children }: { first: ReactNode; children: ReactNode }): ReactNode {
  const { twoPanes } = usePanes();
  return (
    <InPane>
      <View style={[styles.fill, twoPanes ? styles.sideBySide : styles.stacked]}>
        <View style={[styles.stacked, twoPanes && styles.fill]}>{first}</View>
        <View style={[styles.stacked, styles.fill]}>{children}</View>
      </View>
    </InPane>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row', gap: paneGap },
  stacked: { gap: space.lg },
});
