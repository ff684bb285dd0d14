import { choose, control, expect, field, press, reload, result, test } from './support/app';
import { expectSoundLook } from './support/look';
import { hold, tap } from './support/touch';

const favourites = (page) => page.getByTestId('section-Favourites').getByRole('button');

test('a long press makes a favourite without opening the tool, and it is kept', async ({
  page,
}) => {
  await page.goto('/');
  await control(page, 'Tip & split').click({ delay: 1200 });
  await expect(favourites(page)).toHaveAccessibleName('Tip & split, favourite');
  await expect(page).toHaveURL('/');
  await reload(page);
  await favourites(page).click({ delay: 1200 });
  await expect(favourites(page)).toHaveCount(0);
  await expect(page).toHaveURL('/');
});

test('search reflows the tiles and leaves them usable', async ({ page }) => {
  await page.goto('/');
  await field(page, 'Search tools').fill('zzz');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await expectSoundLook(page);
  await field(page, 'Search tools').fill(' Láps ');
  await press(page, 'Stopwatch');
  await expect(page).toHaveURL('/stopwatch');
});

test('the keyboard alone reaches a tool, with a visible focus, and a dialog holds and returns it', async ({
  page,
}) => {
  await page.goto('/');
  await field(page, 'Search tools').fill('bill');
  await page.keyboard.press('Tab');
  const tile = control(page, 'Tip & split');
  for (
    let tabs = 0;
    tabs < 3 && !(await tile.evaluate((element) => element === document.activeElement));
    tabs += 1
  ) {
    await page.keyboard.press('Tab');
  }
  await expect(tile).toHaveCSS('outline-width', '3px');
  await page.keyboard.press('Enter');
  await control(page, '20%', 'radio').press('Space');
  await expect(control(page, '20%', 'radio')).toBeChecked();

  await page.goto('/settings');
  await control(page, 'Erase all data').press('Enter');
  await expectSoundLook(page);
  await page.keyboard.press('Tab');
  await expect(control(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(control(page, 'Erase all data')).toBeFocused();
});

test('a chosen theme is the first thing drawn, and System follows the device at once', async ({
  page,
}) => {
  const heading = control(page, 'Your data', 'heading');
  await page.goto('/settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(heading).toHaveCSS('color', 'rgb(20, 18, 31)');

  await choose(page, 'Dark');
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const first = document.querySelector('h2');
      window.firstDrawn ??= first
        ? {
            colour: getComputedStyle(first).color,
            fonts: [...document.fonts].map((face) => face.status),
          }
        : undefined;
    }).observe(document, { childList: true, subtree: true });
  });
  await reload(page);
  await expect(heading).toBeVisible();
  expect(await page.evaluate(() => window.firstDrawn)).toEqual({
    colour: 'rgb(255, 255, 255)',
    fonts: Array(4).fill('loaded'),
  });
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a tile sinks into its shadow with motion set to ${reducedMotion}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    await page.goto('/');
    const face = control(page, 'Tip & split').locator('> :last-child');
    const sunk = () =>
      face.evaluate((element) => new DOMMatrix(getComputedStyle(element).transform).e);
    await face.hover();
    await page.clock.pauseAt(Date.now() + 30_000);
    await page.mouse.down();
    await page.waitForTimeout(300);
    await page.clock.runFor(32);
    await expect.poll(sunk).toBeGreaterThan(0);
    expect((await sunk()) > 3.9).toBe(reducedMotion === 'reduce');
    await page.clock.runFor(150);
    await expect.poll(sunk).toBeCloseTo(4, 1);
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

  test('a fresh install shows three hues and the whole Stopwatch tile', async ({ page }) => {
    await page.goto('/');
    for (const title of ['Discount', 'Time zones', 'Stopwatch'])
      await expect(control(page, title)).toBeInViewport({ ratio: 1 });
    await hold(page, control(page, 'Stopwatch'), 1200);
    await expect(favourites(page)).toHaveAccessibleName('Stopwatch, favourite');
    await expect(page).toHaveURL('/');
    await tap(page, control(page, 'Discount'));
    await expect(page).toHaveURL('/discount');
  });

  test('two strips leave the calculator its answer and keys, and Switch tool keeps the sum', async ({
    page,
  }) => {
    await page.goto('/stopwatch');
    await press(page, 'Start');
    await press(page, 'Back');
    await field(page, 'Search tools').fill('10 min');
    await press(page, 'Start timer');
    await press(page, 'Back');
    await field(page, 'Search tools').fill('12*7.5');
    await expect(result(page)).toHaveText('90');
    await expectSoundLook(page);
    await field(page, 'Search tools').press('Enter');
    await expect(page).toHaveURL('/calculator');

    const strips = page.getByRole('button', { name: /^Open (stopwatch|kitchen timer)/ });
    await expect(strips).toHaveCount(2);
    const strip = await strips.last().boundingBox();
    const answer = await result(page).boundingBox();
    expect(answer.y).toBeGreaterThan(strip.y + strip.height);
    expect(answer.y + answer.height).toBeLessThan((await control(page, 'Clear').boundingBox()).y);
    await expect(control(page, 'Equals')).toBeInViewport({ ratio: 1 });
    await expectSoundLook(page);

    await press(page, 'Switch tool');
    await expectSoundLook(page);
    await press(page, 'Stopwatch');
    await press(page, 'Switch tool');
    await press(page, 'Calculator');
    await expect(result(page)).toHaveText('90');
    await page.goBack();
    await expect(page).toHaveURL('/');
    await expect(field(page, 'Search tools')).toBeVisible();
  });
});

test('a wide window sets the groups side by side', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await page.goto('/');
  const left = await page.getByTestId('section-Calculators').boundingBox();
  const right = await page.getByTestId('section-Lists').boundingBox();
  expect(right.y).toBe(left.y);
  expect(right.x).toBeGreaterThan(left.x + left.width);
});
