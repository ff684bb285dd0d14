import { requireOptionalNativeModule } from 'expo';

export type VolumeKeyEvent = { up: boolean; eventTime: number; repeatCount: number };

/** The calls of modules/everyday-system. The optional ones exist on one platform only. */
type System = {
  /** Two readings of `msSinceBoot` with the same id have no reboot between them. Empty if unknown. */
  bootId: string;
  msSinceBoot: () => number;
  copyPrivately: (text: string, lifeSec: number) => Promise<void>;
  excludeFromBackup?: (path: string) => Promise<void>;
  /** The id of the icon shortcut that opened the app's screen. Each is given once. */
  takeShortcut: () => string | null;
  /** From 0 to 1. */
  mediaVolume?: () => number;
  /** Android only. The keys leave the volume alone for as long as they have a listener. */
  addListener: (
    event: 'onVolumeKey',
    listener: (event: VolumeKeyEvent) => void,
  ) => { remove: () => void };
};

/** Null in Expo Go and in a browser. */
export const system = requireOptionalNativeModule<System>('EverydaySystem');
