import { choose, expect, field, press, result, test } from './support/app';

test('acceptance 1: tip and split', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Tip & split');
  await field(page, 'Bill').fill('100');
  await choose(page, '15%');
  await field(page, 'People').fill('4');
  await choose(page, 'Each');
  await choose(page, '1');
  await expect(result(page)).toHaveText('29.00');
  await expect(page.getByTestId('detail-Total')).toContainText('116.00');

  await press(page, 'Copy');
  await expect(page.getByTestId('toast')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('29.00');
});
