import NativeSlider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { SliderTrack } from '@/components/ui/slider-track';
import { control, field, openApp, press, result, type } from '@/test/support/app';
import { disk } from '@/test/support/native/sqlite';

const slider = (name) => control(name, 'adjustable');
const drag = (name, value) =>
  fireEvent(slider(name).findByType(NativeSlider), 'valueChange', value);
const numbers = () => ['Hue', 'Saturation', 'Brightness'].map((name) => field(name).props.value);
const gradient = (name) => slider(name).findByType(SliderTrack).props.gradient;

test('sliders, numbers and HEX follow each other', async () => {
  await openApp('colour-picker');
  drag('Hue', 120);
  await type('Saturation', '100%');
  await type('Brightness', '40');
  expect(field('HEX')).toHaveDisplayValue('#006600');
  expect(screen.getByTestId('swatch')).toHaveStyle({ backgroundColor: '#006600' });
  expect(gradient('Saturation')).toEqual(['#666666', '#006600']);
  expect(gradient('Brightness')).toEqual(['#000000', '#00FF00']);

  await type('HEX', '639');
  expect(numbers()).toEqual(['270', '67', '60']);
  expect(slider('Saturation')).toHaveAccessibilityValue({ now: 67, max: 100, text: '67%' });
});

test('a slider that reports its own rounded value does not shift the colour', async () => {
  await openApp('colour-picker');
  await type('HEX', '#008877');
  drag('Brightness', 53);
  expect(result()).toHaveTextContent('#008877');
});

test('the hue is kept through grey and black', async () => {
  await openApp('colour-picker');
  await type('HEX', '#FF8000');
  drag('Saturation', 0);
  drag('Brightness', 0);
  drag('Saturation', 100);
  drag('Brightness', 100);
  expect(result()).toHaveTextContent('#FF8000');

  await type('HEX', '#000000');
  expect(numbers()).toEqual(['30', '100', '0']);
  // On the way, #808 is a purple.
  for (const text of ['#8', '#80', '#808', '#8080', '#80808', '#808080']) await type('HEX', text);
  expect(numbers()).toEqual(['30', '0', '50']);
});

test('bad input keeps the text, gets words and cannot be added', async () => {
  await openApp('colour-picker');
  await type('Hue', '361');
  expect(screen.getByText('Enter a number from 0 to 360')).toBeOnTheScreen();
  expect(field('Hue')).toHaveDisplayValue('361');
  expect(result()).toHaveTextContent('');
  expect(control('Add to palette')).toBeDisabled();

  drag('Hue', 0);
  expect(result()).toHaveTextContent('#FF3333');
});

test('"Saved" is not shown when the disk refuses', async () => {
  await openApp('colour-picker');
  disk.setFull(true);
  await press('Add to palette');
  expect(screen.getByText("Couldn't save the colour")).toBeOnTheScreen();
});
