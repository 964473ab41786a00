import { MINUTE_MS } from '@turnkey/domain/dates';
import { card, column, pickUp } from '../support/board.js';
import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { centreOf } from '../support/touch.js';

async function studio(world) {
  const { owner, project } = await world.ownerWithProject();
  const foreman = await world.member({ project }, 'staff', { board: 'edit' });
  const path = `/projects/${project.id}`;
  const add = (title) => owner.post(`${path}/cards`, { type: 'task', title });
  const move = ({ id }, to) => owner.post(`/cards/${id}/move`, { column: to });
  return { owner, foreman, add, move, link: `${path}/board` };
}

test('a board follows others under a held card and an open form', async ({ world, open }) => {
  const { owner, foreman, add, move, link } = await studio(world);
  const [survey, collage] = [await add('Обмеры'), await add('Коллаж')];
  const page = await open(foreman, 'about:blank', DESKTOP);
  const sockets = [];
  page.on('websocket', (socket) => {
    const frames = [];
    sockets.push(frames);
    socket.on('framereceived', ({ payload }) => frames.push(payload));
  });
  const admitted = () => sockets.filter((frames) => frames.some((each) => each.startsWith('40')));
  await page.goto(link);
  await expect.poll(admitted).toHaveLength(1);

  const from = await centreOf(card(page, 'Коллаж'));
  const to = await centreOf(column(page, 'done'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 10 });
  await move(survey, 'in_progress');
  await expect(card(column(page, 'in_progress'), 'Обмеры')).toBeVisible();
  expect(sockets[0].join()).toContain('["board"]');
  await expect(page.getByTestId('held-card')).toContainText('Коллаж');
  await page.mouse.up();
  await expect.poll(async () => (await owner.get(`/cards/${collage.id}`)).column).toBe('done');

  await button(page, 'Добавить карточку: В работе').click();
  await field(page, 'Название').fill('Смета');
  world.advance(16 * MINUTE_MS);
  await expect.poll(admitted).toHaveLength(2);
  await add('Развёртки');
  await expect(card(page, 'Развёртки')).toBeAttached();
  await expect(field(page, 'Название')).toHaveValue('Смета');
  await expect(field(page, 'Название')).toBeFocused();

  await owner.delete(`/members/${foreman.membershipId}`);
  await expect(page.getByTestId('card')).toHaveCount(0);
});

test('a card lands in its gap after another has arrived above it', async ({ world, open }) => {
  const { owner, foreman, add, link } = await studio(world);
  const [, collage, estimate] = [await add('Обмеры'), await add('Коллаж'), await add('Смета')];
  const page = await open(foreman, link);
  const heightsOf = (...shown) => Promise.all(shown.map(async (each) => (await centreOf(each)).y));
  const [first, second, third] = ['Обмеры', 'Коллаж', 'Смета'].map((title) => card(page, title));
  const rows = await heightsOf(first, second, third);

  const touch = await pickUp(page, 'Коллаж');
  await owner.post(`/cards/${estimate.id}/move`, { column: 'todo', afterId: null });
  await expect.poll(() => heightsOf(third, page.getByTestId('landing-gap'), first)).toEqual(rows);
  await touch.up();
  await expect.poll(() => heightsOf(third, second, first)).toEqual(rows);
  const saved = async () => (await owner.get(`/projects/${collage.projectId}/cards`)).cards;
  await expect.poll(async () => (await saved())[1].id).toBe(collage.id);
});

test('with the socket blocked, a timer and a return keep it right', async ({ world, open }) => {
  const { foreman, add, move, link } = await studio(world);
  const survey = await add('Обмеры');
  const page = await open(foreman, 'about:blank', DESKTOP);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.clock.install();
  await page.goto(link);
  await expect(card(column(page, 'todo'), 'Обмеры')).toBeVisible();

  await move(survey, 'in_progress');
  await page.clock.fastForward(15_000);
  await expect(card(column(page, 'in_progress'), 'Обмеры')).toBeVisible();

  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, value);
  await setVisibility('hidden');
  await move(survey, 'done');
  await page.clock.fastForward(15_000);
  await setVisibility('visible');
  // Sooner than the timer's next turn.
  await expect(card(column(page, 'done'), 'Обмеры')).toBeVisible({ timeout: 10_000 });
});
