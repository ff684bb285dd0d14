import type { Option } from '@/components/ui/segments';
import type { Counts, Item, Items, Kind } from './rules';

export const kindNames: Record<Kind, string> = {
  shopping: 'Shopping',
  todo: 'To-do',
  chore: 'Chore',
  packing: 'Packing',
};

export const kindOptions = Object.entries(kindNames).map(([value, label]): Option<Kind> => ({
  value: value as Kind,
  label,
}));

export function progressText({ itemCount, checkedCount }: Counts): string {
  return itemCount === 0 ? 'No items' : `${checkedCount} of ${itemCount} checked`;
}

export function itemText({ text, quantity }: Item): string {
  return quantity === null ? text : `${text} (${quantity})`;
}

export function sharedText(title: string, items: Items): string {
  const lines = items.map((item) => `${item.checked ? '☑' : '☐'} ${itemText(item)}`);
  return [title, ...lines].join('\n');
}
