import { fireEvent, screen, within } from '@testing-library/react-native';
import { field, hasControl, openApp, press, result, type } from '@/test/support/app';
import { setLocale } from '@/test/support/native/locale';

const verdicts = () =>
  ['AA normal text', 'AA large text', 'AAA normal text', 'AAA large text'].map(
    (name) =>
      within(screen.getByTestId(`level-${name}`)).queryByText(/^(Pass|Fail)$/)?.props.children,
  );

test('acceptance 9: #000000 on #FFFFFF is 21:1 and passes every level', async () => {
  await openApp();
  await press('Contrast');
  await type('Foreground', '#000000');
  await type('Background', '#FFFFFF');
  expect(result()).toHaveTextContent('21:1');
  expect(verdicts()).toEqual(['Pass', 'Pass', 'Pass', 'Pass']);
  expect(screen.getByText('Passes every level')).toBeOnTheScreen();
});

test('#777777 on white is 4.47:1 and fails AA, also when swapped', async () => {
  await openApp('contrast');
  await type('Foreground', '777');
  await type('Background', 'rgb(255 255 255)');
  expect(result()).toHaveTextContent('4.47:1');
  expect(verdicts()).toEqual(['Fail', 'Pass', 'Fail', 'Fail']);

  await press('Swap');
  expect(field('Background')).toHaveDisplayValue('777');
  expect(result()).toHaveTextContent('4.47:1');
  expect(screen.getByLabelText('Sample text in #FFFFFF on #777777')).toHaveStyle({
    backgroundColor: '#777777',
  });
});

test('writes the ratio in the phone’s locale', async () => {
  setLocale('de-DE');
  await openApp('contrast');
  await type('Foreground', '#777');
  await type('Background', '#FFF');
  expect(result()).toHaveTextContent('4,47:1');
});

test('a half-typed colour takes the answer away, and is an error once it is left', async () => {
  await openApp('contrast');
  fireEvent(field('Foreground'), 'focus');
  await type('Foreground', '#12');
  expect(screen.queryByText('HEX has 3 or 6 digits')).toBeNull();
  expect(field('Foreground')).toHaveProp('aria-invalid', false);
  expect(result()).toHaveTextContent('');
  expect(verdicts()).toEqual([undefined, undefined, undefined, undefined]);
  expect(hasControl('Copy')).toBe(false);

  fireEvent(field('Foreground'), 'blur');
  expect(field('Foreground')).toHaveProp('aria-invalid', true);
  expect(field('Foreground')).toHaveDisplayValue('#12');
});
