import { destructivePaths } from './destructive';
import { busyDatabase, expectSameAsOneTap, test } from './trial';

for (const path of destructivePaths) {
  const title = path
    .map((step) => step.source?.replace(/[$^]/g, '') ?? step.name ?? step)
    .join(' › ');
  test(`a double tap on ${title} stores what one tap does`, async ({ page }) => {
    await expectSameAsOneTap(page, await busyDatabase(page), path);
  });
}

test('a double tap on a list’s 11th row does not fall on Move up, on a tall phone', async ({
  page,
}) => {
  const path = ['lists', /^Errands 1,/, /^Edit Item 11$/];
  await expectSameAsOneTap(page, await busyDatabase(page), path, [{ width: 390, height: 844 }]);
});
