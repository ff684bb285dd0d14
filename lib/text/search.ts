/** Lower case with no accents, so that "São" and "sao" meet. */
export function foldForSearch(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

export function searchWords(text: string): string[] {
  return foldForSearch(text)
    .split(/[^\p{L}\p{N}%]+/u)
    .filter(Boolean);
}
