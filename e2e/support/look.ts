import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './app';

function findLayoutFaults() {
  const faults = [];
  const name = (element) =>
    (element.getAttribute('aria-label') ?? element.textContent).slice(0, 40);
  const shown = [...document.querySelectorAll('#root *')].filter(
    (element) =>
      element.checkVisibility() &&
      !element.closest('[inert], svg') &&
      element.getBoundingClientRect().width > 0,
  );
  const controls =
    'button, input, textarea, select, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]';

  for (const element of shown) {
    const box = element.getBoundingClientRect();
    const isControl = element.matches(controls);
    const text = [...element.childNodes].find(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim(),
    );
    if (isControl && Math.min(box.width, box.height) < 43.5)
      faults.push(`Small target: ${name(element)}`);
    if ((isControl || text) && (box.left < -0.5 || box.right > innerWidth + 0.5))
      faults.push(`Off screen: ${name(element)}`);
    if (!text || element.matches('textarea, option') || element.closest('[aria-hidden=true]'))
      continue;
    if (element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0)
      faults.push(`Cut: ${name(element)}`);

    // A longer run of letters is a password or an address, which has to break somewhere.
    for (const word of text.data.matchAll(/(?<!\S)\p{L}{2,14}(?!\S)/gu)) {
      const range = document.createRange();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const lines = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
      if (lines.size > 1) faults.push(`Broken word: ${word[0]}`);
    }
  }
  return faults;
}

/** No axe violation (WCAG 2.2 AA), no target under 44, no sideways overflow and no cut label. */
export async function expectSoundLook(page) {
  await expect.poll(() => page.evaluate(findLayoutFaults), { message: page.url() }).toEqual([]);
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe need not open a page of its own to gather them.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    page.url(),
  ).toEqual([]);
}

/** The browser's own font size setting, which the app follows as it does a phone's text size. */
export async function setTextScale(page, scale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
