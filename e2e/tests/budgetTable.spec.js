import { HOUR_MS } from '@turnkey/domain/dates';
import { itemsOf, newBudget } from '../../backend/tests/support/budget.js';
import { DESKTOP } from '../support/devices.js';
import { button, expect, field, test } from '../support/fixtures.js';
import { asksBeforeReload } from '../support/reload.js';

const NEW_LINE = 'новая позиция в разделе «Кухня»';
const budgetLink = ({ project }) => `/projects/${project.id}/budget`;

async function kitchenWith(world, lines) {
  const budget = await newBudget(world);
  if (lines.length === 0) await budget.addSection('Кухня');
  else {
    const items = lines.map((line) => ({ qty: '1', unitPrice: '100', ...line }));
    await budget.confirm([{ name: 'Кухня', items }]);
  }
  return budget;
}

/** Types `text`, in which a tab and a line break stand for Tab and Enter. */
async function type(page, text) {
  for (const [index, part] of text.split('\t').entries()) {
    if (index > 0) await page.keyboard.press('Tab');
    await page.keyboard.type(part);
  }
}

const expectTotal = (budget, total) =>
  expect.poll(async () => (await budget.read()).total).toBe(total);

test('20 lines go in without the mouse', async ({ world, open }) => {
  const budget = await kitchenWith(world, []);
  const page = await open(budget.owner, budgetLink(budget), DESKTOP);
  const names = Array.from({ length: 20 }, (_, index) => `Плитка ${index + 1}`);

  await field(page, `Наименование: ${NEW_LINE}`).focus();
  for (const name of names) await type(page, `${name}\tм²\t1,15\t100,10\n`);

  await expectTotal(budget, '2302.40');
  expect(itemsOf(await budget.read())).toMatchObject(
    names.map((name) => ({ name, unit: 'м²', qty: '1.15', unitPrice: '100.10', total: '115.12' })),
  );
  await expect(field(page, `Наименование: ${NEW_LINE}`)).toBeFocused();
  await expect(field(page, `Наименование: ${NEW_LINE}`)).toBeInViewport({ ratio: 1 });
});

test('Tab goes across, Enter goes down, Escape restores', async ({ world, open }) => {
  const budget = await kitchenWith(world, [{ name: 'Плитка' }, { name: 'Клей' }]);
  await budget.spend(itemsOf(await budget.read())[1], '40');
  const page = await open(budget.owner, budgetLink(budget), DESKTOP);
  const writes = [];
  page.on('request', (request) => {
    if (request.url().includes('/budget/items/')) writes.push(request.postDataJSON());
  });

  await field(page, 'Кол-во: Плитка').click();
  await type(page, '2\t1 500\n');
  await expect(field(page, 'Цена, ₽: Клей')).toBeFocused();
  await type(page, '999');
  await page.keyboard.press('Escape');
  await expect(field(page, 'Цена, ₽: Клей')).toHaveValue('100');
  await page.keyboard.press('Shift+Tab');
  await expect(field(page, 'Кол-во: Клей')).toBeFocused();
  await type(page, '\t\t90\t');
  await expect(button(page, 'Расходы: Клей')).toBeFocused();
  await type(page, '\t');
  await expect(button(page, 'Действия с позицией «Клей»')).toBeFocused();
  await type(page, '\t');
  await expect(field(page, `Наименование: ${NEW_LINE}`)).toBeFocused();
  await field(page, 'Наименование: Плитка').click();

  await expect(button(page, 'Расходы: Клей')).toContainText('Перерасход 30,00');
  await expect
    .poll(() => budget.read())
    .toMatchObject({ total: '3100.00', spent: '130.00', leftToPay: '3000.00', overrun: '30.00' });
  expect(writes).toEqual([
    { qty: '2' },
    { unitPrice: '1500.00' },
    { id: expect.any(String), amount: '90.00' },
  ]);
});

