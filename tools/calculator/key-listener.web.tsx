import { useEffect } from 'react';
import { useOverlayOpen } from '@/components/ui/overlay';
import { useInView } from '@/hooks/use-in-view';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import type { Key } from './entry';
import type * as Phone from './key-listener';

const namedKeys: Partial<Record<string, Key>> = {
  Enter: '=',
  Backspace: '⌫',
  Delete: 'C',
  Escape: 'C',
};

export const KeyListener: typeof Phone.KeyListener = ({ calculator }) => {
  useKeyboardShortcuts(({ key, onControl }) => {
    if (onControl && (key === 'Enter' || key === ' ')) return false;
    const named = namedKeys[key];
    if (named) calculator.press(named);
    // A dead key is an accent or a caret that waits for its letter.
    else if (key === 'Dead') calculator.type('^');
    else if (key.length === 1) calculator.type(key);
    else return false;
    return true;
  });

  const covered = useOverlayOpen();
  const listening = useInView() && !covered;
  useEffect(() => {
    if (!listening) return;
    const paste = (event: ClipboardEvent): void =>
      calculator.paste(event.clipboardData?.getData('text') ?? '');
    document.addEventListener('paste', paste);
    return () => document.removeEventListener('paste', paste);
  }, [listening, calculator]);
  return null;
};
