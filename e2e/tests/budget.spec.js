import { button, expect, field, test } from '../support/fixtures.js';

const TILE = { name: 'Плитка', qty: '10', unit: 'м²', unitPrice: '10000' };
const PAINT = { name: 'Краска тёплая', qty: '1', unitPrice: '50000' };

const grandTotal = (page) => page.getByTestId('grand-total');
const lines = (page) => page.getByTestId('budget-item');
const sheet = (page) => page.getByRole('dialog');

/** Opens a new project's budget. `sections` is each section's lines by its name. */
async function openBudget({ world, open }, sections = {}) {
  const { owner, project } = await world.ownerWithProject();
  const path = `/projects/${project.id}/budget`;
  for (const [name, items] of Object.entries(sections)) {
    const { id } = await owner.post(`${path}/sections`, { name });
    for (const item of items) await owner.post(`/budget/sections/${id}/items`, item);
  }
  const page = await open(owner, path);
  const expectSaved = (fields) => expect.poll(() => owner.get(path)).toMatchObject(fields);
  return { page, owner, project, expectSaved };
}

async function fillLine(page, name, qty, price) {
  await field(page, 'Наименование').fill(name);
  await field(page, 'Количество').fill(qty);
  await field(page, 'Цена, ₽').fill(price);
}

async function choose(page, name, action) {
  await button(page, new RegExp(`^Действия .* «${name}»`))
    .first()
    .click();
  await button(sheet(page), action).click();
}

test('lines add up to a section and the whole, and stay through the move to renovation', async ({
  world,
  open,
}) => {
  const { page, owner, project, expectSaved } = await openBudget(
    { world, open },
    { Спальня: [PAINT] },
  );
  await button(page, 'Добавить раздел').click();
  await field(page, 'Название раздела').fill('Кухня');
  await button(page, 'Сохранить').click();
  await button(page, 'Добавить позицию в «Кухня»').click();
  await fillLine(page, 'Стул', '2', '1 500');
  await expect(page.getByTestId('line-total')).toHaveText('3 000,00 ₽');
  await button(page, 'Сохранить и ещё').click();
  await expect(page.getByText('Добавлено: Стул')).toBeVisible();
  await fillLine(page, 'Стол', '1', '10000');
  await button(page, 'Готово').click();

  const totals = ['50 000,00 ₽', '13 000,00 ₽'];
  await expect(page.getByTestId('section-total')).toHaveText(totals);
  await expect(grandTotal(page)).toHaveText('63 000,00 ₽');
  await expectSaved({ total: '63000.00' });

  await owner.post(`/projects/${project.id}/renovation`, { startDate: '2027-02-01' });
  await page.reload();
  await expect(page.getByText('Ремонт', { exact: true })).toBeVisible();
  await expect(page.getByTestId('section-total')).toHaveText(totals);
  await expect(grandTotal(page)).toHaveText('63 000,00 ₽');
});

test('twenty lines are entered without leaving the sheet', async ({ world, open }) => {
  test.slow();
  const { page, expectSaved } = await openBudget({ world, open }, { Кухня: [] });
  await button(page, 'Добавить позицию').click();
  const names = Array.from({ length: 20 }, (_, index) => `Полка ${index + 1}`);
  for (const name of names) {
    await expect(field(page, 'Наименование')).toBeFocused();
    await fillLine(page, name, '1,15', '100,10');
    await button(page, 'Сохранить и ещё').click();
    await expect(page.getByText(`Добавлено: ${name}`)).toBeVisible();
  }
  await button(page, 'Готово').click();
  await expect(sheet(page)).toHaveCount(0);
  await expect(grandTotal(page)).toHaveText('2 302,40 ₽');
  await expectSaved({ total: '2302.40', sections: [{ items: names.map((name) => ({ name })) }] });
});

