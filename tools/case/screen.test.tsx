import { screen } from '@testing-library/react-native';
import { control, openApp, press, type } from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';

test('shows all six forms at once, each with Copy', async () => {
  const forms = {
    UPPER: 'CAFÉ NOIR',
    lower: 'café noir',
    Title: 'Café Noir',
    Sentence: 'Café noir',
    camelCase: 'caféNoir',
    snake_case: 'café_noir',
  };
  await openApp('case');
  expect(screen.getByText('No text yet')).toBeOnTheScreen();
  await type('Text', 'café NOIR');
  for (const [name, text] of Object.entries(forms)) {
    expect(screen.getByTestId(`form-${name}`)).toHaveTextContent(text);
    await press(`Copy ${name}`);
  }
  expect(feedback.clipboard).toEqual(Object.values(forms));
  expect(screen.queryByText(/shortened/)).toBeNull();
});

test('a long text has shortened previews, and Copy takes all of it as it is now', async () => {
  const long = 'word '.repeat(20_000);
  await openApp('case');
  await type('Text', long);
  await type('Text', `${long}end`);
  expect(screen.getByText(/Previews are shortened/)).toBeOnTheScreen();
  expect(screen.getByTestId('form-UPPER')).toHaveTextContent(`${'WORD '.repeat(40)}…`);
  await press('Copy snake_case');
  expect(feedback.clipboard).toEqual([`${'word_'.repeat(20_000)}end`]);
});

test('there is nothing to copy from an empty form, and text past the limit is refused', async () => {
  await openApp('case');
  await type('Text', '🎉');
  expect(control('Copy camelCase')).toBeDisabled();
  expect(control('Copy UPPER')).toBeEnabled();
  await type('Text', 'a'.repeat(200_001));
  expect(screen.getByText(/200,000 characters/)).toBeOnTheScreen();
  expect(screen.getByTestId('form-UPPER')).toHaveTextContent('🎉');
});

test('plain text is not spoiled', async () => {
  await openApp('case');
  for (const [form, text, converted] of [
    ['Sentence', "i said i'd go at 5 p.m. on foot", "I said I'd go at 5 p.m. on foot"],
    ['Title', "O'Brien's friend(s)", "O'Brien's Friend(s)"],
    ['Title', 'don‘t', 'Don‘t'],
  ]) {
    await type('Text', text);
    expect(screen.getByTestId(`form-${form}`)).toHaveTextContent(converted);
  }
});
