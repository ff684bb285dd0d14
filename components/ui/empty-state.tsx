import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ink } from '@/constants/palette';
import { depth, radius, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { icon: IconName; title: string; message: string; action?: ReactNode };

/** Says what goes here, and offers the first action. */
export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  const { hue } = useTheme();
  return (
    <View style={styles.state}>
      <View
        style={[
          styles.sticker,
          {
            backgroundColor: hue.from,
            boxShadow: `${depth.tile}px ${depth.tile}px 0 ${hue.shadow}`,
          },
        ]}
      >
        <OnFill>
          <Icon name={icon} size={36} />
        </OnFill>
      </View>
      <Text variant="figure" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text tone="quiet" align="center" style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  sticker: {
    padding: space.md,
    marginBottom: space.sm,
    borderWidth: stroke.thick,
    borderColor: ink,
    borderRadius: radius.card,
    transform: [{ rotate: '-6deg' }],
  },
  message: { maxWidth: 360, width: '100%', marginBottom: space.sm },
});
