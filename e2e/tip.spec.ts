import { choose, control, expect, field, press, reload, result, test } from './support/app';
import { setTextScale } from './support/look';
import { pointOf, tap } from './support/touch';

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

test.describe('by touch', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

  for (const textScale of [1, 2]) {
    test(`the People stepper stays under the thumb, text × ${textScale}`, async ({ page }) => {
      await setTextScale(page, textScale);
      await page.goto('/tip');
      // A phone does not scroll by itself to hide a shift, as a browser does.
      await page.addStyleTag({ content: '* { overflow-anchor: none }' });
      await field(page, 'People').fill('1');
      await field(page, 'Bill').fill('857.40');
      const more = control(page, 'Increase people');
      for (const rounding of ['None', 'Each']) {
        await choose(page, rounding);
        if (rounding === 'Each') await choose(page, '10');
        await field(page, 'People').fill('1');
        const spot = await pointOf(more);
        const box = await more.boundingBox();
        for (let people = 2; people <= 14; people += 1) {
          await tap(page, spot);
          await expect(field(page, 'People')).toHaveValue(String(people));
          expect(await more.boundingBox()).toEqual(box);
        }
      }
    });
  }

  test('typing replaces a kept number', async ({ page }) => {
    await page.goto('/tip');
    await field(page, 'Bill').fill('87.40');
    await reload(page);
    await tap(page, field(page, 'Bill'));
    await page.keyboard.type('25');
    await expect(field(page, 'Bill')).toHaveValue('25');
    await reload(page);
    await field(page, 'Bill').click();
    await page.keyboard.type('60');
    await expect(field(page, 'Bill')).toHaveValue('60');
  });
});
