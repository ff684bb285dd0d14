import { useEffect, useEffectEvent } from 'react';
import type { TextInputProps } from 'react-native';
import type * as Phone from './text-limit';

// With `dir="auto"`, Chromium works out the direction again for each line of a paste.
const directionByLine = { dir: 'ltr', style: { unicodeBidi: 'plaintext' } } as TextInputProps;

// A browser asks before it inserts text.
export const useEarlyLimit: typeof Phone.useEarlyLimit = (input, _limit, admit) => {
  const admits = useEffectEvent(admit);
  useEffect(() => {
    const element = input.current as unknown as HTMLTextAreaElement;
    function check(event: InputEvent): void {
      if (!event.data) return;
      const { value, selectionStart, selectionEnd } = element;
      if (!admits(value.slice(0, selectionStart) + event.data + value.slice(selectionEnd)))
        event.preventDefault();
    }
    element.addEventListener('beforeinput', check);
    return () => element.removeEventListener('beforeinput', check);
  }, [input]);
  return directionByLine;
};
