import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fills, hues, ink, paper } from '@/constants/palette';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Raised } from './raised';
import { withSteadyPress } from './steady-press';
import { fittedSize, Text } from './text';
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

const mainLooks = {
  yellow: { fill: hues.yellow.from, shadow: hues.yellow.shadow },
  pink: { fill: hues.pink.to, shadow: hues.pink.shadow },
  green: { fill: hues.green.to, shadow: hues.green.shadow },
  white: { fill: paper, shadow: ink },
  surface: { fill: undefined, shadow: hues.violet.shadow },
};

type MainProps = ControlProps & { icon: IconName; look: keyof typeof mainLooks; width: number };

const mainIconSize = 28;

/** A thumb-sized button, for use without looking. */
export function MainButton({ icon, look, width, ...props }: MainProps): ReactNode {
  const { colours, textScale } = useTheme();
  const { fill, shadow } = mainLooks[props.disabled ? 'surface' : look];
  const tone = props.disabled ? 'quiet' : 'text';
  const room = width - depth.button - 2 * (stroke.thick + space.xs) - mainIconSize - space.sm;
  return (
    <Raised
      {...props}
      depth={depth.button}
      shadow={props.disabled ? colours.hairline : shadow}
      cornerRadius={radius.control}
      style={{ width }}
      faceStyle={[
        styles.face,
        styles.main,
        {
          backgroundColor: fill ?? colours.surface,
          borderColor: fill ? ink : colours[props.disabled ? 'quiet' : 'outline'],
        },
      ]}
    >
      <OnFill when={fill !== undefined}>
        <Icon name={icon} size={mainIconSize} tone={tone} />
        <Text variant="title" tone={tone} size={fittedSize(props.label, room, 'title', textScale)}>
          {props.label}
        </Text>
      </OnFill>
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
  main: { height: size.mainButton, borderWidth: stroke.thick, paddingHorizontal: space.xs },
  disabled: { borderStyle: 'dashed' },
  title: { flexShrink: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  snug: { paddingHorizontal: space.sm },
});
