import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useInView } from '@/hooks/use-in-view';
import { readLive, turnDegrees, type LiveClock } from './live-clock';
import type * as Phone from './painters';

// A browser has no UI thread, so these write to the page directly, and only what has changed.

const painters = new Set<() => void>();
let frame = 0;

function paintAll(): void {
  frame = requestAnimationFrame(paintAll);
  painters.forEach((paint) => paint());
}

function usePainter({ baseMs, sinceMono }: LiveClock, paint: (ms: number) => void): void {
  const moving = useInView() && sinceMono !== null;
  const paintNow = useEffectEvent(() => paint(readLive({ baseMs, sinceMono })));
  useLayoutEffect(() => paintNow());
  useLayoutEffect(() => {
    if (!moving) return;
    const painter = (): void => paintNow();
    if (painters.size === 0) frame = requestAnimationFrame(paintAll);
    painters.add(painter);
    return () => {
      painters.delete(painter);
      if (painters.size === 0) cancelAnimationFrame(frame);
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
    <span
      ref={element}
      style={{
        width,
        height,
        color: String(color),
        font: `${fontSize}px/${height}px ${fontFamily}`,
        fontVariantNumeric: 'tabular-nums',
        whiteSpace: 'nowrap',
        contain: 'strict',
      }}
    >
      {' '}
    </span>
  );
};

// Half a degree is under a pixel at the rim.
const stepDegrees = 0.5;

export const LiveTurn: typeof Phone.LiveTurn = ({
  clock,
  periodMs,
  from = 0,
  to = 360,
  children,
}) => {
  const element = useRef<HTMLDivElement>(null);
  const painted = useRef(NaN);
  usePainter(clock, (ms) => {
    const degrees = Math.floor(turnDegrees(ms, periodMs, from, to) / stepDegrees) * stepDegrees;
    if (!element.current || degrees === painted.current) return;
    painted.current = degrees;
    element.current.style.transform = `rotate(${degrees}deg)`;
  });
  return (
    <div ref={element} style={{ position: 'absolute', inset: 0, willChange: 'transform' }}>
      {children}
    </div>
  );
};
