// Real touch input, through Chromium's own input pipeline. Use with `test.use({ hasTouch: true })`.
const sessions = new WeakMap();
let fingers = 0;

async function send(page, type, touchPoints, atMs = Date.now()) {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  const session = await sessions.get(page);
  await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: atMs / 1000 });
}

/** A target is a point, or a locator, which is first scrolled to and waited for. */
export async function pointOf(target) {
  if ('x' in target) return target;
  await target.hover({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger down. Several can be down at once. */
export async function land(page, target) {
  const start = { ...(await pointOf(target)), id: (fingers += 1) % 16 };
  let point = start;
  await send(page, 'touchStart', [point]);
  return {
    /** To this far from where it landed. */
    move(dx, dy) {
      point = { ...start, x: start.x + dx, y: start.y + dy };
      return send(page, 'touchMove', [point]);
    },
    lift: () => send(page, 'touchEnd', [point]),
    /** The system takes every finger. */
    cancel: () => send(page, 'touchCancel', []),
  };
}

export async function hold(page, target, ms) {
  const finger = await land(page, target);
  await page.waitForTimeout(ms);
  await finger.lift();
}

/** Taps one spot. Each touch carries its own time, so a slow machine cannot stretch the gaps. */
export async function tap(page, target, { times = 1, gapMs = 120 } = {}) {
  const point = await pointOf(target);
  const start = Date.now();
  for (let count = 0; count < times; count += 1) {
    const at = start + count * gapMs;
    if (at > Date.now()) await page.waitForTimeout(at - Date.now());
    await Promise.all([send(page, 'touchStart', [point], at), send(page, 'touchEnd', [], at + 1)]);
  }
}

export const doubleTap = (page, target, gapMs) => tap(page, target, { times: 2, gapMs });
