import { useKept } from '@/hooks/use-kept';
import { keep } from '@/lib/kept';

const nameOf = (listId: string): string => `draft ${listId}`;

/** The item that is half typed in a list. */
export function useDraft(listId: string): string {
  return useKept('lists', nameOf(listId), '')[0];
}

export function setDraft(listId: string, text: string): void {
  keep('lists', nameOf(listId), text || undefined);
}
