import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type Props = { name: IconName; size?: number; tone?: 'text' | 'quiet' | 'error' };

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 24, tone = 'text' }: Props): ReactNode {
  const { colours } = useTheme();
  return <MaterialIcons name={name} size={size} color={colours[tone]} aria-hidden />;
}
