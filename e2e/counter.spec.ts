import { expect, field, result, test } from './support/app';
import { expectSoundLookWhenFull } from './support/look-when-full';

test('the counter follows keys in a long text, and has a sound look', async ({ page }) => {
  await expectSoundLookWhenFull(page, '/counter', async () => {
    await field(page, 'Text').fill('word '.repeat(20_000));
    await page.keyboard.insertText('👨‍👩‍👧‍👦');
    await page.keyboard.press('Enter');
    await expect(result(page)).toHaveText('100,002');
    await expect(page.getByTestId('detail-Words')).toContainText('20,001');
    await expect(page.getByTestId('detail-Lines')).toHaveText('Lines2');
  });
});
