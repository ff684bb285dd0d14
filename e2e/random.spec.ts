import { control, expect, field, press, reload, result, test } from './support/app';
import { expectSoundLook } from './support/look';
import { expectSoundLookWhenFull } from './support/look-when-full';

/** Presses Pick, and returns every text and transform that the card had in the next second. */
async function watchPick(page) {
  await field(page, 'Options').fill('Tea\nCoffee\nJuice');
  await page.evaluate(() => {
    const reel = document.querySelector('[data-testid=reel]');
    window.seen = [];
    new MutationObserver(() =>
      window.seen.push({
        text: reel.querySelector('[data-testid=result]').textContent,
        squashed: new DOMMatrix(reel.style.transform).d < 1,
      }),
    ).observe(reel, { subtree: true, childList: true, characterData: true, attributes: true });
  });
  await press(page, 'Pick');
  await page.waitForTimeout(1000);
  return page.evaluate(() => window.seen);
}

test('the spin shows only the recorded pick, which history keeps', async ({ page }) => {
  await page.goto('/random');
  const seen = await watchPick(page);
  const pick = await result(page).textContent();
  expect(['Tea', 'Coffee', 'Juice']).toContain(pick);
  expect(new Set(seen.filter((it) => it.squashed).map((it) => it.text))).toEqual(new Set([pick]));

  await reload(page);
  await press(page, 'History');
  await expect(page.getByTestId('past-pick')).toContainText([pick]);
});

test('Reduce Motion gives the pick with no spin', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/random');
  const seen = await watchPick(page);
  expect(seen.at(-1).text).toMatch(/Tea|Coffee|Juice/);
  expect(seen.filter((it) => it.squashed)).toEqual([]);
});

test('the picker has a sound look with a pick, a range and its history', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expectSoundLookWhenFull(page, '/random', async () => {
    await press(page, 'List', 'tab');
    await field(page, 'Options').fill('Walk to the old mill and back by the river\n'.repeat(2));
    await press(page, 'Pick');
    await expectSoundLook(page);
    await press(page, 'Range', 'tab');
    await field(page, 'Minimum').fill('-999999999999999');
    for (let pick = 0; pick < 14; pick += 1) await press(page, 'Pick');
    await expectSoundLook(page);
    await press(page, 'History');
    await expect(page.getByTestId('past-pick').first()).toBeVisible();
  });
});

test('Pick stays in sight and in place, whatever it answers', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/random');
  await expect(control(page, 'Pick')).toBeInViewport({ ratio: 1 });
  const place = await control(page, 'Pick').boundingBox();
  for (const options of ['Tea', 'Tea\nCoffee', `${'A long walk. '.repeat(30)}\n`.repeat(2)]) {
    await field(page, 'Options').fill(options);
    await press(page, 'Pick');
    await expect.poll(() => control(page, 'Pick').boundingBox()).toEqual(place);
  }
});
