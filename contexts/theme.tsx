import { createContext, use, type ReactNode } from 'react';
import {
  hues,
  onFill,
  schemes,
  type Colours,
  type Hue,
  type HueName,
  type Scheme,
} from '@/constants/palette';

export type Theme = { scheme: Scheme; colours: Colours; hue: Hue; textScale: number };

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colours: schemes.light,
  hue: hues.yellow,
  textScale: 1,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Gives everything inside one hue. */
export function HueScope({ hue, children }: { hue: HueName; children: ReactNode }): ReactNode {
  const theme = useTheme();
  return <ThemeContext value={{ ...theme, hue: hues[hue] }}>{children}</ThemeContext>;
}

/** Turns text, icons and outlines to ink, for content that sits on a coloured fill. */
export function OnFill({
  when = true,
  children,
}: {
  when?: boolean;
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  return (
    <ThemeContext value={when ? { ...theme, colours: onFill } : theme}>{children}</ThemeContext>
  );
}

/** Holds back the text size of fixed controls that would otherwise crowd out the content. */
export function TextScaleLimit({ max, children }: { max: number; children: ReactNode }): ReactNode {
  const theme = useTheme();
  return (
    <ThemeContext value={{ ...theme, textScale: Math.min(theme.textScale, max) }}>
      {children}
    </ThemeContext>
  );
}
