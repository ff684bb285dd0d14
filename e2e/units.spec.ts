import { control, expect, field, press, result, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

test('acceptance 2: temperature', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Units');
  await press(page, 'Temperature', 'tab');
  await field(page, 'Value').fill('100');
  await expect(result(page)).toHaveText('212');
  await field(page, 'Value').fill('−300');
  await expect(page.getByText('That is below absolute zero (−273.15 °C)').first()).toBeVisible();
  await expect(result(page)).toHaveText('');
  await expectSoundLook(page);
});

test('the longest names and numbers fit a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await page.goto('/units');
  await press(page, 'Volume', 'tab');
  await control(page, 'From', 'combobox').selectOption({ label: 'metric tablespoon (tbsp)' });
  await control(page, 'To', 'combobox').selectOption({ label: 'metric teaspoon (tsp)' });
  await field(page, 'Value').fill('111111111111111');
  await press(page, 'Show all');
  await expect(result(page)).toHaveText('333,333,333,333,333');
  await expect(page.getByTestId('unit-millilitre')).toContainText('1,666,666,666,666,665');
  await expectSoundLook(page);
});

test('a fraction is typed with its key, and Show all opens in sight', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/units');
  await field(page, 'Value').fill('1');
  for (const digit of '12') {
    await press(page, 'Fraction bar');
    await page.keyboard.type(digit);
  }
  await expect(field(page, 'Value')).toHaveValue('1 1/2');
  await press(page, 'Show all');
  await expect(page.getByTestId('unit-inch')).toBeInViewport();
});
