// Fingers, as React Native delivers them: touch events bubble, and one view at a time is the responder.
import { act } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const targetSize = 48;

let touches = [];
let responder;
let spots = 0;
let identifiers = 0;

beforeEach(() => {
  touches = [];
  responder = undefined;
});

/** A place on the screen that is far from the last few. */
export function freshSpot() {
  spots += 1;
  return { x: 195, y: 200 + 60 * (spots % 8) };
}

function hostsAbove(element) {
  const hosts = [];
  for (let each = element; each; each = each.parent) {
    if (typeof each.type === 'string') hosts.push(each);
  }
  return hosts;
}

/** The views that hear of a touch on the element, innermost first. */
function touchPath(element) {
  const hosts = hostsAbove(element);
  const modes = hosts.map(
    ({ props }) => props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents,
  );
  return hosts.slice(Math.max(modes.lastIndexOf('none') + 1, modes.lastIndexOf('box-only')));
}

export const canBeTouched = (element) => touchPath(element).length === hostsAbove(element).length;

/** The test renderer throws for a view that has gone, which simply hears nothing more. */
function propsOf(view) {
  try {
    return view.props;
  } catch {
    return {};
  }
}

/** Puts a finger down, `lateMs` before JavaScript hears of it. The view is 48 square around it. */
export function land(element, { lateMs = 0, ...place } = {}) {
  const { x, y } = { ...freshSpot(), ...place };
  const path = touchPath(element);
  const [left, top] = [x - targetSize / 2, y - targetSize / 2];
  const target = { measure: (report) => report(0, 0, targetSize, targetSize, left, top) };
  const identifier = (identifiers += 1);
  let touch;

  function update({ pageX, pageY }, late, down) {
    const timestamp = performance.now() - late;
    touch = {
      identifier,
      target,
      pageX,
      pageY,
      locationX: pageX - left,
      locationY: pageY - top,
      timestamp,
    };
    touches = [
      ...touches.filter((each) => each.identifier !== identifier),
      ...(down ? [touch] : []),
    ];
  }
  const send = (view, handler) =>
    propsOf(view)[handler]?.({
      target,
      currentTarget: target,
      nativeEvent: { ...touch, touches, changedTouches: [touch] },
      persist() {},
      preventDefault() {},
      stopPropagation() {},
    });
  const bubble = (handler) => path.forEach((view) => send(view, handler));

  function move(dx, dy) {
    update({ pageX: x + dx, pageY: y + dy }, 0, true);
    act(() => {
      if (responder?.fingers.has(identifier)) send(responder.view, 'onResponderMove');
      bubble('onTouchMove');
    });
  }
  function end(responderHandler, touchHandler, late = 0) {
    update(touch, late, false);
    act(() => {
      if (responder?.fingers.delete(identifier) && responder.fingers.size === 0) {
        const { view } = responder;
        responder = undefined;
        send(view, responderHandler);
      }
      bubble(touchHandler);
    });
  }

  update({ pageX: x, pageY: y }, lateMs, true);
  act(() => {
    if (!responder) {
      const view = path.find((each) => send(each, 'onStartShouldSetResponder'));
      responder = view && { view, fingers: new Set() };
      if (view) send(view, 'onResponderGrant');
    }
    if (path.includes(responder?.view)) responder.fingers.add(identifier);
    bubble('onTouchStart');
  });
  return {
    /** To this far from where it landed. */
    move,
    slideOff: () => move(0, -4 * targetSize),
    slideBack: () => move(0, 0),
    lift: (late) => end('onResponderRelease', 'onTouchEnd', late),
    /** The system takes the touch, as for a swipe from the edge. */
    cancel: () => end('onResponderTerminate', 'onTouchCancel'),
  };
}
