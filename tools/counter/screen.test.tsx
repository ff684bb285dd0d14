import { screen } from '@testing-library/react-native';
import { detail, field, hasControl, openApp, result, type } from '@/test/support/app';

test('counts as the text is typed', async () => {
  await openApp('counter');
  expect(result()).toHaveTextContent('0');
  await type('Text', 'Family 👩‍👩‍👧 day\n🇬🇧');
  expect(result()).toHaveTextContent('14');
  expect(detail('Without spaces')).toHaveTextContent('11');
  expect(detail('Words')).toHaveTextContent('4');
  expect(detail('Lines')).toHaveTextContent('2');
});

test('past the limit it says so, keeps the text and shows no count', async () => {
  const full = 'word '.repeat(40_000);
  await openApp('counter');
  await type('Text', `${full}!`);
  expect(screen.getByText(/more than 200,000 characters/)).toBeOnTheScreen();
  expect(field('Text')).toHaveDisplayValue(`${full}!`);
  expect(result()).toHaveTextContent('–');
  expect(hasControl('Copy')).toBe(false);

  await type('Text', full);
  expect(result()).toHaveTextContent('200,000');
  expect(detail('Words')).toHaveTextContent('40,000');
});