test('a wrong number is explained at its field, and nothing typed is lost', async ({
  world,
  open,
}) => {
  const { page, expectSaved } = await openBudget({ world, open }, { Кухня: [] });
  await button(page, 'Добавить позицию').click();
  await fillLine(page, 'Стул', '1,125', '1,500');
  await button(page, 'Готово').click();
  await expect(field(page, 'Цена, ₽')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert')).toContainText(/1\s?500/);
  await expect(field(page, 'Наименование')).toHaveValue('Стул');
  await field(page, 'Цена, ₽').fill('1 500 ₽');
  await button(page, 'Готово').click();
  await expectSaved({ total: '1687.50' });
});

test('expenses and refunds give what is left to pay and the overrun', async ({ world, open }) => {
  const { page, expectSaved } = await openBudget({ world, open }, { Ванная: [TILE, PAINT] });
  await choose(page, 'Плитка', 'Расходы');
  await field(page, 'Сумма, ₽').fill('125 000');
  await field(page, 'Заметка').fill('Аванс');
  await button(page, 'Записать расход').click();
  await expect(page.getByTestId('expense')).toContainText(/Аванс.*11 янв.*Анна/);
  await page.getByRole('radio', { name: 'Возврат' }).click();
  await field(page, 'Сумма, ₽').fill('5000');
  await button(page, 'Записать возврат').click();
  await expectSaved({ spent: '120000.00', leftToPay: '50000.00', overrun: '20000.00' });
  await button(page, /^Удалить запись на −5/).click();
  await button(page, 'Удалить').click();
  await expect(page.getByTestId('expense')).toHaveCount(1);
  await button(page, 'Закрыть').click();

  await expect(lines(page).first()).toContainText('Перерасход 25 000,00 ₽');
  await expect(page.getByTestId('budget-summary')).toContainText('Осталось50 000,00 ₽');
  await page.getByRole('radio', { name: 'С перерасходом' }).click();
  await expect(lines(page)).toHaveText([/Плитка/]);
  await expect(page.getByText('1 позиция, перерасход 25 000,00 ₽')).toBeVisible();
  await page.getByRole('radio', { name: 'Не оплачено' }).click();
  await expect(lines(page)).toHaveText([/Краска/]);
});

test('an edit leaves alone what someone else changed meanwhile', async ({ world, open }) => {
  const { page, owner, project, expectSaved } = await openBudget(
    { world, open },
    { Ванная: [{ ...TILE, spent: '20000' }] },
  );
  await button(page, /^Плитка/).click();
  await field(page, 'Цена, ₽').fill('9000');
  await field(page, 'Новый платёж, ₽').fill('10000');
  const { id } = (await owner.get(`/projects/${project.id}/budget`)).sections[0].items[0];
  await owner.patch(`/budget/items/${id}`, { qty: '20' });
  await owner.post(`/budget/items/${id}/expenses`, { amount: '5000' });
  await button(page, 'Сохранить').click();
  await expectSaved({ total: '180000.00', spent: '35000.00' });
});

test('a deleted line or section comes back with its expenses', async ({ world, open }) => {
  const { page, expectSaved } = await openBudget(
    { world, open },
    { Ванная: [{ ...TILE, spent: '700' }, PAINT] },
  );
  for (const [name, total] of [
    ['Плитка', '50000.00'],
    ['Ванная', '0.00'],
  ]) {
    await choose(page, name, 'Удалить');
    await expect(page.getByText('уйдут расходы на 700,00 ₽')).toBeVisible();
    await button(page, 'Удалить').click();
    await expectSaved({ total, spent: '0.00' });
    await button(page, 'Вернуть').click();
    await expect(lines(page)).toHaveText([/Плитка.*Потрачено 700,00/, /Краска/]);
    await expectSaved({ total: '150000.00', spent: '700.00' });
  }
});

test('lines are duplicated, reordered and moved, and sections reordered', async ({
  world,
  open,
}) => {
  const { page, expectSaved } = await openBudget(
    { world, open },
    { Ванная: [{ ...TILE, spent: '700' }, PAINT], Кухня: [] },
  );
  await choose(page, PAINT.name, 'Выше');
  await choose(page, 'Плитка', 'Дублировать');
  await choose(page, 'Плитка', 'В другой раздел');
  await button(sheet(page), 'Кухня').click();
  await choose(page, 'Ванная', 'Ниже');
  await expectSaved({
    sections: [
      { name: 'Кухня', items: [{ name: 'Плитка', spent: '700.00' }] },
      { name: 'Ванная', items: [{ name: PAINT.name }, { name: 'Плитка', spent: '0.00' }] },
    ],
  });
});

test('search ignores case and ё, and looks inside collapsed sections', async ({ world, open }) => {
  const { page } = await openBudget({ world, open }, { Ванная: [TILE, PAINT] });
  await button(page, /^Ванная/).click();
  await expect(lines(page)).toHaveCount(0);
  await field(page, 'Поиск по бюджету').fill('ТЕПЛАЯ');
  await expect(lines(page)).toHaveText([/Краска тёплая/]);
  await expect(page.getByText('1 позиция на 50 000,00 ₽')).toBeVisible();
  await expect(grandTotal(page)).toHaveText('150 000,00 ₽');
  await field(page, 'Поиск по бюджету').fill('паркет');
  await expect(page.getByText('Таких позиций нет')).toBeVisible();
});

test('a deleted section comes back from the history', async ({ world, open }) => {
  const { page, owner, project, expectSaved } = await openBudget(
    { world, open },
    { Ванная: [{ ...TILE, spent: '700' }, PAINT] },
  );
  const [section] = (await owner.get(`/projects/${project.id}/budget`)).sections;
  await owner.post(`/budget/items/${section.items[0].id}/expenses`, { amount: '-200' });
  await owner.delete(`/budget/items/${section.items[0].id}`);
  await owner.delete(`/budget/sections/${section.id}`);
  await button(page, 'История изменений').click();
  await expect(page.getByText('Записан возврат')).toBeVisible();
  await button(
    page.getByTestId('budget-change').filter({ hasText: 'Удалена позиция' }),
    'Восстановить',
  ).click();
  await expect(page.getByText('вместе с разделом «Ванная»?')).toBeVisible();
  await button(page, 'Восстановить').last().click();
  await expectSaved({ total: '150000.00', spent: '500.00' });
  await expect(button(page, 'Восстановить')).toHaveCount(0);
});

test('a mistyped expense is corrected, a repeat is kept, and one tap pays the rest', async ({
  world,
  open,
}) => {
  const { page, owner, project, expectSaved } = await openBudget(
    { world, open },
    { Ванная: [{ ...TILE, spent: '129900' }] },
  );
  await choose(page, 'Плитка', 'Расходы');
  await button(page, /^Исправить запись/).click();
  await field(page, 'Сумма, ₽').fill('12990');
  await button(page, 'Сохранить исправление').click();
  await expectSaved({ sections: [{ items: [{ expenses: [{ amount: '12990.00' }] }] }] });

  const buyer = await world.member({ project }, 'staff', { budget: 'edit' });
  const { id } = (await owner.get(`/projects/${project.id}/budget`)).sections[0].items[0];
  await buyer.post(`/budget/items/${id}/expenses`, { amount: '12990' });
  await expect(sheet(page).getByText('Возможный повтор')).toHaveCount(2);
  await button(page, 'Оставить обе').click();
  await expect(page.getByText('Возможный повтор')).toHaveCount(0);
  await button(page, 'Закрыть').click();

  await page.getByRole('radio', { name: 'Не оплачено' }).click();
  await expect(page.getByText('1 позиция, осталось оплатить 74 020,00 ₽')).toBeVisible();
  await choose(page, 'Плитка', /^Оплатить остаток 74/);
  await expectSaved({ spent: '100000.00', leftToPay: '0.00' });
});

test('a section added from the top of a long budget comes into view', async ({ world, open }) => {
  const { page, owner, project } = await openBudget({ world, open });
  const sections = [{ name: 'Ванная', items: Array(300).fill(TILE) }];
  await owner.post(`/projects/${project.id}/budget/import`, { sections });
  await button(page, 'Действия с бюджетом').click();
  await button(sheet(page), 'Добавить раздел').click();
  await field(page, 'Название раздела').fill('Кухня');
  await button(page, 'Сохранить').click();
  await expect(button(page, 'Добавить позицию в «Кухня»')).toBeInViewport();
});

test('a scroll of the list leaves the focus in the search', async ({ world, open }) => {
  const { page } = await openBudget({ world, open }, { Ванная: Array(20).fill(TILE) });
  await page.getByLabel('Поиск по бюджету').click();
  await page.getByTestId('budget-list').evaluate(async (list) => {
    list.scrollTop = 300;
    await new Promise((resolve) => list.addEventListener('scroll', resolve));
  });
  await expect(page.getByLabel('Поиск по бюджету')).toBeFocused();
});
