import fc from 'fast-check';
import reference from '@/test/reference/text.json';
import { emptyTally, retally, totalsOf } from './tally';

const totals = (text) => totalsOf(retally(emptyTally, text));

test.each(reference.cases.filter(({ kind }) => kind === 'count'))('counts $text', (row) => {
  const expected = {
    characters: Number(row.characters),
    charactersNoSpaces: Number(row.charactersNoSpaces),
    words: Number(row.words),
    lines: Number(row.lines),
  };
  expect(Intl.Segmenter).toBeUndefined();
  expect(totals(row.text)).toEqual(expected);

  const typed = [...row.text].reduce((tally, key) => retally(tally, tally.text + key), emptyTally);
  expect(totalsOf(typed)).toEqual(expected);
});

test('reported faults: spaces are not words, and an emoji is one character', () => {
  expect(totals('   ').words).toBe(0);
  expect(totals('😂').characters).toBe(1);
});

test('after any edits, the counts are those of the text counted afresh', () => {
  // Everything that joins its neighbours: flags, marks, joiners, conjuncts, jamo and CRLF.
  const key = fc.constantFrom(
    ...'a. \r\n🇬🇧👩👨🏽❤\u200d\u0301\ufe0f\u0600\u0d4e\uff9eक्षि\u1112\u1161\u11ab한',
  );
  const edit = fc.tuple(fc.nat(), fc.nat(3), fc.array(key, { maxLength: 6 }));
  fc.assert(
    fc.property(fc.array(edit, { minLength: 10, maxLength: 30 }), (edits) => {
      const keys = [];
      let tally = emptyTally;
      for (const [place, deleted, inserted] of edits) {
        keys.splice(place % (keys.length + 1), deleted, ...inserted);
        tally = retally(tally, keys.join(''));
        expect(tally).toEqual(retally(emptyTally, tally.text));
      }
    }),
    { numRuns: 400 },
  );
});

test.each(['🇬', '\u200d', '्'])('an edit reaches across a long run of %s', (joining) => {
  for (const [before, after] of [
    ['', '🇧'],
    ['a', '👩'],
    ['a', 'क'],
  ]) {
    const rest = `${joining.repeat(9)}ष`;
    const edited = retally(retally(emptyTally, `xyz${before}${rest}`), `xyz${after}${rest}`);
    expect(edited).toEqual(retally(emptyTally, edited.text));
  }
});

test('the limit is 200,000 characters as people see them', () => {
  expect(totals('👍🏽'.repeat(200_000)).characters).toBe(200_000);
  expect(totals('a'.repeat(200_001))).toBeUndefined();
});

test('a huge paste is refused uncounted, and counting resumes once it is shortened', () => {
  const huge = retally(emptyTally, 'word '.repeat(1_000_000));
  expect(huge.counts).toBeUndefined();
  expect(totalsOf(retally(huge, 'word word')).words).toBe(2);
});
