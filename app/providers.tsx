import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoot } from '@/components/ui/keyboard';
import { hues, schemes } from '@/constants/palette';
import { ThemeContext } from '@/contexts/theme';
import { applyAppearance, useTextScale } from '@/lib/device/appearance';
import type { Settings } from '@/lib/settings';

export function Providers({
  theme,
  children,
}: {
  theme: Settings['theme'];
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const colours = schemes[scheme];
  const textScale = useTextScale();
  useLayoutEffect(() => applyAppearance(theme, colours.background), [theme, colours]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <ThemeContext value={{ scheme, colours, hue: hues.yellow, textScale }}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </ThemeContext>
        </KeyboardRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
