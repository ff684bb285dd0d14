import { control, expect, field, press, reload, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

const timeLeft = (page) => page.getByTestId('time-left');

/** Keeps each audio element that the page plays. With `refuse`, none may start, as before a tap. */
function watchAudio(page, { refuse = false } = {}) {
  return page.addInitScript((refused) => {
    const { play } = HTMLMediaElement.prototype;
    window.played = [];
    HTMLMediaElement.prototype.play = function () {
      window.played.push(this);
      return refused
        ? Promise.reject(new DOMException('No tap yet', 'NotAllowedError'))
        : play.call(this);
    };
  }, refuse);
}

const audible = (page) =>
  page.evaluate(() =>
    [...new Set(window.played)].map((audio) => !audio.paused && audio.currentTime > 0),
  );

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('acceptance 5: a 1-minute timer rings from a hidden tab, and is done on return', async ({
  page,
}) => {
  await watchAudio(page);
  await page.clock.install();
  await page.goto('/');
  await press(page, 'Kitchen timer');
  await expect(page.getByText('Alerts only sound while the app is open.')).toBeVisible();
  await press(page, 'Custom time');
  await field(page, 'Minutes').fill('1');
  await press(page, 'Start');
  await expect(control(page, 'Pause')).toBeVisible();
  await setVisibility(page, 'hidden');
  expect(await audible(page)).toEqual([]);
  await page.clock.fastForward(60_000);
  await expect.poll(() => audible(page)).toEqual([true]);

  await setVisibility(page, 'visible');
  await page.mouse.click(20, 20);
  await page.keyboard.press('Escape');
  expect(await audible(page)).toEqual([true]);
  await press(page, 'Stop alarm');
  await expect.poll(() => audible(page)).toEqual([false]);
  await expect(timeLeft(page)).toHaveText('Done');
});

test('after a reload it shows on Home, and a refused sound raises no error', async ({ page }) => {
  await watchAudio(page, { refuse: true });
  await page.clock.install();
  await page.goto('/timer');
  await press(page, 'Custom time');
  await field(page, 'Minutes').fill('5');
  await field(page, 'Label').fill('Pasta');
  await press(page, 'Start');
  await press(page, 'Back');
  await reload(page);
  await expect(control(page, 'Open kitchen timer, Pasta')).toBeVisible();
  await page.clock.fastForward(300_000);
  await expect(control(page, 'Time’s up', 'dialog')).toContainText('Pasta');
  expect(await audible(page)).toEqual([false]);
});

test('a timer counts the time that a computer slept with the tab in front', async ({ page }) => {
  await page.clock.install({ time: '2027-01-06T12:00:00Z' });
  await page.goto('/timer');
  await page.clock.pauseAt('2027-01-06T13:00:00Z');
  await press(page, '30');
  await page.clock.setSystemTime('2027-01-06T13:10:00Z');
  await page.clock.runFor(1000);
  await expect(timeLeft(page)).toHaveText('19:59');
});

for (const { colorScheme, textScale } of [
  { colorScheme: 'light', textScale: 1 },
  { colorScheme: 'dark', textScale: 2 },
]) {
  test(`timers, strip and alarm look sound: ${colorScheme}, text × ${textScale}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize({ width: 320, height: 568 });
    await setTextScale(page, textScale);
    await page.clock.install();
    await page.goto('/timer');
    for (const [hours, label] of [
      ['99', 'Sourdough starter on the kitchen shelf'],
      ['1', 'Caramelised onions'],
      ['2', ''],
    ]) {
      await press(page, 'Custom time');
      await field(page, 'Hours').fill(hours);
      await field(page, 'Label').fill(label);
      await press(page, 'Start');
    }
    await control(page, 'Pause').last().click();
    await expectSoundLook(page);
    await press(page, 'Back');
    await expectSoundLook(page);
    await page.clock.fastForward(3_600_000);
    await expect(control(page, 'Stop alarm')).toBeVisible();
    await expectSoundLook(page);
  });
}
