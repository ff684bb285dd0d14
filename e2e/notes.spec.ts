import { expect, field, press, reload, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

test('a note saves as it is typed, survives a reload, and can be deleted and brought back', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'Notes');
  await press(page, 'New note');
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type('Gate code\n4711');
  await page.waitForTimeout(500);
  await reload(page);
  await expect(field(page, 'Note')).toHaveValue('Gate code\n4711');

  await page.goto('/notes');
  await page.getByTestId('note').click();
  await press(page, 'Delete note');
  await expect(page.getByText('No notes')).toBeVisible();
  await press(page, 'Undo');
  await reload(page);
  await expect(page.getByTestId('note')).toContainText('Gate code');
});

test('the browser’s Back saves a note at once, and discards an empty one', async ({ page }) => {
  await page.goto('/notes');
  for (const body of ['Kept', '  ']) {
    await press(page, 'New note');
    await field(page, 'Note').fill(body);
    await page.goBack();
  }
  await reload(page);
  await expect(page.getByTestId('note')).toHaveText([/^Kept/]);
});

test('a paste past the limit is refused in words, and large text looks sound', async ({ page }) => {
  const body = 'Ask the vet about the new food and the date of the next visit';
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await page.goto('/notes');
  await press(page, 'New note');
  await field(page, 'Note').fill(body);
  await page.keyboard.insertText('x'.repeat(200_000));
  await expect(page.getByText(/^A note holds up to 200,000/).first()).toBeVisible();
  await expect(field(page, 'Note')).toHaveValue(body);
  await expectSoundLook(page);
  await press(page, 'Back');
  await expect(page.getByTestId('note')).toContainText(body);
  await expectSoundLook(page);
});
