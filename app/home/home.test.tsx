import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { control, hasControl, openApp, press, restartApp, settle, type } from '@/test/support/app';
import { disk } from '@/test/support/native/sqlite';
import { tools } from '@/tools/registry';

const tilesIn = (title) => {
  const section = screen.queryByTestId(`section-${title}`);
  return section
    ? within(section)
        .getAllByRole('button')
        .map((tile) => tile.props.accessibilityLabel)
    : [];
};

test('search filters the tiles, and says what to try when nothing is found', async () => {
  await openApp();
  await type('Search tools', 'laps');
  expect([tilesIn('Tools'), tilesIn('Calculators')]).toEqual([['Stopwatch'], []]);
  await type('Search tools', 'zzz');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  await press('Show all tools');
  expect(hasControl('Tip & split')).toBe(true);
});

test('a long press, the header’s star and a screen-reader action each toggle a favourite that is kept', async () => {
  await openApp();
  expect(screen.getByText(/Hold a tile/)).toBeOnTheScreen();
  act(() =>
    fireGestureHandler(getByGestureTestId('hold-stopwatch'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END },
    ]),
  );
  await press('Tip & split');
  await press('Add to favourites');
  await restartApp();
  expect(tilesIn('Favourites')).toEqual(['Tip & split, favourite', 'Stopwatch, favourite']);

  for (const name of tilesIn('Favourites')) {
    fireEvent(screen.getAllByRole('button', { name })[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'favourite' },
    });
  }
  await settle();
  expect(tilesIn('Favourites')).toEqual([]);
  expect(screen.queryByText(/Hold a tile/)).toBeNull();
});

test.each(tools)('the $title tile opens its tool, and records its use', async ({ id, title }) => {
  await openApp();
  fireEvent.press(control(title));
  await settle();
  expect(hasControl('Add to favourites')).toBe(true);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title);
  expect(screen.queryByText('This tool hit a problem')).toBeNull();
  expect(disk.rows('SELECT toolId FROM toolPrefs WHERE lastUsedAt')).toEqual([{ toolId: id }]);
});
