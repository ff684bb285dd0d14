import { depth, stroke } from '@/constants/tokens';
import { widthInEms } from '@/lib/text/fit';

export type TileSize = { width: number; labelSize: number };

export const tileGap = 6;
export const tilePadding = 6;
/** How much of a tile's width its content cannot use. */
export const tileInset = depth.tile + 2 * (stroke.thick + tilePadding) + 1;

const narrowestTile = 96;
const roomyTile = 140;
const roomyGrid = 520;
/** A label may give up a little size to keep its place in a row. */
const smallestLabelShare = 0.85;

/**
 * Sizes tiles so that they fill their rows, with each title on one line. The rows are as full and
 * as even as the titles allow: four tiles stand two and two, never three and one.
 */
export function planTiles(
  titles: readonly string[],
  gridWidth: number,
  wantedLabelSize: number,
): TileSize[] {
  const narrowest = gridWidth > roomyGrid ? roomyTile : narrowestTile;
  const mostInRow = Math.max(1, Math.floor((gridWidth + tileGap) / (narrowest + tileGap)));
  const ems = titles.map(widthInEms);

  // The best plan for the first 0, 1, 2… titles. Each is an earlier one and one more row.
  const plans: { cost: number; sizes: TileSize[] }[] = [{ cost: 0, sizes: [] }];
  for (let end = 1; end <= titles.length; end += 1) {
    const candidates = plans.slice(-mostInRow).flatMap(({ cost, sizes }) => {
      const count = end - sizes.length;
      const width = Math.floor((gridWidth - tileGap * (count - 1)) / count);
      const fitting = Math.floor((width - tileInset) / Math.max(...ems.slice(sizes.length, end)));
      if (count > 1 && fitting < wantedLabelSize * smallestLabelShare) return [];
      const size = { width, labelSize: Math.min(wantedLabelSize, fitting) };
      return {
        cost: cost + (mostInRow + 1 - count) ** 2,
        sizes: sizes.concat(Array<TileSize>(count).fill(size)),
      };
    });
    plans.push(candidates.reduce((best, each) => (each.cost < best.cost ? each : best)));
  }
  return plans.at(-1)?.sizes ?? [];
}
