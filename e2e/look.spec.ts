import { tools } from '../tools/registry';
import { control, expect, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

const screens = [{ id: '', title: 'Everyday' }, { id: 'settings', title: 'Settings' }, ...tools];
const setups = [
  { colorScheme: 'light', width: 320, height: 568, textScale: 1 },
  { colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { colorScheme: 'dark', width: 390, height: 844, textScale: 1 },
  { colorScheme: 'dark', width: 320, height: 568, textScale: 1 },
  { colorScheme: 'light', width: 640, height: 360, textScale: 1 },
  { colorScheme: 'dark', width: 1024, height: 768, textScale: 1 },
  { colorScheme: 'light', width: 320, height: 568, textScale: 2 },
];

for (const { id, title } of screens) {
  test(`${title} has a sound look at its own route, in every theme and size`, async ({ page }) => {
    let loadedScale;
    for (const { colorScheme, width, height, textScale } of setups) {
      await test.step(`${colorScheme}, ${width} wide, text × ${textScale}`, async () => {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        if (textScale !== loadedScale) {
          await setTextScale(page, textScale);
          await page.goto(`/${id}`);
          loadedScale = textScale;
        }
        await expect(control(page, title, 'heading').first()).toBeVisible();
        await expectSoundLook(page);
      });
    }
  });
}
