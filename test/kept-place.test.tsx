import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { keep } from '@/lib/kept';
import { changeSettings } from '@/lib/settings';
import { tools } from '@/tools/registry';
import {
  choose,
  control,
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  settle,
  type,
} from './support/app';
import { disk } from './support/native/sqlite';

const secret = 'Meet me at noon';
const inMemoryOnly = ['case', 'counter', 'qr'];
const goesStale = ['Date', 'Time', 'Rate'];
const answeredAnew = ['password', 'time-zones'];
const withoutInputs = ['world-clock', 'countdowns', 'palettes'];

/** For what typing in each field and trying each choice would miss. */
const firstSteps = {
  async calculator() {
    for (const key of ['7', 'Plus', '8']) await press(key);
  },
  async 'time-zones'() {
    await press('Zone');
    await type('Search zones', 'Kathmandu');
    await press(/^Kathmandu/);
  },
  async notes() {
    await press('New note');
    await type('Note', 'Buy stamps');
    await press('Back');
  },
  timer: () => press('Custom time'),
};

const named = (elements, read) =>
  Object.fromEntries(
    elements.map(({ props }) => [props['aria-label'] ?? props.accessibilityLabel, read(props)]),
  );
const fields = () =>
  named(
    screen
      .queryAllByLabelText(/./)
      .filter(({ type, props }) => type === 'TextInput' && props.editable !== false)
      .filter(({ props }) => !goesStale.includes(props['aria-label'] ?? props.accessibilityLabel)),
    ({ value }) => value,
  );
const choices = () =>
  screen
    .queryAllByRole(/^(radio|tab|switch|checkbox)$/)
    .filter(({ props }) => !['Tools', 'Lists', 'Settings'].includes(props.accessibilityLabel));
const pickers = () => screen.UNSAFE_queryAllByType(Picker).map(({ props }) => props);

const place = () => ({
  fields: fields(),
  choices: named(choices(), ({ accessibilityState: state }) => state.checked ?? state.selected),
  // On iOS a picker exists only while its sheet is open, so Android covers these.
  picked: pickers().map(({ selectedValue }) => selectedValue),
  zone: screen.queryAllByText(/Kathmandu/).length > 0 || undefined,
});

async function changeEverything(id) {
  await firstSteps[id]?.();
  for (let at = 0; at < choices().length; at += 1) {
    await press(choices()[at]);
    if (hasControl('Close')) await press('Close');
  }
  for (const at of pickers().keys()) {
    const { onValueChange, children } = pickers()[at];
    act(() => onValueChange(children.at(-1 - at).props.value));
  }
  for (const label of Object.keys(fields())) {
    const colour = /HEX|ground/.test(label);
    await type(label, inMemoryOnly.includes(id) ? secret : colour ? '#336699' : '12');
  }
}

/** The value with each of its parts in turn, and itself, swapped for something unexpected. */
function spoiled(value) {
  const parts = Object.keys(typeof value === 'object' && value ? value : {}).flatMap((key) =>
    spoiled(value[key]).map((part) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
    ),
  );
  return ['nonsense', -7, null, [], {}, ...parts];
}

const answer = () =>
  screen
    .queryByTestId('result')
    ?.findAll(({ children }) => typeof children[0] === 'string')
    .flatMap(({ children }) => children)
    .join('');

test.each(tools.map(({ title, id }) => [title, id]))(
  '%s reopens as it was left, and survives kept values that make no sense',
  async (title, id) => {
    const shown = () => ({ ...place(), answer: answeredAnew.includes(id) ? undefined : answer() });
    await openApp(id);
    const fresh = shown();
    await changeEverything(id);
    const left = shown();
    if (withoutInputs.includes(id))
      expect(place()).toEqual({ fields: {}, choices: {}, picked: [] });
    else expect(left).not.toEqual(fresh);

    await (hasControl('Back') ? press('Back') : press('Tools', 'tab'));
    await press(screen.getAllByRole('button', { name: new RegExp(`^${title}`) })[0]);
    expect(shown()).toEqual(left);

    await restartApp(id);
    expect(shown()).toEqual(inMemoryOnly.includes(id) ? fresh : left);

    for (const { name, value } of disk.tables().keptValues) {
      for (const odd of [...spoiled(JSON.parse(value)), JSON.parse(value)]) {
        await act(async () => keep(id, name, odd));
        expect([name, odd, hasControl('Try again')]).toEqual([name, odd, false]);
      }
    }
  },
);

test.each([...inMemoryOnly, 'password'])('what %s shows never reaches the disk', async (id) => {
  await openApp(id);
  const writesBefore = disk.writesTried;
  await (id === 'password' ? press('Regenerate') : type('Text', secret));
  const text = id === 'password' ? answer() : secret;
  expect(text.length).toBeGreaterThan(10);
  await press('Back');
  expect([disk.writesTried, disk.holds(text)]).toEqual([writesBefore, false]);
});

test.each([
  ['Clear history', 'Clear'],
  ['Erase all data', 'Erase'],
])('%s forgets what was kept, on disk and in memory', async (button, confirmation) => {
  await openApp('settings');
  act(() => {
    keep('tip', 'bill', '80');
    keep('counter', 'text', secret, { memoryOnly: true });
  });
  await press(button);
  await press(confirmation);
  await settle();
  expect(disk.tables().keptValues).toEqual([]);
  await press('Tools', 'tab');
  await press('Character counter');
  expect(field('Text')).toHaveDisplayValue('');
  await press('Back');
  await press('Tip & split');
  expect(result()).toHaveTextContent('');
});

test('a new default wins over a kept choice, even once it is changed back', async () => {
  await openApp('bmi');
  await type('Height', '180');
  await choose('Imperial');
  act(() => changeSettings({ theme: 'dark' }));
  await restartApp('bmi');
  expect(control('Imperial', 'radio')).toBeChecked();

  act(() => ['imperial', 'metric'].forEach((unitSystem) => changeSettings({ unitSystem })));
  await settle();
  await restartApp('bmi');
  expect(control('Metric', 'radio')).toBeChecked();
  expect(field('Height')).toHaveDisplayValue('180');
});

test('with its kept values damaged, a tool opens empty and works', async () => {
  await openApp('tip');
  await type('Bill', '80');
  disk.damage('keptValues');
  await restartApp('tip');
  expect(field('Bill')).toHaveDisplayValue('');
  await type('Bill', '100');
  expect(result()).toHaveTextContent('57.50');
});
