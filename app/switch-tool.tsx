import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useContentWidth } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ToolId } from '@/constants/routes';
import { useQuery } from '@/hooks/use-query';
import { favouritesQuery, recentsQuery } from '@/lib/tool-prefs';
import { toolsNamed } from '@/tools/registry';
import { returnToTool } from './open-tool';
import { GlanceFeed } from './tiles/glances';
import { TileGrid } from './tiles/tile-grid';

const mostRecents = 5;
const firstSuggestions: readonly ToolId[] = ['calculator', 'units', 'stopwatch', 'timer', 'lists'];

export function SwitchTool({ from }: { from?: ToolId }): ReactNode {
  const [open, setOpen] = useState(false);
  function switchTo(id: ToolId): void {
    setOpen(false);
    returnToTool(id);
  }
  return (
    <>
      <IconButton icon="apps" label="Switch tool" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Switch tool" onClose={() => setOpen(false)}>
          <Choices from={from} onOpen={switchTo} />
        </Sheet>
      )}
      {open && <GlanceFeed />}
    </>
  );
}

function Choices({ from, onOpen }: { from?: ToolId; onOpen: (id: ToolId) => void }): ReactNode {
  const { width } = useContentWidth();
  const isOther = (id: ToolId): boolean => id !== from;
  const recents = useQuery(recentsQuery)?.filter(isOther).slice(0, mostRecents);
  const favourites = useQuery(favouritesQuery)?.filter(isOther);
  if (!recents || !favourites) return null;
  const known = [...new Set([...recents, ...favourites])];
  const shown = known.length > 0 ? known : firstSuggestions.filter(isOther);
  return (
    <>
      {known.length === 0 && (
        <Text variant="caption" tone="quiet">
          The tools that you use or star will gather here. Try one of these.
        </Text>
      )}
      <TileGrid tools={toolsNamed(shown)} width={width} onOpen={onOpen} />
    </>
  );
}
