import { expectSoundLook, setTextScale } from './look';

/** Runs `fill` and checks the look, in light on a usual phone and in dark with large text on a small one. */
export async function expectSoundLookWhenFull(page, path, fill) {
  for (const { colorScheme, width, height, textScale } of [
    { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
    { colorScheme: 'dark', width: 320, height: 568, textScale: 2 },
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await setTextScale(page, textScale);
    await page.goto(path);
    await fill();
    await expectSoundLook(page);
  }
}
