import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native';
import { useTheme } from '@/contexts/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type Props = { name: IconName; size?: number; tone?: 'text' | 'quiet' | 'error' };

/** Always decoration: the control or text beside it carries the name. Its font loads at launch. */
export function Icon({ name, size = 24, tone = 'text' }: Props): ReactNode {
  const { colours } = useTheme();
  const look = { fontFamily: MaterialIcons.getFontFamily(), fontSize: size, color: colours[tone] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={look}>
      {String.fromCodePoint(MaterialIcons.glyphMap[name] as number)}
    </Text>
  );
}
