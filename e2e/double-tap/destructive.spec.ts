import { destructivePaths } from './destructive';
import { busyDatabase, expectSameAsOneTap, test } from './trial';

for (const path of destructivePaths) {
  const title = path.map((step) => step.source?.replace(/[$^]/g, '') ?? step).join(' › ');
  test(`a double tap on ${title} stores what one tap does`, async ({ page }) => {
    await expectSameAsOneTap(page, await busyDatabase(page), path);
  });
}
