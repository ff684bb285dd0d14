import { splitLines } from '@/lib/text/lines';
import { checkLength } from '@/lib/text/short-name';

export type Kind = 'shopping' | 'todo' | 'chore' | 'packing';

export type ListRecord = {
  id: string;
  title: string;
  kind: Kind;
  pinned: boolean;
  archived: boolean;
  createdAt: number;
  updatedAt: number;
};

export type Counts = { itemCount: number; checkedCount: number };
export type Checklist = ListRecord & Counts;

export type Item = {
  id: string;
  listId: string;
  text: string;
  quantity: string | null;
  checked: boolean;
  sortOrder: number;
};
export type Items = readonly Item[];

export const maxItems = 5000;
export const listFull = 'A list holds up to 5,000 items';

export const maxText = 200;
const maxQuantity = 40;

export function checkText(text: string): string | undefined {
  return text.trim() ? checkLength(text, maxText) : 'Enter an item';
}

export function checkQuantity(quantity: string): string | undefined {
  return checkLength(quantity, maxQuantity);
}

export function hasLineBreak(text: string): boolean {
  return splitLines(text).length > 1;
}

export function shareChecked({ itemCount, checkedCount }: Counts): number {
  return itemCount === 0 ? 0 : checkedCount / itemCount;
}

export function countItems(items: Items): Counts {
  return { itemCount: items.length, checkedCount: items.filter((item) => item.checked).length };
}

/** Pinned first, then newest first. Ticking an item never moves its list. */
export function shelve(lists: readonly Checklist[], archived: boolean, kind?: Kind): Checklist[] {
  return lists
    .filter((list) => list.archived === archived && (!kind || list.kind === kind))
    .sort((a, b) => Number(b.pinned) - Number(a.pinned) || b.createdAt - a.createdAt);
}
