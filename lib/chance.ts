/** Fills the array with random bits and returns it. */
export type RandomSource = (words: Uint32Array) => Uint32Array;

// A number holds 53 bits exactly: 21 from one word and 32 from the other.
const possibleDraws = 2 ** 53;

/** A whole number from 0 up to but not including `count`, each exactly as likely. */
export function randomBelow(count: number, source: RandomSource): number {
  // Draws past the last whole multiple of `count` would favour low numbers, so they are redrawn.
  const fairDraws = possibleDraws - (possibleDraws % count);
  for (;;) {
    const [high = 0, low = 0] = source(new Uint32Array(2));
    const draw = (high >>> 11) * 2 ** 32 + low;
    if (draw < fairDraws) return draw % count;
  }
}

export function randomItem<Item>(items: readonly Item[], source: RandomSource): Item {
  return items[randomBelow(items.length, source)] as Item;
}
