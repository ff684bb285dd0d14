import { addListener, initial, setItems } from 'expo-quick-actions';
import { system } from './system';

export type IconShortcut = { id: string; title: string; icon: 'time' | 'favorite' };

// Android can build the app's screen again in the same process, which is not a second launch.
let launchHandled = false;

/** Sets what a long press on the app's icon offers. A browser and Expo Go have no such menu. */
export function setIconShortcuts(shortcuts: IconShortcut[]): void {
  // Android refuses while the app has no screen. They are set again at the next start.
  setItems(shortcuts).catch(() => undefined);
}

/** Also hears, once, of the shortcut that launched the app. */
export function onIconShortcut(listener: (id: string) => void): () => void {
  // The library misses it in an iOS app with scenes, and in every Android Activity but the first.
  const launchedBy = system?.takeShortcut() ?? (launchHandled ? undefined : initial?.id);
  if (launchedBy) {
    launchHandled = true;
    listener(launchedBy);
  }
  const subscription = addListener(({ id }) => {
    // On iOS the app's own module holds this one too, and would give it to the next screen.
    system?.takeShortcut();
    listener(id);
  });
  return () => subscription.remove();
}
