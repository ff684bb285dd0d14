import { screen } from '@testing-library/react-native';
import { detail, field, openApp, press, result, type } from '@/test/support/app';
import { disk } from '@/test/support/native/sqlite';

test('counts as the text is typed', async () => {
  await openApp('counter');
  expect(result()).toHaveTextContent('0');
  await type('Text', 'Family 👩‍👩‍👧 day\n🇬🇧');
  expect(result()).toHaveTextContent('14');
  expect(detail('Without spaces')).toHaveTextContent('11');
  expect(detail('Words')).toHaveTextContent('4');
  expect(detail('Lines')).toHaveTextContent('2');
});

test('punctuation is no word, and an em dash parts two', async () => {
  await openApp('counter');
  for (const text of ['one — two - three', 'tea—not coffee']) {
    await type('Text', text);
    expect(detail('Words')).toHaveTextContent('3');
  }
});

test('text past the limit is refused, and the text before it stays', async () => {
  const full = 'word '.repeat(40_000);
  await openApp('counter');
  await type('Text', full);
  await type('Text', `${full}!`);
  expect(screen.getByText(/200,000 characters/)).toBeOnTheScreen();
  expect(field('Text')).toHaveDisplayValue(full);
  expect(detail('Words')).toHaveTextContent('40,000');
});

test('the text tools and the QR code keep their text after Back, but never on disk', async () => {
  await openApp();
  for (const tool of [/^Character counter/, /^Case converter/, /^QR code/]) {
    await press(tool);
    await type('Text', 'my secret');
    await press('Back');
    await press(tool);
    expect(field('Text')).toHaveDisplayValue('my secret');
    expect(disk.bytes().includes('my secret')).toBe(false);
    await press('Clear inputs');
    expect(field('Text')).toHaveDisplayValue('');
    await press('Back');
  }
});
