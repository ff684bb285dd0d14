import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { listenForKeys, type KeyPress } from '@/lib/device/keyboard-shortcuts';

/** Hears hardware keys while this screen is on top. The handler returns whether it used the key. */
export function useKeyboardShortcuts(handler: (press: KeyPress) => boolean): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent(handler);
  useEffect(() => (focused ? listenForKeys((press) => onKey(press)) : undefined), [focused]);
}
