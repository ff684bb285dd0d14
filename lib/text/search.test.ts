import fc from 'fast-check';
import { foldForSearch, hasTerms, searchTerms, snippetOf } from './search';

const finds = (text, search) => hasTerms(foldForSearch(text), searchTerms(search));
const snippet = (text, search) => snippetOf(text, searchTerms(search));

test.each([
  ['Crème brûlée', 'CREME brulee'],
  ['Creme brulee', 'brûlée crème'],
  ['Cafe\u0301', 'café'],
  ['Straße nach Łódź', 'strasse lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['ЁЛКА', 'елка'],
  ['Mum’s list', "mum's"],
  ['買い物リスト', 'ﾘｽﾄ'],
  ['eggs and milk', ' milk,\u00a0eggs? '],
  ['learn C++', 'c++'],
  ['cake 🎂', '🎂'],
  ['shortbread', 'bread'],
])('%j is found by %j', (text, search) => {
  expect(finds(text, search)).toBe(true);
});

test.each(['milk bread', '.*', '%', '_', '🎂'])('“eggs and milk” is not found by %j', (search) => {
  expect(finds('eggs and milk', search)).toBe(false);
});

test('a snippet is whole words around the terms, where they stand together', () => {
  const text = `350 g of flour\n${'Stir it well. '.repeat(9)}Then bake at 350 F\n${'for an hour '.repeat(9)}`;
  expect(snippet(text, '350 f')).toMatch(/^…Then bake at 350 F (for |an |hour )+(for|an|hour)…$/);
  expect(snippet('Eggs\nMilk', 'milk')).toBe('Eggs Milk');
});

test('a snippet holds its match and whole characters, whatever folding did to the text before it', () => {
  const unit = fc.constantFrom('a', ' ', '\n', 'é', 'e\u0301', 'ß', 'ﬃ', '한', '漢', '😀', 'İ');
  const filler = fc.string({ unit, maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(filler, filler, (before, after) => {
      const shown = snippet(`${before}Zürich${after}`, 'zurich');
      expect(shown).toContain('Zürich');
      expect(shown.isWellFormed()).toBe(true);
      expect(shown.length).toBeLessThan(100);
    }),
  );
});
