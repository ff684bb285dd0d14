import { control, expect, field, press, reload, result, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

test('acceptance 9: contrast', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Contrast');
  await field(page, 'Foreground').fill('#000000');
  await field(page, 'Background').fill('#FFFFFF');
  await expect(result(page)).toHaveText('21:1');
  await expect(page.getByText('Pass', { exact: true })).toHaveCount(4);
  await expect(page.getByText('Passes every level')).toBeVisible();
});

test('an unreadable sample is not a fault of the page', async ({ page }) => {
  await page.goto('/contrast');
  await field(page, 'Foreground').fill('#EEE');
  await field(page, 'Background').fill('#FFF');
  await expect(control(page, 'Sample text in #EEEEEE on #FFFFFF', 'img')).toBeVisible();
  await expect(page.getByText('Fail', { exact: true })).toHaveCount(4);
  await expectSoundLook(page);
});

test('the sliders follow the keyboard', async ({ page }) => {
  await page.goto('/colour-picker');
  const hue = control(page, 'Hue', 'slider');
  for (const [key, value] of [
    ['Home', '0'],
    ['ArrowLeft', '0'],
    ['ArrowRight', '1'],
    ['PageUp', '19'],
    ['End', '360'],
  ]) {
    await hue.press(key);
    await expect(hue).toHaveAttribute('aria-valuenow', value);
  }
  await page.keyboard.press('Tab');
  await expect(field(page, 'Hue')).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('End');
  await expect(result(page)).toHaveText('#FF0000');
});

test('the sliders follow the pointer, over their whole height', async ({ page }) => {
  await page.goto('/colour-picker');
  const hue = control(page, 'Hue', 'slider');
  const { x, y, width, height } = await hue.boundingBox();
  await hue.click({ position: { x: width / 2, y: 2 } });
  await expect(field(page, 'Hue')).toHaveValue('180');

  await page.mouse.move(x + width / 2, y + height - 2);
  await page.mouse.down();
  await page.mouse.move(x - 10, y, { steps: 5 });
  await expect(field(page, 'Hue')).toHaveValue('0');
  await page.mouse.up();

  await field(page, 'HEX').fill('#008877');
  await expect(field(page, 'Brightness')).toHaveValue('53');
  await expect(result(page)).toHaveText('#008877');
});

test('a picked colour is kept, named, deleted and brought back', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await page.goto('/palettes');
  await press(page, 'Pick a colour');
  await field(page, 'HEX').fill('087');
  await press(page, 'Add to palette');
  await expect(page.getByTestId('toast')).toHaveText('Saved #008877 to Palettes');
  await press(page, 'Back');

  await press(page, '#008877');
  await field(page, 'Name').fill('Deep sea');
  await expectSoundLook(page);
  await press(page, 'Save');
  await reload(page);
  await expect(control(page, 'Copy #008877')).toBeVisible();
  await expectSoundLook(page);

  await press(page, 'Deep sea, #008877');
  await press(page, 'Delete');
  await expect(page.getByText('No colours yet')).toBeVisible();
  await press(page, 'Undo');
  await expect(control(page, 'Deep sea, #008877')).toBeVisible();
});
