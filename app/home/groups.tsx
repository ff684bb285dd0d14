import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Stack } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { HueScope } from '@/contexts/theme';
import { useQuery } from '@/hooks/use-query';
import { useSettings } from '@/hooks/use-settings';
import { favouritesQuery } from '@/lib/tool-prefs';
import { groups, tools, type Group } from '@/tools/registry';
import { openTool } from '../open-tool';
import { dismissFavouriteHint, toggleWithFeedback } from '../tiles/favourite';
import { Section } from '../tiles/section';
import { TileGrid } from '../tiles/tile-grid';

const sideBySideWidth = 600;
const tallTilesHeight = 760;

/** The groups that begin in the first half of the tools, then the rest. */
function inTwoColumns(): Group[][] {
  const firstHalf = tools.slice(0, tools.length / 2);
  const left = groups.filter((group) => group.tools.some((tool) => firstHalf.includes(tool)));
  return [left, groups.slice(left.length)];
}

/** The favourites, then every tool in its group. */
export function Groups({ width }: { width: number }): ReactNode {
  const sideBySide = width >= sideBySideWidth;
  const tall = useWindowDimensions().height >= tallTilesHeight && sideBySide;
  return (
    <>
      <Favourites width={width} tall={tall} />
      <Row gap="xl" align="flex-start">
        {(sideBySide ? inTwoColumns() : [groups]).map((column, index) => (
          <Stack key={index} gap="sm" grow>
            {column.map((group) => (
              <Section key={group.title} title={group.title} hue={group.hue}>
                <TileGrid
                  tools={group.tools}
                  width={sideBySide ? (width - space.xl) / 2 : width}
                  tall={tall}
                  onOpen={openTool}
                  onToggleFavourite={toggleWithFeedback}
                />
              </Section>
            ))}
          </Stack>
        ))}
      </Row>
      <FavouriteHint />
    </>
  );
}

function Favourites({ width, tall }: { width: number; tall: boolean }): ReactNode {
  const ids = useQuery(favouritesQuery);
  const favourites = tools.filter(({ id }) => ids?.includes(id));
  return (
    favourites.length > 0 && (
      <Section title="Favourites">
        <TileGrid
          tools={favourites}
          width={width}
          tall={tall}
          onOpen={openTool}
          onToggleFavourite={toggleWithFeedback}
        />
      </Section>
    )
  );
}

function FavouriteHint(): ReactNode {
  const { favouriteHintSeen } = useSettings();
  const favourites = useQuery(favouritesQuery);
  if (favouriteHintSeen || favourites?.length) return null;
  return (
    <HueScope hue="violet">
      <Banner
        icon="touch-app"
        message="Hold a tile to keep it at the top."
        action={<IconButton icon="close" label="Dismiss hint" onPress={dismissFavouriteHint} />}
      />
    </HueScope>
  );
}
