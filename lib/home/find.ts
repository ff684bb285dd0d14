import type { PageRoute } from '@/constants/routes';
import { withDatabase, type Reader } from '@/lib/db/connection';
import { foldForSearch, hasTerms, snippetOf } from '@/lib/text/search';

/** Something stored that a search can find by its words. */
export type Findable = {
  id: string;
  title: string;
  /** Its words besides the title. */
  text: string;
  /** The page that shows these terms of `text`. Without one, a hit opens the tool's first screen. */
  locate?: (terms: readonly string[]) => PageRoute | Promise<PageRoute>;
};

export type Finder = (db: Reader) => Promise<Findable[]>;

export type Searchable = Findable & { foldedTitle: string; foldedText: string };

/** SQLite is blind to case in ASCII only, so the words are read out and folded, once for all keys. */
export async function loadSearchables(finder: Finder): Promise<Searchable[]> {
  return (await withDatabase(finder)).map((each) => ({
    ...each,
    foldedTitle: foldForSearch(each.title),
    foldedText: foldForSearch(each.text),
  }));
}

/** Those that hold every term: first in the title, then side by side in the text, then anywhere. */
export function findHits<Item extends Searchable>(
  items: readonly Item[],
  terms: readonly string[],
): Item[] {
  const phrase = terms.join(' ');
  const titled: Item[] = [];
  const together: Item[] = [];
  const scattered: Item[] = [];
  for (const item of items) {
    const notInTitle = terms.filter((term) => !item.foldedTitle.includes(term));
    if (notInTitle.length === 0) titled.push(item);
    else if (hasTerms(item.foldedText, notInTitle))
      (item.foldedText.includes(phrase) ? together : scattered).push(item);
  }
  return titled.concat(together, scattered);
}

export function matchingWords({ text, foldedText }: Searchable, terms: readonly string[]): string {
  return snippetOf(text, terms, foldedText);
}
