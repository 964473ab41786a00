import { readFileSync } from 'node:fs';
import { LIMITS } from '@turnkey/domain/limits';
import { LINE, newBudget } from '../../backend/tests/support/budget.js';
import { button, expect, field, test } from '../support/fixtures.js';

const fixture = (name) =>
  readFileSync(new URL(`../../backend/tests/fixtures/estimates/${name}`, import.meta.url));

async function pick(page, name, buffer = fixture(name)) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Выбрать файл').click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function paste(page, cells) {
  await field(page, 'Ячейки').fill(cells);
  await button(page, 'Проверить').click();
}

const summary = (page) => page.getByTestId('import-summary');
const addButton = (page) => button(page, 'Добавить в бюджет');

test('a Windows-1251 file is added once, even when the first reply is lost', async ({
  world,
  open,
}) => {
  const { owner, path, read } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await expect(button(page, 'Выбрать файл')).toBeVisible();
  await pick(page, 'excel-1251.csv');
  await expect(summary(page)).toContainText('2 раздела · 5 позиций');
  await expect(summary(page)).toContainText('21 327,26');
  await expect(summary(page)).toContainText('Итоги сходятся');
  await expect(page.getByText('Укладка керамогранита')).toBeVisible();
  expect((await read()).sections).toEqual([]);

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/budget/import', loseReply, { times: 1 });
  await addButton(page).click();
  await button(page, 'Повторить').click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('21327.26');
});

test('pasted lines that the budget has are pointed out, and adding them asks first', async ({
  world,
  open,
}) => {
  const { owner, path, read, preview, confirm } = await newBudget(world);
  await confirm((await preview(fixture('clean.csv'))).sections);
  const page = await open(owner, `${path}-import`);
  await paste(page, fixture('pasted.tsv').toString());
  await page.getByRole('radio', { name: 'Позиции' }).click();
  // The paste words one of the five names differently.
  await expect(page.getByText('Уже есть в бюджете', { exact: true })).toHaveCount(4);

  await addButton(page).click();
  await expect(page.getByText('В бюджете уже есть 4 позиции из этой таблицы')).toBeVisible();
  await button(page, 'Отмена').click();
  expect((await read()).total).toBe('21327.26');
  await addButton(page).click();
  await button(page, 'Всё равно добавить').click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('42654.52');
});

test('a file that disagrees with itself shows each row and its cause', async ({ world, open }) => {
  const { owner, path } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await pick(page, 'disagrees.csv');
  await expect(summary(page)).toContainText(/38\s060.*38\s096.*Разница.36/);
  const problem = (row) => page.getByTestId('import-problem').filter({ hasText: `Строка ${row} ` });
  await expect(problem(3)).toContainText('сумма не сходится');
  await expect(problem(5)).toContainText(/не войдёт.*по факту/);
  await expect(problem(7)).toContainText(/не войдёт.*Скидка/);
});

test('corrected columns change what is imported', async ({ world, open }) => {
  const { owner, path, read } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await paste(page, 'Плитка\tм²\t1500\t3\nКлей\tмешок\t700\t2');
  await button(page, 'Поправить столбцы').click();
  const choose = (column, name) =>
    page
      .getByRole('radiogroup', { name: `Столбец ${column}` })
      .getByRole('radio', { name, exact: true })
      .click();
  await choose(3, 'Цена');
  await choose(4, 'Кол-во');
  await button(page, 'Пересчитать').click();
  await expect(summary(page)).toContainText('Цена · Кол-во');
  await addButton(page).click();
  await expect(page).toHaveURL(path);
  expect((await read()).sections[0].items[0]).toMatchObject({ qty: '3', unitPrice: '1500.00' });
});

test('what is no estimate is refused with its cause', async ({ world, open }) => {
  const { owner, path } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await pick(page, 'huge.csv', Buffer.alloc(LIMITS.estimateBytes + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('Файл больше 5 МБ');
  await pick(page, 'letter.txt', Buffer.from('Добрый день!\nСмету пришлю завтра.'));
  await expect(page.getByRole('alert')).toContainText('Не похоже на смету');

  await paste(page, 'Наименование\tКол-во\tЦена\nПлитка\t2\tпо факту');
  await expect(summary(page)).toContainText('Добавлять нечего');
  await expect(addButton(page)).toBeDisabled();
});

test('history explains the total, and an import is undone as one', async ({ world, open }) => {
  const { owner, path, read, confirm, spend } = await newBudget(world);
  await confirm([{ name: 'Кухня', items: [LINE, { ...LINE, name: 'Клей' }] }]);
  const [tile] = (await read()).sections[0].items;
  await spend(tile, '40');
  await owner.patch(`/budget/items/${tile.id}`, { qty: '2,5' });
  const page = await open(owner, `${path}-history`);
  const newest = page.getByTestId('budget-change').first();
  await expect(newest).toContainText(/Плитка\+150.*Количество: 1 → 2,5.*Анна · 10 янв, 23:00/s);

  await button(page, 'Отменить импорт').click();
  await button(page, 'Убрать позиции').click();
  await expect(newest).toContainText(/Импорт отменён.*100.*Осталась 1 позиция/s);
  await expect(button(page, 'Отменить импорт')).toBeHidden();
  expect((await read()).total).toBe('250.00');
});

test('a viewer pages through history, and can neither undo nor import', async ({ world, open }) => {
  const { project, path, confirm, addSection } = await newBudget(world);
  await confirm([{ name: 'Кухня', items: [LINE] }]);
  for (let number = 1; number <= 50; number += 1) await addSection(`Комната ${number}`);
  const viewer = await world.member({ project }, 'staff', { budget: 'view' });
  const page = await open(viewer, `${path}-history`);
  const last = page.getByTestId('budget-change').last();
  await expect(async () => {
    await last.scrollIntoViewIfNeeded();
    expect(await last.textContent()).toContain('Вставка из таблицы');
  }).toPass();
  await expect(button(page, 'Отменить импорт')).toBeHidden();

  await page.goto(`${path}-import`);
  await expect(button(page, /проект/)).toBeVisible();
  await expect(button(page, 'Выбрать файл')).toBeHidden();
});

test('the export is downloaded under the project’s name, with its BOM', async ({ world, open }) => {
  const { owner, path, confirm } = await newBudget(world);
  await confirm([{ name: 'Кухня', items: [{ ...LINE, name: '=1+1', unitPrice: '100.10' }] }]);
  const page = await open(owner, path);
  const started = page.waitForEvent('download');
  await button(page, 'Действия с бюджетом').click();
  await page.getByText('Выгрузить в CSV').click();

  const download = await started;
  expect(download.suggestedFilename()).toMatch(/Квартира.*\.csv$/);
  const csv = readFileSync(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFРаздел;/);
  expect(csv).toContain(";'=1+1;м²;1;100,10;100,10;");
});
