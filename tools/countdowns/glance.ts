import type { GlanceSource } from '@/lib/home/glance';
import { daysLeftText, soonestFirst } from './countdown';
import { countdownsQuery } from './store';

export const countdownsGlance: GlanceSource = {
  follows: [countdownsQuery.state.subscribe],
  read({ date: today }) {
    const [next] = soonestFirst(countdownsQuery.peek() ?? [], today);
    if (!next || next.date < today) return undefined;
    return { figure: daysLeftText(next.date, today), caption: next.countdown.title };
  },
};
