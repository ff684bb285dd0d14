import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider } from '../slider';

function adjust(props, actionName) {
  const onChange = jest.fn();
  render(
    <Slider label="Level" max={100} gradient={['black', 'white']} onChange={onChange} {...props} />,
  );
  const slider = screen.getByRole('adjustable', { name: 'Level' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  return { slider, changes: onChange.mock.calls.flat() };
}

test.each([
  [50, 'increment', 55],
  [50, 'decrement', 45],
  [98, 'increment', 100],
  [2, 'decrement', 0],
])('from %i, a screen reader’s %s gives %i', (value, action, expected) => {
  expect(adjust({ value }, action).changes).toEqual([expected]);
});

test('a disabled slider says so and stays put', () => {
  const { slider, changes } = adjust({ value: 50, disabled: true }, 'increment');
  expect(slider).toBeDisabled();
  expect(changes).toEqual([]);
});
