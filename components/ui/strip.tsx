import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, stroke } from '@/constants/tokens';
import { TextScaleLimit, useTheme } from '@/contexts/theme';
import { Fill } from './fill';
import { Icon, type IconName } from './icon';
import { useContentWidth } from './layout';
import { usePanes } from './panes';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shown above the tabs only. Inside another tool they would be taken for its own. */
  actions?: ReactNode;
  children: ReactNode;
};

const InStripRow = createContext(false);

/** Sets strips side by side in one slim row, so that a keypad under it keeps its room. */
export function StripRow({ children }: { children: ReactNode }): ReactNode {
  const { left, right } = useSafeAreaInsets();
  return (
    <InStripRow value>
      <TextScaleLimit max={1.2}>
        <View style={[styles.stripRow, { marginLeft: left, marginRight: right }]}>{children}</View>
      </TextScaleLimit>
    </InStripRow>
  );
}

/** Holds the strips above the tabs: one over the other, or side by side in a wide window. */
export function StripStack({ children }: { children: ReactNode }): ReactNode {
  return <View style={usePanes().twoPanes && styles.stripRow}>{children}</View>;
}

/** A band for something that is running. A tap opens its tool. */
export function Strip({ icon, label, onPress, actions, children }: Props): ReactNode {
  const slim = use(InStripRow);
  const { colours } = useTheme();
  const { margin } = useContentWidth(Infinity);
  const shared = usePanes().twoPanes || slim;
  return (
    <View
      style={[
        slim ? styles.slim : styles.full,
        shared && styles.shared,
        { borderColor: colours.outline },
      ]}
    >
      <Fill
        style={[
          styles.row,
          styles.fill,
          !slim && { paddingVertical: space.xs, paddingHorizontal: margin },
        ]}
      >
        <Touchable
          label={label}
          onPress={onPress}
          style={[styles.row, styles.opener, slim && styles.slimOpener]}
        >
          <Icon name={icon} size={slim ? 20 : 24} />
          <View style={[styles.readout, !slim && styles.wrapping]}>{children}</View>
          {slim && <Icon name="chevron-right" size={20} />}
        </Touchable>
        {!slim && actions}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  stripRow: { flexDirection: 'row', overflow: 'hidden' },
  full: { borderTopWidth: stroke.thick },
  slim: { borderBottomWidth: stroke.thin },
  fill: { flexGrow: 1 },
  // The left rule parts two strips. The first one's falls outside the row.
  shared: {
    flex: 1,
    marginLeft: -stroke.thin,
    borderLeftWidth: stroke.thin,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  opener: { flex: 1, minHeight: size.target, borderRadius: radius.control },
  slimOpener: { gap: space.xs, paddingHorizontal: space.md, borderRadius: 0 },
  readout: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapping: { flexWrap: 'wrap' },
});
