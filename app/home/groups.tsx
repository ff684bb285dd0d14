import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { usePanes } from '@/components/ui/panes';
import { HueScope } from '@/contexts/theme';
import { useQuery } from '@/hooks/use-query';
import { useSettings } from '@/hooks/use-settings';
import { favouritesQuery } from '@/lib/tool-prefs';
import { groups, tools, type Group } from '@/tools/registry';
import { openTool } from '../open-tool';
import { OnlyCopyNote } from '../settings/only-copy-note';
import { dismissFavouriteHint, toggleWithFeedback } from '../tiles/favourite';
import { Section, SectionColumns } from '../tiles/section';
import { TileGrid } from '../tiles/tile-grid';

const firstHalf = tools.slice(0, tools.length / 2);
const leftGroups = groups.filter((group) => group.tools.some((tool) => firstHalf.includes(tool)));
const rightGroups = groups.slice(leftGroups.length);

/** The favourites, then every tool in its group. */
export function Groups(): ReactNode {
  const drawn = (group: Group): ReactNode => <GroupTiles key={group.title} {...group} />;
  return (
    <SectionColumns
      first={
        <>
          <OnlyCopyNote />
          <Favourites />
          {leftGroups.map(drawn)}
        </>
      }
    >
      {rightGroups.map(drawn)}
      <FavouriteHint />
    </SectionColumns>
  );
}

function GroupTiles(group: Pick<Group, 'title' | 'tools'> & Partial<Group>): ReactNode {
  const { twoPanes, width, room } = usePanes();
  return (
    <Section title={group.title} hue={group.hue}>
      <TileGrid
        tools={group.tools}
        width={width}
        tall={twoPanes && room > 1}
        onOpen={openTool}
        onToggleFavourite={toggleWithFeedback}
      />
    </Section>
  );
}

function Favourites(): ReactNode {
  const ids = useQuery(favouritesQuery);
  const favourites = tools.filter(({ id }) => ids?.includes(id));
  return favourites.length > 0 && <GroupTiles title="Favourites" tools={favourites} />;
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
