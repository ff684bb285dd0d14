import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fills, ink } from '@/constants/palette';
import { radius, space, stroke } from '@/constants/tokens';
import { OnFill } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { label: string; icon?: IconName; tone?: keyof typeof fills };

export function Badge({ label, icon, tone = 'plain' }: Props): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: fills[tone] }]}>
      <OnFill>
        {icon && <Icon name={icon} size={14} />}
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      </OnFill>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: stroke.thin,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderWidth: stroke.thin,
    borderColor: ink,
    borderRadius: radius.badge,
  },
});
