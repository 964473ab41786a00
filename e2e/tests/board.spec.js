import { HOUR_MS } from '@turnkey/domain/dates';
import {
  boardWith,
  card,
  carryToDone,
  column,
  fillsScreen,
  longColumn,
  pickUp,
  tab,
  tasks,
  turnTo,
} from '../support/board.js';
import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { layoutFaults } from '../support/layoutFaults.js';

const WHITE = 'rgb(255, 255, 255)';
const AMBER = 'rgb(254, 243, 199)';
const RED = 'rgb(254, 226, 226)';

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

  await carryToDone(page, await pickUp(page, 'Обмеры'));
  await expect(card(column(page, 'done'), 'Обмеры')).toHaveCSS('background-color', WHITE);
  await expect(card(page, 'Обмеры')).not.toContainText('Просрочено');
  await expect.poll(() => saved('done')).toEqual(['Обмеры']);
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

test('the question before a move names the sum as it is now', async ({ world, open }) => {
  const invoice = { title: 'Аванс', type: 'invoice', amount: '1000' };
  const { owner, project, ids, link, saved } = await boardWith(world, [invoice]);
  await world.member({ project }, 'client');
  const page = await open(owner, link);
  await button(page, 'Переместить: Аванс').click();
  await owner.patch(`/cards/${ids[0]}`, { amount: '95000' });
  await expect(card(page, 'Аванс')).toContainText(/95\s000/);
  await page.getByText('В колонку «Ждём клиента»').click();
  await expect(page.getByText(/«Аванс», 95\s000/)).toBeVisible();
  expect(await saved('waiting_client')).toEqual([]);
});

test('a card added to a long column is scrolled to', async ({ world, open }) => {
  const tall = longColumn().map(({ title }) => ({ title: title.padEnd(140, ' и ещё') }));
  const { owner, link } = await boardWith(world, tall);
  const page = await open(owner, link);
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill('Плинтус');
  await button(page, 'Сохранить').click();
  await expect(card(page, 'Плинтус')).toBeInViewport({ ratio: 0.95 });
});

test('a card finished from the menu tops Done, and Undo puts it back', async ({ world, open }) => {
  const cards = [...tasks('Обмеры', 'Коллаж', 'Смета'), { title: 'Договор', column: 'done' }];
  const { owner, link, saved, ids } = await boardWith(world, cards);
  const page = await open(owner, link);
  async function finish() {
    await button(page, 'Переместить: Коллаж').click();
    await page.getByText('В колонку «Готово»').click();
    await expect(page.getByText('Карточка в колонке «Готово»')).toBeVisible();
    await expect.poll(() => saved('done')).toEqual(['Коллаж', 'Договор']);
  }

  await finish();
  await button(page, 'Вернуть').click();
  await expect.poll(() => saved('todo')).toEqual(['Обмеры', 'Коллаж', 'Смета']);

  await finish();
  await owner.post(`/cards/${ids[1]}/move`, { column: 'in_progress' });
  await expect(tab(page, 'in_progress')).toHaveAccessibleName('В работе: 1');
  await button(page, 'Вернуть').click();
  await expect(page.getByText('Вернуть не получилось')).toBeVisible();
  expect(await saved('in_progress')).toEqual(['Коллаж']);
});

test('a card both overdue and waiting says both, uncut at any width', async ({ world, open }) => {
  const late = { type: 'invoice', title: 'Кухня', column: 'waiting_client', dueDate: '2026-09-28' };
  const { owner, link, ids } = await boardWith(world, [{ ...late, amount: '999999999.99' }]);
  await owner.patch(`/cards/${ids[0]}`, { assigneeId: owner.id });
  await owner.post(`/cards/${ids[0]}/comments`, { text: 'Напомнила' });
  world.advance(73 * HOUR_MS);
  const page = await open(owner, link, DESKTOP);
  const face = card(page, 'Кухня');
  await expect(face).toContainText(/28 сен 2026.*Просрочено на 108 дней.*Ждём клиента 3 дня/);
  await expect(face.getByLabel('Комментарии: 1', { exact: true })).toBeVisible();

  const { assigneeName } = await owner.get(`/cards/${ids[0]}`);
  for (const width of [1024, 900, 360]) {
    await page.setViewportSize({ width, height: 700 });
    await page.reload();
    await expect(face).toBeInViewport({ ratio: 0.99 });
    expect(await page.evaluate(layoutFaults, [assigneeName])).toEqual([]);
  }
});

test('a phone opens where attention is needed, and its strip has the rest', async ({
  world,
  open,
}) => {
  const { owner, link, saved } = await boardWith(world, [
    ...tasks('Коллаж', 'Смета'),
    { title: 'Обмеры', column: 'in_progress', dueDate: '2027-01-10' },
    { title: 'Фасады', type: 'question', column: 'waiting_client' },
  ]);
  world.advance(49 * HOUR_MS);
  const page = await open(owner, link);
  await fillsScreen(page, 'in_progress');
  await expect(tab(page, 'todo')).toHaveAccessibleName('К выполнению: 2');
  await expect(tab(page, 'in_progress')).toHaveAccessibleName('В работе: 1, просрочено: 1');
  await expect(tab(page, 'waiting_client')).toHaveAccessibleName('Ждём клиента: 1, долго ждут: 1');

  await turnTo(page, 'done');
  await button(page, 'Добавить карточку: Готово').click();
  await field(page, 'Название').fill('Договор');
  await button(page, 'Сохранить').click();
  await expect.poll(() => saved('done')).toEqual(['Договор']);
});
