import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { loadAsync, useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { font } from '@/constants/tokens';

/** The splash stays until the theme and fonts are known, so the wrong ones never flash. */
export function holdSplash(): void {
  void preventAutoHideAsync();
}

export function hideSplash(): void {
  hide();
}

export function loadFonts(): Promise<void> {
  return loadAsync({
    [font.medium]: Archivo_500Medium,
    [font.bold]: Archivo_700Bold,
    [font.black]: Archivo_900Black,
    ...MaterialIcons.font,
  });
}

/** A face in which I, l and 1 differ. It loads on first use, with the system's own until then. */
export function useMonospace(): string {
  const [loaded] = useFonts({ JetBrainsMono_700Bold });
  return loaded ? 'JetBrainsMono_700Bold' : Platform.select({ ios: 'Menlo', default: 'monospace' });
}
