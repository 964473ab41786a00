import {
  boardWith,
  card,
  fillsScreen,
  longColumn,
  pickUp,
  tab,
  tasks,
  turnTo,
} from '../support/board.js';
import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { centreOf, finger } from '../support/touch.js';

const search = (page) => field(page, 'Поиск по доске');
const filter = (page, name) => page.getByRole('checkbox', { name });
const shows = (page, ...titles) =>
  expect(page.getByTestId('card')).toHaveText(titles.map((title) => new RegExp(title)));

test('a search with no signal reads descriptions too, and turns to its cards', async ({
  world,
  open,
}) => {
  const tile = { title: 'Плитка', description: 'Тёмная, 60×120', column: 'done' };
  const { owner, link } = await boardWith(world, [...tasks('Обмеры', 'Плинтус'), tile]);
  const page = await open(owner, link);
  await shows(page, 'Обмеры', 'Плинтус', 'Плитка');
  await page.context().setOffline(true);

  await search(page).fill('60х120 ПЛИ темн');
  await shows(page, 'Плитка');
  await fillsScreen(page, 'done');
  await expect(tab(page, 'todo')).toHaveAccessibleName('К выполнению: 0');

  await search(page).fill('паркет');
  await button(page, 'Показать все карточки').click();
  await shows(page, 'Обмеры', 'Плинтус', 'Плитка');
});

test('filters add up, and give way to a new card that they would hide', async ({ world, open }) => {
  const late = { dueDate: '2027-01-10' };
  const cards = [{ title: 'Обмеры', ...late }, { title: 'Коллаж' }, { title: 'Смета', ...late }];
  const { owner, project, link, ids } = await boardWith(world, cards);
  for (const id of ids.slice(0, 2)) await owner.patch(`/cards/${id}`, { assigneeId: owner.id });
  await owner.post(`/projects/${project.id}/renovation`, { startDate: '2027-01-11' });
  await owner.post(`/projects/${project.id}/cards`, { title: 'Демонтаж' });
  const page = await open(owner, link, DESKTOP);

  for (const [name, ...titles] of [
    ['Ремонт', 'Демонтаж'],
    ['Дизайн', 'Обмеры', 'Коллаж', 'Смета'],
    ['Мои', 'Обмеры', 'Коллаж'],
    ['Ждут внимания', 'Обмеры'],
  ]) {
    await filter(page, name).click();
    await shows(page, ...titles);
  }

  await button(page, 'Добавить карточку: В работе').click();
  await field(page, 'Название').fill('Стяжка');
  await button(page, 'Сохранить').click();
  await expect(card(page, 'Стяжка')).toBeVisible();
  await expect(filter(page, 'Мои')).not.toBeChecked();
});

test('moves under a search leave the hidden cards in their order', async ({ world, open }) => {
  const order = ['Свет 1', 'Пол 1', 'Свет 2', 'Пол 2', 'Свет 3', 'Пол 3'];
  const { owner, link, saved } = await boardWith(world, tasks(...order));
  const page = await open(owner, link);
  await search(page).fill('свет');
  await shows(page, 'Свет 1', 'Свет 2', 'Свет 3');

  const { y } = await centreOf(card(page, 'Свет 2'));
  const touch = await pickUp(page, 'Свет 3');
  await touch.moveTo({ y });
  await touch.up();
  await expect
    .poll(() => saved('todo'))
    .toEqual(['Свет 1', 'Свет 3', 'Пол 1', 'Свет 2', 'Пол 2', 'Пол 3']);
  await button(page, 'Вернуть').click();
  await expect.poll(() => saved('todo')).toEqual(order);

  await button(page, 'Переместить: Свет 1').click();
  await button(page, 'Ниже').click();
  await expect
    .poll(() => saved('todo'))
    .toEqual(['Пол 1', 'Свет 2', 'Свет 1', 'Пол 2', 'Свет 3', 'Пол 3']);
});

test('the board keeps its search, column and scroll across sections', async ({ world, open }) => {
  const started = longColumn().map((task) => ({ ...task, column: 'in_progress' }));
  const { owner, link } = await boardWith(world, [...tasks('Дело 0.'), ...started]);
  const page = await open(owner, link);
  await search(page).fill('дело');
  await turnTo(page, 'in_progress');
  await (await finger(page)).swipe({ x: 150, y: 800 }, { y: 250 });
  await expect(card(page, 'Дело 18.')).toBeInViewport();
  await card(page, 'Дело 18.').hover();
  const before = await centreOf(card(page, 'Дело 18.'));

  await page.getByRole('tab', { name: 'График' }).click();
  await expect(search(page)).toBeHidden();
  await page.getByRole('tab', { name: 'Доска' }).click();
  await expect(search(page)).toHaveValue('дело');
  await expect.poll(() => centreOf(card(page, 'Дело 18.'))).toEqual(before);
  await pickUp(page, 'Дело 18.');
});
