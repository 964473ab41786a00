import { expect } from './fixtures.js';
import { centreOf, finger } from './touch.js';

export const card = (scope, title) => scope.getByTestId('card').filter({ hasText: title });
export const column = (page, name) => page.getByTestId(`column-${name}`);

export async function pickUp(page, title) {
  const touch = await finger(page);
  await touch.down(await centreOf(card(page, title)));
  await expect(page.getByTestId('held-card')).toContainText(title);
  return touch;
}

export async function carryToDone(page, touch) {
  await touch.moveTo({ x: page.viewportSize().width - 10 });
  await expect(column(page, 'done')).toBeInViewport({ ratio: 0.95 });
  await expect(column(page, 'done').getByTestId('landing-gap')).toBeVisible();
  await touch.up();
}
