import { useEffect, useState, type ReactNode } from 'react';
import { useInView } from '@/hooks/use-in-view';
import { isRunning, type Timer } from './rules';
import { timerNow } from './store';
import { clockText } from './text';

type Draw = (text: string) => ReactNode;

/** Draws the time left. While the timer runs and is in view, only this renders, once a second. */
export function TimeLeft({ timer, children }: { timer: Timer; children: Draw }): ReactNode {
  return isRunning(timer) ? (
    <Ticking key={timer.endsAt} endsAt={timer.endsAt} draw={children} />
  ) : (
    children(clockText(timer.remainingSec))
  );
}

const textAt = (endsAt: number): string => clockText((endsAt - Date.now()) / 1000);

function Ticking({ endsAt, draw }: { endsAt: number; draw: Draw }): ReactNode {
  const inView = useInView();
  const [text, setText] = useState(() => textAt(endsAt));
  useEffect(() => {
    if (!inView) return;
    let timeout = setTimeout(tick, 0);
    function tick(): void {
      const msLeft = endsAt - timerNow();
      setText(textAt(endsAt));
      if (msLeft > 0) timeout = setTimeout(tick, msLeft % 1000 || 1000);
    }
    return () => clearTimeout(timeout);
  }, [endsAt, inView]);
  return draw(text);
}
