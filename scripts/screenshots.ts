import { chromium, type Page } from '@playwright/test';
import { launchOptions } from './chromium';
import { serve } from './serve';

const lapsMs = [71_420, 69_880, 67_310, 72_050, 74_680, 69_150];

const press = (
  page: Page,
  name: string,
  role: 'button' | 'tab' | 'radio' = 'button',
): Promise<void> => page.getByRole(role, { name, exact: true }).click();

async function shoot(page: Page, name: string): Promise<void> {
  await page.clock.runFor(120);
  await page.waitForTimeout(400);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

async function drawPictures(page: Page): Promise<void> {
  await page.clock.install();
  await page.goto('/');
  await press(page, 'Dismiss hint');
  await press(page, 'Tip & split');
  await page.getByRole('textbox', { name: 'Bill' }).fill('100');
  await page.getByRole('textbox', { name: 'People' }).fill('4');
  await press(page, 'Each', 'radio');
  await shoot(page, 'tip');
  await press(page, 'Back');

  await press(page, 'Stopwatch');
  await page.getByTestId('elapsed').waitFor();
  await page.clock.pauseAt(Date.now() + 10_000);
  await press(page, 'Start');
  for (const ms of lapsMs) {
    await page.clock.fastForward(ms);
    await press(page, 'Lap');
  }
  await page.clock.fastForward(30_000);
  await shoot(page, 'stopwatch');
  await press(page, 'Big display');
  await shoot(page, 'stopwatch-big');
  await press(page, 'Close big display');
  await page.clock.resume();
  await press(page, 'Back');
  await shoot(page, 'home');

  await page.getByRole('button', { name: 'Open stopwatch' }).click();
  await press(page, 'Stop');
  await press(page, 'Stats', 'tab');
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot(page, 'stopwatch-stats');
}

async function main(): Promise<void> {
  const site = await serve('dist');
  const browser = await chromium.launch(launchOptions());
  try {
    await drawPictures(
      await browser.newPage({
        baseURL: site.origin,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
      }),
    );
  } finally {
    await browser.close();
    site.close();
  }
}

void main();
