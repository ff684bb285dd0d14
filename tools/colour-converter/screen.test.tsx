import { screen } from '@testing-library/react-native';
import { control, field, openApp, press, restartApp, result, type } from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';

const texts = () => ['HEX', 'RGB', 'HSL'].map((label) => field(label).props.value);

test('#008877 goes to HSL and back unchanged', async () => {
  await openApp('colour-converter');
  await type('HEX', '087');
  expect(texts()).toEqual(['087', 'rgb(0, 136, 119)', 'hsl(172.5, 100%, 26.7%)']);

  await press('Copy HSL');
  await type('HSL', '');
  await type('HSL', feedback.clipboard[0]);
  expect(texts()).toEqual(['#008877', 'rgb(0, 136, 119)', 'hsl(172.5, 100%, 26.7%)']);
});

test('the field being typed in keeps its text, and so the hue of a grey', async () => {
  await openApp('colour-converter');
  await type('HSL', '200, 0%, 40%');
  expect(texts()).toEqual(['#666666', 'rgb(102, 102, 102)', '200, 0%, 40%']);
});

test('bad input keeps the text, gets words and empties the other forms', async () => {
  await openApp('colour-converter');
  await type('RGB', '300, 0, 0');
  expect(screen.getByText('Red, green and blue run from 0 to 255')).toBeOnTheScreen();
  expect(texts()).toEqual(['', '300, 0, 0', '']);
  expect(result()).toHaveTextContent('');
  expect(control('Copy HEX')).toBeDisabled();
});

test('a solid colour written with alpha is read, and is there after a restart', async () => {
  await openApp('colour-converter');
  for (const [label, text] of [
    ['HEX', '#000000FF'],
    ['RGB', 'rgba(0, 0, 0, 1)'],
  ]) {
    await type(label, text);
    expect(result()).toHaveTextContent('#000000');
  }
  await restartApp('colour-converter');
  expect(texts()).toEqual(['#000000', 'rgba(0, 0, 0, 1)', 'hsl(0, 0%, 0%)']);
});
