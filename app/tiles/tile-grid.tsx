import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Reflow } from '@/components/ui/reflow';
import { scaledSize } from '@/components/ui/text';
import { depth } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useQuery } from '@/hooks/use-query';
import { favouritesQuery } from '@/lib/tool-prefs';
import type { Tool } from '@/tools/registry';
import { planTiles, tileGap } from './rows';
import { Tile, type TileOptions } from './tile';

type Props = TileOptions & {
  tools: readonly Tool[];
  width: number;
  /** Tiles glide to their new places when the tools change. */
  reflows?: boolean;
};

const SteadyTile = memo(Tile);

export function TileGrid({ tools, width, reflows, ...options }: Props): ReactNode {
  const favouriteIds = useQuery(favouritesQuery);
  const sizes = planTiles(
    tools.map(({ title }) => title),
    width + depth.tile,
    scaledSize(options.tall ? 'strong' : 'name', useTheme().textScale),
  );
  return (
    <View style={styles.grid}>
      {tools.map((tool, index) => {
        const size = sizes[index];
        const favourite = favouriteIds?.includes(tool.id) ?? false;
        const tile = size && (
          <SteadyTile key={tool.id} tool={tool} favourite={favourite} {...size} {...options} />
        );
        return reflows ? (
          <Reflow key={tool.id} style={styles.place}>
            {tile}
          </Reflow>
        ) : (
          tile
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The shadows hang out into the margin, so that the tiles themselves line up with the page.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: tileGap, marginRight: -depth.tile },
  place: { flexDirection: 'row', flexGrow: 1 },
});
