import { readFileSync } from 'node:fs';
import { elapsed, fromMenu, openWithClockHeld, planGroup, runLaps } from './stopwatch-steps';
import { choose, control, expect, field, press, reload, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

test('acceptance 6: laps', async ({ page }) => {
  await openWithClockHeld(page);
  await runLaps(page, [10_000, 15_000, 12_000]);
  await expect(page.getByTestId(/^lap-\d/)).toHaveText([
    /00:12\.00.*00:37\.00/,
    /00:15\.00.*Slowest/,
    /00:10\.00.*Fastest/,
  ]);
});

test('the dial turns while the watch runs, and stands at its share of the previous lap', async ({
  page,
}) => {
  const hand = () =>
    page.getByTestId('dial').evaluate((dial) => {
      const turn = dial.getAnimations({ subtree: true }).at(-1);
      const { a, b } = new DOMMatrix(getComputedStyle(turn.effect.target).transform);
      return { state: turn.playState, degrees: Math.round((Math.atan2(b, a) * 180) / Math.PI) };
    });
  await openWithClockHeld(page);
  await runLaps(page, [40_000]);
  await expect.poll(hand).toMatchObject({ state: 'running' });
  await page.clock.fastForward(50_000);
  await press(page, 'Stop');
  await expect.poll(hand).toEqual({ state: 'paused', degrees: 90 });
});

test('a running watch and its laps survive a reload, and a clock set back does not move it', async ({
  page,
}) => {
  await openWithClockHeld(page);
  await runLaps(page, [10_000]);
  await page.clock.setSystemTime('2027-01-06T08:00:00Z');
  await page.clock.runFor(2000);
  await press(page, 'Stop');
  await expect(elapsed(page)).toHaveText('00:12.00');
  await press(page, 'Undo stop');

  await page.waitForTimeout(700);
  await page.goto('/metadata.json');
  await page.clock.fastForward(20_000);
  await page.clock.resume();
  await page.goto('/stopwatch');
  await expect(page.getByTestId('lap-1')).toContainText('00:10.00');
  await expect(control(page, 'Stop')).toBeVisible();
  await expect(elapsed(page)).toHaveText(/^00:[345]\d\.\d\d$/);
});

test('a computer that sleeps with the tab in front loses no time', async ({ page }) => {
  await openWithClockHeld(page);
  await press(page, 'Start');
  await page.clock.setSystemTime('2027-01-06T13:30:00Z');
  await page.clock.runFor(2000);
  await expect(elapsed(page)).toHaveText(/^30:0[12]/);
});

test('five laps fit a small phone, and two panes its side', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openWithClockHeld(page);
  await runLaps(page, [1000, 2000, 3000, 4000, 5000]);
  const first = page.getByTestId('lap-1');
  await expect(first).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 640, height: 360 });
  await expect.poll(async () => (await first.boundingBox())?.x).toBeGreaterThan(320);
  await expect(control(page, 'Lap')).toBeInViewport({ ratio: 1 });
});

test('Space starts and stops and L laps, except while typing', async ({ page }) => {
  await openWithClockHeld(page);
  await page.keyboard.press('Space');
  await page.clock.fastForward(3000);
  await page.keyboard.press('l');
  await page.clock.fastForward(1000);
  await page.getByTestId('lap-1').click();
  await field(page, 'Lap name').pressSequentially('all well');
  await press(page, 'Save');
  await page.keyboard.press('Space');
  await expect(page.getByTestId(/^lap-\d/)).toHaveText([/00:03\.00.*all well/]);
  await expect(elapsed(page)).toHaveText('00:04.00');
  await expect(control(page, 'Resume')).toBeVisible();
});

test('a double click on Stop stays stopped, and the main buttons never move', async ({ page }) => {
  await openWithClockHeld(page);
  const place = await control(page, 'Start').boundingBox();
  await runLaps(page, [1000, 100]);
  await control(page, 'Stop').dblclick();
  await press(page, 'Undo lap');
  await page.clock.runFor(1000);
  expect(await control(page, 'Resume').boundingBox()).toEqual(place);
  const toast = await page.getByTestId('toast').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(place.y);
  await expect(elapsed(page)).toHaveText('00:01.10');
});

