import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { fittedSize, Text } from '@/components/ui/text';
import type { HueName } from '@/constants/palette';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Slab } from './slab';
import { useLandingPress, type Behaviour } from '../touch/finger-controls';
import type { Act } from '../touch/gestures';

export type Face = { label: string; icon: IconName; hue?: HueName };
type Shape = Face & { width: number; height?: number };

const iconSize = 28;
const smallestOneLine = 14;

/** A button large enough to use without looking. `children` lie behind its words. */
export function ThumbButton({
  icon,
  width,
  height = size.mainButton,
  children,
  ...control
}: Shape & Behaviour & { children?: ReactNode }): ReactNode {
  const { textScale } = useTheme();
  const { label, disabled } = control;
  const tone = disabled ? 'quiet' : 'text';
  const room = width - depth.button - 2 * (stroke.thick + space.sm);
  const oneLine = fittedSize(label, room - iconSize - space.xs, 'title', textScale);
  const twoLines = Math.min(
    16,
    fittedSize(label, room * (label.includes(' ') ? 1.7 : 1), 'title', textScale),
  );
  const narrow = oneLine < smallestOneLine;
  return (
    <Slab
      {...control}
      depth={depth.button}
      cornerRadius={radius.control}
      style={{ width, height: height + depth.button }}
      contentStyle={styles.content}
    >
      {children}
      {!narrow && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text
        variant="title"
        tone={tone}
        align="center"
        size={narrow ? twoLines : oneLine}
        style={styles.words}
      >
        {label}
      </Text>
    </Slab>
  );
}

export function LandingButton({
  act,
  disabled,
  ...shape
}: Shape & { act: Act; disabled?: boolean }): ReactNode {
  return <ThumbButton {...shape} {...useLandingPress(act, disabled)} />;
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  words: { flexShrink: 1 },
});
