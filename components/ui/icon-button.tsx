import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Enter } from './motion';
import { withSteadyPress } from './steady-press';
import { Touchable, type ControlProps } from './touchable';

type Props = ControlProps & { icon: IconName; outlined?: boolean; pop?: boolean };

export const IconButton = withSteadyPress(IconButtonFace);

function IconButtonFace({ icon, outlined, pop, style, ...props }: Props): ReactNode {
  const { colours } = useTheme();
  const glyph = <Icon name={icon} tone={props.disabled ? 'quiet' : 'text'} />;
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        outlined && [
          styles.outlined,
          { borderColor: colours.outline, backgroundColor: colours.surface },
        ],
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {pop ? <Enter effect="pop">{glyph}</Enter> : glyph}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: { width: size.control, height: size.control, borderWidth: stroke.thin },
  disabled: { opacity: 0.45, borderStyle: 'dashed' },
});
