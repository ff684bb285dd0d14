import { control, expect, field, press, result, test } from './support/app';
import { expectSoundLookWhenFull } from './support/look-when-full';

/** Every file that the origin has stored, one character a byte. */
async function readStoredFiles() {
  async function read(handle) {
    if (handle.kind === 'file')
      return new TextDecoder('latin1').decode(await (await handle.getFile()).arrayBuffer());
    let bytes = '';
    for await (const child of handle.values()) bytes += await read(child);
    return bytes;
  }
  return read(await navigator.storage.getDirectory());
}

test('acceptance 11: password rules', async ({ page }) => {
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await page.goto('/');
  await press(page, 'Password');
  const first = await result(page).textContent();
  await field(page, 'Length').fill('8');
  for (const set of ['Upper case', 'Lower case', 'Digits']) await press(page, set, 'checkbox');
  await expect(result(page)).toHaveText(/^[^A-Za-z\d\s]{8}$/);
  const symbols = await result(page).textContent();
  await press(page, 'Copy');
  await expect(page.getByTestId('toast')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(symbols);

  const browserState = await page.evaluate(() =>
    JSON.stringify([location.href, history.state, { ...localStorage }, { ...sessionStorage }]),
  );
  // Any save gets time to land. The app holds its files open, so they are read from another page.
  await page.waitForTimeout(700);
  await page.goto('/metadata.json');
  const files = await page.evaluate(readStoredFiles);
  // The tool's id is stored, which shows that these are the bytes the app wrote.
  expect(files.includes('password')).toBe(true);
  const kept = [files, browserState, ...logged].join('\n');
  expect([first, symbols].filter((secret) => kept.includes(secret))).toEqual([]);
});

test('the longest password has a sound look', async ({ page }) => {
  await expectSoundLookWhenFull(page, '/password', async () => {
    await field(page, 'Length').fill('64');
    await expect(result(page)).toHaveText(/^\S{64}$/);
  });
});

test('a password wraps in even rows, and moves nothing below it', async ({ page }) => {
  await page.goto('/password');
  const place = await control(page, 'Increase length').boundingBox();
  await field(page, 'Length').fill('60');
  await expect(result(page)).toHaveCSS('font-family', 'JetBrainsMono_700Bold');
  const widths = await result(page).evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return [...range.getClientRects()].map(({ width }) => Math.round(width));
  });
  expect(widths.length).toBeGreaterThan(1);
  expect(new Set(widths).size).toBe(1);
  expect(await control(page, 'Increase length').boundingBox()).toEqual(place);
});
