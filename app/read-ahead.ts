import { useEffect } from 'react';
import { recentsQuery } from '@/lib/tool-prefs';
import { tools } from '@/tools/registry';

/** Loads the tools' collections while the user looks for a tile, so that they open already full. */
export function ReadAhead(): null {
  useEffect(() => {
    for (const query of [recentsQuery, ...tools.map(({ collection }) => collection?.())]) {
      // The screen that needs it reads again, and shows the failure.
      query?.load().catch(() => undefined);
    }
  }, []);
  return null;
}
