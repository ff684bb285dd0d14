import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isAppActive, onActivityChange } from '@/lib/device/app-activity';

/** Whether this screen is on top and the app is in front. Work that only paints stops otherwise. */
export function useInView(): boolean {
  const focused = useIsFocused();
  return useSyncExternalStore(onActivityChange, isAppActive) && focused;
}
