import { screen } from '@testing-library/react-native';
import { press, type } from './app';

/** The words of each row that has the test id, less its icons. */
export const rows = (testID) =>
  screen.queryAllByTestId(testID).map((row) =>
    row
      .findAllByType('Text')
      .map((text) => text.children.join(''))
      .filter((text) => !/^\p{Co}?$/u.test(text)),
  );

export async function pickZone(opener, city) {
  await press(opener);
  await type('Search zones', city);
  await press(new RegExp(`^${city}, `));
}
