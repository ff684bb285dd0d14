import type { Page } from '@playwright/test';

type Role = 'button' | 'tab' | 'radio';
/** Milliseconds from Start, and the button pressed then. */
type Tap = [number, string | RegExp];

const splitsMs = [71_200, 141_000, 214_400, 284_500, 360_400, 430_800, 502_200];
const finishesMs = [71_220, 231_020, 394_420, 554_520];
const placesMs = [372_400, 380_600, 380_850, 395_000, 400_200, 411_730, 412_010];
const lanesMs = [72_400, 86_300, 94_850, 109_020, 117_660, 131_100];

/** Times a run of each kind, and photographs it for the docs. It leaves the stopwatch reset. */
export async function drawStopwatchPictures(
  page: Page,
  save = (name: string): Promise<unknown> => page.screenshot({ path: `docs/images/${name}.png` }),
): Promise<void> {
  let readingMs = 0;
  const press = (name: string | RegExp, role: Role = 'button'): Promise<void> =>
    page.getByRole(role, { name, exact: true }).click();
  const type = (name: string, text: string): Promise<void> =>
    page.getByRole('textbox', { name, exact: true }).fill(text);

  async function runTo(ms: number): Promise<void> {
    await page.clock.fastForward(ms - readingMs);
    // The dial is turned by the compositor, which the test clock does not reach.
    await page.evaluate((skippedMs) => {
      for (const turn of document.getAnimations())
        if (turn.playState === 'running') turn.currentTime = Number(turn.currentTime) + skippedMs;
    }, ms - readingMs);
    readingMs = ms;
  }
  async function time(taps: Tap[], untilMs: number): Promise<void> {
    await press('Start');
    readingMs = 0;
    for (const [ms, name] of taps) {
      await runTo(ms);
      await press(name);
    }
    await runTo(untilMs);
  }
  async function shoot(name: string, colorScheme: 'light' | 'dark' = 'light'): Promise<void> {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(400);
    await save(name);
  }
  async function holdToStop(): Promise<void> {
    await page.getByRole('button', { name: 'Hold to stop' }).hover();
    await page.mouse.down();
    await page.clock.fastForward(700);
    await page.mouse.up();
  }
  async function reset(): Promise<void> {
    await page.clock.fastForward(1000);
    await press('Reset');
  }

  await page.clock.install();
  await page.goto('/stopwatch');
  await page.getByTestId('elapsed').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await shoot('stopwatch-ready');

  await time(
    splitsMs.map((ms) => [ms, 'Lap']),
    532_320,
  );
  await shoot('stopwatch');
  await press('More');
  await press('Pace, target and sound');
  await press('400 m', 'radio');
  await type('Target seconds', '72');
  await press('Close');
  await press('Big display');
  await runTo(573_600);
  await press('Lap');
  await runTo(575_000);
  await shoot('stopwatch-big', 'dark');
  await press('Close big display');
  await press('Stop');
  await press('Stats', 'tab');
  await page.clock.fastForward(10_000);
  await shoot('stopwatch-stats', 'dark');
  await reset();

  await press('Repeats', 'radio');
  await press('Fixed rest', 'radio');
  await type('Rest time', '1:30');
  await type('Reps', '8');
  await press('Done');
  await time(
    finishesMs.map((ms) => [ms, 'Finish']),
    612_520,
  );
  await shoot('stopwatch-repeats');
  await press('Stop');
  await reset();

  await press('Group', 'radio');
  await type('Names', lanesMs.map((_, index) => `Lane ${index + 1}`).join('\n'));
  await press('Leave every', 'radio');
  await type('Start gap', '10');
  await press('Done');
  const firstReps = lanesMs.map((ms, index): Tap => [ms, new RegExp(`^Lane ${index + 1}`)]);
  await time([...firstReps, [164_000, /^Lane 1/]], 169_600);
  await shoot('stopwatch-group', 'dark');
  await holdToStop();
  await reset();

  await press('Finish line', 'radio');
  await time(
    placesMs.map((ms) => [ms, 'Finisher']),
    412_500,
  );
  await press(/^Place 1,/);
  await type('Name or bib', 'Bib 14\nBib 3\nBib 22\nBib 9');
  await press('Done');
  await runTo(418_140);
  await shoot('stopwatch-finish');
  await holdToStop();
  await reset();
}
