import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useInView } from '@/hooks/use-in-view';
import { readLive, type LiveClock } from './live-clock';
import type * as Phone from './painters';

// A browser has no UI thread, so these write to the page directly, and only what has changed.

// Faster than hundredths can be read, at half the cost of every frame. A round period would show
// the same few last digits over and over.
const repaintMs = 37;

const painters = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;

function paintAll(): void {
  painters.forEach((paint) => paint());
}

function usePainter(clock: LiveClock, paint: (ms: number) => void): void {
  const moving = useInView() && clock.moving;
  const paintNow = useEffectEvent(() => paint(readLive(clock)));
  useLayoutEffect(() => paintNow());
  useLayoutEffect(() => {
    if (!moving) return;
    const painter = (): void => paintNow();
    if (painters.size === 0) interval = setInterval(paintAll, repaintMs);
    painters.add(painter);
    return () => {
      painters.delete(painter);
      if (painters.size === 0) clearInterval(interval);
    };
  }, [moving]);
}

export const LiveText: typeof Phone.LiveText = ({ clock, format, style }) => {
  const element = useRef<HTMLSpanElement>(null);
  usePainter(clock, (ms) => {
    const node = element.current?.firstChild;
    const text = format(ms);
    if (node && node.nodeValue !== text) node.nodeValue = text;
  });
  const { width, height, fontFamily, fontSize, color } = style as Record<string, string | number>;
  return (
    <span style={{ width, height, position: 'relative' }}>
      <span
        ref={element}
        style={{
          // Out of the flow and contained, new digits are laid out without the rest of the page.
          position: 'absolute',
          top: 0,
          left: 0,
          width,
          height,
          contain: 'strict',
          color: String(color),
          font: `${fontSize}px/${height}px ${fontFamily}`,
          fontVariantNumeric: 'tabular-nums',
          whiteSpace: 'nowrap',
        }}
      >
        {' '}
      </span>
    </span>
  );
};

/** The browser's compositor turns it, so a frame costs the main thread nothing. */
export const LiveTurn: typeof Phone.LiveTurn = ({
  clock: { offsetMs, moving },
  periodMs,
  from = 0,
  to = 360,
  children,
}) => {
  const element = useRef<HTMLDivElement>(null);
  const inView = useInView();
  useLayoutEffect(() => {
    const keyframes = [0, from, to, 360].map((degrees) => ({
      offset: degrees / 360,
      transform: `rotate(${Math.min(to, Math.max(from, degrees))}deg)`,
    }));
    const turn = element.current?.animate(keyframes, {
      duration: periodMs,
      iterations: Infinity,
      // It waits at the top through a count-in.
      fill: 'backwards',
    });
    if (!turn) return;
    if (!moving || !inView) turn.pause();
    turn.currentTime = readLive({ offsetMs, moving });
    return () => turn.cancel();
  }, [offsetMs, moving, inView, periodMs, from, to]);
  return (
    <div ref={element} style={{ position: 'absolute', inset: 0 }}>
      {children}
    </div>
  );
};
