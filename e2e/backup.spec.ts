import { readFileSync } from 'node:fs';
import { readStoredDatabase, storeDatabase } from '../scripts/browser-database';
import { control, expect, press, test } from './support/app';
import { expectSoundLook } from './support/look';
import { tablesOf } from '../test/support/tables';

const full = readFileSync('test/fixtures/version-2.db');

async function download(page, button) {
  const downloading = page.waitForEvent('download');
  await press(page, button);
  return downloading;
}

async function pick(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Restore a backup');
  await (await choosing).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function backUp(page) {
  await storeDatabase(page, full);
  await page.goto('/settings');
  const file = await download(page, 'Save a backup');
  expect(file.suggestedFilename()).toMatch(/^everyday-backup-\d{4}-\d\d-\d\d\.json$/);
  await expect(page.getByText(/^Last backup: /)).toBeVisible();
  return readFileSync(await file.path());
}

test('a full database survives backup, erase and restore unchanged', async ({ page }) => {
  const backup = await backUp(page);
  await pick(page, backup.subarray(0, 5000));
  await expect(page.getByRole('alert')).toContainText('cut short');
  await expect(page.getByTestId('toast')).toBeHidden();
  const before = await tablesOf(await readStoredDatabase(page));

  await page.goto('/settings');
  await press(page, 'Erase all data');
  await press(page, 'Erase');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await pick(page, backup);
  await expect(page.getByRole('alertdialog')).toContainText('3 lists, 20 notes');
  await expectSoundLook(page);
  await press(page, 'Restore');
  await expect(page.getByText(/^Last backup: /)).toBeVisible();
  await press(page, 'Lists', 'tab');
  await expect(page.getByText('Errands 2')).toBeVisible();
  const after = await tablesOf(await readStoredDatabase(page));
  // Opening Lists just now is itself recorded.
  const toolPrefs = after.toolPrefs.filter(({ toolId }) => toolId !== 'lists');
  expect({ ...after, toolPrefs }).toEqual(before);
});

test('a damaged file can be downloaded, and a backup restored over it', async ({ page }) => {
  const backup = await backUp(page);
  const damaged = Buffer.from(full).fill('!', 0, 64);
  await storeDatabase(page, damaged);
  await page.goto('/notes');
  const copy = await download(page, 'Share the damaged file');
  expect(readFileSync(await copy.path()).equals(damaged)).toBe(true);
  await expectSoundLook(page);
  await pick(page, backup);
  await press(page, 'Restore');
  await expect(page.getByText('Memo 1', { exact: true })).toBeVisible();
});

test('persistent storage is asked for once there is something to lose', async ({ page }) => {
  await page.addInitScript('asked = 0; navigator.storage.persist = async () => ++asked > 0');
  await page.goto('/notes');
  await control(page, 'New note').first().click();
  expect(await page.evaluate('asked')).toBe(0);
  await control(page, 'Note', 'textbox').fill('Buy stamps');
  await expect.poll(() => page.evaluate('asked')).toBe(1);
});
