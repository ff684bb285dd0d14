import { useWindowDimensions } from 'react-native';
import { space } from '@/constants/tokens';
import { useContentWidth } from './layout';

const roomyHeight = 720;
const sideBySideHeight = 520;

type FixedLayout = {
  sideBySide: boolean;
  /** Of one column. */
  width: number;
  /** The window's height over the height that full-size parts need. Below 1 they must be compact. */
  room: number;
};

/** For a screen that never scrolls: it takes two columns on a phone on its side. */
export function useFixedLayout(): FixedLayout {
  const window = useWindowDimensions();
  const { width } = useContentWidth();
  const sideBySide = window.height < sideBySideHeight && window.width > window.height;
  return {
    sideBySide,
    width: sideBySide ? (width - space.lg) / 2 : width,
    room: window.height / roomyHeight,
  };
}
