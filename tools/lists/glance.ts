import type { GlanceSource } from '@/lib/home/glance';
import { shelve } from './rules';
import { listsQuery } from './store/queries';

export const listsGlance: GlanceSource = {
  follows: [listsQuery.state.subscribe],
  read() {
    const [first] = shelve(listsQuery.peek() ?? [], false);
    if (!first?.itemCount) return undefined;
    const left = first.itemCount - first.checkedCount;
    return { figure: left > 0 ? `${left} left` : 'All done', caption: first.title };
  },
};
