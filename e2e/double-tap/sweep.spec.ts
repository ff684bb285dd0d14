import { controlsOn, fillBlanks, find } from './controls';
import { destructivePaths, soundsDestructive } from './destructive';
import { busyDatabase, expectSameAsOneTap, sizes, test, walk } from './trial';
import { tools } from '../../tools/registry';
import { expect } from '../support/app';
import { doubleTap, pointOf } from '../support/touch';

const screens = ['', 'settings', ...tools.map(({ id }) => id)];
const mostSteps = 4;

// Listed here rather than read from the app, so that a control wrongly declared repeatable fails.
const repeatable = /^((In|De)crease .*|Move (up|down)|Regenerate)$/;
const calculatorKey =
  /^(\d|Plus|Minus|Times|Divide|Percent|Change sign|Decimal point|Equals|Clear|Backspace)$/;

const mainButton = /^(Start|Stop|Resume|Lap|Reset)$/;

/** The rows of a collection are one family, whatever each is called. */
const familyOf = ({ place, kind }) =>
  place + kind.replace(/^(Remove(?= [A-Z])|Edit|Open|Lap #).*/, '$1');

/** Runs in the page. A tap on the shield, or on the same field again, can store nothing. */
function watchTouches() {
  let last;
  function watch({ target }) {
    const sameField = target === last && target.matches('input, textarea, select');
    window.lastTapHarmless = sameField || target.dataset.testid === 'tap-shield';
    last = target;
  }
  addEventListener('touchstart', watch, true);
}

test.skip(!process.env.WHOLE_SWEEP, 'Slow. Run it with `npm run test:double-tap`.');
test.describe.configure({ timeout: 0 });
test.use({ actionTimeout: 15_000 });

for (const screen of screens) {
  for (const viewport of sizes) {
    test(`every control of /${screen} takes a double tap as one, ${viewport.height} high`, async ({
      page,
    }) => {
      const data = await busyDatabase(page);
      await page.setViewportSize(viewport);
      await page.addInitScript(watchTouches);
      const paths = [];
      const familiesSeen = new Set();

      /** The controls of each family that has not been met before. */
      async function newControls(path) {
        const here = new URL(page.url()).pathname.slice(1);
        if (path.length > mostSteps || (here !== screen && screens.includes(here))) return [];
        // That sheet is the same on every screen.
        if (path.at(-1).name === 'Switch tool' && screen !== 'settings') return [];
        await fillBlanks(page);
        return (await controlsOn(page)).filter((each) => !familiesSeen.has(familyOf(each)));
      }
      async function explore(path) {
        await page.waitForTimeout(500);
        for (const control of await newControls(path)) {
          familiesSeen.add(familyOf(control));
          paths.push([...path, control]);
        }
      }
      async function tapTwice(target) {
        await doubleTap(page, target);
        await expect(page.getByTestId('tap-shield')).toBeHidden();
        return page.evaluate(() => window.lastTapHarmless);
      }

      await walk(page, data, [screen]);
      await explore([screen]);
      expect(paths.length).toBeGreaterThan(2);

      for (const path of paths) {
        const { name } = path.at(-1);
        if (repeatable.test(name) || (screen === 'calculator' && calculatorKey.test(name)))
          continue;
        // The stopwatch's two buttons have a rule and tests of their own, but lead to more controls.
        if (screen === 'stopwatch' && mainButton.test(name)) {
          await (await walk(page, data, path)).click();
          await explore(path);
          continue;
        }
        // Starting afresh is slow, so a control that is still there is tapped where it is.
        const found = await find(page, path.at(-1));
        // A ticked row can sink away before it is reached.
        const inSight = found && (await pointOf(found).catch(() => undefined));
        const harmless = await tapTwice(inSight ?? (await walk(page, data, path)));
        if ((await newControls(path)).length > 0) {
          if (inSight) await tapTwice(await walk(page, data, path));
          await explore(path);
        }
        if (!harmless) await expectSameAsOneTap(page, data, path, [viewport]);
        if (soundsDestructive.test(name)) {
          const listed = destructivePaths.flat().some((step) => step.test?.(name));
          expect.soft(listed, `${name} belongs in destructive.ts`).toBe(true);
        }
      }
      console.log(`/${screen}, ${viewport.height} high: ${paths.length} controls`);
    });
  }
}
