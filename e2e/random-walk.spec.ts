import fc from 'fast-check';
import { sampleDatabase } from '../bench/sample-data';
import { storeDatabase } from '../scripts/browser-database';
import { oddTexts, signsOfTrouble } from '../test/support/odd-text';
import { tools } from '../tools/registry';
import { expect, test } from './support/app';

const feedUrl = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml';
const steps = 40;

/** Runs in the page, so that the screen cannot change between choosing a control and using it. */
function useControl({ which, text, title }) {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
  const unusable = '[aria-disabled=true], [disabled], [readonly], [inert], [aria-hidden=true]';
  const controls = [...document.querySelectorAll(`input, textarea, select, ${roles}`)].filter(
    (each) => each.checkVisibility() && !each.closest(unusable),
  );
  const tile =
    location.pathname === '/' && controls.find((each) => each.ariaLabel.startsWith(title));
  const control = tile || controls[which % controls.length];
  control.focus();
  if (control.tagName === 'SELECT') {
    control.selectedIndex = which % control.length;
    control.dispatchEvent(new Event('change', { bubbles: true }));
  } else if (control.select) {
    control.select();
    document.execCommand('insertText', false, text);
  } else control.click();
  return control.ariaLabel;
}

// The one outside address is answered here, and only the Refresh button may ask for it.
test.use({ standIns: [feedUrl] });

for (const [seed, { id, title }] of tools.entries()) {
  test(`a random walk through ${title} ends well`, async ({ page }) => {
    const fetches = [];
    const used = [];
    await page.route(feedUrl, (route) => fetches.push(route.abort()));
    await storeDatabase(page, await sampleDatabase('small'));
    await page.goto(`/${id}`);
    await page.getByRole('heading').first().waitFor();

    const step = fc.noBias(
      fc.record({ which: fc.nat(10_000), text: fc.constantFrom(...oddTexts) }),
    );
    for (const choice of fc.sample(step, { seed, numRuns: steps })) {
      used.push(await page.evaluate(useControl, { ...choice, title }));
      await page.waitForTimeout(30);
      // Nothing can be used while a backup is being made.
      if (used.at(-1) === 'Save a backup') await expect(page.getByRole('progressbar')).toBeHidden();
      expect(await page.locator('#root').innerText(), used.join(' › ')).not.toMatch(signsOfTrouble);
    }
    expect(fetches.length).toBeLessThanOrEqual(used.filter((name) => name === 'Refresh').length);
  });
}
