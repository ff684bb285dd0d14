import { accept, refuse, type Outcome } from '@/lib/outcome';
import { splitLines } from '@/lib/text/lines';
import { readListLines } from '@/lib/text/list-lines';
import { tidyName } from '@/lib/text/short-name';
import { checkQuantity, checkText, listFull, maxItems, maxText, type Item } from './rules';

type Entry = Pick<Item, 'text' | 'quantity' | 'checked'>;

/** `title` is the first line of a list that this app shared, which is no item. */
export type ReadItems = { entries: Entry[]; title?: string };

const sharedLine = /^\s*([☐☑])\ufe0f?\s*(\S.*)/;

/** Elsewhere, brackets hold a quantity only when they start with a number. */
function splitQuantity(words: string, shared: boolean): Omit<Entry, 'checked'> {
  const [, text, quantity] = /^(.+) \(((?:[^()]|\([^()]*\))+)\)$/.exec(words) ?? [];
  return text &&
    quantity?.trim() &&
    !checkQuantity(quantity) &&
    (shared || /^[\d¼-¾]/.test(quantity))
    ? { text, quantity: quantity.trim() }
    : { text: words, quantity: null };
}

/** One item for each line that is not blank. One bad line refuses them all, so none goes missing. */
export function readItems(typed: string, itemCount: number): Outcome<ReadItems> {
  const typedLines = splitLines(typed);
  // After the app's own box, whatever looks like another marker is part of the item.
  const lines = readListLines(typed).map((each) => {
    const [, box, rest] = sharedLine.exec(typedLines[each.line - 1] ?? '') ?? [];
    return rest
      ? { line: each.line, text: tidyName(rest), checked: box === '☑', shared: true }
      : { ...each, shared: false };
  });
  const titled = lines.length > 1 && lines.every(({ shared }, index) => shared === index > 0);
  const title = titled ? lines.shift()?.text : undefined;
  if (itemCount + lines.length > maxItems) {
    const room = maxItems - itemCount;
    return refuse(`${listFull}. This one ${room ? `has room for ${room} more` : 'is full'}.`);
  }
  const entries = lines.map(({ text, checked, shared }) => ({
    ...splitQuantity(text, shared),
    checked,
  }));
  const error = entries.length < 2 && checkText(entries[0]?.text ?? '');
  if (error) return refuse(error);
  const tooLong = lines[entries.findIndex(({ text }) => checkText(text))];
  if (!tooLong) return accept({ entries, title });
  return refuse(`Line ${tooLong.line} is longer than ${maxText} characters, so nothing was added`);
}