test('a wrong number stays in its cell with the cause, even out of sight', async ({
  world,
  open,
}) => {
  const lines = Array.from({ length: 200 }, (_, index) => ({ name: `Плитка ${index + 1}` }));
  const budget = await kitchenWith(world, lines);
  const page = await open(budget.owner, budgetLink(budget), DESKTOP);
  const price = field(page, 'Цена, ₽: Плитка 1');

  await price.click();
  await type(page, '1,500\n');
  await expect(page.getByRole('alert')).toContainText('это 1500 ₽ или 1,50 ₽?');
  await expect(price).toBeFocused();

  await field(page, 'Наименование: Плитка 2').click();
  await page.mouse.wheel(0, 20_000);
  await expect(price).toHaveCount(0);
  await field(page, `Наименование: ${NEW_LINE}`).click();
  await type(page, 'Клей\t\t\tмного\n');
  await expect(page.getByRole('alert')).toContainText('Введите число');
  await expect(field(page, `Наименование: ${NEW_LINE}`)).toHaveValue('Клей');

  await page.mouse.wheel(0, -20_000);
  await expect(price).toHaveValue('1,500');
  expect((await budget.read()).total).toBe('20000.00');
  await price.click();
  await type(page, '1500\n');
  await expectTotal(budget, '21400.00');
});

test('someone who may only view the budget gets no cells to type in', async ({ world, open }) => {
  const budget = await kitchenWith(world, [{ name: 'Плитка' }]);
  const viewer = await world.member(budget, 'staff', { budget: 'view' });
  const page = await open(viewer, budgetLink(budget), DESKTOP);
  await expect(button(page, 'Расходы: Плитка')).toContainText('100,00');
  await expect(page.getByLabel(/^(Наименование|Действия): /)).toHaveCount(0);
});

test('a reload asks while a cell holds unsaved text', async ({ world, open }) => {
  const budget = await kitchenWith(world, [{ name: 'Плитка' }]);
  const page = await open(budget.owner, budgetLink(budget), DESKTOP);
  await field(page, 'Цена, ₽: Плитка').click();
  await type(page, '250');
  expect(await asksBeforeReload(page)).toBe(true);
  await type(page, '\n');
  await expectTotal(budget, '250.00');

  await field(page, `Наименование: ${NEW_LINE}`).fill('Клей');
  expect(await asksBeforeReload(page)).toBe(true);
  await field(page, `Наименование: ${NEW_LINE}`).clear();
  expect(await asksBeforeReload(page)).toBe(false);
});

async function openKitchen({ world, open }, lines) {
  const budget = await kitchenWith(world, lines);
  const page = await open(budget.owner, budgetLink(budget), DESKTOP);
  const expectLines = (lines) =>
    expect.poll(async () => itemsOf(await budget.read())).toMatchObject(lines);
  return { budget, page, expectLines };
}

test('Enter and the arrows keep their column, and Ctrl+Z takes back only one’s own', async ({
  world,
  open,
}) => {
  const { budget, page, expectLines } = await openKitchen({ world, open }, [{ name: 'Плитка' }]);
  const hall = await budget.addSection('Холл');
  await budget.addItem(hall, { name: 'Шкаф' });
  await budget.addItem(hall, { name: 'Пуф' });
  const expectPrices = (...prices) =>
    expectLines(prices.map((price) => ({ unitPrice: `${price}.00` })));
  await expect(field(page, 'Цена, ₽: Пуф')).toBeVisible();

  await field(page, 'Цена, ₽: Плитка').click();
  await type(page, '5000\n25000\n7500\n');
  await expectPrices(5000, 25000, 7500);
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('ArrowUp');
  await expect(field(page, 'Цена, ₽: Плитка')).toBeFocused();

  await page.keyboard.press('Control+z');
  await expect(field(page, 'Цена, ₽: Пуф')).toBeFocused();
  await page.keyboard.press('Control+z');
  await expectPrices(5000, 100, 100);
  await budget.owner.patch(`/budget/items/${itemsOf(await budget.read())[0].id}`, {
    unitPrice: '6000',
  });
  await expect(field(page, 'Цена, ₽: Плитка')).toHaveValue(/^6\s000/);
  await page.keyboard.press('Control+z');
  await expect(page.getByText('Эту правку не отменить')).toBeVisible();
  await expectPrices(6000, 100, 100);
});

