import { timeText } from '@/lib/dates/format';
import { readDateStyle } from '@/lib/device/date-style';
import type { GlanceSource } from '@/lib/home/glance';
import { zonesQuery } from '@/lib/zones/store';
import { timeInZone } from '@/lib/zones/zoned-time';

export const worldClockGlance: GlanceSource = {
  follows: [zonesQuery.state.subscribe],
  read({ instant }) {
    const first = zonesQuery.peek()?.[0];
    const time = first && timeInZone(instant, first.ianaZone);
    return time && { figure: timeText(time.minutes, readDateStyle()), caption: first.label };
  },
};
