import { sampleDatabase } from '../bench/sample-data';
import { readStoredDatabase, storeDatabase } from '../scripts/browser-database';
import { expect, press, test } from './support/app';

test('acceptance 12: erase all data leaves no trace in the file', async ({ page }) => {
  await storeDatabase(page, await sampleDatabase('small'));
  await page.goto('/lists');
  await expect(page.getByText('Errands 1')).toBeVisible();
  await press(page, 'Settings', 'tab');
  await press(page, 'Erase all data');
  await press(page, 'Erase');
  await expect(page.getByTestId('toast')).toHaveText('All data erased');
  await press(page, 'Lists', 'tab');
  await expect(page.getByText('Errands 1')).toHaveCount(0);

  const file = await readStoredDatabase(page);
  expect(
    ['Errands', 'Item 1', 'Memo', 'Event 1', 'sum-1', 'Choice'].filter((text) =>
      file.includes(text),
    ),
  ).toEqual([]);
});
