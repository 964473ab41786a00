import { HOUR_MS } from '@turnkey/domain/dates';
import { card, carryToDone, column, pickUp } from '../support/board.js';
import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { centreOf, finger } from '../support/touch.js';

const WHITE = 'rgb(255, 255, 255)';
const AMBER = 'rgb(254, 243, 199)';
const RED = 'rgb(254, 226, 226)';

const tasks = (...titles) => titles.map((title) => ({ title }));
const longColumn = () => tasks(...Array.from({ length: 60 }, (_, index) => `Дело ${index + 1}.`));

async function boardWith(world, cards) {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/cards`;
  for (const fields of cards) await owner.post(path, { type: 'task', ...fields });
  const saved = async (name) =>
    (await owner.get(path)).cards.filter((each) => each.column === name).map(({ title }) => title);
  return { owner, saved, link: `/projects/${project.id}/board` };
}

function watchWrites(page) {
  const writes = [];
  page.on('request', (request) => {
    if (request.method() !== 'GET' && request.url().includes('/cards')) writes.push(request);
  });
  return writes;
}

test('a card that has waited on the client for 49 hours is amber', async ({ world, open }) => {
  const waiting = { type: 'question', title: 'Цвет фасадов', column: 'waiting_client' };
  const { owner, link } = await boardWith(world, [waiting]);
  world.advance(47 * HOUR_MS);
  const early = await open(owner, link);
  await expect(card(early, waiting.title)).toHaveCSS('background-color', WHITE);

  world.advance(2 * HOUR_MS);
  const page = await open(owner, link);
  await expect(card(page, waiting.title)).toHaveCSS('background-color', AMBER);
  await expect(card(page, waiting.title)).toContainText('Ждём клиента 2 дня');
});

test('a card due yesterday is red until it is dragged to Done', async ({ world, open }) => {
  const late = { title: 'Обмеры', column: 'in_progress', dueDate: '2027-01-10' };
  const { owner, link, saved } = await boardWith(world, [late]);
  const page = await open(owner, link);
  await expect(card(page, 'Обмеры')).toHaveCSS('background-color', RED);
  await expect(card(page, 'Обмеры')).toContainText('Просрочено на 1 день');

  await (await finger(page)).swipe({ x: 330, y: 500 }, { x: 30 });
  await expect.poll(async () => (await column(page, 'in_progress').boundingBox()).x).toBe(12);
  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect(card(column(page, 'done'), 'Обмеры')).toHaveCSS('background-color', WHITE);
  await expect(card(page, 'Обмеры')).not.toContainText('Просрочено');
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
});

test('one gesture takes a card from To do to Done at 360 px', async ({ world, open }) => {
  const { owner, link, saved } = await boardWith(world, tasks('Обмеры', 'Коллаж'));
  const page = await open(owner, link, { viewport: { width: 360, height: 640 } });
  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
  expect(await saved('todo')).toEqual(['Коллаж']);
});

test('a card is dragged to the top, the middle and the end', async ({ world, open }) => {
  const { owner, link, saved } = await boardWith(world, tasks('Обмеры', 'Коллаж', 'Смета'));
  const page = await open(owner, link);
  const writes = watchWrites(page);
  const first = await centreOf(card(page, 'Обмеры'));
  const second = await centreOf(card(page, 'Коллаж'));

  for (const [title, y, order] of [
    ['Смета', first.y, ['Смета', 'Обмеры', 'Коллаж']],
    ['Смета', second.y, ['Обмеры', 'Смета', 'Коллаж']],
    ['Обмеры', 700, ['Смета', 'Коллаж', 'Обмеры']],
  ]) {
    const touch = await pickUp(page, title);
    await touch.moveTo({ y });
    await touch.up();
    await expect.poll(() => saved('todo')).toEqual(order);
    await expect(page.getByTestId('card')).toContainText(order);
    await expect(page.getByTestId('held-card')).toBeHidden();
  }
  const afterIds = writes.map((request) => request.postDataJSON().afterId);
  expect(afterIds).toEqual([null, expect.any(String), undefined]);
});

test('a hold in place and a swipe send nothing, and a tap opens', async ({ world, open }) => {
  const { owner, link } = await boardWith(world, longColumn());
  const page = await open(owner, link);
  const writes = watchWrites(page);
  const touch = await pickUp(page, 'Дело 2.');
  await touch.up();
  await expect(page.getByTestId('held-card')).toBeHidden();

  await touch.swipe(await centreOf(card(page, 'Дело 4.')), { y: 200 });
  await expect(card(page, 'Дело 1.')).not.toBeInViewport();
  await expect(page).toHaveURL(link);
  expect(writes).toEqual([]);

  await page.reload();
  await card(page, 'Дело 1.').tap();
  await expect(page).toHaveURL(/\/cards\//);
});

test('a long column draws few cards and scrolls under a held one', async ({ world, open }) => {
  const { owner, link, saved } = await boardWith(world, longColumn());
  const page = await open(owner, link);
  const touch = await pickUp(page, 'Дело 3.');
  expect(await page.getByTestId('card').count()).toBeLessThan(30);
  await touch.moveTo({ y: 840 });
  await expect(card(page, 'Дело 60.')).toBeInViewport({ ratio: 0.9, timeout: 60_000 });
  await expect.poll(async () => (await centreOf(card(page, 'Дело 60.'))).y).toBeLessThan(600);
  await touch.moveTo({ y: 760 });
  await touch.up();
  await expect.poll(async () => (await saved('todo')).at(-1)).toBe('Дело 3.');
});

test('a mouse drags at once, without opening the card', async ({ world, open }) => {
  const cards = [{ title: 'Обмеры' }, { title: 'Коллаж', column: 'done' }];
  const { owner, link, saved } = await boardWith(world, cards);
  const page = await open(owner, link, DESKTOP);
  const from = await centreOf(card(page, 'Обмеры'));
  const to = await centreOf(card(page, 'Коллаж'));
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 10 });
  await expect(column(page, 'done').getByTestId('landing-gap')).toBeVisible();
  await page.mouse.up();
  await expect.poll(() => saved('done')).toEqual(['Обмеры', 'Коллаж']);
  await expect(page).toHaveURL(link);
});

test('a card is added to a column, and a keyboard moves it', async ({ world, open }) => {
  const { owner, link, saved } = await boardWith(world, []);
  const page = await open(owner, link, DESKTOP);
  await button(page, 'Добавить карточку: В работе').click();
  await field(page, 'Название').fill('Обмеры');
  await button(page, /^(Сохранить|Добавить|Создать)( карточку)?$/).click();
  await expect.poll(() => saved('in_progress')).toEqual(['Обмеры']);

  await button(page, 'Переместить: Обмеры').press('Enter');
  await page.getByText('В колонку «Готово»').click();
  await expect(card(column(page, 'done'), 'Обмеры')).toBeVisible();
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
});

test('a card added to a long column is scrolled to', async ({ world, open }) => {
  const { owner, link } = await boardWith(world, longColumn());
  const page = await open(owner, link);
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill('Плинтус');
  await button(page, 'Сохранить').click();
  await expect(card(page, 'Плинтус')).toBeInViewport({ ratio: 0.95 });
});

test('the right card is picked up after a visit to its screen', async ({ world, open }) => {
  const cards = [{ title: 'Коллаж' }, { title: 'Обмеры', column: 'in_progress' }];
  const { owner, link, saved } = await boardWith(world, cards);
  const page = await open(owner, link);
  await expect(card(page, 'Коллаж')).toBeVisible();
  await (await finger(page)).swipe({ x: 330, y: 500 }, { x: 30 });
  await expect.poll(async () => (await column(page, 'in_progress').boundingBox()).x).toBe(12);
  await card(page, 'Обмеры').tap();
  await expect(page).toHaveURL(/\/cards\//);
  await page.goBack();
  await expect(card(page, 'Обмеры')).toBeInViewport({ ratio: 0.95 });
  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
});
