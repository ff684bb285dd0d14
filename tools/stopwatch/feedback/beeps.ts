import beep from '@/assets/sounds/beep.wav';
import go from '@/assets/sounds/go.wav';
import { loadSound, type Sound } from '@/lib/device/sound';

export type Beep = 'short' | 'go';

let loaded: Record<Beep, Sound> | undefined;

/** Holds the sounds ready until the returned function is called. */
export function loadBeeps(): () => void {
  const sounds = { short: loadSound(beep), go: loadSound(go) };
  loaded = sounds;
  return () => {
    loaded = undefined;
    Object.values(sounds).forEach((sound) => sound.release());
  };
}

export function playBeep(kind: Beep): void {
  loaded?.[kind].play();
}
