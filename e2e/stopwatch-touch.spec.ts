import { elapsed, openWithClockHeld, planGroup } from './stopwatch-steps';
import { choose, control, expect, press, test } from './support/app';
import { land, pointOf, tap } from './support/touch';

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => openWithClockHeld(page));

const rows = (page) => page.getByTestId(/^lap-\d/);

async function holdFor(page, target, ms) {
  const finger = await land(page, target);
  await page.clock.fastForward(ms);
  await finger.lift();
}

test('the big display follows each finger, locks, and stops on a hold', async ({ page }) => {
  const middle = { x: 180, y: 250 };
  await tap(page, control(page, 'Start'));
  await press(page, 'Big display');
  await expect(control(page, 'Lock')).toBeVisible();
  const grip = await land(page, { x: 8, y: 560 });
  await page.clock.fastForward(2000);
  for (let bounce = 0; bounce < 2; bounce += 1) await holdFor(page, middle, 100);
  await grip.lift();
  await page.clock.fastForward(800);
  await (await land(page, middle)).cancel();

  await tap(page, control(page, 'Lock'));
  await tap(page, middle);
  await holdFor(page, control(page, 'Hold to unlock'), 1000);
  await expect(control(page, 'Lock')).toBeVisible();

  await holdFor(page, control(page, 'Hold to stop'), 100);
  await page.clock.fastForward(900);
  await holdFor(page, control(page, 'Hold to stop'), 700);
  await expect(elapsed(page)).toHaveText('00:05.00');
  await expect(control(page, 'Undo stop')).toBeVisible();
  await press(page, 'Close big display');
  await expect(rows(page)).toHaveText([/00:04\.00/, /00:02\.00/]);
});

test('two people are tapped at once, and a scroll records nothing', async ({ page }) => {
  await planGroup(page, 12);
  await tap(page, control(page, 'Start'));
  const person = (number) => page.getByTestId(`person-${number}`);
  await expect(async () => {
    // The grid hears of its size through a timeout, which the held clock would keep back.
    await page.clock.runFor(0);
    await expect(person(6)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 15_000 });
  const points = [await pointOf(person(1)), await pointOf(person(2))];
  await page.clock.fastForward(30_000);
  const fingers = [await land(page, points[0]), await land(page, points[1])];
  for (const finger of fingers) await finger.lift();
  for (const number of [1, 2]) await expect(person(number)).toContainText('Last 00:30.00');

  const scroll = await land(page, person(5));
  for (const dy of [-20, -80, -150]) await scroll.move(0, dy);
  await scroll.lift();
  await expect(person(7)).toBeInViewport();
  await expect(page.getByText(/^Last/)).toHaveCount(2);
});

test('Finisher takes every tap, and no key stops the run', async ({ page }) => {
  await choose(page, 'Finish line');
  await tap(page, control(page, 'Start'));
  await page.clock.fastForward(5000);
  await tap(page, control(page, 'Finisher'), { times: 3, gapMs: 30 });
  await page.keyboard.press('Space');
  await page.keyboard.press('PageDown');
  await expect(rows(page)).toHaveCount(4);
  await expect(control(page, 'Hold to stop')).toBeVisible();
});
