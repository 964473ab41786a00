import { expect } from './fixtures.js';
import { centreOf, finger } from './touch.js';

export const card = (scope, title) => scope.getByTestId('card').filter({ hasText: title });
export const column = (page, name) => page.getByTestId(`column-${name}`);

export const COLUMN_TITLES = {
  todo: 'К выполнению',
  in_progress: 'В работе',
  waiting_client: 'Ждём клиента',
  done: 'Готово',
};

export const tab = (page, name) => page.getByRole('tab', { name: `${COLUMN_TITLES[name]}:` });

export const tasks = (...titles) => titles.map((title) => ({ title }));
export const longColumn = () =>
  tasks(...Array.from({ length: 60 }, (_, index) => `Дело ${index + 1}.`));

export async function boardWith(world, cards) {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  const ids = [];
  for (const fields of cards) ids.push((await owner.post(path, { type: 'task', ...fields })).id);
  const saved = async (name) =>
    (await owner.get(path)).cards.filter((each) => each.column === name).map(({ title }) => title);
  return { owner, project, ids, saved, link: `/projects/${project.id}/board` };
}

/** Waits until a phone's board has come to rest on a column. */
export async function fillsScreen(page, name) {
  await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
  const margin = async () => {
    const { x, width } = await column(page, name).boundingBox();
    return name === 'done' ? page.viewportSize().width - x - width : x;
  };
  await expect.poll(margin).toBe(12);
}

export async function turnTo(page, name) {
  await tab(page, name).click();
  await fillsScreen(page, name);
}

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
