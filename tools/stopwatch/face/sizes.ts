/** How much height the face may take: on a small phone, a full-size one, or a tablet. */
export type Fit = 'compact' | 'roomy' | 'tall';

/** `big` and `below` are the heights of the face's two parts. */
export const faceSizes = {
  compact: { big: 56, below: 50, dial: 46, small: 20, label: 10, caption: 12 },
  roomy: { big: 84, below: 76, dial: 72, small: 32, label: 12, caption: 15 },
  tall: { big: 112, below: 330, dial: 210, small: 44, label: 16, caption: 18 },
} satisfies Record<Fit, unknown>;
