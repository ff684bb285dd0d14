import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { choose, control, moveClocks, press, settle, type, wait } from './app';
import { land } from './touch';

const frameMs = 16;

/** Time passes with no frames drawn, which keeps long races quick. */
export const pass = (ms) => moveClocks({ wall: ms, uptime: ms });

/** What the UI thread paints on its next frames. The clocks are held still meanwhile. */
export async function shown(testID = 'elapsed') {
  const [wall, uptime] = [Date.now(), performance.now()];
  const realNow = performance.now;
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(wall);
  performance.now = () => uptime;
  await wait(3 * frameMs);
  performance.now = realNow;
  dateNow.mockRestore();
  moveClocks({ wall: wall - Date.now(), uptime: uptime - performance.now() });
  return screen
    .getByTestId(testID)
    .findAll((part) => part.type === 'TextInput' || part.type === 'Text')
    .map(({ props }) => props.jestAnimatedProps?.value.text ?? props.children)
    .join('');
}

/** A whole touch, whose finger landed `lateMs` before JavaScript heard of it. */
export async function touch(name, lateMs = 0) {
  land(control(name), { lateMs }).lift();
  await settle();
}

let freeX = 0;

/** Lands while another finger is on `first`. Android tells only that view, and gives the place. */
export function landSecond(element, first) {
  if (Platform.OS !== 'android') return land(element);
  const x = (freeX += 100);
  for (let view = element; view; view = view.parent) {
    if (view.instance?.measure) view.instance.measure = (report) => report(0, 0, 48, 48, x - 24, 0);
  }
  return land(first, { x, y: 24 });
}

/** Makes marks, each `[ms from now, button]`. */
export async function markAt(marks) {
  const zero = performance.now();
  for (const [ms, name] of marks) {
    pass(zero + ms - performance.now());
    await touch(name);
  }
}

export async function planDrill(kind, { rest, ...fields }) {
  await choose(kind);
  if (rest) await choose(rest);
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await press('Done');
}

export async function runLaps(lapsMs) {
  await touch('Start');
  for (const ms of lapsMs) {
    pass(Number(ms));
    await touch('Lap');
  }
}

export async function stopAndReset() {
  await touch('Stop');
  pass(1000);
  await touch('Reset');
}

export async function fromMenu(item) {
  await press('More');
  await press(item);
}

export const row = (number) => screen.getByTestId(`lap-${number}`);
export const rowCount = () => screen.queryAllByTestId(/^lap-\d+$/).length;
export const says = (text) => new RegExp(text.replace(/[.+]/g, '\\$&'));
