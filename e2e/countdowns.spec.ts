import { choose, expect, field, press, reload, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

async function fillNew(page, title, date) {
  await press(page, 'Add countdown');
  await field(page, 'Title').fill(title);
  await field(page, 'Date').fill(date);
}

test('acceptance 12: countdowns outlive a reload, and not Erase all data', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-06T12:00Z');
  await page.goto('/countdowns');
  await fillNew(page, 'Rome', '30 Feb 2027');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('February 2027 has only 28 days');
  await field(page, 'Date').fill('2027-03-01');
  await press(page, 'Save');
  await fillNew(page, 'Mum', '29 Feb 1960');
  await press(page, 'Repeats yearly', 'switch');
  await press(page, 'Save');
  await reload(page);
  await expect(page.getByTestId('countdown')).toHaveText([/Mum.*53 days/, /Rome.*54 days/]);

  await page.goto('/settings');
  await press(page, 'Erase all data');
  await press(page, 'Erase');
  await expect(page.getByTestId('toast')).toHaveText('All data erased');
  await page.goto('/countdowns');
  await expect(page.getByText('No countdowns yet')).toBeVisible();
});

for (const { colorScheme, width, textScale } of [
  { colorScheme: 'light', width: 390, textScale: 1 },
  { colorScheme: 'dark', width: 320, textScale: 2 },
]) {
  test(`the list and form look sound: ${colorScheme}, ${width} wide`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 700 });
    await setTextScale(page, textScale);
    await page.goto('/countdowns');
    await fillNew(page, 'The long weekend when we all met in the mountains', '01/02/1999');
    await choose(page, 'Trip');
    await expectSoundLook(page);
    await press(page, 'Save');
    await expect(page.getByTestId('countdown')).toContainText('days ago');
    await expectSoundLook(page);
  });
}
