/** What the colour tools show before anything is typed. */
export const startingColours = {
  picker: { hue: 210, saturation: 80, brightness: 100 },
  converter: '#3399FF',
  foreground: '#14121F',
  background: '#FFE14D',
} as const;
