import { setTimeout as sleep } from 'node:timers/promises';

const REST_MS = 200;

/** A finger on the page. Its events go through the browser, so they scroll as real ones do. */
export async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const STEPS = 8;
  let at;

  async function down(point) {
    at = point;
    await send('touchStart', point);
  }

  async function moveTo({ x = at.x, y = at.y }) {
    for (let step = 1; step <= STEPS; step += 1) {
      const part = step / STEPS;
      await send('touchMove', { x: at.x + (x - at.x) * part, y: at.y + (y - at.y) * part });
    }
    at = { x, y };
  }

  /** Sent without waiting in between, or a busy machine would turn the swipe into a hold. */
  async function swipe(from, { x = from.x, y = from.y }) {
    const underWay = { x: (from.x * 3 + x) / 4, y: (from.y * 3 + y) / 4 };
    await Promise.all([down(from), send('touchMove', underWay)]);
    at = underWay;
    await moveTo({ x, y });
    // A finger that has come to rest flings nothing, so the scroll is exactly as long as the swipe.
    await sleep(REST_MS);
    await send('touchEnd');
  }

  return { down, moveTo, swipe, up: () => send('touchEnd') };
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
