import { fireEvent, screen } from '@testing-library/react-native';
import { control, moveClocks, press, settle, wait } from './app';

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
    .findAllByType('TextInput')
    .map((input) => input.props.jestAnimatedProps.value.text)
    .join('');
}

/** A whole touch, whose finger landed `lateMs` before JavaScript heard of it. */
export async function touch(name, lateMs = 0) {
  const button = control(name);
  const event = { nativeEvent: { timestamp: performance.now() - lateMs } };
  for (const phase of ['pressIn', 'pressOut', 'press']) fireEvent(button, phase, event);
  await settle();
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
