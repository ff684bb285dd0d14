import fc from 'fast-check';
import { tools } from '@/tools/registry';
import { findTools } from './find-tools';

const found = (search) => findTools(search).map((tool) => tool.id);

test.each([
  ['tip calculator', 'tip'],
  ['calculator tip', 'tip'],
  ['tip and split', 'tip'],
  ['split the bill', 'tip'],
  ['timers', 'timer'],
  ['shopping list', 'lists'],
  ['groceries', 'lists'],
  ['to-do', 'lists'],
  ['calculater', 'calculator'],
  ['calcualt', 'calculator'],
  ['tip calculater', 'tip'],
  ['mortage', 'loan'],
  ['color picker', 'colour-picker'],
  ['colors converter', 'colour-converter'],
  ['liters', 'units'],
  ['km to miles', 'units'],
  ['unit converter', 'units'],
  ['kg', 'units'],
  ['timezone', 'time-zones'],
  ['countdown', 'countdowns'],
  ['word count', 'counter'],
  ['password generator', 'password'],
  ['laps', 'stopwatch'],
  ['  STÖP   watch ', 'stopwatch'],
  ['%', 'percentage'],
])('%j puts %s first', (search, id) => {
  expect(found(search)[0]).toBe(id);
  expect(found(search).length).toBeLessThan(7);
});

test.each(['zzz', 'tip stopwatch', '&', '12*7.5', 'banana', 'calcxlatxr'])(
  '%j finds no tool',
  (search) => {
    expect(found(search)).toEqual([]);
  },
);

test('a word that a tool knows is not taken for a slip', () => {
  expect(found('timer')).toEqual(['timer', 'stopwatch']);
});

test('every title puts its own tool first', () => {
  expect(tools.map(({ title }) => found(title)[0])).toEqual(tools.map(({ id }) => id));
});

test('one slip anywhere in a long word of a title still finds the tool', () => {
  const words = tools.flatMap(({ id, title }) =>
    (title.match(/\w{6,}/g) ?? []).map((word) => ({ id, word })),
  );
  fc.assert(
    fc.property(fc.constantFrom(...words), fc.nat(), ({ id, word }, place) => {
      const at = place % (word.length - 1);
      const [before, a, b, after] = [word.slice(0, at), word[at], word[at + 1], word.slice(at + 2)];
      for (const slip of [`z${b}`, `z${a}${b}`, b, b + a])
        expect(found(before + slip + after)).toContain(id);
    }),
    { numRuns: 300 },
  );
});
