import type { GlanceSource } from '@/lib/home/glance';
import { previewsQuery } from './store';

/** Only the count, since a note's words are not for whoever sees Home. */
export const notesGlance: GlanceSource = {
  follows: [previewsQuery.state.subscribe],
  read() {
    const count = previewsQuery.peek()?.length;
    return count ? { figure: String(count) } : undefined;
  },
};
