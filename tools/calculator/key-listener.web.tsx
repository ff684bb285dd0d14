import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { keyFor } from './hardware-keys';
import type * as Phone from './key-listener';

export const KeyListener: typeof Phone.KeyListener = ({ onKey }) => {
  useKeyboardShortcuts((press) => {
    const key = keyFor(press);
    if (key) onKey(key);
    return key !== undefined;
  });
  return null;
};
