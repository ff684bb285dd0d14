import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import {
  Platform,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type View,
  type ViewProps,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ignore, type Follow, type Following, type Point } from './gestures';

// The responder system serves one finger at a time, so these follow raw touches by identifier.

type ViewRef = RefObject<View | null>;
type Place = { view: ViewRef; within: ViewRef | undefined };

const targets = new Map<Follow, Place>();
const fingers = new Map<string, { landedAt: number; follow: Follow; following: Following }>();

function pointOf({ pageX, pageY, timestamp }: NativeTouchEvent): Point {
  return { x: pageX, y: pageY, timestamp };
}

/** The view's area if the point is in it, and otherwise Infinity. */
function areaAround(view: ViewRef, { x, y }: Point): number {
  let area = Infinity;
  // This answers at once, in the same coordinates as a touch.
  view.current?.measure((_x, _y, width, height, left, top) => {
    if (x >= left && x < left + width && y >= top && y < top + height) area = width * height;
  });
  return area;
}

function innermostAt(point: Point): Follow | undefined {
  let found: Follow | undefined;
  let smallest = Infinity;
  for (const [follow, { view, within }] of targets) {
    if (within && areaAround(within, point) === Infinity) continue;
    const area = areaAround(view, point);
    if (area < smallest) [found, smallest] = [follow, area];
  }
  return found;
}

function release(identifier: string): Following | undefined {
  const following = fingers.get(identifier)?.following;
  fingers.delete(identifier);
  return following;
}

function land({ nativeEvent }: GestureResponderEvent, hearer: Follow): void {
  const alone = nativeEvent.touches.length === 1;
  for (const touch of nativeEvent.changedTouches) {
    const taken = fingers.get(touch.identifier)?.landedAt === touch.timestamp;
    // iOS lists the fingers that landed on other views in the same instant too.
    if (taken || touch.target !== nativeEvent.target) continue;
    release(touch.identifier)?.cancel?.();
    const point = pointOf(touch);
    // Android sends every finger to the view under the first one.
    const follow = Platform.OS === 'android' && !alone ? innermostAt(point) : hearer;
    if (!follow) continue;
    const following = follow({ ...point, alone });
    fingers.set(touch.identifier, { landedAt: touch.timestamp, follow, following });
  }
}

function forEachFinger(act: (touch: NativeTouchEvent) => void): ViewProps['onTouchMove'] {
  return (event) => event.nativeEvent.changedTouches.forEach(act);
}

const afterLanding: ViewProps = {
  onTouchMove: forEachFinger((touch) =>
    fingers.get(touch.identifier)?.following.move?.(pointOf(touch)),
  ),
  onTouchEnd: forEachFinger((touch) => release(touch.identifier)?.lift?.(pointOf(touch))),
  onTouchCancel: forEachFinger((touch) => release(touch.identifier)?.cancel?.()),
};

/**
 * Props for a view that follows each finger that lands on it, whatever other fingers are doing.
 * `within` is the window of the scroll view that it is in.
 */
export function useFingers(follow: Follow, within?: ViewRef): ViewProps & { ref?: ViewRef } {
  const view = useRef<View>(null);
  const latest = useLatestCallback(follow);

  const listening = useIsFocused() && follow !== ignore;
  useEffect(() => {
    if (!listening) return;
    targets.set(latest, { view, within });
    return () => {
      targets.delete(latest);
      for (const [identifier, finger] of fingers)
        if (finger.follow === latest) release(identifier)?.cancel?.();
    };
  }, [listening, latest, within]);
  return { ref: view, onTouchStart: (event) => land(event, latest), ...afterLanding };
}
