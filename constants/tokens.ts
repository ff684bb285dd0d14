export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const stroke = { thin: 2, thick: 4 } as const;
export const radius = { badge: 2, control: 4, card: 8 } as const;

/** How far a hard shadow is offset. */
export const depth = { tile: 4, button: 6, hero: 8 } as const;

export const size = {
  target: 44,
  control: 48,
  mainButton: 76,
  toastRoom: 60,
  dialogWidth: 420,
  readableWidth: 640,
  gridWidth: 960,
} as const;

export const duration = { press: 150, move: 250 } as const;

/** One family per weight: `fontWeight` makes Android fall back to the system font. */
export const font = {
  medium: 'Archivo_500Medium',
  bold: 'Archivo_700Bold',
  black: 'Archivo_900Black',
} as const;

export type TypeStyle = {
  family: string;
  size: number;
  /** How far the user's text size may enlarge it. Large type needs less. */
  maxScale: number;
  uppercase?: boolean;
};

export const typeStyles = {
  wordmark: { family: font.black, size: 32, maxScale: 1.1, uppercase: true },
  title: { family: font.black, size: 24, maxScale: 1.3, uppercase: true },
  heading: { family: font.black, size: 14, maxScale: 2, uppercase: true },
  label: { family: font.black, size: 12, maxScale: 2, uppercase: true },
  display: { family: font.black, size: 64, maxScale: 1.2 },
  reading: { family: font.black, size: 32, maxScale: 1.4 },
  large: { family: font.black, size: 24, maxScale: 1.6 },
  figure: { family: font.black, size: 18, maxScale: 2 },
  name: { family: font.black, size: 14, maxScale: 2 },
  strong: { family: font.bold, size: 16, maxScale: 2.4 },
  body: { family: font.medium, size: 16, maxScale: 2.4 },
  caption: { family: font.medium, size: 14, maxScale: 2.4 },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof typeStyles;
