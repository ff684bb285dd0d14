import fc from 'fast-check';
import { checkTitle } from '@/lib/text/short-name';
import { withMove, withRestored } from './order';
import { readItems } from './read-items';
import { checkQuantity, checkText } from './rules';
import { sharedText } from './wording';

const read = (typed) =>
  readItems(typed, 0).value.entries.map(
    ({ text, quantity, checked }) =>
      `${checked ? '+' : ''}${text}${quantity ? ` × ${quantity}` : ''}`,
  );

const family = '👨‍👩‍👧‍👦';

test.each([
  [checkTitle, 80],
  [checkText, 200],
  [checkQuantity, 40],
])('%p takes %i characters as people see them, and no more', (check, limit) => {
  expect(check(` ${family.repeat(limit)} `)).toBeUndefined();
  expect(check(family.repeat(limit + 1))).toBe(`Use at most ${limit} characters`);
});

test('a title and an item need some text, and a quantity does not', () => {
  expect([checkTitle, checkText, checkQuantity].map((check) => check(' \u00a0\t'))).toEqual([
    'Enter a title',
    'Enter an item',
    undefined,
  ]);
});

test('lines end in any way, and blank ones are skipped', () => {
  expect(read('\n Milk \r\n\r\nrye\tbread\rTea\u2028 \u2029007\n')).toEqual([
    'Milk',
    'rye bread',
    'Tea',
    '007',
  ]);
});

test.each([
  ['- Rice\n[x] Jam\n☐ Eggs (12)', ['Rice', '+Jam', 'Eggs × 12']],
  ['1. Flour (500 g)\n2. Cream (½ l)', ['Flour × 500 g', 'Cream × ½ l']],
  ['Call Ana (urgent)', ['Call Ana (urgent)']],
  ['☑ Salt (a pinch)', ['+Salt × a pinch']],
  ['Shop\r\n\r\n☑ Milk\r\n☐ Tea\r\n', ['+Milk', 'Tea']],
  ['Milk\n- Tea', ['Milk', 'Tea']],
])('a pasted %j gives names, ticks and quantities', (typed, expected) => {
  expect(read(typed)).toEqual(expected);
});

test('a shared list reads back the same when pasted', () => {
  const words = fc
    .array(
      fc.constantFrom('tea', 'Crème', '2', '-5', '½', '漢', '🍮', "o'clock", '[x]', '-', '1.', '*'),
      { minLength: 1, maxLength: 4 },
    )
    .map((parts) => parts.join(' '));
  const entry = fc.record({ text: words, quantity: fc.option(words), checked: fc.boolean() });
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), (entries) => {
      expect(readItems(sharedText('Shop', entries), 0).value).toEqual({ title: 'Shop', entries });
    }),
  );
});

test('a long line is named by its place in the pasted text', () => {
  expect(readItems(`Milk\r\n\r\n${'x'.repeat(201)}`, 0).error).toMatch(/^Line 3 is longer/);
});

test('a list takes its 5,000th item and no more', () => {
  expect(readItems('a\n\nb', 4998).ok).toBe(true);
  expect(readItems('a\nb', 4999).error).toMatch(/has room for 1 more/);
  expect(readItems('a', 5000).error).toMatch(/is full/);
});

const lists = fc
  .uniqueArray(fc.nat(60), { minLength: 1, maxLength: 20 })
  .map((orders) => orders.sort((a, b) => a - b).map((sortOrder, id) => ({ id, sortOrder })));
const ids = (items) => items.map(({ id }) => id);
const orders = (items) => items.map(({ sortOrder }) => sortOrder);

test('a move lands where asked, and changes only the items that it passes', () => {
  fc.assert(
    fc.property(lists, fc.nat(), fc.nat(), (items, a, b) => {
      const [from, to] = [a % items.length, b % items.length];
      const moved = withMove(items, from, to);
      expect(moved[to].id).toBe(from);
      expect(ids(moved).filter((id) => id !== from)).toEqual(ids(items).toSpliced(from, 1));
      expect(orders(moved)).toEqual(orders(items));
      expect(moved.filter((item) => !items.includes(item))).toHaveLength(
        from === to ? 0 : Math.abs(from - to) + 1,
      );
    }),
  );
});

test('restored items stand where they stood, ahead of one added since', () => {
  fc.assert(
    fc.property(lists, fc.array(fc.boolean(), { minLength: 20 }), (items, goes) => {
      const kept = items.filter(({ id }) => !goes[id]);
      const removed = items.flatMap((item, index) => (goes[index] ? [{ item, index }] : []));
      expect(withRestored(kept, removed)).toEqual(items);

      const added = { id: 'new', sortOrder: (kept.at(-1)?.sortOrder ?? 0) + 1 };
      const restored = withRestored([...kept, added], removed);
      expect(ids(restored)).toEqual([...ids(items), 'new']);
      expect(orders(restored)).toEqual([...new Set(orders(restored))].sort((a, b) => a - b));
    }),
  );
});
