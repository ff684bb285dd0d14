import { useEffect, useEffectEvent, useState } from 'react';
import type * as Phone from './overlay-focus';

export const useOverlayFocus: typeof Phone.useOverlayFocus = (panel, onTop, onEscape) => {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (onTop && event.key === 'Escape') onEscape?.();
  });

  useEffect(() => {
    const element = panel.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Text fields stop key events from bubbling.
    window.addEventListener('keydown', listener, true);
    return () => {
      window.removeEventListener('keydown', listener, true);
      // The opener can take focus only once it is uncovered.
      requestAnimationFrame(() => document.activeElement === document.body && opener?.focus());
    };
  }, [panel, opener]);
};

export const coveredProps: typeof Phone.coveredProps = (covered) =>
  covered ? { inert: true, 'aria-hidden': true } : {};
