type Place = { index: number; offset: number; length: number };

export type RowLayout = {
  measureHeader: (height: number) => void;
  measureRow: (key: string, height: number) => void;
  placeOf: (keys: readonly string[], index: number) => Place;
};

const firstGuess = 56;
// The guess stops changing after these, or rows far down would jump as others are measured.
const sampledRows = 10;

/** Where each row lies, by its measured height or a guess, so that a list can jump to any of them. */
export function createRowLayout(): RowLayout {
  const heights = new Map<string, number>();
  let guess = firstGuess;
  let headerHeight = 0;
  let known: { keys: readonly string[]; tops: number[] } | undefined;
  const heightOf = (key = ''): number => heights.get(key) ?? guess;

  return {
    measureHeader(height) {
      headerHeight = height;
    },
    measureRow(key, height) {
      // A browser reports no height for the rows of a covered screen.
      if (height === 0 || heights.get(key) === height) return;
      heights.set(key, height);
      if (heights.size <= sampledRows)
        guess = [...heights.values()].reduce((sum, each) => sum + each) / heights.size;
      known = undefined;
    },
    placeOf(keys, index) {
      if (known?.keys !== keys) {
        let bottom = 0;
        known = { keys, tops: [0, ...keys.map((key) => (bottom += heightOf(key)))] };
      }
      const offset = headerHeight + (known.tops[index] ?? 0);
      return { index, offset, length: heightOf(keys[index]) };
    },
  };
}
