import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, useWindowDimensions } from 'react-native';
import type { Scheme } from '@/constants/palette';

/** Makes the system's own parts (pickers, keyboard, window) follow the app's theme. */
export function applyAppearance(choice: Scheme | 'system', background: string): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(background);
}

/** How much larger than normal the user wants text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
