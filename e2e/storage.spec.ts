import { buildDatabase, readStoredDatabase, storeDatabase } from '../scripts/browser-database';
import { control, expect, press, test } from './support/app';
import { expectSoundLook } from './support/look';

test('a second tab says why it cannot open, and works once the first is closed', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(control(page, 'Stopwatch')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Everyday is open in another tab')).toBeVisible();
  await expectSoundLook(second);
  await page.close();
  await press(second, 'Reload');
  await expect(control(second, 'Stopwatch')).toBeVisible();
});

const unusable = {
  newer: {
    message: 'Update the app to open your data',
    file: () => buildDatabase('PRAGMA user_version = 99'),
  },
  damaged: {
    message: "Couldn't open your data",
    file: async () => (await buildDatabase('')).fill('!', 100, 400),
  },
};

for (const [kind, { message, file }] of Object.entries(unusable)) {
  test(`a ${kind} database gets a clear screen, and not one byte changes`, async ({ page }) => {
    const bytes = await file();
    await storeDatabase(page, bytes);
    await page.goto('/');
    await expect(page.getByText(message)).toBeVisible();
    expect((await readStoredDatabase(page)).equals(bytes)).toBe(true);
  });
}
