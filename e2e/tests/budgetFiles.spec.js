import { readFileSync } from 'node:fs';
import { LIMITS } from '@turnkey/domain/limits';
import { LINE, newBudget } from '../../backend/tests/support/budget.js';
import { estimateFixture as fixture, HEADER } from '../../backend/tests/support/estimates.js';
import { upload } from '../../backend/tests/support/files.js';
import { workbookOf } from '../../backend/tests/support/workbooks.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { pressAndLose } from '../support/lostReply.js';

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
const total = (page) => page.getByTestId('import-total');
const radio = (page, name) => page.getByRole('radio', { name });
const addButton = (page) => button(page, 'Добавить в бюджет');

const quote = (tile, ...rows) =>
  workbookOf({
    Прайс: ['Работа;Цена', 'Выезд;900'],
    Смета: [HEADER, 'Кухня', `Плитка;м2;10;${tile};${tile * 10}`, 'Вывоз мусора;;;;2000', ...rows],
  });
const FIRST = quote(1000, 'Клей;кг;16;500;8000', 'Скидка 10%;;;;2000', 'К оплате;;;;18000');

test('a workbook is corrected, spent on, updated by its second version, and put back', async ({
  world,
  open,
}) => {
  const { owner, path, read, spend, outline } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await pick(page, 'Смета.xlsx', FIRST);
  await expect(total(page)).toContainText(/Итоги сходятся.*18\s000/);
  await radio(page, /Прайс.*900,00/).click();
  await expect(total(page)).toContainText(/нет итога.*900/);
  await radio(page, 'Смета').click();
  await page.getByRole('switch', { name: /Скидка 10%/ }).click();
  await expect(total(page)).toContainText(/Не сходится: \+2\s000.*20\s000/);
  await button(page, 'Убрать: Вывоз мусора').click();
  await expect(total(page)).toContainText(/Вошли не все строки.*18\s000/);
  await addButton(page).click();
  await expect(page).toHaveURL(path);
  await spend((await read()).sections[0].items[0], '4000');
  const before = await read();

  await page.goto(`${path}-import`);
  await pick(page, 'Смета 2.xlsx', quote(1200, 'Итого;;;;14000'));
  await expect(page.getByTestId('import-update')).toContainText(/«Смета.xlsx».*−4\s000/);
  await expect(page.getByTestId('import-change')).toHaveText([
    /Плитка\+2\s000.*1\s000,00.* → .*1\s200,00/,
    /Вывоз мусора\+2\s000/,
    /Клей−8\s000/,
  ]);
  await button(page, 'Обновить смету').click();
  await expect(page).toHaveURL(path);
  expect(await read()).toMatchObject({ total: '14000.00', spent: '4000.00' });
  expect(await outline()).toEqual(['Кухня: Плитка, Вывоз мусора']);

  await page.goto(`${path}-history`);
  await button(page, 'Отменить обновление').click();
  await button(page, 'Вернуть прежнюю').click();
  await expect.poll(async () => (await read()).sections).toEqual(before.sections);
  await expect(page.getByTestId('budget-change').first()).toContainText('Обновление отменено');
});

test('a new version does not add again a line that was typed by hand', async ({ world, open }) => {
  const { owner, path, read, outline } = await newBudget(world);
  const tile = { name: 'Плитка', qty: '10', unit: 'м2', unitPrice: '1000' };
  await owner.post(`${path}/import`, { sections: [{ name: 'Кухня', items: [tile] }] });
  const [{ id }] = (await read()).sections;
  await owner.post(`/budget/sections/${id}/items`, {
    name: 'Вывоз мусора',
    qty: '1',
    unitPrice: '2000',
  });

  const page = await open(owner, `${path}-import`);
  await pick(page, 'Смета.xlsx', quote(1200, 'Итого;;;;14000'));
  await expect(page.getByTestId('import-change')).toHaveText([/Плитка\+2\s000/]);
  await button(page, 'Обновить смету').click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('14000.00');
  expect(await outline()).toEqual(['Кухня: Плитка, Вывоз мусора']);
});

test('an update shows an edit made since its preview before it overwrites it', async ({
  world,
  open,
}) => {
  const { owner, path, read, preview, confirm } = await newBudget(world);
  await confirm((await preview(quote(1000))).sections);
  const page = await open(owner, `${path}-import`);
  await pick(page, 'Смета 2.xlsx', quote(1200));
  await expect(page.getByTestId('import-change')).toHaveCount(1);
  await owner.patch(`/budget/items/${(await read()).sections[0].items[1].id}`, {
    unitPrice: '2500',
  });
  await button(page, 'Обновить смету').click();
  await expect(page.getByText('только что изменили')).toBeVisible();
  await expect(page.getByTestId('import-change').last()).toHaveText(/Вывоз мусора−500/);
  await button(page, 'Обновить смету').click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('14000.00');
});

