import { paneGap, usePanes } from '@/components/ui/panes';
import { useTheme } from '@/contexts/theme';
import type { Fit } from './sizes';

type Layout = { twoPanes: boolean; width: number; fit: Fit; onSide: boolean };

export function useLayout(group: boolean): Layout {
  const { twoPanes, width, room } = usePanes();
  const { textScale } = useTheme();
  const tablet = twoPanes && room >= 1.05;
  const fit = tablet ? 'tall' : room < Math.min(textScale, 1.3) ? 'compact' : 'roomy';
  const onSide = twoPanes && room < 0.7;
  // A group has no face to fill a pane with, and its buttons can use a tablet's whole width.
  return tablet && group
    ? { twoPanes: false, width: 2 * width + paneGap, fit, onSide }
    : { twoPanes, width, fit, onSide };
}
