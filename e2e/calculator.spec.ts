import { control, expect, press, reload, result, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

const expression = (page) => page.getByTestId('expression');

async function open(page) {
  await page.goto('/calculator');
  await expect(result(page)).toHaveText('0');
}

test('a hardware keyboard works, and Enter does not repeat a key that was clicked', async ({
  page,
}) => {
  await open(page);
  await page.keyboard.type('1/7*7-1=');
  await expect(expression(page)).toHaveText('1 ÷ 7 × 7 − 1 =');
  await expect(result(page)).toHaveText('0');

  await page.keyboard.type('0,5+0.25n+99');
  await page.keyboard.press('Backspace');
  await press(page, '5');
  await page.keyboard.press('Enter');
  await expect(expression(page)).toHaveText('0.5 + −0.25 + 95 =');
  await expect(result(page)).toHaveText('95.25');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(expression(page)).toHaveText('6');
  await page.keyboard.press('Escape');
  await expect(expression(page)).toBeEmpty();
});

test('history survives a reload, holds the keyboard while open, and a tap reuses an answer', async ({
  page,
}) => {
  await open(page);
  await page.keyboard.type('1/3=');
  await reload(page);
  await press(page, '6');
  await press(page, 'Times');
  await press(page, 'History');
  await expect(control(page, 'History', 'dialog')).toBeVisible();
  await page.keyboard.type('9');
  await page.keyboard.press('Escape');
  await expect(expression(page)).toHaveText('6 ×');

  await press(page, 'History');
  await press(page, '1 ÷ 3 =, 0.333333333333');
  await expect(result(page)).toHaveText('2');
});

for (const [width, height, textScale] of [
  [320, 568, 1],
  [320, 568, 2],
  [568, 320, 1],
  [568, 320, 2],
  [844, 390, 1],
]) {
  test(`every key and the result are in sight at ${width} × ${height}, text × ${textScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await open(page);
    await page.keyboard.type(`${'123456789*'.repeat(8)}7n=`);
    await expect(result(page)).toHaveText(/^−3\.\d+e65$/);
    await expect(result(page)).toBeInViewport({ ratio: 1 });
    for (const button of await page.getByRole('button').all())
      await expect(button).toBeInViewport({ ratio: 0.99 });
    await expectSoundLook(page);

    await press(page, 'History');
    await expect(control(page, 'History', 'dialog')).toBeVisible();
    await expectSoundLook(page);
  });
}
