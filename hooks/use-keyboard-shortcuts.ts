import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { listenForKeys, type KeyPress } from '@/lib/device/keyboard-shortcuts';

/** Hears hardware keys while this screen is on top. The handler returns whether it used the key. */
export function useKeyboardShortcuts(handler: (press: KeyPress) => boolean): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent(handler);
  // Before the first paint, or a key typed as the screen appears is lost.
  useLayoutEffect(() => (focused ? listenForKeys((press) => onKey(press)) : undefined), [focused]);
}
