import { useEffect, useState } from 'react';
import { minuteMs } from '@/lib/dates/calendar';
import { readLocalClock, type LocalClock } from '@/lib/device/local-clock';
import { useInView } from './use-in-view';

/** The phone's time and zone, read again as each minute turns and when the screen comes back. */
export function useLocalClock(): LocalClock {
  const [clock, setClock] = useState(readLocalClock);
  const inView = useInView();
  useEffect(() => {
    if (!inView) return;
    let timeout = setTimeout(tick, 0);
    function tick(): void {
      const next = readLocalClock();
      setClock((shown) =>
        shown.instant === next.instant && shown.zone === next.zone ? shown : next,
      );
      timeout = setTimeout(tick, next.instant + minuteMs - Date.now());
    }
    return () => clearTimeout(timeout);
  }, [inView]);
  return clock;
}
