import { readFileSync } from 'node:fs';
import { buildDatabase, storeDatabase } from '../scripts/browser-database';
import { expect, field, press, test } from './support/app';
import { expectSoundLookWhenFull } from './support/look-when-full';

/** Two swims of two people, 40 reps each. The later is a second a rep faster. */
const swims = `
  INSERT INTO stopwatchRuns (id, name, startedAt, totalMs, lapCount, typicalMs, kind, names, reps, lapMetres)
    SELECT value, 'Squad', 1799000000000 - value * 86400, 40 * value, 80, value, 'group', 'Ana' || char(10) || 'Bo', 40, 50
    FROM json_each('[41000, 42000]');
  WITH RECURSIVE n (i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < 79)
  INSERT INTO stopwatchMarks (runId, id, atMs, person)
    SELECT id, i + 1, (i / 2 + 1) * typicalMs, i % 2 FROM stopwatchRuns, n;`;

test.beforeEach(async ({ page }) => storeDatabase(page, await buildDatabase(swims)));

test('a trend has a sound look, and its runs download as one CSV', async ({ page }) => {
  await expectSoundLookWhenFull(page, '/stopwatch', async () => {
    await press(page, 'Saved runs');
    await field(page, 'Search runs').fill('ana');
    await expect(page.getByTestId('trend')).toHaveText('1.00 faster');
  });
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect(readFileSync(await download.path(), 'utf8').split('\r\n')).toHaveLength(1 + 160);
});

test('a group’s results scroll to the last rep, with the names still in sight', async ({
  page,
}) => {
  await page.goto('/stopwatch');
  await press(page, 'Saved runs');
  await press(page, /^Squad.*Best$/);
  const first = await page.getByTestId('results-2-1').boundingBox();
  await page.mouse.move(first.x + 10, first.y + 10);
  await expect(async () => {
    await page.mouse.wheel(5000, 0);
    await expect(page.getByTestId('results-2-40')).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
  await expect(page.getByTestId('results-2')).toBeInViewport();
});
