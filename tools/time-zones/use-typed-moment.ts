import { useState } from 'react';
import type { CalendarDate } from '@/lib/dates/calendar';
import { timeText, type DateStyle } from '@/lib/dates/format';
import { readTime } from '@/lib/dates/read-time';
import type { LocalClock } from '@/lib/device/local-clock';
import type { TypedInput } from '@/lib/reading';
import { timeInZone } from '@/lib/zones/zoned-time';
import { readZoneDate } from './convert';

/** `offset` says which is meant of a time that the clocks show twice on `date`. */
type Occurrence = { date: CalendarDate; offset: number };
type Typed = { date: string; time: string; occurrence: Occurrence; edited?: boolean };

type TypedMoment = {
  date: TypedInput<CalendarDate>;
  time: TypedInput<number>;
  occurrence: Occurrence;
  setOccurrence: (occurrence: Occurrence) => void;
  edited: boolean;
  /** Goes back to the phone's own time, and returns the undo. */
  reset: () => () => void;
};

/** The Date and Time fields. They would go stale, so each visit starts at the present in `zone`. */
export function useTypedMoment(clock: LocalClock, zone: string, style: DateStyle): TypedMoment {
  function presentIn(ianaZone: string): Typed {
    const now = timeInZone(clock.instant, ianaZone) ?? clock;
    return { date: now.date, time: timeText(now.minutes, style), occurrence: now };
  }
  const [typed, setTyped] = useState(() => presentIn(zone));
  const edit = (change: Partial<Typed>): void =>
    setTyped((current) => ({ ...current, ...change, edited: true }));
  return {
    date: {
      text: typed.date,
      setText: (date) => edit({ date }),
      reading: readZoneDate(typed.date, { style, today: clock.date }),
    },
    time: {
      text: typed.time,
      setText: (time) => edit({ time }),
      reading: readTime(typed.time, style),
    },
    occurrence: typed.occurrence,
    setOccurrence: (occurrence) => edit({ occurrence }),
    edited: typed.edited ?? false,
    reset() {
      setTyped(presentIn(clock.zone));
      return () => setTyped(typed);
    },
  };
}
