import type { PointerEvent } from 'react';
import type * as Phone from './slider-touch';

// The library's browser build evaluates the whole of react-native-web when it is first drawn.
export const SliderTouch: typeof Phone.SliderTouch = ({ max, inset, onSliding, onMove }) => {
  function follow({ currentTarget, pointerId, clientX }: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { left, width } = currentTarget.getBoundingClientRect();
    onMove(Math.round((max * (clientX - left - inset)) / (width - 2 * inset)));
  }
  function grab(event: PointerEvent): void {
    if (event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    onSliding(true);
    follow(event);
  }
  return (
    <div
      style={{ flex: 1, touchAction: 'none', userSelect: 'none' }}
      onPointerDown={grab}
      onPointerMove={follow}
      onLostPointerCapture={() => onSliding(false)}
    />
  );
};
