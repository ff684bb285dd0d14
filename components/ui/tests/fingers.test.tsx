import { act, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { activate, control, doubleTap, hasControl, press, wait } from '@/test/support/app';
import { setKeyboardHeight } from '@/test/support/native/interface';
import { land } from '@/test/support/touch';
import { Button } from '../button';
import { ConfirmDialog } from '../confirm-dialog';
import { OverlayHost } from '../overlay';
import { showToast } from '../toast';
import { ToastHost } from '../toast-host';
import { Switch } from '../toggle';

let done;

function Controls() {
  const [asking, setAsking] = useState(false);
  const [on, setOn] = useState(false);
  const logging = (label) => ({ label, onPress: () => done.push(label) });
  return (
    <OverlayHost>
      <Button {...logging('Add')} />
      <Button {...logging('Delete')} />
      <Button {...logging('7')} repeatable />
      <Button label="Lap" repeatable onPress={() => {}} onPressIn={() => done.push('Lap')} />
      <Switch label="Sound" value={on} onChange={setOn} />
      <Button label="Ask" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title="Sure?"
          message="It cannot be undone."
          confirmLabel="Erase"
          onConfirm={() => done.push('Erase')}
          onClose={() => setAsking(false)}
        />
      )}
    </OverlayHost>
  );
}

beforeEach(() => {
  done = [];
  render(
    <>
      <Controls />
      <ToastHost />
    </>,
  );
});

test.each([
  ['Add', 'Add', ['Add']],
  ['Add', 'Delete', ['Add']],
  ['Add', '7', ['Add']],
  ['Add', 'Lap', ['Add']],
  ['7', 'Delete', ['7']],
  ['7', '7', ['7', '7']],
  ['Lap', 'Lap', ['Lap', 'Lap']],
])('a double tap on %s, then %s, does %j', async (first, second, expected) => {
  await doubleTap(first, second);
  expect(done).toEqual(expected);
});

test.each([
  [340, 24, 1],
  [360, 0, 2],
  [10, 25, 2],
])('a tap %i ms later and %i away makes %i', async (ms, distance, presses) => {
  land(control('Add'), { x: 100, y: 100 }).lift();
  await wait(ms);
  land(control('Add'), { x: 100, y: 100 + distance }).lift();
  expect(done).toHaveLength(presses);
});

test('a second tap is judged by when it landed, however late it is heard or lifted', async () => {
  land(control('Add'), { x: 100, y: 100 }).lift();
  await wait(900);
  land(control('Delete'), { x: 100, y: 100, lateMs: 800 }).lift();
  expect(done).toEqual(['Add']);
});

test('a touch that slides off or is cancelled is no press, and does not block the next', () => {
  const spot = { x: 100, y: 300 };
  const finger = land(control('Delete'), spot);
  finger.slideOff();
  finger.lift();
  land(control('Delete'), spot).cancel();
  land(control('Add'), spot).lift();
  expect(done).toEqual(['Add']);
});

test('a double tap flips a switch once', async () => {
  await doubleTap(control('Sound', 'switch'));
  expect(control('Sound', 'switch')).toBeChecked();
});

test('a second tap on the backdrop leaves the dialog open, and a later one closes it', async () => {
  await doubleTap('Ask', 'Dismiss');
  expect(hasControl('Cancel')).toBe(true);
  await press('Dismiss');
  expect(hasControl('Cancel')).toBe(false);
});

test('the tapped spot is covered for as long as a second tap could come', async () => {
  land(control('Add'), { x: 100, y: 300 }).lift();
  await wait(340);
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 100, top: 300, width: 48 });
  await wait(20);
  await press('7');
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test('a destructive button ignores its first 0.6 s', async () => {
  await press('Ask');
  await wait(590);
  land(control('Erase')).lift();
  expect(done).toEqual([]);
  await wait(20);
  land(control('Erase')).lift();
  expect(done).toEqual(['Erase']);
});

test('a screen reader’s presses are never dropped', async () => {
  await press('Add');
  for (const name of ['Add', 'Add', 'Ask', 'Erase']) await activate(name);
  expect(done).toEqual(['Add', 'Add', 'Add', 'Erase']);
});

describe('toasts', () => {
  const deleted = (name) => act(() => showToast(name, () => done.push(name)));
  const toasts = () => screen.queryAllByTestId('toast');
  const undoOf = (name) =>
    within(toasts().find((toast) => within(toast).queryByText(name))).getByRole('button');
  const stack = () => screen.getByTestId('toastAnimatedContainer');

  test('each Undo lives its own five seconds, whatever follows it', async () => {
    deleted('Milk');
    await wait(2000);
    deleted('Eggs');
    act(() => showToast('Copied'));
    expect(toasts()).toHaveLength(3);
    await wait(2900);
    await press(undoOf('Milk'));
    expect(done).toEqual(['Milk']);
    await wait(2000);
    expect(undoOf('Eggs')).toBeOnTheScreen();
    await wait(200);
    expect(toasts()).toEqual([]);
  });

  test('an Undo fired twice in one tick runs once', () => {
    deleted('Milk');
    const { onAccessibilityTap } = undoOf('Milk').props;
    act(() => {
      onAccessibilityTap();
      onAccessibilityTap();
    });
    expect(done).toEqual(['Milk']);
  });

  test('more deletions than the stack shows can all be undone', async () => {
    const names = ['A', 'B', 'C', 'D', 'E'];
    names.forEach(deleted);
    expect(toasts()).toHaveLength(3);
    for (const name of names.toReversed()) await press(undoOf(name));
    expect(done).toEqual(names.toReversed());
  });

  test('they stand above the keyboard, and at the top while a panel is open', async () => {
    deleted('Milk');
    act(() => setKeyboardHeight(400));
    await wait(100);
    expect(screen.UNSAFE_getByProps({ position: 'bottom' }).props.bottomOffset).toBeGreaterThan(
      400,
    );
    await press('Ask');
    expect(stack()).toHaveStyle({ top: 0 });
  });
});
