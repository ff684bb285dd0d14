import { expect, field, press, test } from './support/app';
import { expectSoundLookWhenFull } from './support/look-when-full';

test('copies the whole of a long text, with the key just typed', async ({ page }) => {
  await page.goto('/case');
  await field(page, 'Text').fill('café noir '.repeat(10_000));
  await page.keyboard.type('end');
  await expect(page.getByText('Previews are shortened')).toBeVisible();
  await press(page, 'Copy snake_case');
  await expect(page.getByTestId('toast')).toHaveText('Copied');
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toBe(`${'café_noir_'.repeat(10_000)}end`);
});

test('the case converter has a sound look when full', async ({ page }) => {
  await expectSoundLookWhenFull(page, '/case', async () => {
    await field(page, 'Text').fill("it's a fine day. ".repeat(20));
    await expect(page.getByTestId('form-Title')).toContainText("It's A Fine Day.");
  });
});
