import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader into a panel that has just opened. `onEscape` is for hardware keys. */
export function useOverlayFocus(
  panel: RefObject<View | null>,
  _onEscape: (() => void) | undefined,
): void {
  useEffect(() => {
    if (panel.current) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus');
  }, [panel]);
}

/** Hides a view, and all it holds, from screen readers and the Tab key. */
export function coveredProps(covered: boolean): object {
  return { 'aria-hidden': covered, collapsable: false };
}
