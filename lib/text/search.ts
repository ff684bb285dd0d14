/** What Unicode does not split into a plain letter and an accent, and the quotes that keyboards curl. */
const plainForms: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const withPlainForm = new RegExp(`[${Object.keys(plainForms).join('')}]`, 'g');

const snippetLead = 16;
const snippetLength = 80;

/** Lower case with no accents, so that "São" and "sao" meet. */
export function foldForSearch(text: string): string {
  // Hermes scans Unicode classes slowly, so ASCII is kept away from them.
  return text.toLowerCase().replace(/[^\0-\x7f](?:[^a-z]*[^\0-\x7f])?/g, (run) =>
    run
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .replace(withPlainForm, (letter) => plainForms[letter] ?? letter),
  );
}

/** The letters and digits of a name, word by word. */
export function searchWords(text: string): string[] {
  return foldForSearch(text)
    .split(/[^\p{L}\p{N}%]+/u)
    .filter(Boolean);
}

/** What to look for in people's own text, where "7.5", "c++" and an emoji are words too. */
export function searchTerms(search: string): string[] {
  return foldForSearch(search)
    .split(/\s+/)
    .map((term) => term.replace(/^["'(]|["'),.:;!?]$/g, '') || term)
    .filter(Boolean);
}

/** Whether every term is somewhere in the text, which `foldForSearch` has prepared. */
export function hasTerms(folded: string, terms: readonly string[]): boolean {
  return terms.every((term) => folded.includes(term));
}

/** Folding changes lengths, so the place in the text itself is found by halving. */
function indexBeforeFolding(text: string, foldedIndex: number): number {
  let start = 0;
  let end = text.length;
  let toGo = foldedIndex;
  while (toGo > 0 && end - start > 1) {
    const middle = start + Math.min(toGo, (end - start) >> 1);
    const { length } = foldForSearch(text.slice(start, middle));
    if (length > toGo) {
      end = middle;
    } else {
      start = middle;
      toGo -= length;
    }
  }
  return start;
}

/** One line of the text around the terms: where they stand together, or else at the longest. */
export function snippetOf(
  text: string,
  terms: readonly string[],
  folded = foldForSearch(text),
): string {
  const sought = [terms.join(' '), ...[...terms].sort((a, b) => b.length - a.length)];
  const match = sought.find((term) => folded.includes(term)) ?? '';
  const at = indexBeforeFolding(text, folded.indexOf(match));
  const start = Math.max(0, at - snippetLead);
  const end = at + Math.max(snippetLength, match.length);
  const before = text.slice(start, at);
  const after = text.slice(at, end);
  // A cut drops the rest of its word or, in a script without spaces, half of a surrogate pair.
  return [
    start > 0 ? `…${before.replace(/^\S*\s+|^[\udc00-\udfff]/, '')}` : before,
    end < text.length ? `${after.replace(/\s+\S*$|[\ud800-\udbff]$/, '')}…` : after,
  ]
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
