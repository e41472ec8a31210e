// Playwright can only tap, so other gestures are sent as touch events through the DevTools protocol.
import { setTimeout as sleep } from 'node:timers/promises';

const FRAME_MS = 16;
const MOVE_COUNT = 20;
const LONG_PRESS_MS = 800;

/** `position` is a fraction of the element's width and height. */
async function getTouchPoint(locator, position = { x: 0.5, y: 0.5 }) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * position.x, y: y + height * position.y };
}

async function performGesture(locator, sendEvents) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await sendEvents((type, points = []) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    }),
  );
  await session.detach();
}

async function moveFingers(dispatchTouch, getPoints) {
  for (let index = 1; index <= MOVE_COUNT; index++) {
    await dispatchTouch('touchMove', getPoints(index / MOVE_COUNT));
    await sleep(FRAME_MS);
  }
}

export async function longPress(locator, { position } = {}) {
  const point = await getTouchPoint(locator, position);
  await performGesture(locator, async (dispatchTouch) => {
    await dispatchTouch('touchStart', [point]);
    await sleep(LONG_PRESS_MS);
    await dispatchTouch('touchEnd');
  });
}

export async function doubleTap(locator, { position } = {}) {
  const point = await getTouchPoint(locator, position);
  await performGesture(locator, async (dispatchTouch) => {
    for (let index = 0; index < 2; index++) {
      await Promise.all([dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd')]);
      await sleep(3 * FRAME_MS);
    }
  });
}

/** Moves one finger by `x` and `y` points. `beforeRelease` runs while the finger is still down. */
export async function drag(locator, { x = 0, y = 0, position, holdMs = 0, beforeRelease }) {
  const start = await getTouchPoint(locator, position);
  await performGesture(locator, async (dispatchTouch) => {
    await dispatchTouch('touchStart', [start]);
    await sleep(holdMs);
    await moveFingers(dispatchTouch, (progress) => [
      { x: start.x + x * progress, y: start.y + y * progress },
    ]);
    await beforeRelease?.();
    await dispatchTouch('touchEnd');
  });
}

/** Moves two fingers from `startDistance` to `endDistance` points apart. */
export async function pinch(locator, { startDistance, endDistance, position }) {
  const center = await getTouchPoint(locator, position);
  function getPoints(progress) {
    const radius = (startDistance + (endDistance - startDistance) * progress) / 2;
    return [-radius, radius].map((offset) => ({ x: center.x + offset, y: center.y }));
  }
  await performGesture(locator, async (dispatchTouch) => {
    await dispatchTouch('touchStart', getPoints(0));
    await moveFingers(dispatchTouch, getPoints);
    await dispatchTouch('touchEnd');
  });
}
