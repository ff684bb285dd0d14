import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { control, expect, field, press, result, test } from './support/app';
import { serve } from '../scripts/serve';

test.use({ serviceWorkers: 'allow' });

// Each test has a copy of the site that it can change or take down.
const withOwnSite = test.extend({
  copy: async ({ browserName: _ }, provide, { outputDir: folder }) => {
    cpSync('dist', folder, { recursive: true });
    const site = await serve(folder);
    await provide({ ...site, folder });
    site.close();
  },
  baseURL: ({ copy }, provide) => provide(copy.origin),
});

const installed = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

function edit(file, from, to) {
  writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
}

withOwnSite('after one visit the site starts with its server gone', async ({ page, copy }) => {
  await page.goto('/notes');
  await press(page, 'New note');
  await field(page, 'Note').fill('Gate code');
  await press(page, 'Back');
  await installed(page);
  await page.waitForTimeout(700);
  copy.close();

  await page.goto('/tip');
  await field(page, 'Bill').fill('100');
  await expect(result(page)).toHaveText('57.50');
  await page.goto('/password');
  await expect(result(page)).not.toBeEmpty();
  await page.goto('/notes');
  await expect(page.getByTestId('note')).toContainText('Gate code');
});

withOwnSite('a new version waits for the next start', async ({ page, context, copy }) => {
  const isWaiting = () =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await page.goto('/tip');
  await installed(page);
  await page.reload();
  await field(page, 'Bill').fill('100');

  edit(`${copy.folder}/index.html`, '<body>', '<body data-version="2">');
  edit(`${copy.folder}/sw.js`, /(index\.html",\s*"?revision"?:\s*")/, '$1new');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(isWaiting).toBe(true);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(control(secondTab, 'Reload')).toBeVisible();
  await secondTab.close();
  expect(await isWaiting()).toBe(true);
  await expect(page.locator('body')).not.toHaveAttribute('data-version');

  await page.reload({ waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-version', '2');
  await expect(field(page, 'Bill')).toBeVisible();
});

test('the manifest is sound and its icons exist', async ({ page, request }) => {
  await page.goto('/');
  const session = await page.context().newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  expect(icons.map(({ sizes }) => sizes)).toEqual(['192x192', '512x512']);
  for (const { src } of icons)
    expect((await request.get(src)).headers()['content-type']).toBe('image/png');
});
