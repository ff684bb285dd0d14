import { expect, press, test } from './support/app';

test('Copy does not claim success when the browser refuses the clipboard', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.clipboard.writeText = () => Promise.reject(new DOMException('No', 'NotAllowedError'));
  });
  await page.goto('/password');
  await press(page, 'Copy');
  await expect(page.getByTestId('toast')).toHaveText("Couldn't copy");
});