test('a change after a lost reply takes the place of the first try', async ({ world, open }) => {
  const { owner, path, read } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await pick(page, 'Смета.xlsx', FIRST);
  await expect(total(page)).toBeVisible();
  await pressAndLose(page, addButton(page));
  await page.getByRole('switch', { name: /Скидка/ }).click();
  await button(page, 'Повторить').click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('20000.00');
});

test('an update waits for edits that are still in the queue', async ({ world, open }) => {
  const { owner, project, path, read, preview, confirm } = await newBudget(world);
  await confirm((await preview(quote(1000))).sections);
  const page = await open(owner, `/projects/${project.id}/board`);
  await page
    .context()
    .route('**/api/projects/*/cards', (route) =>
      route.request().method() === 'POST' ? route.abort() : route.continue(),
    );
  await button(page, 'Добавить карточку: К выполнению').click();
  await field(page, 'Название').fill('Плинтус');
  await button(page, 'Сохранить').click();
  await expect(page.getByTestId('card')).toHaveCount(1);
  await page.goto(`${path}-import`);
  await pick(page, 'Смета 2.xlsx', quote(1200));
  await button(page, 'Обновить смету').click();
  await expect(page.getByText('Сначала должны отправиться ваши правки')).toBeVisible();
  expect((await read()).total).toBe('12000.00');
});

test('another file after a lost reply is added beside the first', async ({ world, open }) => {
  const { owner, path, read } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await pick(page, 'Смета.xlsx', FIRST);
  await expect(total(page)).toBeVisible();
  await pressAndLose(page, addButton(page));
  await button(page, 'Начать заново').click();
  await paste(page, `${HEADER}\nСвет\nБра;шт;2;500;1000`);
  await addButton(page).click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('19000.00');
});

test('the same works in another room are added, not taken for a version', async ({
  world,
  open,
}) => {
  const { owner, path, read, preview, confirm } = await newBudget(world);
  const room = (name, area) =>
    `${HEADER}\n${name}\nШтукатурка;м2;${area};500\nПокраска;м2;${area};300`;
  await confirm((await preview(room('Кухня', 10))).sections);
  const page = await open(owner, `${path}-import`);
  await paste(page, room('Спальня', 20));
  await addButton(page).click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('24000.00');
});

test('an estimate in Documents is imported from its menu', async ({ world, open }) => {
  const { owner, project, path, read } = await newBudget(world);
  await upload(owner, `/projects/${project.id}/documents`, { name: 'Смета.xlsx', bytes: FIRST });
  const page = await open(owner, `/projects/${project.id}/documents`);
  await button(page, /^Действия.*Смета/).click();
  await page.getByText('Перенести в бюджет').click();
  await addButton(page).click();
  await expect(page).toHaveURL(path);
  expect((await read()).total).toBe('18000.00');
});

test('an export says when unsent edits would be missing from it', async ({ world, open }) => {
  const { owner, path, confirm } = await newBudget(world);
  await confirm([{ name: 'Кухня', items: [LINE] }]);
  const page = await open(owner, path);
  await page.route('**/budget/sections/*/items', (route) => route.fulfill({ status: 500 }));
  await button(page, /^Действия.*Плитка/).click();
  await page.getByText('Дублировать').click();
  await button(page, 'Действия с бюджетом').click();
  await page.getByText('Выгрузить в CSV').click();
  await expect(page.getByText('Не все правки отправлены')).toBeVisible();
});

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
  await expect(total(page)).toContainText('Итоги сходятся');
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
  await radio(page, 'Другая смета').click();
  await radio(page, 'Строки').click();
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
  await expect(summary(page)).toContainText(/38\s060.*38\s096/);
  await expect(total(page)).toContainText(/Не сходится: .36/);
  const problem = (row) => page.getByTestId('import-problem').filter({ hasText: `Строка ${row} ` });
  await expect(problem(3)).toContainText('сумма не сходится');
  await expect(problem(5)).toContainText(/не войдёт.*по факту/);
  await expect(page.getByTestId('import-problem').first()).toContainText('Строка 3 ');
  await page.getByRole('switch', { name: /Разница с итогом/ }).click();
  await expect(total(page)).toContainText(/Итоги сходятся.*38\s096/);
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
  await expect(page.getByText(/^3 м² × 1\s500,00/)).toBeVisible();
  await addButton(page).click();
  await expect(page).toHaveURL(path);
  expect((await read()).sections[0].items[0]).toMatchObject({ qty: '3', unitPrice: '1500.00' });
});

test('what is no estimate is refused with its cause', async ({ world, open }) => {
  const { owner, path } = await newBudget(world);
  const page = await open(owner, `${path}-import`);
  await pick(page, 'huge.csv', Buffer.alloc(LIMITS.workbookBytes + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('Файл больше 20 МБ');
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
  await expect(page.getByText('Страница недоступна')).toBeVisible();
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