test('a typed payment is added to one that arrives meanwhile, and its row stays under a filter', async ({
  world,
  open,
}) => {
  const { budget, page, expectLines } = await openKitchen({ world, open }, [{ name: 'Плитка' }]);
  await page.getByRole('radio', { name: 'Не оплачено' }).click();
  await field(page, 'Потрачено, ₽: Плитка').click();
  await type(page, '5 000');
  await budget.spend(itemsOf(await budget.read())[0], '20000');
  await expect(button(page, 'Расходы: Плитка')).toContainText('19 900,00');
  await type(page, '\n');
  await expectLines([{ expenses: [{ amount: '20000.00' }, { amount: '5000.00' }] }]);

  await button(page, 'Расходы: Плитка').click();
  await expect(field(page, 'Сумма, ₽')).toBeFocused();
  await type(page, '1');
  await button(page, 'Записать расход').dblclick();
  await expect(field(page, 'Сумма, ₽')).toBeFocused();
  await expectLines([{ spent: '25001.00' }]);
  await expect(field(page, 'Сумма, ₽')).toHaveAttribute('aria-invalid', 'false');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Расходы: Плитка')).toBeFocused();
});

test('under a search, a new section takes the cursor, and a complete row is saved on leaving it', async ({
  world,
  open,
}) => {
  const { page, expectLines } = await openKitchen({ world, open }, [{ name: 'Плитка' }]);
  await field(page, 'Поиск по бюджету').fill('плитка');
  await expect(page.getByText('1 позиция на 100,00 ₽')).toBeVisible();
  await button(page, 'Добавить раздел').click();
  await field(page, 'Название раздела').fill('Холл');
  await type(page, '\n');
  await expect(field(page, 'Наименование: новая позиция в разделе «Холл»')).toBeFocused();
  await type(page, 'Шкаф\t\t\t900');
  await field(page, 'Цена, ₽: Плитка').click();
  await expectLines([{ name: 'Плитка' }, { name: 'Шкаф', total: '900.00' }]);
  await expect(field(page, 'Наименование: Шкаф')).toBeVisible();
  await expect(field(page, 'Цена, ₽: Плитка')).toBeFocused();
});

test('pasted rows open the import’s preview', async ({ world, open }) => {
  const { page, expectLines } = await openKitchen({ world, open }, [{ name: 'Плитка' }]);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await field(page, 'Наименование: Плитка').click();
  await page.evaluate(() =>
    navigator.clipboard.writeText('Клей\tшт.\t2\t500\nЗатирка\tкг\t3\t200\n'),
  );
  await page.keyboard.press('Control+v');
  await expect(page).toHaveURL(/budget-import/);
  await expect(page.getByText('Затирка')).toBeVisible();
  await expectLines([{ name: 'Плитка' }]);
});

test('a half-typed line outlives a look at another section, but not signing out', async ({
  world,
  open,
}) => {
  const { budget, page } = await openKitchen({ world, open }, []);
  const name = field(page, `Наименование: ${NEW_LINE}`);
  await name.fill('Клей');
  await page.getByRole('tab', { name: 'График' }).click();
  await page.getByRole('tab', { name: 'Бюджет' }).click();
  await expect(name).toHaveValue('Клей');

  await button(page, 'Назад').click();
  await page.getByText('Профиль').click();
  await button(page, 'Выйти').click();
  await button(page.getByRole('dialog'), /^Выйти/).click();
  world.advance(HOUR_MS);
  await field(page, 'Номер телефона').fill(budget.owner.phone);
  await button(page, 'Получить код').click();
  await expect(field(page, 'Код из СМС')).toBeFocused();
  await field(page, 'Код из СМС').fill(world.lastCode(budget.owner.phone));
  await page.getByText(budget.project.name).click();
  await page.getByRole('tab', { name: 'Бюджет' }).click();
  await expect(name).toHaveValue('');
});
