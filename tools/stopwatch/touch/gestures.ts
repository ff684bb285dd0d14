/** `timestamp` is on the monotonic clock. */
export type Point = { x: number; y: number; timestamp: number };

export type Following = {
  move?: (point: Point) => void;
  lift?: (point: Point) => void;
  /** The system or a scroll took the touch. */
  cancel?: () => void;
};

/** Called for each finger that lands. Returns what to do as it goes on. */
export type Follow = (landing: Point & { alone: boolean }) => Following;

/** Gets the time at which the finger landed, whenever it runs. A screen reader gives none. */
export type Act = (timestamp?: number) => void;

const longestTapMs = 1000;
const holdSlop = 48;

export const ignore: Follow = () => ({});

function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function onLanding(act: Act): Follow {
  return ({ timestamp }) => {
    act(timestamp);
    return {};
  };
}

/** Acts as the finger lifts, unless it rested there or travelled further than `slop`. */
export function onTap(act: Act, slop = Infinity): Follow {
  return (landing) => {
    let furthest = 0;
    const move = (point: Point): void => {
      furthest = Math.max(furthest, distance(landing, point));
    };
    return {
      move,
      lift(point) {
        move(point);
        if (furthest <= slop && point.timestamp - landing.timestamp <= longestTapMs)
          act(landing.timestamp);
      },
    };
  };
}

export type Hold = {
  holdMs: number;
  onHeld: Act;
  /** The finger lifted sooner. */
  onShort?: Act;
  onHolding?: (holding: boolean) => void;
};

export function onHold({ holdMs, onHeld, onShort, onHolding }: Hold): Follow {
  return (landing) => {
    let over = false;
    const timeout = setTimeout(() => end(onHeld), holdMs);
    function end(act?: Act): void {
      if (over) return;
      over = true;
      clearTimeout(timeout);
      onHolding?.(false);
      act?.(landing.timestamp);
    }
    onHolding?.(true);
    return {
      move(point) {
        if (distance(landing, point) > holdSlop) end();
      },
      lift: ({ timestamp }) => end(timestamp - landing.timestamp >= holdMs ? onHeld : onShort),
      cancel: () => end(),
    };
  };
}

/** Returns a check of whether a tap landed too close to the last one that it let through. */
export function createBounceCheck(bounceMs = 300): (timestamp?: number) => boolean {
  let last = -Infinity;
  return (timestamp) => {
    if (timestamp === undefined) return false;
    if (Math.abs(timestamp - last) <= bounceMs) return true;
    last = timestamp;
    return false;
  };
}
