import { expect, field, press, reload, result, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';
import { ecbFeed, feedUrl } from '../test/support/ecb-feed';

// West of Greenwich, where a date read as midnight UTC would show as the day before.
test.use({ standIns: [feedUrl], timezoneId: 'America/Los_Angeles' });

let feed;
test.beforeEach(async ({ page }) => {
  feed = { body: ecbFeed(), requests: 0 };
  await page.route(feedUrl, (route) => {
    feed.requests += 1;
    return route.fulfill({ body: feed.body, headers: { 'access-control-allow-origin': '*' } });
  });
});

const words = (page, text) => page.locator('#root').getByText(text, { exact: true });

test('acceptance 3: first rate fetch offline', async ({ page, context }) => {
  await page.goto('/');
  await expect(field(page, 'Search tools')).toBeVisible();
  await context.setOffline(true);
  await press(page, 'Currency');
  await expect(words(page, 'No rates yet — tap Refresh while online')).toBeVisible();
  await press(page, 'Refresh');
  await expect(words(page, "You're offline")).toBeVisible();
  expect(feed.requests).toBe(0);
  await expectSoundLook(page);
});

test('acceptance 4: rate fetch online', async ({ page, context }) => {
  await page.goto('/currency');
  await press(page, 'Refresh');
  await expect(words(page, 'Rates from 5 Jan 2027')).toBeVisible();

  await press(page, 'Back');
  await reload(page);
  await expect(field(page, 'Search tools')).toBeVisible();
  await context.setOffline(true);
  await press(page, 'Currency');
  await field(page, 'Amount').fill('100');
  await expect(result(page)).toHaveText('80.00');
  await expect(words(page, 'Rates from 5 Jan 2027, offline')).toBeVisible();

  await context.setOffline(false);
  await expect(words(page, 'Rates from 5 Jan 2027')).toBeVisible();
  expect(feed.requests).toBe(1);
});

test('an oversized reply keeps a typed rate, on a small phone with large text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await page.goto('/currency');
  await field(page, 'Amount').fill('1234567.89');
  await field(page, 'Rate').pressSequentially('0.5');
  feed.body = ecbFeed().padEnd(2 ** 20);
  await press(page, 'Refresh');
  await expect(words(page, "Couldn't update rates")).toBeVisible();
  await expect(result(page)).toHaveText('617,283.95');
  await expectSoundLook(page);

  await reload(page);
  await expect(words(page, 'Manual rate: 1 EUR = 0.5 GBP')).toBeVisible();
});
