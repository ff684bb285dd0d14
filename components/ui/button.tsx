import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fills, hues, ink } from '@/constants/palette';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Raised } from './raised';
import { withSteadyPress } from './steady-press';
import { Text } from './text';
import { Touchable, type ControlProps } from './touchable';

type Props = ControlProps & {
  /** Shorter words to show, where the label says more than the screen needs. */
  title?: string;
  icon?: IconName;
  variant?: 'primary' | 'danger' | 'plain';
  /** Shares the free width of a Row. */
  grow?: boolean;
};

export const Button = withSteadyPress(ButtonFace);

function ButtonFace({ title, icon, variant = 'primary', grow, ...props }: Props): ReactNode {
  const { colours, hue } = useTheme();
  const tone = props.disabled ? 'quiet' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="heading" tone={tone} align="center" style={styles.title}>
        {title ?? props.label}
      </Text>
    </>
  );
  if (variant === 'plain' || props.disabled) {
    const look = {
      backgroundColor: colours.surface,
      borderColor: colours[props.disabled ? 'quiet' : 'outline'],
    };
    return (
      <Touchable
        {...props}
        style={[
          styles.face,
          styles.flat,
          look,
          props.disabled && styles.disabled,
          grow && [styles.grow, styles.snug],
        ]}
      >
        {content}
      </Touchable>
    );
  }
  const danger = variant === 'danger';
  return (
    <Raised
      {...props}
      depth={depth.tile}
      shadow={danger ? hues.pink.shadow : hue.shadow}
      cornerRadius={radius.control}
      style={grow && styles.grow}
      faceStyle={[
        styles.face,
        styles.raised,
        grow && styles.snug,
        { backgroundColor: danger ? fills.bad : hue.from },
      ]}
    >
      <OnFill>{content}</OnFill>
    </Raised>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  flat: {
    minHeight: size.control,
    minWidth: size.target,
    borderWidth: stroke.thin,
    borderRadius: radius.control,
  },
  raised: { minHeight: size.control, borderWidth: stroke.thin, borderColor: ink },
  disabled: { borderStyle: 'dashed' },
  title: { flexShrink: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  snug: { paddingHorizontal: space.sm },
});
