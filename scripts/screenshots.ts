import { chromium, type Page } from '@playwright/test';
import { launchOptions } from './chromium';
import { serve } from './serve';
import { drawStopwatchPictures } from './stopwatch-pictures';

async function drawPictures(page: Page): Promise<void> {
  const press = (name: string, role: 'button' | 'radio' = 'button'): Promise<void> =>
    page.getByRole(role, { name, exact: true }).click();
  const type = (name: string, text: string): Promise<void> =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  async function shoot(name: string): Promise<void> {
    await page.waitForTimeout(600);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await page.goto('/lists');
  await press('New list');
  await type('Title', 'Weekly shop');
  await press('Save');
  await type('Add item', 'Milk\nEggs (12)\nRice\n[x] Jam');
  await page.waitForTimeout(700);
  await page.goto('/calculator');
  for (const key of ['1', '2', 'Times', '2', 'Decimal point', '5', '4', 'Equals']) await press(key);
  await press('Back');
  await press('Got it');
  await shoot('home');

  await page.emulateMedia({ colorScheme: 'dark' });
  await type('Search tools', '350 f');
  await shoot('search');
}

async function main(): Promise<void> {
  const site = await serve('dist');
  const browser = await chromium.launch(launchOptions());
  try {
    for (const draw of [drawPictures, drawStopwatchPictures]) {
      const viewport = { width: 390, height: 844 };
      await draw(await browser.newPage({ baseURL: site.origin, viewport, locale: 'en-GB' }));
    }
  } finally {
    await browser.close();
    site.close();
  }
}

void main();
