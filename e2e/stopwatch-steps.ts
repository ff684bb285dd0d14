import { choose, control, expect, field, press } from './support/app';

export const elapsed = (page) => page.getByTestId('elapsed').filter({ visible: true });

export async function openWithClockHeld(page) {
  await page.clock.install({ time: '2027-01-06T12:00:00Z' });
  await page.goto('/stopwatch');
  await expect(control(page, 'Start')).toBeVisible();
  await page.clock.pauseAt('2027-01-06T13:00:00Z');
}

export async function runLaps(page, lapsMs, button = 'Lap') {
  await press(page, 'Start');
  for (const ms of lapsMs) {
    await page.clock.fastForward(ms);
    await press(page, button);
  }
}

export async function fromMenu(page, item) {
  await press(page, 'More');
  await press(page, item);
}

export async function planGroup(page, count) {
  await choose(page, 'Group');
  await field(page, 'Names').fill(
    Array.from({ length: count }, (_, at) => `Lane ${at + 1}`).join('\n'),
  );
  await choose(page, 'No rest');
  await press(page, 'Done');
}
