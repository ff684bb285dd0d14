import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { fills, ink } from '@/constants/palette';
import { radius, size, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { announce } from '@/lib/device/announce';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { message: string; tone?: 'info' | 'error'; icon?: IconName; action?: ReactNode };

export function Banner({ message, tone = 'info', icon = tone, action }: Props): ReactNode {
  const { hue } = useTheme();
  const error = tone === 'error';
  useEffect(() => {
    // VoiceOver has no live regions.
    if (error && Platform.OS === 'ios') announce(message);
  }, [error, message]);
  return (
    <View
      role={error ? 'alert' : undefined}
      aria-live={error ? 'assertive' : undefined}
      style={[styles.banner, { backgroundColor: error ? fills.bad : hue.from }]}
    >
      <OnFill>
        <Icon name={icon} />
        <Text variant="caption" grow style={styles.message}>
          {message}
        </Text>
        {action}
      </OnFill>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingLeft: space.md,
    padding: space.xs,
    borderWidth: stroke.thin,
    borderColor: ink,
    borderRadius: radius.control,
  },
  message: { paddingVertical: space.xs },
});
