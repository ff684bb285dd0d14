/** Runs in the page. Numbers each control within reach, and says what it is and where. */
function markControls() {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map(
    (role) => `[role=${role}]`,
  );
  const unusable = '[aria-disabled=true], [inert], [aria-hidden=true]';
  const panel = [...document.querySelectorAll('[aria-modal]')].at(-1);
  document.querySelectorAll('[data-control]').forEach((each) => delete each.dataset.control);
  return [...document.querySelectorAll(`input, textarea, select, ${roles}`)]
    .filter((each) => each.checkVisibility() && !each.closest(unusable))
    .map((each, number) => {
      each.dataset.control = number;
      return {
        number,
        name: each.ariaLabel ?? '',
        place: `${location.pathname} ${panel?.ariaLabel ?? ''}`,
        isBackdrop: each.dataset.testid === 'modal-backdrop',
        isBlank: each.matches('input, textarea') && each.value === '' && !each.readOnly,
        inputMode: each.matches('textarea') ? 'lines' : each.inputMode,
      };
    });
}

/** Times run and ids differ between visits, so names are compared without them. */
export const steady = (text) =>
  text
    .replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, '#')
    .replace(/#[\dA-F]{6}|\d[\d:.,]*/g, '#')
    .replace(/# (hour|minute)s?,? /g, '');

/** Each control as a step that can be taken again: the `nth` of those with its name. */
export async function controlsOn(page) {
  const controls = await page.evaluate(markControls);
  return controls.map((control, index) => {
    const kind = steady(control.name);
    const nth = controls.slice(0, index).filter(({ name }) => steady(name) === kind).length;
    return { ...control, place: steady(control.place), kind, nth };
  });
}

const locatorOf = (page, { number }) => page.locator(`[data-control="${number}"]`);

/** A step is a control from `controlsOn`, or a pattern for a name. */
export async function find(page, step) {
  const found = (await controlsOn(page)).find(({ name, place, kind, nth }) =>
    step instanceof RegExp
      ? step.test(name)
      : place === step.place && kind === step.kind && nth === step.nth,
  );
  if (!found) return undefined;
  // The middle of a backdrop is under its panel.
  return found.isBackdrop ? { x: 12, y: 12 } : locatorOf(page, found);
}

const samples = { Date: '2027-12-24', decimal: '12', numeric: '12', lines: 'Tea\nCoffee' };

/** Gives a form something to save. A search is left empty, so that it hides nothing. */
export async function fillBlanks(page) {
  for (const control of await controlsOn(page)) {
    if (!control.isBlank || control.name.startsWith('Search')) continue;
    const sample =
      control.name === 'Add item'
        ? undefined
        : (samples[control.name] ?? samples[control.inputMode]);
    await locatorOf(page, control).fill(sample ?? 'Tea');
  }
}
