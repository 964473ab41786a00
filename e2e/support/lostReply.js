import { expect } from './fixtures.js';

/** Presses `control`, and loses the reply to the write that follows. */
export async function pressAndLose(page, control) {
  let isLost = false;
  await page.route('**/api/**', async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    expect((await route.fetch()).ok()).toBe(true);
    isLost = true;
    await route.abort();
  });
  await control.click();
  await expect.poll(() => isLost).toBe(true);
}
