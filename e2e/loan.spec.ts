import { expect, field, press, result, test } from './support/app';
import { expectSoundLook } from './support/look';

test('acceptance 10: loan', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Loan');
  await field(page, 'Principal').fill('10,000');
  await field(page, 'Annual rate').fill('0');
  await field(page, 'Term').fill('10');
  await expect(result(page)).toHaveText('1,000.00');
  await expect(page.getByTestId('detail-Total interest')).toHaveText('Total interest0.00');
  await expectSoundLook(page);
});
