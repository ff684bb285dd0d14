import { useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

type Drag = { panGesture: PanGesture; onDragStart: () => void };

function createDrag(onTouch: (down: boolean) => void): Drag {
  const touching = makeMutable(false);
  const land = (): void => {
    'worklet';
    touching.set(true);
    scheduleOnRN(onTouch, true);
  };
  const lift = (): void => {
    'worklet';
    touching.set(false);
    scheduleOnRN(onTouch, false);
  };
  // Up and down only, which leaves the swipe back to the navigator.
  const panGesture = Gesture.Pan()
    .activeOffsetY([-10, 10])
    .onTouchesDown(land)
    .onTouchesUp(lift)
    .onTouchesCancelled(lift);

  // The library drops a row only when the pan's state changes, in a handler that it adds here.
  function drop(): void {
    const finalize = panGesture.handlers.onFinalize as (event: { state: State }) => void;
    scheduleOnUI(finalize, { state: State.UNDETERMINED });
  }
  const onDragStart = (): void => {
    'worklet';
    // A drag is started from JavaScript, and a quick finger has lifted by then.
    if (!touching.get()) scheduleOnRN(drop);
  };
  return { panGesture, onDragStart };
}

/** The reorderable list's gesture. `onTouch` must never change. */
export function useDrag(onTouch: (down: boolean) => void): Drag {
  return useState(() => createDrag(onTouch))[0];
}
