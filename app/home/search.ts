import { searchWords } from '@/lib/text/search';
import type { Tool } from '@/tools/registry';

/** Every typed word must be part of the tool's title, or start one of its other words. */
export function matchesSearch(tool: Pick<Tool, 'title' | 'words'>, search: string): boolean {
  const title = searchWords(tool.title).join('');
  const words = searchWords(tool.words);
  return searchWords(search).every(
    (typed) => title.includes(typed) || words.some((word) => word.startsWith(typed)),
  );
}
