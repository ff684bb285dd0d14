import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DefaultTheme as paperBase, ThemeProvider } from 'react-native-paper';
import { backdrop } from '@/constants/palette';
import { font } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

// Paper and React Navigation get their colours from the same tokens as the kit.

export function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  const { scheme, colours, hue } = useTheme();
  const colors = {
    ...paperBase.colors,
    primary: hue.shadow,
    background: colours.background,
    surface: colours.surface,
    onSurface: colours.text,
    outline: colours.outline,
    error: colours.error,
    shadow: 'transparent',
    backdrop,
  };
  return (
    <ThemeProvider theme={{ ...paperBase, dark: scheme === 'dark', colors }}>
      {children}
    </ThemeProvider>
  );
}

const face = (fontFamily: string): NavigationTheme['fonts']['regular'] => ({
  fontFamily,
  fontWeight: 'normal',
});

export function useNavigationTheme(): NavigationTheme {
  const { scheme, colours, hue } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    dark: base.dark,
    colors: {
      ...base.colors,
      primary: hue.shadow,
      background: colours.background,
      card: colours.surface,
      text: colours.text,
      border: colours.outline,
    },
    fonts: {
      regular: face(font.medium),
      medium: face(font.medium),
      bold: face(font.bold),
      heavy: face(font.black),
    },
  };
}
