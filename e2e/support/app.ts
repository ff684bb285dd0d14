import { test as base, expect } from '@playwright/test';
import { serve } from '../../scripts/serve';

export { expect };

/** Every test fails on a console error, a crash, or a request that leaves the app's origin. */
export const test = base.extend({
  site: [
    async ({ browserName: _ }, provide) => {
      const site = await serve('dist');
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.origin),
  /** Outside addresses that the test itself answers with `page.route`. */
  standIns: [[], { option: true }],
  problems: [
    async ({ context, baseURL, standIns }, provide) => {
      const problems = [];
      context.on('request', (request) => {
        const url = request.url();
        if (
          !url.startsWith('data:') &&
          new URL(url).origin !== baseURL &&
          !standIns.includes(url)
        ) {
          problems.push(`Outside request: ${url}`);
        }
      });
      context.on('weberror', (error) => problems.push(String(error.error())));
      context.on('console', (message) => {
        if (message.type() === 'error' && !standIns.includes(message.location().url))
          problems.push(message.text());
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export const control = (page, name, role = 'button') => page.getByRole(role, { name, exact: true });
export const field = (page, name) => control(page, name, 'textbox');
export const press = (page, name, role = 'button') => control(page, name, role).click();
export const choose = (page, name) => press(page, name, 'radio');
export const result = (page) => page.getByTestId('result');

/** Reloads once the saves already made have had time to cross to the database's worker. */
export async function reload(page) {
  await page.waitForTimeout(700);
  await page.reload();
}
