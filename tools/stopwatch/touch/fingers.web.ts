import { useEffect, useRef, useState, type PointerEvent, type SyntheticEvent } from 'react';
import type { ViewProps } from 'react-native';
import type * as Phone from './fingers';
import { ignore, type Following, type Point } from './gestures';

// A browser's pointer events cover the mouse too, and each goes to the view under it.

function pointOf({ nativeEvent }: PointerEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, timestamp: nativeEvent.timeStamp };
}

export const useFingers: typeof Phone.useFingers = (follow, within) => {
  const view = useRef<HTMLElement>(null);
  const listening = follow !== ignore;
  useEffect(() => {
    // The browser would take a second finger for a pinch, and cancel both.
    if (listening) view.current?.style.setProperty('touch-action', within ? 'pan-y' : 'none');
  }, [listening, within]);
  const [fingers] = useState(() => new Map<number, Following>());
  useEffect(() => () => fingers.forEach((following) => following.cancel?.()), [fingers]);

  function release({ pointerId }: PointerEvent): Following | undefined {
    const following = fingers.get(pointerId);
    fingers.delete(pointerId);
    return following;
  }
  return {
    ref: view,
    onPointerDown(event: PointerEvent) {
      if (event.button === 0)
        fingers.set(event.pointerId, follow({ ...pointOf(event), alone: event.isPrimary }));
    },
    onPointerMove: (event: PointerEvent) => fingers.get(event.pointerId)?.move?.(pointOf(event)),
    onPointerUp: (event: PointerEvent) => release(event)?.lift?.(pointOf(event)),
    onPointerCancel: (event: PointerEvent) => release(event)?.cancel?.(),
    // Only a mouse leaves while it is down.
    onPointerLeave: (event: PointerEvent) => release(event)?.cancel?.(),
    onContextMenu(event: SyntheticEvent) {
      if (fingers.size > 0) event.preventDefault();
    },
  } as unknown as ViewProps;
};
