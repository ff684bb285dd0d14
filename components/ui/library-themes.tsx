import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { font } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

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
