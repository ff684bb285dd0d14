import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextField } from '../text-field';

jest.mock('@/hooks/use-announcement');

function Form({ first = 'milk', ...props }) {
  const [text, setText] = useState(first);
  return <TextField label="Note" value={text} onChangeText={setText} {...props} />;
}

const box = () => screen.getByLabelText('Note');
const type = (text) => fireEvent.changeText(box(), text);

test('text past the limit is refused whole, and the next edit clears the message', () => {
  render(<Form limit={5} limitMessage="Five at most" />);
  type('milked');
  expect(box()).toHaveDisplayValue('milk');
  expect(screen.getByText('Five at most')).toBeOnTheScreen();
  type('milk👨‍👩‍👧');
  expect(box()).toHaveDisplayValue('milk👨‍👩‍👧');
  expect(screen.queryByText('Five at most')).toBeNull();
});

test.each(['abcdefghi\n', '👨‍👩‍👧‍👦', '\u0301'])(
  'a huge paste of %j, as the phone cuts it, is refused by a field with no limit of its own',
  (piece) => {
    render(<Form lines={3} />);
    const cut = piece.repeat(1_000_000).slice(0, box().props.maxLength - piece.length);
    expect(cut.length).toBeLessThan(500_000);
    type(cut);
    expect(box()).toHaveDisplayValue('milk');
  },
);

test('text that is already too long can be shortened but not lengthened', () => {
  render(<Form first="buttermilk" limit={5} />);
  type('buttermilks');
  expect(box()).toHaveDisplayValue('buttermilk');
  type('buttermil');
  expect(box()).toHaveDisplayValue('buttermil');
});
