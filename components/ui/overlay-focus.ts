import { useEffect, useEffectEvent, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type View } from 'react-native';

/** Moves the screen reader into a panel that has just opened. The top one takes Back and Escape. */
export function useOverlayFocus(
  panel: RefObject<View | null>,
  onTop: boolean,
  onEscape: (() => void) | undefined,
): void {
  const onBack = useEffectEvent(() => {
    if (onTop) onEscape?.();
    return onTop;
  });
  useEffect(() => {
    if (panel.current) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus');
    const back = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => back.remove();
  }, [panel]);
}

/** Hides a view, and all it holds, from screen readers and the Tab key. */
export function coveredProps(covered: boolean): object {
  return { 'aria-hidden': covered, collapsable: false };
}
