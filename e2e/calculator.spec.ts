import { control, expect, press, reload, result, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';
import { land, pointOf, tap } from './support/touch';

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
  await expect(expression(page)).toHaveText('1 ÷ 3 =');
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

test('a paste is read as a sum, and keys that are none get a message', async ({ page }) => {
  await open(page);
  await page.evaluate(() => navigator.clipboard.writeText('$12.5*4'));
  await page.keyboard.press('Control+v');
  await expect(result(page)).toHaveText('50');
  await page.keyboard.type('=3,000*4');
  await expect(result(page)).toHaveText('12,000');
  await page.keyboard.type('=(2+3)*4');
  await expect(result(page)).toHaveText('Cannot use “(” here');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('two thumbs lose no key, whichever lifts first', async ({ page }) => {
    await open(page);
    const [one, two, three] = [
      await pointOf(control(page, '1')),
      await pointOf(control(page, '2')),
      await pointOf(control(page, '3')),
    ];
    await tap(page, one, { times: 3, gapMs: 60 });
    let down = await land(page, two);
    for (const key of [three, one, two]) {
      const next = await land(page, key);
      await down.lift();
      down = next;
    }
    await (await land(page, three)).lift();
    await down.lift();
    await tap(page, one);
    await expect(expression(page)).toHaveText('111,231,231');
  });
});
