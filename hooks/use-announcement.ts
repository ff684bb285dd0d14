import { useEffect, useRef } from 'react';
import { announce } from '@/lib/device/announce';

const typingPauseMs = 700;

/** Speaks the text when it changes, once the typing that changes it has paused. */
export function useAnnouncement(text: string | undefined): void {
  const spoken = useRef(text);
  useEffect(() => {
    if (text === spoken.current) return;
    const timeout = setTimeout(() => {
      spoken.current = text;
      if (text) announce(text);
    }, typingPauseMs);
    return () => clearTimeout(timeout);
  }, [text]);
}