test('the big display laps from anywhere, locks, and unlocks on a long press', async ({ page }) => {
  await page.goto('/stopwatch');
  await press(page, 'Start');
  await press(page, 'Big display');
  await page.mouse.click(195, 400);
  await expect(page.getByText('Lap 2').filter({ visible: true })).toBeVisible();
  await press(page, 'Lock');
  await page.mouse.click(195, 400);
  await press(page, 'Hold to unlock');
  await control(page, 'Hold to unlock').click({ delay: 1500 });
  await expect(control(page, 'Lock')).toBeVisible();
  for (const size of [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(size);
    await expectSoundLook(page);
  }
  await press(page, 'Close big display');
  await expect(page.getByTestId(/^lap-\d/)).toHaveCount(1);
});

test('a long run scrolls down to its first lap and back, with no row missing', async ({ page }) => {
  await openWithClockHeld(page);
  await press(page, 'Start');
  for (let lap = 1; lap <= 42; lap += 1) {
    await page.clock.fastForward(1000);
    await page.keyboard.press('l');
  }
  await page.clock.resume();
  for (const lap of [42, 38, 34, 30, 26, 22, 18, 14, 10, 6, 2, 1, 7, 13, 18, 23, 28, 33, 38, 42]) {
    const row = page.getByTestId(`lap-${lap}`);
    await row.scrollIntoViewIfNeeded();
    await expect(row).toHaveText(new RegExp(`00:${String(lap).padStart(2, '0')}\\.00(±0\\.00)?$`));
    await expect(row).toBeInViewport();
  }
});

test('the CSV downloads', async ({ page }) => {
  await openWithClockHeld(page);
  await runLaps(page, [10_000]);
  await fromMenu(page, 'Share');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect(download.suggestedFilename()).toBe('6-Jan-2027-13-00.csv');
  expect(readFileSync(await download.path(), 'utf8')).toContain(
    '\r\n1,,0:00:10.00,0:00:10.00,10.00,10.00,',
  );
});

for (const [colorScheme, width, height, textScale] of [
  ['dark', 390, 844, 1],
  ['light', 320, 568, 1],
  ['light', 320, 568, 2],
]) {
  test(`every kind has a sound look: ${colorScheme}, ${width} wide, text × ${textScale}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await page.goto('/stopwatch');
    async function checkRun(mark, stop) {
      await press(page, 'Start');
      await page.waitForTimeout(700);
      await press(page, mark);
      await expectSoundLook(page);
      await control(page, stop).click({ delay: 900 });
      await expectSoundLook(page);
      await press(page, 'Reset');
    }
    await choose(page, 'Repeats');
    await press(page, 'Done');
    await checkRun('Finish', 'Stop');
    await planGroup(page, 6);
    await checkRun(/^Lane 1/, 'Hold to stop');
    await choose(page, 'Finish line');
    await checkRun('Finisher', 'Hold to stop');
  });

  test(`every page has a sound look when full: ${colorScheme}, ${width} wide, text × ${textScale}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await openWithClockHeld(page);
    const check = async () => {
      await page.clock.resume();
      await expectSoundLook(page);
    };
    await runLaps(page, [3_600_000, 50_000, 60_000]);
    await press(page, 'Stop');
    await page.clock.fastForward(1000);
    await press(page, 'Reset');
    await runLaps(page, [3_500_000, 55_000]);
    await fromMenu(page, 'Pace, target and sound');
    await choose(page, '400 m');
    await field(page, 'Target seconds').fill('70');
    await check();
    await press(page, 'Close');
    await press(page, 'Back');
    await check();
    await page.getByRole('button', { name: 'Open stopwatch' }).click();
    await press(page, 'Stop');
    await check();
    await press(page, 'Stats', 'tab');
    await check();
    await press(page, 'Compare');
    await page.getByRole('button', { name: '3 laps' }).click();
    await check();
    await press(page, 'Back');
    await press(page, 'Saved runs');
    await check();
    await page.getByRole('button', { name: '3 laps' }).click();
    await reload(page);
    await expect(page.getByTestId('lap-3')).toBeVisible();
    await check();
  });
}
