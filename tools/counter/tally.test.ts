import fc from 'fast-check';
import { countCharacters } from '@/lib/text/length';
import reference from '@/test/reference/text.json';
import { createTally } from './tally';

const totals = (text) => createTally()(text);

test.each(reference.cases.filter(({ kind }) => kind === 'count'))('counts $text', (row) => {
  expect(Intl.Segmenter).toBeUndefined();
  expect(totals(row.text)).toEqual({
    characters: Number(row.characters),
    charactersNoSpaces: Number(row.charactersNoSpaces),
    words: Number(row.words),
    lines: Number(row.lines),
  });
});

test.each([
  ['   ', 0],
  ['« Bonjour\u202f! » Ça va\u00a0?', 3],
  ['• Tee – oder Kaffee …', 3],
  ['a -> b | c\n=====\n*** \u200b', 3],
  ['5 € 😂', 3],
  ['pages 10–20', 2],
  ['नमस्ते ।', 1],
])('%j has %i words', (text, words) => {
  expect(totals(text).words).toBe(words);
});

test('a word that is longer than a piece is one word', () => {
  expect(totals(`a${'='.repeat(5000)}b ${'c'.repeat(5000)} ${'='.repeat(5000)}`).words).toBe(2);
});

test('after any edits to a long text, the counts are those of the whole', () => {
  // Everything that joins its neighbours: flags, marks, joiners, conjuncts, jamo and CRLF.
  const key = fc.constantFrom(
    ...'a. —\r\n🇬🇧👩👨🏽❤\u200d\u0301\ufe0f\u0600\u0d4e\uff9eक्षि\u1112\u1161\u11ab한',
  );
  const run = fc.string({ unit: key, minLength: 1, maxLength: 6 });
  const nearCut = fc
    .tuple(fc.nat(3), fc.integer({ min: -3, max: 15 }))
    .map(([piece, by]) => piece * 500 + by);
  fc.assert(
    fc.property(
      run,
      fc.array(fc.tuple(nearCut, fc.nat(3), run), { minLength: 4 }),
      (pattern, edits) => {
        const tally = createTally();
        let text = pattern.repeat(2000 / pattern.length);
        for (const [place, deleted, inserted] of edits) {
          text = text.substring(0, place) + inserted + text.substring(place + deleted);
          expect(tally(text)).toEqual({ ...totals(text), characters: countCharacters(text) });
        }
      },
    ),
    { numRuns: 150 },
  );
});
