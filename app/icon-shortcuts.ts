import { useEffect } from 'react';
import { useQuery } from '@/hooks/use-query';
import { onIconShortcut, setIconShortcuts } from '@/lib/device/icon-shortcuts';
import { favouritesQuery } from '@/lib/tool-prefs';
import { tools, toolsNamed } from '@/tools/registry';
import { returnToTool } from './open-tool';

const always = 'stopwatch';
const mostFavourites = 3;

/** A long press on the app's icon offers the stopwatch and the first favourites on Home. */
export function IconShortcuts(): null {
  const favouriteIds = useQuery(favouritesQuery);
  useEffect(() => {
    const favourites = tools.filter(({ id }) => id !== always && favouriteIds?.includes(id));
    setIconShortcuts(
      [...toolsNamed([always]), ...favourites.slice(0, mostFavourites)].map(({ id, title }) => ({
        id,
        title,
        icon: id === always ? 'time' : 'favorite',
      })),
    );
  }, [favouriteIds]);
  useEffect(
    () => onIconShortcut((chosen) => toolsNamed([chosen]).forEach(({ id }) => returnToTool(id))),
    [],
  );
  return null;
}
