import fc from 'fast-check';
import { isLongerThan } from './length';
import { readListLines } from './list-lines';

const texts = (text) => readListLines(text).map((line) => line.text);

test('markers go, ticks stay, and lines keep their numbers', () => {
  expect(readListLines('\ufeff- Rice\r\n\r\n[x] Jam\r☐ Eggs  (12)\n- \n1. ☑\ufe0f Tea')).toEqual([
    { text: 'Rice', checked: false, line: 1 },
    { text: 'Jam', checked: true, line: 3 },
    { text: 'Eggs (12)', checked: false, line: 4 },
    { text: 'Tea', checked: true, line: 6 },
  ]);
});

test.each([
  '-5\n+1\n*NSYNC\n1.5 kg flour\n2 eggs\n007\n[a] side\n3.',
  '1. Mai\n2. Mai\n3. Mai',
  '1. Mai\n3. Oktober',
  '1.Mai\n2.Juni\n4. Okt.',
  '1. ledna\n3. října',
  '1.5 kg\n2.5 kg',
  '-5\n-.5\n-$3',
  '*very* good\n*so* bad',
  '1.FC Köln',
  '2. Liga',
  '🏴󠁧󠁢󠁳󠁣󠁴󠁿\nمی\u200cروم',
])('%j has no markers', (text) => {
  expect(texts(text)).toEqual(text.split('\n'));
});

test.each([
  ['1. Rice\n2. Jam\n4. Tea', 'Tea'],
  ['3. Rice\n5. Jam\n6. Tea', 'Tea'],
  ['1. Rice\n2.Jam\n2. Tea', 'Tea'],
  ['1. Rice\n2. Jam\n3. April', 'April'],
  ['1. Rice\n2. Jam\n24. Dezember', '24. Dezember'],
  ['- Rice\n-Jam\n-5', '-5'],
])('%j is a list, though untidy', (text, last) => {
  expect(texts(text)).toEqual(['Rice', 'Jam', last]);
});

test('a list reads the same however it is marked, spaced and ended', () => {
  const names = fc.uniqueArray(fc.stringMatching(/^[a-z]{1,6}( [a-z]{1,6})?$/), { minLength: 2 });
  const marker = fc.constantFrom(
    '',
    '- ',
    '* ',
    '•',
    '•\t',
    '- [ ] ',
    '[X] ',
    '#. ',
    '#) ',
    '#.',
    '#)',
    '-',
    '*',
    '(#) ',
  );
  const padding = fc.constantFrom('', '  ', '\t', '\u00a0', '\u200b');
  const ending = fc.constantFrom('\n', '\r\n', '\r', '\n \n', '\u2028');
  fc.assert(
    fc.property(names, marker, padding, ending, (items, mark, pad, end) => {
      const lines = items.map((item, index) => pad + mark.replace('#', index + 1) + item + pad);
      expect(texts(lines.join(end) + end)).toEqual(items);
    }),
  );
});

test('a limit counts characters as people see them, but not a letter under a heap of marks', () => {
  expect(isLongerThan('👨‍👩‍👧‍👦'.repeat(1000), 1000)).toBe(false);
  expect(isLongerThan('a'.repeat(81), 80)).toBe(true);
  expect(isLongerThan(`a${'\u0301'.repeat(100_000)}`, 1000)).toBe(true);
});
