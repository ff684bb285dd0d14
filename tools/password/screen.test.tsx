import { fireEvent, screen } from '@testing-library/react-native';
import {
  announcements,
  control,
  detail,
  field,
  hasControl,
  openApp,
  press,
  restartApp,
  result,
  type,
  wait,
} from '@/test/support/app';
import { feedback } from '@/test/support/native/feedback';
import { disk } from '@/test/support/native/sqlite';
import { system } from '@/test/support/native/system';

const characters = () => result().findAllByType('Text');
const password = () =>
  characters()
    .map(({ props }) => props.children)
    .join('');

async function untick(...labels) {
  for (const label of labels) await press(label, 'checkbox');
}

test('acceptance 11: length 8 with symbols only gives 8 symbols, and nothing is stored', async () => {
  await openApp();
  await press('Password');
  const first = password();
  await type('Length', '8');
  await untick('Upper case', 'Lower case', 'Digits');
  const symbols = password();
  expect(symbols).toMatch(/^[^A-Za-z\d\s]{8}$/);
  expect(detail('Strength')).toHaveTextContent('Weak');

  await press('Copy');
  expect(feedback.clipboard).toEqual([symbols]);
  await wait(5000);
  expect(announcements()).toEqual(['Copied']);
  await press('Back');

  expect(disk.rows('SELECT id FROM historyEntries UNION SELECT id FROM pickerEntries')).toEqual([]);
  const bytes = disk.bytes();
  // The tool's id is stored, which shows that these are the bytes the app wrote.
  expect(bytes.includes('password')).toBe(true);
  expect([first, symbols].filter((secret) => bytes.includes(secret))).toEqual([]);
});

test('Regenerate and each change of choice give a new password, and nothing else does', async () => {
  await openApp('password');
  const seen = [password()];
  expect(seen[0]).toHaveLength(16);
  await press('Add to favourites');
  await type('Length', '16 ');
  expect(password()).toBe(seen[0]);

  for (const [name, role] of [
    ['Regenerate'],
    ['Regenerate'],
    ['Avoid look-alikes', 'switch'],
    ['Avoid look-alikes', 'switch'],
    ['Increase length'],
  ]) {
    await press(name, role);
    expect(seen).not.toContain(password());
    seen.push(password());
  }
  expect(password()).toHaveLength(17);
});

test('with no set or a bad length there is a message and no password', async () => {
  await openApp('password');
  await untick('Upper case', 'Lower case', 'Digits', 'Symbols');
  expect(screen.getByText('Choose at least one set')).toBeOnTheScreen();
  expect(password()).toBe('');
  expect(control('Regenerate')).toBeDisabled();

  await press('Digits', 'checkbox');
  expect(password()).toMatch(/^\d{16}$/);
  for (const length of ['7', '65', '8.5', '']) {
    await type('Length', length);
    fireEvent(field('Length'), 'blur');
    expect(screen.getByText('Enter a whole number from 8 to 64')).toBeOnTheScreen();
    expect(hasControl('Copy')).toBe(false);
  }
});

test('a password is monospaced and copied privately, and only its choices outlast a restart', async () => {
  system.installed = true;
  await openApp('password');
  await type('Length', '64');
  await untick('Symbols');
  const first = password();
  expect(characters()[0]).toHaveStyle({ fontFamily: 'JetBrainsMono_700Bold' });
  await press('Copy');
  expect(JSON.stringify(system.privateCopies)).toContain(first);

  await restartApp('password');
  expect(password()).toMatch(/^[A-Za-z\d]{64}$/);
  expect(password()).not.toBe(first);
});
