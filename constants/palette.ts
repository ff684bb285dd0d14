export type HueName = 'yellow' | 'blue' | 'pink' | 'green' | 'violet';
export type Hue = { from: string; to: string; shadow: string };
export type Scheme = 'light' | 'dark';

/** Text on any fill is ink, in both themes. */
export const ink = '#14121F';
export const paper = '#FFFFFF';

export const hues: Record<HueName, Hue> = {
  yellow: { from: '#FFE14D', to: '#FFB52E', shadow: '#E07B00' },
  blue: { from: '#6FE6FF', to: '#55B4FF', shadow: '#007AFF' },
  pink: { from: '#FFA8DA', to: '#FF8591', shadow: '#E0246E' },
  green: { from: '#A6F58B', to: '#45DE9C', shadow: '#0B9A5B' },
  violet: { from: '#D5C2FF', to: '#B09AFF', shadow: '#5856D6' },
};

export const fills = { good: '#A6F58B', bad: '#FFB3A7', plain: paper } as const;

export const backdrop = 'rgba(10, 8, 20, 0.7)';

export type Colours = {
  background: string;
  surface: string;
  text: string;
  quiet: string;
  outline: string;
  hairline: string;
  error: string;
};

export const schemes: Record<Scheme, Colours> = {
  light: {
    background: paper,
    surface: paper,
    text: ink,
    quiet: '#55516B',
    outline: ink,
    hairline: '#D9D7E5',
    error: '#A8071A',
  },
  dark: {
    background: ink,
    surface: '#232034',
    text: paper,
    quiet: '#BDB9D4',
    outline: '#F1F0F7',
    hairline: '#3D3957',
    error: '#FFB3A7',
  },
};

/** What the roles become on a coloured fill, whatever the theme. */
export const onFill: Colours = { ...schemes.light, quiet: ink, hairline: ink, error: ink };
