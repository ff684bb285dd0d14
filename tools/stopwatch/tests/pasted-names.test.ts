import fc from 'fast-check';
import { readPastedNames } from '../places/read-names';

test('a list gives the same names however its lines are ended, spaced or numbered', () => {
  // One word on every line, as in "1. Stock" and "2. Stock", is not taken for a list.
  const names = fc.uniqueArray(fc.constantFrom('14', 'Bib 3', 'Zoë', "O'Neil", '李'), {
    minLength: 2,
  });
  const ending = fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\t\r\n');
  fc.assert(
    fc.property(names, ending, fc.boolean(), (list, end, numbered) => {
      const text = list.map((name, at) => (numbered ? `${at + 1}. ${name}` : name) + end).join('');
      expect(readPastedNames(`\uFEFF${text}`, list.length).value).toEqual(list);
    }),
    { seed: 1 },
  );
});

test('a name that is too long is refused by its line', () => {
  expect(readPastedNames(`14\n\n${'x'.repeat(81)}`, 5).reason).toBe(
    'Line 3: Use at most 80 characters',
  );
});
