import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Fill } from './fill';
import { Icon, type IconName } from './icon';
import { useContentWidth } from './layout';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  actions?: ReactNode;
  children: ReactNode;
};

/** A band above the tabs for something that is running. A tap opens its tool. */
export function Strip({ icon, label, onPress, actions, children }: Props): ReactNode {
  const { colours } = useTheme();
  const { margin } = useContentWidth(size.gridWidth);
  return (
    <View style={[styles.rule, { borderColor: colours.outline }]}>
      <Fill style={[styles.row, styles.band, { paddingHorizontal: margin }]}>
        <Touchable label={label} onPress={onPress} style={[styles.row, styles.opener]}>
          <Icon name={icon} />
          <View style={styles.readout}>{children}</View>
        </Touchable>
        {actions}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderTopWidth: stroke.thick },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  band: { paddingVertical: space.sm },
  opener: { flex: 1, minHeight: size.target, borderRadius: radius.control },
  readout: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
