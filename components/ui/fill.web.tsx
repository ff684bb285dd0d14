import { View, type ViewStyle } from 'react-native';
import { OnFill, useTheme } from '@/contexts/theme';
import type * as Phone from './fill';

// The library's browser version measures itself and renders again whenever its size changes.
export const Fill: typeof Phone.Fill = ({ children, style, ...props }) => {
  const { from, to } = useTheme().hue;
  const gradient = { backgroundImage: `linear-gradient(to bottom right, ${from}, ${to})` };
  return (
    <View style={[gradient as ViewStyle, style]} {...props}>
      <OnFill>{children}</OnFill>
    </View>
  );
};
