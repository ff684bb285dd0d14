import type { GestureResponderEvent } from 'react-native';
import { createSignal } from '@/lib/signal';

/** A press this soon after the last one, and this near it, is the second half of a double tap. */
export const doubleTap = { ms: 350, distance: 24 } as const;

type Spot = { x: number; y: number; at: number };

/** A phone's touch has a `timestamp`. A browser's click has `timeStamp`, and counts in `detail`. */
type Pointing = Partial<
  Record<'pageX' | 'pageY' | 'timestamp' | 'timeStamp' | 'detail', number>
> & {
  type?: string;
};

/** Where `TapShield` must lie, so that a second tap reaches no field, picker or slider either. */
export const shieldedSpot = createSignal<Spot | undefined>(undefined);

let lastPress: (Spot & { repeatable: boolean }) | undefined;
let fingerDown: Spot | undefined;

const pointingOf = (event?: GestureResponderEvent): Pointing => event?.nativeEvent ?? {};

/** A key or a screen reader presses nowhere. */
function spotOf({ pageX, pageY, timestamp, timeStamp, detail }: Pointing): Spot | undefined {
  const at = timestamp ?? timeStamp;
  if (pageX === undefined || pageY === undefined || at === undefined || detail === 0) return;
  return { x: pageX, y: pageY, at };
}

export const isPointed = (event: GestureResponderEvent): boolean =>
  spotOf(pointingOf(event)) !== undefined;

function isSecondTap(spot: Spot, repeatable: boolean): boolean {
  if (!lastPress || (repeatable && lastPress.repeatable)) return false;
  return (
    Math.abs(spot.at - lastPress.at) < doubleTap.ms &&
    Math.hypot(spot.x - lastPress.x, spot.y - lastPress.y) <= doubleTap.distance
  );
}

/** Whether a control may act as the finger lands. */
export function admitLanding(event: GestureResponderEvent, repeatable: boolean): boolean {
  const pointing = pointingOf(event);
  fingerDown = pointing.type?.startsWith('mouse') ? undefined : spotOf(pointing);
  return !fingerDown || !isSecondTap(fingerDown, repeatable);
}

/** Whether a press counts. One that does becomes the press that the next is measured from. */
export function admitPress(event: GestureResponderEvent, repeatable: boolean): boolean {
  const pointing = pointingOf(event);
  const [landed, lifted] = [fingerDown, spotOf(pointing)];
  fingerDown = undefined;
  if (!lifted) return true;
  // For a mouse, the system says which clicks belong together.
  const singleClick = !landed && pointing.detail === 1;
  if (!singleClick && isSecondTap(landed ?? lifted, repeatable)) return false;
  lastPress = { ...(landed ?? lifted), at: lifted.at, repeatable };
  if (landed && !repeatable) shieldedSpot.set(lastPress);
  return true;
}

/** A field takes a double tap to select a word, but what slides into its place must not. */
export function noteFieldTap(event: GestureResponderEvent): void {
  const spot = spotOf(pointingOf(event));
  if (spot) lastPress = { ...spot, repeatable: true };
}

export function forgetPresses(): void {
  lastPress = fingerDown = undefined;
  shieldedSpot.set(undefined);
}
