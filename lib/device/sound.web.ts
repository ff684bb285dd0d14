import { Asset } from 'expo-asset';
import type * as Phone from './sound';

export const prepareAudio: typeof Phone.prepareAudio = async () => undefined;

// A browser refuses to play before the first tap, and when a pause overtakes the play. expo-audio
// drops the promise that says so, which would leave an unhandled error.
export const loadSound: typeof Phone.loadSound = (source, { loop = false } = {}) => {
  const audio = new Audio(Asset.fromModule(source as number).uri);
  audio.loop = loop;
  return {
    play() {
      if (loop && !audio.paused) return;
      audio.currentTime = 0;
      audio.play().catch(() => undefined);
    },
    release: () => audio.pause(),
  };
};
