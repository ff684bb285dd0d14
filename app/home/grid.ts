import { depth, space, stroke } from '@/constants/tokens';
import { widthInEms } from '@/lib/text/fit';

export type Grid = { tileWidth: number; labelSize: number };

export const tileGap = space.sm;
export const tilePadding = 6;

const narrowestTile = 104;
const roomyTile = 132;
const labelInset = depth.tile + 2 * (stroke.thick + tilePadding) + 1;

/** As many columns as leave room for the longest word, so that no label breaks mid-word. */
export function planGrid(width: number, wantedLabelSize: number, titles: readonly string[]): Grid {
  const longestWord = Math.max(...titles.flatMap((title) => title.split(' ')).map(widthInEms));
  // A label may give up a little size to keep a column.
  const needed = Math.max(
    width > 500 ? roomyTile : narrowestTile,
    longestWord * wantedLabelSize * 0.85 + labelInset,
  );
  const columns = Math.max(2, Math.floor((width + tileGap) / (needed + tileGap)));
  const tileWidth = Math.floor((width - tileGap * (columns - 1)) / columns);
  return {
    tileWidth,
    labelSize: Math.min(wantedLabelSize, Math.floor((tileWidth - labelInset) / longestWord)),
  };
}
