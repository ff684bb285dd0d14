import { Platform } from 'react-native';
import { system } from './system';

/** `timestamp` is when the key went down, on the same clock as a touch's. */
export type VolumeKeyPress = { key: 'up' | 'down'; timestamp: number };

/** The App Store forbids another use of the keys, and Expo Go cannot hear them. */
export function hasVolumeKeys(): boolean {
  return Platform.OS === 'android' && system !== null;
}

/** Takes the keys from the volume until the result is called. A held key is heard once. */
export function listenForVolumeKeys(listener: (press: VolumeKeyPress) => void): () => void {
  if (!hasVolumeKeys()) return () => undefined;
  const subscription = system?.addListener('onVolumeKey', ({ up, eventTime, repeatCount }) => {
    if (repeatCount === 0) listener({ key: up ? 'up' : 'down', timestamp: eventTime });
  });
  return () => subscription?.remove();
}
