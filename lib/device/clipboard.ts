import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { system } from './system';

export type CopyOptions = {
  /** Keeps the text out of clipboard previews and histories, and off the user's other devices. */
  secret?: boolean;
};

const secretLifeSec = 120;

/** Resolves to whether the text reached the clipboard. */
export function copyText(text: string, { secret }: CopyOptions = {}): Promise<boolean> {
  const copying =
    secret && system
      ? system.copyPrivately(text, secretLifeSec).then(() => true)
      : setStringAsync(text);
  return copying.catch(() => false);
}

/** Empty when the clipboard holds no text, or the user refuses the paste. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '');
}
