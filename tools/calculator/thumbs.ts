import { Platform, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';
import { size } from '@/constants/tokens';
import { vibrate } from '@/lib/device/haptics';
import type { Key } from './entry';

export type KeyHandlers = { onPress: () => void } & Record<
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel',
  (event: GestureResponderEvent) => void
>;

/** `key` is gone once it has been typed. */
type Thumb = { x: number; y: number; key?: Key };

/**
 * Presses serve one finger at a time, so a thumb that lands before the other has lifted would be
 * lost. While fingers overlap, keys are typed from their touches instead, in the order of landing.
 */
export function createThumbs(
  rows: readonly Key[][],
  gap: number,
  type: (key: Key) => void,
): (key: Key) => KeyHandlers {
  const thumbs = new Map<string, Thumb>();
  let overlapping = false;

  function commit(thumb: Thumb): void {
    if (!thumb.key) return;
    vibrate('press');
    type(thumb.key);
    thumb.key = undefined;
  }

  /** Android sends every finger to the first one's view, so the key is counted off from there. */
  function correctKey(thumb: Thumb, told: Key, { currentTarget }: GestureResponderEvent): void {
    const row = rows.findIndex((keys) => keys.includes(told));
    const column = rows[row]?.indexOf(told) ?? 0;
    const keysAway = (distance: number, length: number): number =>
      Math.floor((distance + gap / 2) / (length + gap));
    currentTarget.measure((_x, _y, width, height, left, top) => {
      thumb.key =
        rows[row + keysAway(thumb.y - top, height)]?.[column + keysAway(thumb.x - left, width)];
    });
  }

  function land(key: Key, event: GestureResponderEvent): void {
    const { touches, changedTouches } = event.nativeEvent;
    overlapping = touches.length > 1;
    if (!overlapping) thumbs.clear();
    for (const { identifier, pageX, pageY } of Array.from(changedTouches)) {
      if (thumbs.has(identifier)) continue;
      thumbs.forEach(commit);
      const thumb = { x: pageX, y: pageY, key };
      thumbs.set(identifier, thumb);
      if (overlapping && Platform.OS === 'android') correctKey(thumb, key, event);
      // Fingers that land together are listed in each other's events.
      break;
    }
  }

  function leave(event: GestureResponderEvent, lifted: boolean): void {
    for (const touch of Array.from(event.nativeEvent.changedTouches)) {
      const thumb = thumbs.get(touch.identifier);
      thumbs.delete(touch.identifier);
      if (thumb && lifted && overlapping && stayed(thumb, touch)) commit(thumb);
    }
    if (thumbs.size === 0) overlapping = false;
  }

  return (key) => ({
    onPress: () => void (overlapping || type(key)),
    onTouchStart: (event) => land(key, event),
    onTouchEnd: (event) => leave(event, true),
    onTouchCancel: (event) => leave(event, false),
  });
}

function stayed({ x, y }: Thumb, { pageX, pageY }: NativeTouchEvent): boolean {
  return Math.hypot(pageX - x, pageY - y) <= size.target;
}
