import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { launch } from '@/app/launch';
import {
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  settle,
  type,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { setLocale } from '@/test/support/native/locale';
import { disk } from '@/test/support/native/sqlite';
import { storeSamples } from '@/test/support/samples';
import { createSearch } from './search';

const title = () => screen.getAllByRole('heading')[0];
const search = (text) => type('Search tools', text);

async function enter() {
  fireEvent(field('Search tools'), 'submitEditing');
  await settle();
}

/** The search itself, with no screen. */
async function searcher() {
  await launch();
  storeSamples();
  const { prepare, type: typeText, found } = createSearch();
  prepare();
  await settle();
  return (text) => {
    typeText(text);
    return found.get();
  };
}

test.each([
  ['12*7.5', 'calculator', '90'],
  [' What is 12 x 7,5 ? ', 'calculator', '90'],
  ['١٢×٥=', 'calculator', '60'],
  ['Fr. 12.– + Fr. 3.50', 'calculator', '15.5'],
  ['Rs 500/- + 200/-', 'calculator', '700'],
  ['15% of 80', 'percentage', '12'],
  ['15 Percent of $80', 'percentage', '12'],
  ['20 is what % of 80', 'percentage', '25%'],
  ['% change from 80 to 60', 'percentage', '−25%'],
  ['5 km in miles', 'units', '3.1069 mi'],
  ['convert 5 Kilometers to mi', 'units', '3.1069 mi'],
  ['350 f', 'units', '176.6667 °C'],
  ['350\u00a0°F', 'units', '176.6667 °C'],
  ['5 in in cm', 'units', '12.7 cm'],
  ['10 m', 'units', '32.8084 ft'],
  ['20 usd to eur', 'currency', '16.00 EUR'],
  ['€20 in dollars', 'currency', '25.00 USD'],
  ['10 min', 'timer', '10:00'],
  ['1h 30m', 'timer', '1:30:00'],
  ['1,5 Hours', 'timer', '1:30:00'],
  ['set a timer for 2 minutes and 5 seconds', 'timer', '02:05'],
  ['10-minute timer', 'timer', '10:00'],
])('%j is answered by %s with %s', async (text, id, value) => {
  const { answer, tools } = (await searcher())(text);
  expect([answer?.tool.id, answer?.value, tools[0]?.id]).toEqual([id, value, id]);
});

test('what cannot be read in full gets no answer', async () => {
  const find = await searcher();
  const unread = [
    '12',
    '12*',
    '2027-01-06',
    '5 km in kg',
    '5 apples',
    '20 usd to zzz',
    '15% of',
    '-5 min',
    '0.5 s',
    '10 min 2 h',
    '3 eggs + 2',
    '2**3',
    '20 usd + 5 eur',
    '$5+€3',
    '$20 is what % of €80',
    '2 cups to pounds',
    '1 cup to pounds',
    '5 ft in pounds',
    '3 pens',
  ];
  expect(unread.filter((text) => find(text).answer)).toEqual([]);
});

test('a question that a tool refuses gets its reason, and no figure', async () => {
  const find = await searcher();
  expect(
    ['5 out of 0', '20 usd to jpy', '500 hours'].map((text) => find(text).answer),
  ).toMatchObject([
    { value: undefined, note: 'There is no percentage of zero' },
    { value: undefined, note: expect.stringContaining('No rate yet') },
    { value: undefined, note: expect.any(String) },
  ]);
});

test('a currency’s name may be plural', async () => {
  const find = await searcher();
  for (const text of [
    '5 pounds to euros',
    '5 zlotys in US dollars',
    '50 Dhs to usd',
    '1 cup to usd',
  ])
    expect(find(text).answer?.tool.id).toBe('currency');
});

test('an answer says which rates, and which of several cups, it used', async () => {
  setLocale('de-DE');
  const find = await searcher();
  expect(find('20 usd to eur').answer).toMatchObject({
    value: '16,00 EUR',
    note: expect.stringMatching(/^Rates from .*28 May 2026$/),
  });
  expect(find('2 cups in ml').answer).toMatchObject({
    value: '500 mL',
    note: 'From metric cup to millilitre',
  });
});

test('no mixture of numbers and words breaks the search', async () => {
  const find = await searcher();
  const unit = fc.constantFrom(
    ...'019.,-*/%$(\\½ ',
    ' in ',
    ' of ',
    'km',
    'min',
    'usd',
    'e9',
    'constructor',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 7 }), (text) => {
      expect(find(text).answer?.value ?? '').not.toMatch(/NaN|Infinity|undefined/);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['CREME brulee', ['Banana bread']],
  ['350 f', ['Banana bread']],
  ['weekly', ['Weekly shop']],
  ['jalapeno shop', ['Weekly shop']],
  ['zurich', ['Zürich 5 km', 'Trip to Zürich']],
  ['banana milk', []],
])('%j finds %j among what is stored', async (text, titles) => {
  expect((await searcher())(text).hits.map((hit) => hit.title)).toEqual(titles);
});

test('an answer is copied bare, and opens its tool filled in', async () => {
  await openApp();
  storeSamples();
  await restartApp();
  for (const [text, tool, figure] of [
    ['12*7.5', 'Calculator', '90'],
    ['15% of 80', 'Percentage', '12'],
    ['350 f', 'Units', '176.6667'],
    ['20 usd to eur', 'Currency', '16.00'],
  ]) {
    await search(text);
    await press('Copy');
    expect(feedback.clipboard.at(-1)).toBe(figure);
    await press(`Open in ${tool}`);
    expect(title()).toHaveTextContent(tool);
    expect(result()).toHaveTextContent(figure);
    await press('Back');
  }
});

test('a timer starts only when the offer is taken', async () => {
  await openApp();
  await search('10 min');
  expect(disk.rows('SELECT * FROM timers')).toEqual([]);
  await press('Start timer');
  expect(title()).toHaveTextContent('Kitchen timer');
  expect(disk.rows('SELECT durationSec, state FROM timers')).toEqual([
    { durationSec: 600, state: 'running' },
  ]);
});

test('Enter opens the best match, and a search that finds nothing says what to try', async () => {
  await openApp();
  await search('calculater');
  expect(hasControl('Stopwatch')).toBe(false);
  await enter();
  expect(title()).toHaveTextContent('Calculator');
  await press('Back');
  await search('zzz');
  await enter();
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  await press('Show all tools');
  expect(hasControl('Stopwatch')).toBe(true);
});

test('a hit shows the matching words, opens what holds them, and follows an edit', async () => {
  await openApp();
  storeSamples();
  await restartApp();
  await search('jalapeno');
  await press(/^Weekly shop, .*Jalapeños/);
  expect(hasControl(/Jalapeños/, 'checkbox')).toBe(true);
  await press('Back');

  await search('brulee');
  await press(/^Banana bread, ….*crème brûlée/);
  await type('Note', 'Banana bread');
  await press('Back');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();

  await search('zurich');
  await press('Zürich 5 km, Stopwatch');
  expect(title()).toHaveTextContent('Saved run');
});

test.each([
  ['Notes', 'brulee', /^Banana bread/, ['Delete note']],
  ['Lists', 'jalapeno', /^Weekly shop/, ['More', 'Delete']],
])('Switch tool opens %s at its start after a hit was deleted', async (tool, text, hit, steps) => {
  await openApp();
  storeSamples();
  await restartApp();
  await search(text);
  for (const name of [hit, ...steps, 'Show all tools', 'BMI', 'Switch tool', tool])
    await press(name);
  expect(screen.queryByText(/not found/)).toBeNull();
  expect(title()).toHaveTextContent(tool);
});
